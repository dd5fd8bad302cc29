import {
  approvalSchema,
  idSchema,
  scanConflictSchema,
  scanResultSchema,
  scanSchema,
  type Scan,
  type ScanResult,
} from '@reagentry/domain';
import { z } from 'zod';

const conflictResultSchema = scanResultSchema
  .omit({ id: true, entry: true })
  .extend({ outcome: scanConflictSchema });
export type ConflictResult = z.infer<typeof conflictResultSchema>;

const productPreviewSchema = z.object({
  productName: z.string(),
  size: z.string(),
  approval: approvalSchema,
});
export type ProductPreview = z.infer<typeof productPreviewSchema>;

/** The stored form of one scan. See docs/offline-queue.md before changing it. */
export const queuedScanSchema = z.object({
  sessionId: idSchema,
  scan: scanSchema,
  /** What lists display for a new container until the server has created it. */
  preview: productPreviewSchema.optional(),
  /** True from just before the first request, so the server may have applied the scan. */
  wasSent: z.boolean(),
  /** The user undid the scan after it was sent, and the server has yet to confirm the undo. */
  isUndone: z.boolean(),
  conflict: conflictResultSchema.nullable(),
});
export type QueuedScan = z.infer<typeof queuedScanSchema>;
export type ConflictedScan = QueuedScan & { conflict: ConflictResult };

export function isConflicted(record: QueuedScan): record is ConflictedScan {
  return record.conflict !== null;
}

/** True if the worker has yet to deliver the scan or its undo. */
export function isPending(record: QueuedScan): boolean {
  return record.conflict === null;
}

export function createsContainer(scan: Scan): boolean {
  return Boolean(scan.productId ?? scan.product);
}

/** Returns null for the outcomes `counted` and `already_counted`. */
export function toConflictResult(result: ScanResult): ConflictResult | null {
  const isApplied = result.outcome === 'counted' || result.outcome === 'already_counted';
  return isApplied ? null : conflictResultSchema.parse(result);
}
