import { HOUR_MS, MINUTE_MS } from '../time/durations';
import type { MosqueLink } from './mosqueRecords';

const SYNC_INTERVAL_MS = 15 * MINUTE_MS;
const MAX_SYNC_DELAY_MS = 60 * MINUTE_MS;
const MAX_FRESH_AGE_MS = 6 * HOUR_MS;

export interface SyncStatus {
  lastSyncedAt: string;
  syncState: 'FRESH' | 'STALE' | 'ERROR';
}

/** 15 minutes after a success or one failure, 30 after two failures in a row, then 60. */
export function getSyncDelayMs(failureCount: number): number {
  return Math.min(
    SYNC_INTERVAL_MS * 2 ** Math.max(0, failureCount - 1),
    MAX_SYNC_DELAY_MS,
  );
}

export function getSyncStatus(
  { lastSyncedAt, wasRefused }: MosqueLink,
  now: number,
): SyncStatus | null {
  if (lastSyncedAt === null) {
    return null;
  }
  if (wasRefused) {
    return { lastSyncedAt, syncState: 'ERROR' };
  }
  // The age is negative after the system clock is set back, and is then just as doubtful.
  const isStale = Math.abs(now - Date.parse(lastSyncedAt)) > MAX_FRESH_AGE_MS;
  return { lastSyncedAt, syncState: isStale ? 'STALE' : 'FRESH' };
}
