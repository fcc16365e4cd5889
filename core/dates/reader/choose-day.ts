import type { LocalDate } from '../../model/time';
import {
  addDays,
  addMonths,
  daysBetween,
  MONDAY,
  startOfWeek,
  weekdayOf,
} from '../../time/calendar-days';
import { chooseOne } from './choose-one';
import { dateOn, nextDate, nextDayOfMonth, nextWeekday } from './next-day';
import { ofKind, touch, type Part } from './part';

/** A date without a year that passed this recently means that day, and not next year's. */
const JUST_PASSED_DAYS = { thisYear: 45, lastYear: 5 };

type DayName = Part<'day' | 'date' | 'day-of-month' | 'weekdays' | 'week'>;

export const dayNames = (parts: readonly Part[]): DayName[] =>
  ofKind(parts, 'day', 'date', 'day-of-month', 'weekdays', 'week');

export interface DaySetting {
  readonly text: string;
  readonly today: LocalDate;
  /** Today, or tomorrow if the time that the note names has passed. */
  readonly from: LocalDate;
  /** The note names a time or a part of the day, so today's weekday can mean today. */
  readonly isTimed: boolean;
}

function hasJustPassed(month: number, day: number, { text, today }: DaySetting): boolean {
  if (/\b(?:birthday|bday|anniversary|anniv|next year)\b/.test(text)) return false;
  const last = nextDate(month, day, addDays(today, -JUST_PASSED_DAYS.thisYear));
  if (!last || last >= today) return false;
  return (
    last.slice(0, 4) === today.slice(0, 4) || daysBetween(last, today) <= JUST_PASSED_DAYS.lastYear
  );
}

function dayOfWeek(
  weekday: number,
  week: 'this' | 'next' | undefined,
  setting: DaySetting,
): LocalDate {
  const { today, from, isTimed } = setting;
  if (week === 'next') {
    const nextMonday = addDays(startOfWeek(today, MONDAY), 7);
    // On a Sunday, nobody calls tomorrow `next Monday`.
    return nextWeekday(weekday, nextMonday > addDays(today, 1) ? nextMonday : addDays(today, 2));
  }
  return nextWeekday(weekday, week === 'this' ? today : isTimed ? from : addDays(today, 1));
}

/** Null for a day that is past or does not exist. */
function dateOf(
  part: DayName,
  week: 'this' | 'next' | undefined,
  setting: DaySetting,
): LocalDate | null {
  const { meaning } = part;
  const { today } = setting;
  switch (meaning.kind) {
    case 'day':
      return meaning.date;
    case 'date':
      if (meaning.year) return dateOn(meaning.year, meaning.month, meaning.day);
      return hasJustPassed(meaning.month, meaning.day, setting)
        ? null
        : nextDate(meaning.month, meaning.day, today);
    case 'day-of-month':
      return nextDayOfMonth(meaning.day, today);
    case 'week':
      return meaning.week === 'next' ? addDays(startOfWeek(today, MONDAY), 7) : null;
    case 'weekdays': {
      if (part.words === 'this weekend' && weekdayOf(today) === 0) return today;
      const named = meaning.shape === 'range' ? meaning.weekdays.slice(0, 1) : meaning.weekdays;
      const dates = named
        .map((weekday) => dayOfWeek(weekday, meaning.week ?? week, setting))
        .sort();
      const isGone = week === 'this' && (dates[0] ?? '') >= addDays(startOfWeek(today, MONDAY), 7);
      return isGone ? null : (dates[0] ?? null);
    }
  }
}

/** `Fri 15th` has to be a Friday, this month or next. */
function onWeekday(
  part: DayName,
  date: LocalDate | null,
  weekdays: readonly number[],
): LocalDate | null {
  if (!date || weekdays.includes(weekdayOf(date))) return date;
  const later = part.meaning.kind === 'day-of-month' ? addMonths(date, 1) : date;
  return weekdays.includes(weekdayOf(later)) ? later : null;
}

/** The day that the note is due on and the words that name it, or null if that is in doubt. */
export function chooseDay(
  names: readonly DayName[],
  setting: DaySetting,
): { parts: Part[]; date: LocalDate } | null {
  const weekdays = ofKind(names, 'weekdays');
  const weeks = ofKind(names, 'week');
  const dated = ofKind(names, 'day', 'date', 'day-of-month').map((part) => {
    const date = dateOf(part, undefined, setting);
    const weekday = weekdays.find((other) => touch(part, other) && !part.after.startsWith("'s"));
    return {
      part,
      parts: weekday ? [part, weekday] : [part],
      value: weekday ? onWeekday(part, date, weekday.meaning.weekdays) : date,
    };
  });
  const byWeekday = weekdays
    .filter((part) => !dated.some(({ parts }) => parts.includes(part)))
    .map((part) => {
      const week = weeks.find((other) => touch(part, other));
      return {
        part,
        parts: week ? [part, week] : [part],
        value: dateOf(part, week?.meaning.week, setting),
      };
    });
  const exact = [...dated, ...byWeekday];
  const byWeek = weeks.map((part) => ({
    part,
    parts: [part],
    value: dateOf(part, undefined, setting),
  }));
  const chosen = chooseOne<{ part: Part; parts: Part[]; value: LocalDate | null }>(
    exact.length > 0 ? exact : byWeek,
  );
  return chosen?.value ? { parts: chosen.parts, date: chosen.value } : null;
}
