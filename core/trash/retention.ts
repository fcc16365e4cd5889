import type { Instant } from '../model/time';
import { DAY_MS } from '../time/durations';

export const DAYS_IN_TRASH = 30;

/** Notes deleted at this moment or earlier are due to be erased. */
export function expiredBy(now: Date): Instant {
  return new Date(now.getTime() - DAYS_IN_TRASH * DAY_MS).toISOString();
}

/** Whole days until a deleted note is erased, rounded up. */
export function daysLeft(deletedAt: Instant, now: Date): number {
  const left = Math.ceil((Date.parse(deletedAt) - Date.parse(expiredBy(now))) / DAY_MS);
  return Math.min(DAYS_IN_TRASH, Math.max(0, left));
}
