import { z } from 'zod';
import { LIMITS } from '../limits';
import { dateSchema, idSchema } from './fields';
import { approvalSchema, productSchema } from './products';

export const lookupQuerySchema = z.object({
  code: z.string().trim().min(1).max(LIMITS.codeLength),
  symbology: z.string().max(50).optional().describe("expo-camera's type name; absent when typed"),
});
export type LookupQuery = z.infer<typeof lookupQuerySchema>;

export const productDetailsSchema = productSchema.pick({
  name: true,
  size: true,
  manufacturer: true,
  partNumber: true,
});
export type ProductDetails = z.infer<typeof productDetailsSchema>;

const matchBaseSchema = productDetailsSchema.extend({
  matchedBy: z.enum(['barcode', 'partNumber', 'text']),
});

export const organizationMatchSchema = matchBaseSchema.extend({
  from: z.literal('organization'),
  productId: idSchema,
  barcode: z.string().nullable(),
  approval: approvalSchema,
  rejectReason: z.string().nullable(),
  containerCount: z.int().describe('Active containers of the product in the organization'),
});
export type OrganizationMatch = z.infer<typeof organizationMatchSchema>;

export const sourceMatchSchema = matchBaseSchema.extend({
  from: z.enum(['catalog', 'provider']),
  productId: z.null(),
});
export type SourceMatch = z.infer<typeof sourceMatchSchema>;

export const productMatchSchema = z.discriminatedUnion('from', [
  organizationMatchSchema,
  sourceMatchSchema,
]);
export type ProductMatch = z.infer<typeof productMatchSchema>;

export const lookupResponseSchema = z.object({
  barcode: z.string().describe("The product's code without lot or expiry"),
  label: z.object({
    gtin: z.string().nullable(),
    manufacturer: z.string().nullable(),
    partNumber: z.string().nullable(),
    size: z.string().nullable(),
    lot: z.string().nullable(),
    expiry: dateSchema.nullable(),
  }),
  matches: z.array(productMatchSchema),
});
export type LookupResponse = z.infer<typeof lookupResponseSchema>;

export const suggestionQuerySchema = z.object({
  q: z.string().trim().min(1).max(LIMITS.nameLength),
});

export const productSuggestionsSchema = z.object({ items: z.array(organizationMatchSchema) });
export type ProductSuggestions = z.infer<typeof productSuggestionsSchema>;

export const manufacturerSuggestionsSchema = z.object({ items: z.array(z.string()) });
export type ManufacturerSuggestions = z.infer<typeof manufacturerSuggestionsSchema>;
