import { z } from 'zod';
import { idSchema, nameSchema } from './fields';
import { pageQuerySchema } from './paging';

/** The hierarchy, outermost first. */
export const LOCATION_LEVELS = ['site', 'building', 'room', 'shelf'] as const;

export const locationLevelSchema = z.enum(LOCATION_LEVELS);
export type LocationLevel = z.infer<typeof locationLevelSchema>;

/** Returns the level below `parentLevel` (null is the root), or null below a shelf. */
export function getChildLevel(parentLevel: LocationLevel | null): LocationLevel | null {
  const childIndex = parentLevel === null ? 0 : LOCATION_LEVELS.indexOf(parentLevel) + 1;
  return LOCATION_LEVELS[childIndex] ?? null;
}

export function canHoldContainers(level: LocationLevel): boolean {
  return level === 'room' || level === 'shelf';
}

export const locationSummarySchema = z.object({
  id: idSchema,
  level: locationLevelSchema,
  name: z.string(),
  path: z.array(z.string()).describe('Names from the site down to this location'),
});
export type LocationSummary = z.infer<typeof locationSummarySchema>;

export const locationSchema = locationSummarySchema.extend({
  orgId: idSchema,
  parentId: idSchema.nullable(),
});
export type Location = z.infer<typeof locationSchema>;

export const locationInputSchema = z.object({
  parentId: idSchema.nullable().default(null),
  level: locationLevelSchema,
  name: nameSchema,
});
export type LocationInput = z.infer<typeof locationInputSchema>;

/** Only `name` can change. `parentId` and `level`, if sent, must have their current values. */
export const locationUpdateSchema = z.object({
  parentId: idSchema.nullish(),
  level: locationLevelSchema.optional(),
  name: nameSchema,
});
export type LocationUpdate = z.infer<typeof locationUpdateSchema>;

export const locationQuerySchema = pageQuerySchema.extend({
  parentId: idSchema.optional(),
  level: locationLevelSchema.optional(),
});
export type LocationQuery = z.infer<typeof locationQuerySchema>;

export const LOCATION_ERRORS = {
  location_name_in_use: { status: 409, message: 'That name is already used here.' },
  location_in_use: { status: 409, message: 'This location is still in use.' },
} as const;
