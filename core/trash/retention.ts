import type { Instant } from '../model/time';

export const DAYS_IN_TRASH = 30;

const DAY_MS = 86_400_000;

/** Notes deleted at this moment or earlier are due to be erased. */
export function expiredBy(now: Date): Instant {
  return new Date(now.getTime() - DAYS_IN_TRASH * DAY_MS).toISOString();
}

/** Whole days until a deleted note is erased, rounded up. */
export function daysLeft(deletedAt: Instant, now: Date): number {
  const left = Math.ceil((Date.parse(deletedAt) - Date.parse(expiredBy(now))) / DAY_MS);
  return Math.min(DAYS_IN_TRASH, Math.max(0, left));
}
