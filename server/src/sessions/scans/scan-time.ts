import { milliseconds } from 'date-fns/milliseconds';
import type { LockedSession } from '../session-lock';

const MAX_AGE_AT_SESSION_START_MS = milliseconds({ days: 30 });

/**
 * Converts `scannedAt` to the server's clock. Both it and `sentAt` come from the phone's clock, so
 * their difference is the scan's age however wrong that clock is. If the clock was set between
 * the two, the age is meaningless, and the result is limited to the session's lifetime.
 */
export function correctScanTime(
  scannedAt: string,
  sentAt: string,
  { startedAt, receivedAt }: Pick<LockedSession, 'startedAt' | 'receivedAt'>,
): Date {
  const ageMs = Math.max(0, Date.parse(sentAt) - Date.parse(scannedAt));
  const correctedMs = receivedAt.getTime() - ageMs;
  const isPlausible = correctedMs >= startedAt.getTime() - MAX_AGE_AT_SESSION_START_MS;
  return isPlausible ? new Date(correctedMs) : startedAt;
}
