import { z } from 'zod';
import { containerContentsSchema } from './containers';
import { idSchema, serialSchema, timestampSchema } from './fields';
import { rosterEntrySchema } from './sessions';

export const scanConflictSchema = z.enum([
  'unknown_serial',
  'duplicate_serial',
  'disposed',
  'product_rejected',
  'session_completed',
  'invalid',
]);
export type ScanConflict = z.infer<typeof scanConflictSchema>;

export const scanOutcomeSchema = z.enum([
  'counted',
  'already_counted',
  ...scanConflictSchema.options,
]);

/** A scan with `productId` or `product` creates its container. */
export const scanSchema = containerContentsSchema.extend({
  id: idSchema,
  serial: serialSchema,
  scannedAt: timestampSchema,
  restore: z.boolean().optional().describe('Restore the container first if it is disposed'),
});
export type Scan = z.infer<typeof scanSchema>;

export const serialInputSchema = scanSchema.pick({ serial: true, restore: true });

export const undoQuerySchema = z.object({
  scanId: idSchema.optional().describe('Undo this scan of the container and no other'),
});
export type UndoQuery = z.infer<typeof undoQuerySchema>;

/** Only `id` is validated here: a malformed scan yields `invalid` and never blocks the rest. */
export const syncInputSchema = z.object({
  sentAt: timestampSchema,
  scans: z.array(z.looseObject({ id: z.string().max(100) })),
});
export type SyncInput = z.infer<typeof syncInputSchema>;

export const scanResultSchema = z.object({
  id: z.string(),
  outcome: scanOutcomeSchema,
  containerId: idSchema.optional(),
  entry: rosterEntrySchema.optional().describe('Present while the session counts the container'),
  product: z.string().optional().describe('On a conflict, the name of the product concerned'),
  location: z.string().optional().describe('On a conflict, where the existing container is'),
  reason: z.string().optional().describe('Why the product was rejected or the scan is invalid'),
});
export type ScanResult = z.infer<typeof scanResultSchema>;

export const syncResponseSchema = z.object({ results: z.array(scanResultSchema) });
export type SyncResponse = z.infer<typeof syncResponseSchema>;
