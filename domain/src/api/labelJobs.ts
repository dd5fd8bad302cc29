import { z } from 'zod';
import { LIMITS } from '../limits';
import { mailJobSchema } from './exports';
import { idSchema } from './fields';

export const labelTemplateSchema = z.enum(['avery5160', 'averyL7160']);
export type LabelTemplate = z.infer<typeof labelTemplateSchema>;

export const LABELS_PER_SHEET: Record<LabelTemplate, number> = { avery5160: 30, averyL7160: 21 };

const MAX_BLANK_SHEETS = LIMITS.labelsPerJob / LABELS_PER_SHEET.avery5160;

// A form's text field gives its number as a string.
const countSchema = z.coerce.number<number | string>().int().min(1);

export const labelSourceSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('blank'), sheetCount: countSchema.max(MAX_BLANK_SHEETS) }),
  z.object({ kind: z.literal('session'), sessionId: idSchema }),
  z.object({ kind: z.literal('container'), containerId: idSchema }),
]);
export type LabelSource = z.infer<typeof labelSourceSchema>;

export const labelJobInputSchema = z
  .object({
    source: labelSourceSchema,
    template: labelTemplateSchema,
    startPosition: countSchema.default(1).describe('The first free label, counted row by row'),
  })
  .superRefine(({ template, startPosition }, context) => {
    const maximum = LABELS_PER_SHEET[template];
    if (startPosition <= maximum) return;
    context.addIssue({ code: 'too_big', origin: 'number', maximum, path: ['startPosition'] });
  });
export type LabelJobInput = z.infer<typeof labelJobInputSchema>;

export const labelJobSchema = mailJobSchema.extend({ labelCount: z.int() });
export type LabelJob = z.infer<typeof labelJobSchema>;
