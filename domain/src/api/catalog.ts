import { z } from 'zod';

export const skippedRowSchema = z.object({
  row: z.int().describe('The row number that a spreadsheet shows, starting at 1'),
  sheet: z.string().optional().describe('Present if the workbook has several visible sheets'),
  reason: z.string(),
});
export type SkippedRow = z.infer<typeof skippedRowSchema>;

export const catalogImportResultSchema = z.object({
  added: z.int(),
  updated: z.int().describe('Rows that the catalog already had, changed or not'),
  skipped: z.array(skippedRowSchema),
});
export type CatalogImportResult = z.infer<typeof catalogImportResultSchema>;

export const catalogSummarySchema = z.object({ entryCount: z.int() });
export type CatalogSummary = z.infer<typeof catalogSummarySchema>;
