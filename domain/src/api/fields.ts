import { z } from 'zod';
import { LIMITS } from '../limits';
import { SERIAL_PATTERN } from '../serial';

export const idSchema = z.guid().toLowerCase();
export const timestampSchema = z.iso.datetime({ offset: true });
export const dateSchema = z.iso.date();
export const nameSchema = z.string().trim().min(1).max(LIMITS.nameLength);
export const serialSchema = z.string().trim().toUpperCase().regex(SERIAL_PATTERN);
export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1)
  .max(LIMITS.emailLength)
  .check(z.email());

/** An optional text field in which absent, null and blank all become null. */
export function createOptionalTextSchema(
  maxLength: number,
): z.ZodPipe<
  z.ZodOptional<z.ZodNullable<z.ZodString>>,
  z.ZodTransform<string | null, string | null | undefined>
> {
  return z
    .string()
    .trim()
    .max(maxLength)
    .nullish()
    .transform((text) => text || null);
}
