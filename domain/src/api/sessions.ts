import { z } from 'zod';
import { containerSchema } from './containers';
import { idSchema, timestampSchema } from './fields';
import { locationSummarySchema } from './locations';
import { pageQuerySchema } from './paging';
import { approvalSchema, productSchema } from './products';

export const sessionStatusSchema = z.enum(['open', 'completed']);
export type SessionStatus = z.infer<typeof sessionStatusSchema>;

export const tallySchema = z.object({
  counted: z.int(),
  found: z.int(),
  movedIn: z.int(),
  new: z.int(),
  notSeen: z.int(),
});
export type Tally = z.infer<typeof tallySchema>;

export const sessionSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  locationId: idSchema,
  status: sessionStatusSchema,
  startedBy: z.string(),
  startedByName: z.string(),
  startedAt: timestampSchema,
  completedAt: timestampSchema.nullable(),
  reopenedAt: timestampSchema.nullable(),
  location: locationSummarySchema,
  tally: tallySchema,
});
export type Session = z.infer<typeof sessionSchema>;

export const sessionInputSchema = z.object({ locationId: idSchema });

export const sessionQuerySchema = pageQuerySchema.extend({
  status: sessionStatusSchema.optional(),
  locationId: idSchema.optional(),
});
export type SessionQuery = z.infer<typeof sessionQuerySchema>;

export const sessionOverviewSchema = z.object({
  openCount: z.int(),
  recent: z.array(sessionSchema).describe('The latest open sessions, then the latest completed'),
});
export type SessionOverview = z.infer<typeof sessionOverviewSchema>;

export const sessionEventSchema = z.object({
  id: z.string(),
  type: z.enum(['started', 'completed', 'reopened']),
  occurredAt: timestampSchema,
  userName: z.string(),
  tally: tallySchema.nullable(),
});
export type SessionEvent = z.infer<typeof sessionEventSchema>;

export const countCategorySchema = z.enum(['found', 'moved_in', 'new']);
export type CountCategory = z.infer<typeof countCategorySchema>;

export const sessionItemSchema = z.object({
  sessionId: idSchema,
  containerId: idSchema,
  category: countCategorySchema,
  scannedAt: timestampSchema,
  scannedBy: z.string(),
  scannedByName: z.string(),
  movedFrom: locationSummarySchema.nullable(),
  container: containerSchema,
  product: productSchema,
});
export type SessionItem = z.infer<typeof sessionItemSchema>;

/** One container that a session has counted or still expects; compact, as phones store it. */
export const rosterEntrySchema = z.object({
  containerId: idSchema,
  serial: z.string(),
  productName: z.string(),
  size: z.string(),
  approval: approvalSchema,
  category: z.enum([...countCategorySchema.options, 'not_seen']),
  locationName: z.string().describe('Where the container is now'),
  isElsewhere: z.boolean().describe('Counted here, then moved out of the session location'),
  isDisposed: z.boolean(),
  movedFromName: z.string().nullable(),
  scannedAt: timestampSchema.nullable(),
  scannedByName: z.string().nullable(),
});
export type RosterEntry = z.infer<typeof rosterEntrySchema>;

/** The changes to a session's roster since the request's `cursor`; without one, all of it. */
export const rosterDeltaSchema = z.object({
  session: sessionSchema,
  isReset: z.boolean().describe('Discard stored entries before applying this delta'),
  entries: z.array(rosterEntrySchema),
  removedContainerIds: z.array(idSchema),
  cursor: z.string(),
  hasMore: z.boolean(),
});
export type RosterDelta = z.infer<typeof rosterDeltaSchema>;
