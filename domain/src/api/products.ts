import { z } from 'zod';
import { LIMITS } from '../limits';
import { createOptionalTextSchema, idSchema, nameSchema } from './fields';
import { pageQuerySchema } from './paging';

export const approvalSchema = z.enum(['pending', 'approved', 'rejected']);
export type Approval = z.infer<typeof approvalSchema>;

export const productInputSchema = z.object({
  barcode: createOptionalTextSchema(LIMITS.codeLength),
  name: nameSchema,
  size: createOptionalTextSchema(LIMITS.nameLength).transform((size) => size ?? ''),
  manufacturer: nameSchema,
  partNumber: createOptionalTextSchema(LIMITS.nameLength),
  originalProductId: idSchema
    .optional()
    .describe('The product that this one is an edited copy of, whose SDS rejections it inherits'),
});
export type ProductInput = z.infer<typeof productInputSchema>;

export const productSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  barcode: z.string().nullable(),
  name: z.string(),
  size: z.string(),
  manufacturer: z.string(),
  partNumber: z.string().nullable(),
  approval: approvalSchema,
  rejectReason: z.string().nullable(),
  createdBy: z.string(),
});
export type Product = z.infer<typeof productSchema>;

export const productBarcodeSchema = z.object({ id: idSchema, barcode: z.string() });
export type ProductBarcode = z.infer<typeof productBarcodeSchema>;

export const productRejectionSchema = z.object({
  reason: z.string().trim().min(1).max(LIMITS.reasonLength),
});
export type ProductRejection = z.infer<typeof productRejectionSchema>;

export const productQuerySchema = pageQuerySchema.extend({
  q: z.string().trim().max(LIMITS.nameLength).optional(),
  approval: approvalSchema.optional(),
});
export type ProductQuery = z.infer<typeof productQuerySchema>;

export const PRODUCT_ERRORS = {
  product_rejected: { status: 409, message: 'This product was rejected.' },
  duplicate_product: {
    status: 409,
    message: 'Another product already has this name, manufacturer, size and part number.',
  },
} as const;
