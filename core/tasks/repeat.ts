import { LAST_DAY, type RepeatRule } from '../model/due';
import type { LocalDate } from '../model/time';
import {
  addDays,
  addMonths,
  daysBetween,
  MONDAY,
  monthsBetween,
  startOfWeek,
  weekdayOf,
} from '../time/calendar-days';

const roundUp = (count: number, step: number): number => Math.ceil(count / step) * step;

/** Weeks are counted from Monday on every device, so "every other weekend" stays one weekend. */
function firstWeekly({ anchor, interval, weekdays }: RepeatRule, from: LocalDate): LocalDate {
  const firstMonday = startOfWeek(anchor, MONDAY);
  const offsets = (weekdays.length > 0 ? weekdays : [weekdayOf(anchor)]).map(
    (weekday) => (weekday - MONDAY + 7) % 7,
  );
  const elapsed = daysBetween(firstMonday, from);
  const waits = offsets.map((offset) => offset + roundUp(elapsed - offset, 7 * interval));
  return addDays(firstMonday, Math.min(...waits));
}

function firstMonthly(anchor: LocalDate, step: number, from: LocalDate): LocalDate {
  const months = roundUp(monthsBetween(anchor, from), step);
  const day = addMonths(anchor, months);
  return day >= from ? day : addMonths(anchor, months + step);
}

/** The first day, on or after `day`, on which the rule falls. None falls before its anchor. */
export function firstOccurrenceFrom(rule: RepeatRule, day: LocalDate): LocalDate {
  const { anchor, interval } = rule;
  const from = day > anchor ? day : anchor;
  switch (rule.freq) {
    case 'daily':
      return addDays(anchor, roundUp(daysBetween(anchor, from), interval));
    case 'weekly':
      return firstWeekly(rule, from);
    case 'monthly':
      return firstMonthly(anchor, interval, from);
    case 'yearly':
      return firstMonthly(anchor, interval * 12, from);
  }
}

export function occurrenceAfter(rule: RepeatRule, day: LocalDate): LocalDate {
  return firstOccurrenceFrom(rule, addDays(day, 1));
}

/** The two above go on for ever. A day that they give is an occurrence only if this is false. */
export function isPastEnd({ until = LAST_DAY }: RepeatRule, day: LocalDate): boolean {
  return day > until;
}

/** The longest that a step of each frequency can be, in days. */
export const LONGEST_STEP = { daily: 1, weekly: 7, monthly: 31, yearly: 366 } as const;

/** A rule in its one spelling: only a weekly one has weekdays, and it has at least one. */
export function tidyRule({ freq, weekdays, interval, anchor, until }: RepeatRule): RepeatRule {
  const chosen = weekdays.length > 0 ? [...new Set(weekdays)].sort() : [weekdayOf(anchor)];
  return {
    freq,
    weekdays: freq === 'weekly' ? chosen : [],
    interval,
    anchor,
    ...(until && { until }),
  };
}
