import { LAST_DAY, MAX_INTERVAL, type RepeatRule } from '../../model/due';
import type { LocalDate } from '../../model/time';
import { weekdayOf } from '../../time/calendar-days';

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

/** Some apps write the year 9999 for a repeat that never ends. */
export function endingOn(rule: RepeatRule, until: LocalDate | undefined): RepeatRule {
  return until === undefined || until > LAST_DAY ? rule : { ...rule, until };
}

/** Monthly from a 31st falls on the last day of every month. */
export function lastDayRule(from: LocalDate): RepeatRule {
  return { freq: 'monthly', interval: 1, weekdays: [], anchor: `${from.slice(0, 4)}-01-31` };
}
