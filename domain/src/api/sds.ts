import { z } from 'zod';
import { LIMITS } from '../limits';
import { dateSchema, idSchema, timestampSchema } from './fields';
import { pageQuerySchema } from './paging';
import { productSchema } from './products';

const signalWordSchema = z.enum(['Danger', 'Warning']).nullable();

export const matchedBySchema = z.enum(['partNumber', 'name', 'unchecked', 'attached']);
export type MatchedBy = z.infer<typeof matchedBySchema>;

export const sdsMatchSchema = z.object({
  documentUrl: z.string().describe("The source's link or, for an upload, this server's"),
  documentId: idSchema,
  source: z.string(),
  revisionDate: dateSchema.nullable(),
  state: z.enum(['candidate', 'accepted']),
  matchedBy: matchedBySchema,
  matchedValue: z.string().nullable().describe('The part number or name, as the sheet prints it'),
  manufacturer: z.string().nullable(),
  language: z.string().nullable(),
  signalWord: signalWordSchema,
  pageCount: z.int(),
  acceptedByName: z.string().nullable(),
  acceptedAt: timestampSchema.nullable(),
});
export type SdsMatch = z.infer<typeof sdsMatchSchema>;

export const sdsResultSchema = z.object({
  match: sdsMatchSchema.nullable(),
  rejectedCount: z.int(),
});
export type SdsResult = z.infer<typeof sdsResultSchema>;

export const sdsDecisionSchema = z.object({
  documentUrl: z.string().trim().min(1).max(LIMITS.urlLength),
  documentId: idSchema
    .optional()
    .describe('The document that was shown, in case its link has served another one since'),
});
export type SdsDecision = z.infer<typeof sdsDecisionSchema>;

export const sdsUploadFieldsSchema = z.object({
  productId: idSchema.optional(),
  onlyIfMatching: z.stringbool().default(false),
});

export const sdsDocumentSchema = z.object({
  id: idSchema,
  isSds: z.boolean().nullable().describe('Null if the PDF has no readable text'),
  manufacturer: z.string().nullable(),
  productName: z.string().nullable(),
  partNumbers: z.array(z.string()),
  revisionDate: dateSchema.nullable(),
  language: z.string().nullable(),
  signalWord: signalWordSchema,
  pageCount: z.int(),
});
export type SdsDocument = z.infer<typeof sdsDocumentSchema>;

/** The further fields of an `sds_mismatch` error. */
export const sdsMismatchSchema = sdsDocumentSchema.pick({
  isSds: true,
  manufacturer: true,
  productName: true,
});
export type SdsMismatch = z.infer<typeof sdsMismatchSchema>;

export const sdsUploadResultSchema = sdsDocumentSchema.extend({
  isDuplicate: z.boolean().describe('The library already held this file'),
});
export type SdsUploadResult = z.infer<typeof sdsUploadResultSchema>;

export const sdsLibraryEntrySchema = sdsDocumentSchema.extend({
  filename: z.string(),
  addedAt: timestampSchema,
  acceptedCount: z.int().describe('How many products have accepted this sheet'),
});
export type SdsLibraryEntry = z.infer<typeof sdsLibraryEntrySchema>;

export const sdsLibraryQuerySchema = pageQuerySchema.extend({
  q: z.string().trim().max(LIMITS.nameLength).optional(),
});
export type SdsLibraryQuery = z.infer<typeof sdsLibraryQuerySchema>;

export const productWithoutSdsSchema = productSchema
  .pick({ id: true, name: true, size: true, manufacturer: true, partNumber: true })
  .extend({ containerCount: z.int().describe('Active containers') });
export type ProductWithoutSds = z.infer<typeof productWithoutSdsSchema>;

export const SDS_ERRORS = {
  unreadable_pdf: { status: 400, message: 'This file is not a readable PDF.' },
  sds_rejected: { status: 409, message: 'This sheet was rejected for this product.' },
  sds_mismatch: { status: 409, message: 'This sheet does not match this product.' },
  sds_not_offered: { status: 409, message: 'This sheet is not offered for this product.' },
  sds_already_accepted: { status: 409, message: 'Another sheet was already marked as correct.' },
  sds_in_use: { status: 409, message: 'A product has accepted this sheet, so it must stay.' },
} as const;
