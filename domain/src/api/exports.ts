import { z } from 'zod';
import { emailSchema, idSchema, timestampSchema } from './fields';

export const jobStatusSchema = z.enum(['queued', 'sent', 'failed']);
export type JobStatus = z.infer<typeof jobStatusSchema>;

/** A background job that mails a file. */
export const mailJobSchema = z.object({
  id: idSchema,
  status: jobStatusSchema,
  error: z.string().nullable().describe('Why the job failed or, while queued, its last attempt'),
  createdAt: timestampSchema,
});
export type MailJob = z.infer<typeof mailJobSchema>;

export const exportScopeTypeSchema = z.enum(['site', 'building', 'room', 'session']);
export type ExportScopeType = z.infer<typeof exportScopeTypeSchema>;

export const exportInputSchema = z.object({
  scopeType: exportScopeTypeSchema,
  scopeId: idSchema,
  recipient: emailSchema,
});
export type ExportInput = z.infer<typeof exportInputSchema>;

export const exportJobSchema = mailJobSchema.extend({
  ...exportInputSchema.shape,
  recipient: z.string().describe('"Removed user" once the user with that address is deleted'),
  scopePath: z.array(z.string()).describe("Names from the site down to the scope's location"),
});
export type ExportJob = z.infer<typeof exportJobSchema>;

export const EXPORT_ERRORS = {
  scope_too_large: { status: 422, message: 'Narrow the scope' },
  no_labels: { status: 409, message: 'This session has no new containers to label.' },
} as const;
