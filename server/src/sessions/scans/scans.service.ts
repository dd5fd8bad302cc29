import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import {
  LIMITS,
  type Scan,
  type ScanResult,
  type SyncInput,
  type SyncResponse,
} from '@reagentry/domain';
import pg from 'pg';
import { Database } from '../../database/database';
import type { Actor } from '../../database/scope';
import { ApiError } from '../../http/api-error';
import { countScans } from './count-scans';
import type { ScanBatch } from './load-batch-state';
import { parseScan } from './parse-scan';
import { undoScan, type UndoTarget } from './undo-scan';

const MAX_ATTEMPT_COUNT = 20;
const INSERT_RACE_CONSTRAINTS = ['containers_serial_key', 'applied_scans_pkey'];

export type ImmediateScan = Omit<Scan, 'id' | 'scannedAt'> & { id?: string };

@Injectable()
export class ScansService {
  constructor(private readonly database: Database) {}

  async syncScans(actor: Actor, sessionId: string, input: SyncInput): Promise<SyncResponse> {
    if (input.scans.length > LIMITS.scansPerSync) {
      throw new ApiError('too_large', `scans: at most ${LIMITS.scansPerSync} per call`);
    }
    const parsedScans = input.scans.map(parseScan);
    const scans = parsedScans.flatMap(({ scan }) => scan ?? []);
    const results = await this.countBatch(actor, { sessionId, sentAt: input.sentAt, scans });
    const resultByScan = new Map(scans.map((scan, index) => [scan, results[index]]));
    return {
      results: parsedScans.map(({ id, scan, reason }) => {
        const result = scan && resultByScan.get(scan);
        return result ? { ...result, id } : { id, outcome: 'invalid', reason };
      }),
    };
  }

  /** Counts one scan made just now. Throws 409 if the session is completed. */
  async countScan(actor: Actor, sessionId: string, scan: ImmediateScan): Promise<ScanResult> {
    const sentAt = new Date().toISOString();
    const scans = [{ ...scan, id: scan.id ?? randomUUID(), scannedAt: sentAt }];
    const [result] = (await this.countBatch(actor, { sessionId, sentAt, scans })) as [ScanResult];
    if (result.outcome === 'session_completed') throw new ApiError('session_completed');
    return result;
  }

  undoScan(actor: Actor, target: UndoTarget): Promise<void> {
    return this.database.runTransaction(actor, (manager) => undoScan(manager, actor, target));
  }

  /**
   * An unassigned serial has no row to lock, so two transactions can both decide to create it. The
   * loser violates a unique constraint and runs again, now seeing the winner's container.
   */
  private async countBatch(actor: Actor, batch: ScanBatch): Promise<ScanResult[]> {
    for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt++) {
      try {
        return await this.database.runTransaction(actor, (manager) =>
          countScans(manager, actor, batch, { commit: true }),
        );
      } catch (error) {
        if (!isInsertRace(error)) throw error;
      }
    }
    throw new ApiError('unavailable');
  }
}

function isInsertRace(error: unknown): boolean {
  return (
    error instanceof pg.DatabaseError && INSERT_RACE_CONSTRAINTS.includes(error.constraint ?? '')
  );
}
