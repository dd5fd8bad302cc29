import type { EntityManager } from 'typeorm';
import { acquireSharedTransactionLock, acquireTransactionLock } from '../database/locks';

// A sync indexes the words of its new products, and then locks the products of its containers. A
// correction locks its product, and then indexes its words. Run together, the two could deadlock.

/** Waits for a running correction. Creations do not wait for each other. */
export function lockForProductCreation(manager: EntityManager, orgId: string): Promise<void> {
  return acquireSharedTransactionLock(manager, `products:${orgId}`);
}

/** Waits for running creations and corrections. Call it before taking any other lock. */
export function lockForProductCorrection(manager: EntityManager, orgId: string): Promise<void> {
  return acquireTransactionLock(manager, `products:${orgId}`);
}
