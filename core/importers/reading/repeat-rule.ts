import type { RepeatRule } from '../../model/due';
import type { LocalDate } from '../../model/time';
import { weekdayOf } from '../../time/calendar-days';

const MAX_INTERVAL = 365;

/** Null for an interval that a repeat here cannot have. */
export function repeatRule(
  freq: RepeatRule['freq'],
  interval: number,
  anchor: LocalDate,
  weekdays: readonly number[] = [],
): RepeatRule | null {
  if (!Number.isInteger(interval) || interval < 1 || interval > MAX_INTERVAL) return null;
  const days = weekdays.length > 0 ? [...new Set(weekdays)].sort() : [weekdayOf(anchor)];
  return { freq, interval, anchor, weekdays: freq === 'weekly' ? days : [] };
}
