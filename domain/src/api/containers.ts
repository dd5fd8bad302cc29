import { z } from 'zod';
import { LIMITS } from '../limits';
import {
  createOptionalTextSchema,
  dateSchema,
  idSchema,
  serialSchema,
  timestampSchema,
} from './fields';
import { locationSummarySchema } from './locations';
import { pageQuerySchema } from './paging';
import { productInputSchema, productSchema } from './products';

export const containerStatusSchema = z.enum(['active', 'disposed']);
export type ContainerStatus = z.infer<typeof containerStatusSchema>;

/** What a new container holds: an existing product (`productId`) or a described one (`product`). */
export const containerContentsSchema = z.object({
  productId: idSchema.nullish(),
  product: productInputSchema.nullish(),
  lot: createOptionalTextSchema(LIMITS.nameLength).optional(),
  expiry: dateSchema.nullish(),
});
export type ContainerContents = z.infer<typeof containerContentsSchema>;

export const containerInputSchema = containerContentsSchema
  .extend({ sessionId: idSchema, id: idSchema.optional(), serial: serialSchema.optional() })
  .refine((input) => Boolean(input.productId) !== Boolean(input.product), {
    message: 'Exactly one of productId and product is required',
  });
export type ContainerInput = z.infer<typeof containerInputSchema>;

export const containerSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  serial: z.string(),
  productId: idSchema,
  locationId: idSchema,
  status: containerStatusSchema,
  lot: z.string().nullable(),
  expiry: dateSchema.nullable(),
  lastSeenSessionId: idSchema.nullable(),
  lastCountedAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  product: productSchema,
  location: locationSummarySchema,
});
export type Container = z.infer<typeof containerSchema>;

export const containerQuerySchema = pageQuerySchema.extend({
  q: z.string().trim().max(LIMITS.nameLength).optional(),
  locationId: idSchema.optional(),
  status: containerStatusSchema.optional(),
});
export type ContainerQuery = z.infer<typeof containerQuerySchema>;

export const containerMoveSchema = z.object({ locationId: idSchema, sessionId: idSchema });
export type ContainerMove = z.infer<typeof containerMoveSchema>;

export const containerRestoreSchema = z
  .object({
    locationId: idSchema.optional().describe("Used only if the container's location was deleted"),
  })
  .default({});
export type ContainerRestore = z.infer<typeof containerRestoreSchema>;

export const containerEventTypeSchema = z.enum([
  'created',
  'counted',
  'moved',
  'disposed',
  'restored',
  'scan_undone',
]);
export type ContainerEventType = z.infer<typeof containerEventTypeSchema>;

export const containerEventSchema = z.object({
  id: z.string(),
  type: containerEventTypeSchema,
  occurredAt: timestampSchema,
  userName: z.string(),
  sessionId: idSchema.nullable(),
  fromLocation: locationSummarySchema.nullable(),
  location: locationSummarySchema,
});
export type ContainerEvent = z.infer<typeof containerEventSchema>;

export const CONTAINER_ERRORS = {
  duplicate_serial: { status: 409, message: 'Serial already assigned' },
  session_completed: { status: 409, message: 'This session is completed. Reopen it to continue.' },
  container_disposed: { status: 409, message: 'This container is disposed. Restore it first.' },
  location_deleted: { status: 409, message: 'That location was deleted.' },
} as const;

export function formatDuplicateSerialMessage(productName: string, locationName: string): string {
  return `Serial already assigned to ${productName} in ${locationName}`;
}
