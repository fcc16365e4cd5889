import type { RepeatRule } from '../../model/due';
import type { LocalDate } from '../../model/time';
import { firstOccurrenceFrom } from '../../tasks/repeat';
import { addDays, addMonths, MONDAY, startOfWeek, weekdayOf } from '../../time/calendar-days';
import { chooseDay, dayNames, type DaySetting } from './choose-day';
import { dateIn, nextDate, nextDayOfMonth, nextWeekday } from './next-day';
import { follows, ofKind, type Part } from './part';

const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

const isStart = ({ before, meaning }: Part): boolean =>
  !(meaning.kind === 'weekdays' && meaning.weekdays.length > 1) &&
  /\b(?:start(?:ing|s)?|beginning|from|as of)(?: on| from)?(?: the)? $/.test(before);
const isEnd = ({ before }: Part): boolean =>
  /\b(?:until|through|ending|ends)(?: on)?(?: the)? $/.test(before);

/** `until Friday`, with the `15 Jan` that may follow it. */
function endNames(parts: readonly Part[]): ReturnType<typeof dayNames> {
  const names = dayNames(parts);
  const ends = names.filter(isEnd);
  const continuesEnd = (part: Part): boolean =>
    part.meaning.kind !== 'weekdays' && ends.some((end) => follows(end, part));
  return names.filter((part) => ends.includes(part) || continuesEnd(part));
}

/** Weekdays that make a repeat without an `every`: `Fridays`, `mon wed fri`, `Mon-Fri 9am`. */
function isRoutine({ meaning }: Part<'weekdays'>, isTimed: boolean): boolean {
  const { shape, weekdays, week } = meaning;
  if (week) return false;
  if (shape === 'range') return isTimed && weekdays.length >= 5;
  return shape === 'recurring' || weekdays.length >= 3;
}

/** The nearest earlier month of the series that has that day, so that a 31st survives February. */
function anchorFor(first: LocalDate, day: number, step: number): LocalDate {
  for (let back = 0; back < 12; back++) {
    const anchor = dateIn(addMonths(first, -back * step), day);
    if (Number(anchor.slice(8)) === day) return anchor;
  }
  return first;
}

export interface Repeating {
  readonly parts: readonly Part[];
  readonly date: LocalDate;
  readonly repeat: RepeatRule;
}

type Frequency = RepeatRule['freq'];

/** The words of a note that say on which days it repeats. */
interface Pattern {
  readonly repeats: readonly Part<'repeat'>[];
  readonly weekdays: readonly Part<'weekdays'>[];
  readonly excepted: readonly Part<'except'>[];
  readonly daysOfMonth: readonly Part<'day-of-month'>[];
  readonly dates: readonly Part<'date'>[];
}

const weekdaysOf = (parts: readonly Part<'weekdays' | 'except'>[]): number[] =>
  parts.flatMap(({ meaning }) => meaning.weekdays);

/** Null where the words only say `recurring`, and leave how often to the days. */
function statedFrequency({ repeats, weekdays, excepted }: Pattern): Frequency | 'doubtful' | null {
  const stated = new Set(repeats.flatMap(({ meaning }) => meaning.freq ?? []));
  // `each day Monday to Friday`
  const isByWeekday =
    excepted.length > 0 ||
    stated.has('weekly') ||
    weekdays.some((part) => part.meaning.weekdays.length > 1 || isRoutine(part, true));
  if (isByWeekday && stated.delete('daily')) stated.add('weekly');
  return stated.size > 1 ? 'doubtful' : ([...stated][0] ?? null);
}

function impliedFrequency({ weekdays, dates, daysOfMonth }: Pattern): Frequency | null {
  if (weekdays.length > 0) return 'weekly';
  if (dates.length > 0) return 'yearly';
  return daysOfMonth.length > 0 ? 'monthly' : null;
}

/** `the 1st and 15th of every month`, `monthly on Friday`, `every Mon and every other Fri`. */
function needsAnotherRule(freq: Frequency, pattern: Pattern): boolean {
  const { repeats, weekdays, daysOfMonth, dates } = pattern;
  const intervals = new Set(repeats.map(({ meaning }) => meaning.interval));
  const onlyWeekdays = weekdays.length > 0 && dates.length + daysOfMonth.length === 0;
  return (
    daysOfMonth.length > 1 ||
    (weekdays.length > 1 && intervals.size > 1) ||
    (onlyWeekdays && (freq === 'monthly' || freq === 'yearly'))
  );
}

/** The parts that give a rule of this frequency its days. Any other day is where it starts. */
function definingParts(freq: Frequency, pattern: Pattern): readonly Part[] {
  if (freq === 'weekly') return pattern.weekdays;
  if (freq === 'monthly') return pattern.daysOfMonth;
  return freq === 'yearly' ? pattern.dates.filter(({ meaning }) => !meaning.year) : [];
}

