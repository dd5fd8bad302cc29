import {
  createOptionalTextSchema,
  LIMITS,
  parseExpiry,
  parseSerial,
  productInputSchema,
  serialSchema,
  type ExpiryParseResult,
} from '@reagentry/domain';
import type { Control } from 'react-hook-form';
import { z } from 'zod';
import { i18n } from '../../i18n';
import { formatDate } from '../../utils/dates';

function describeExpiryProblem(result: ExpiryParseResult): string {
  if (result.kind !== 'ambiguous') return i18n.t('product:expiry.invalid');
  const dates = result.isoDates.map(formatDate);
  return i18n.t('product:expiry.ambiguous', { first: dates[0], last: dates.at(-1) });
}

const typedExpirySchema = z
  .string()
  .trim()
  .transform((text, context) => {
    if (text === '') return null;
    const result = parseExpiry(text, new Date());
    if (result.kind === 'date') return result.isoDate;
    context.addIssue({ code: 'custom', message: describeExpiryProblem(result) });
    return z.NEVER;
  });

export const containerFormSchema = productInputSchema.omit({ originalProductId: true }).extend({
  barcode: productInputSchema.shape.barcode.refine((barcode) => !parseSerial(barcode ?? ''), {
    error: () => i18n.t('product:barcode.isSerial'),
  }),
  serial: serialSchema,
  lot: createOptionalTextSchema(LIMITS.nameLength),
  expiry: typedExpirySchema,
});
export type ContainerFormText = z.input<typeof containerFormSchema>;
export type ContainerFormValues = z.output<typeof containerFormSchema>;
export type ContainerFormControl = Control<ContainerFormText, unknown, ContainerFormValues>;

export const PRODUCT_FIELDS = ['name', 'manufacturer', 'size', 'partNumber'] as const;
export const PREFILLED_FIELDS = [...PRODUCT_FIELDS, 'lot', 'expiry'] as const;

/** Values for any of the form's fields, from a match, a label or an earlier scan. */
export type FieldSource = Partial<Record<keyof ContainerFormText, string | null>>;

/**
 * Returns, for each field, the first value that `product`, `label` or `fallback` has. `fallback`
 * can describe another product, so beside a `product` it gives only the lot and expiry.
 */
export function mergeFieldSources(
  product: (FieldSource & { productId?: string | null }) | null,
  label: FieldSource | null,
  fallback: FieldSource,
): FieldSource {
  const defaults: FieldSource = product ? { lot: fallback.lot, expiry: fallback.expiry } : fallback;
  const values: FieldSource = Object.fromEntries(
    PREFILLED_FIELDS.map((field) => [field, product?.[field] || label?.[field] || defaults[field]]),
  );
  values.expiry &&= formatDate(values.expiry);
  // Filling in a blank field of an existing product would count as an edit, and save a copy of it.
  return product?.productId ? { ...values, ...product } : values;
}
