import { z } from 'zod';
import { emailSchema, idSchema, timestampSchema } from './fields';

export const jobStatusSchema = z.enum(['queued', 'sent', 'failed']);
export type JobStatus = z.infer<typeof jobStatusSchema>;

export const exportScopeTypeSchema = z.enum(['site', 'building', 'room', 'session']);
export type ExportScopeType = z.infer<typeof exportScopeTypeSchema>;

export const exportInputSchema = z.object({
  scopeType: exportScopeTypeSchema,
  scopeId: idSchema,
  recipient: emailSchema,
});
export type ExportInput = z.infer<typeof exportInputSchema>;

export const exportJobSchema = z.object({
  id: idSchema,
  ...exportInputSchema.shape,
  status: jobStatusSchema,
  error: z.string().nullable(),
  createdAt: timestampSchema,
});
export type ExportJob = z.infer<typeof exportJobSchema>;

export const EXPORT_ERRORS = {
  scope_too_large: { status: 422, message: 'Narrow the scope' },
} as const;