/** The rule whose first occurrence is the earliest on or after `from`. */
function ruleFrom(
  from: LocalDate,
  startDay: LocalDate,
  freq: Frequency,
  pattern: Pattern,
): RepeatRule | null {
  const interval = Math.max(1, ...pattern.repeats.map(({ meaning }) => meaning.interval));
  const rule = { freq, weekdays: [], interval, anchor: from };
  const [{ meaning: named } = { meaning: null }] = definingParts(freq, pattern);
  if (named?.kind === 'day-of-month') {
    return { ...rule, anchor: anchorFor(nextDayOfMonth(named.day, from), named.day, interval) };
  }
  if (named?.kind === 'date') {
    const anchor = nextDate(named.month, named.day, from);
    return anchor ? { ...rule, anchor } : null;
  }
  if (freq !== 'weekly') return rule;
  const left = weekdaysOf(pattern.excepted);
  const unnamed = left.length > 0 ? EVERY_DAY : [weekdayOf(startDay)];
  const wanted = named ? weekdaysOf(pattern.weekdays) : unnamed;
  const weekdays = EVERY_DAY.filter((day) => wanted.includes(day) && !left.includes(day));
  const [anchor] = weekdays.map((weekday) => nextWeekday(weekday, from)).sort();
  return anchor ? { ...rule, weekdays, anchor } : null;
}

/** The last day that `until Friday`, `for 10 days` or `this week` gives a repeat that starts on `first`. */
function endOf(
  parts: readonly Part[],
  first: LocalDate,
  setting: DaySetting,
): { parts: Part[]; date: LocalDate } | null {
  const [length] = ofKind(parts, 'length');
  if (length) {
    const { months, days } = length.meaning;
    return { parts: [length], date: addDays(addMonths(first, months), days - 1) };
  }
  const week = ofKind(parts, 'week').find((part) => !isStart(part) && !isEnd(part));
  if (week)
    return {
      parts: [week],
      date: addDays(startOfWeek(setting.today, MONDAY), week.meaning.week === 'this' ? 6 : 13),
    };
  // In `starting Monday, until Friday` it is the Friday after that Monday.
  return chooseDay(endNames(parts), { ...setting, from: first, isTimed: true });
}

/** The repeat that the note names, with its first day. `doubtful` voids the note's other dates. */
export function chooseRepeat(
  parts: readonly Part[],
  setting: DaySetting,
): Repeating | 'doubtful' | null {
  const ends = endNames(parts);
  const names = dayNames(parts).filter((part) => !ends.includes(part));
  const starts = names.filter(isStart);
  const others = names.filter((part) => !starts.includes(part) && part.words !== 'this week');
  const pattern: Pattern = {
    repeats: ofKind(parts, 'repeat'),
    excepted: ofKind(parts, 'except'),
    weekdays: ofKind(others, 'weekdays'),
    daysOfMonth: ofKind(others, 'day-of-month'),
    dates: ofKind(others, 'date'),
  };
  const isHabitual =
    ofKind(names, 'week').length === 0 &&
    pattern.weekdays.some((part) => isRoutine(part, setting.isTimed));
  if (pattern.repeats.length === 0 && !isHabitual) return null;

  const onlyTimed = names.length === 0 && setting.isTimed;
  const freq =
    statedFrequency(pattern) ?? impliedFrequency(pattern) ?? (onlyTimed ? 'daily' : null);
  if (!freq) return null;
  if (freq === 'doubtful' || needsAnotherRule(freq, pattern)) return 'doubtful';
  if (freq === 'yearly' && names.length === 0) return 'doubtful';

  const defining = definingParts(freq, pattern);
  const startNames = starts.length > 0 ? starts : others.filter((part) => !defining.includes(part));
  const start = chooseDay(startNames, setting);
  if (startNames.length > 0 && !start) return 'doubtful';
  const from = start && start.date > setting.from ? start.date : setting.from;
  const repeat = ruleFrom(from, start?.date ?? setting.today, freq, pattern);
  if (!repeat) return 'doubtful';
  const used = [...pattern.repeats, ...pattern.excepted, ...defining, ...(start?.parts ?? [])];
  const date = firstOccurrenceFrom(repeat, from);
  const end = endOf(parts, date, setting);
  if (!end) return ends.length > 0 ? 'doubtful' : { parts: used, date, repeat };
  if (end.date < date) return 'doubtful';
  return { parts: [...used, ...end.parts], date, repeat: { ...repeat, until: end.date } };
}
