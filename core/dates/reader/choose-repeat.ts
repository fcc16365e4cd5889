import type { RepeatRule } from '../../model/due';
import type { LocalDate } from '../../model/time';
import { addMonths, weekdayOf } from '../../time/calendar-days';
import { chooseDay, type DayName, type DaySetting } from './choose-day';
import { dateIn, nextDate, nextDayOfMonth, nextWeekday } from './next-day';
import { ofKind, type Part } from './part';

const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

const isStart = ({ before }: Part): boolean =>
  /\b(?:start(?:ing|s)?|beginning|from|as of)(?: on| from)?(?: the)? $/.test(before);
const isEnd = ({ before }: Part): boolean =>
  /\b(?:until|through|ending|ends)(?: on)?(?: the)? $/.test(before);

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

/** The repeat that the note names, with its first day. `doubtful` voids the note's other dates. */
export function chooseRepeat(
  parts: readonly Part[],
  setting: DaySetting,
): Repeating | 'doubtful' | null {
  const repeats = ofKind(parts, 'repeat');
  const names: DayName[] = ofKind(parts, 'day', 'date', 'day-of-month', 'weekdays', 'week').filter(
    (part) => !isEnd(part),
  );
  const starts = names.filter(
    (part) =>
      isStart(part) && !(part.meaning.kind === 'weekdays' && part.meaning.weekdays.length > 1),
  );
  const others = names.filter((part) => !starts.includes(part));
  const onWeekdays = ofKind(others, 'weekdays');
  const isHabitual =
    ofKind(names, 'week').length === 0 &&
    onWeekdays.some((part) => isRoutine(part, setting.isTimed));
  if (repeats.length === 0 && !isHabitual) return null;

  const [onDate] = ofKind(others, 'date');
  const onDays = ofKind(others, 'day-of-month');
  const stated = new Set(repeats.flatMap(({ meaning }) => meaning.freq ?? []));
  const excepted = ofKind(parts, 'except');
  const named = onWeekdays.flatMap(({ meaning }) => meaning.weekdays);
  const isByWeekday =
    excepted.length > 0 ||
    named.length > 1 ||
    stated.has('weekly') ||
    onWeekdays.some((part) => isRoutine(part, true));
  if (isByWeekday && stated.delete('daily')) stated.add('weekly');
  if (stated.size > 1 || onDays.length > 1) return 'doubtful';
  const implied =
    named.length > 0 ? 'weekly' : onDate ? 'yearly' : onDays.length > 0 ? 'monthly' : null;
  const freq =
    [...stated][0] ?? implied ?? (names.length === 0 && setting.isTimed ? 'daily' : null);
  if (!freq) return null;
  if (freq === 'yearly' && names.length === 0) return 'doubtful';
  if (freq !== 'weekly' && freq !== 'daily' && named.length > 0 && !onDate && onDays.length === 0)
    return 'doubtful';
  const interval = Math.max(1, ...repeats.map(({ meaning }) => meaning.interval));

  const defines = (part: DayName): boolean =>
    (freq === 'weekly' && part.meaning.kind === 'weekdays') ||
    (freq === 'monthly' && part.meaning.kind === 'day-of-month') ||
    (freq === 'yearly' && part.meaning.kind === 'date' && !part.meaning.year);
  const startNames = starts.length > 0 ? starts : others.filter((part) => !defines(part));
  const start = chooseDay(startNames, setting);
  if (startNames.length > 0 && !start) return 'doubtful';
  const from = start && start.date > setting.from ? start.date : setting.from;

  let date: LocalDate | null = from;
  let anchor = from;
  let weekdays: number[] = [];
  if (freq === 'weekly') {
    const left = excepted.flatMap(({ meaning }) => meaning.weekdays);
    const wanted =
      named.length > 0
        ? named
        : left.length > 0
          ? EVERY_DAY
          : [weekdayOf(start?.date ?? setting.today)];
    weekdays = EVERY_DAY.filter((weekday) => wanted.includes(weekday) && !left.includes(weekday));
    date = weekdays.map((weekday) => nextWeekday(weekday, from)).sort()[0] ?? null;
    anchor = date ?? from;
  } else if (freq === 'monthly' && onDays[0]) {
    date = nextDayOfMonth(onDays[0].meaning.day, from);
    anchor = anchorFor(date, onDays[0].meaning.day, interval);
  } else if (freq === 'yearly' && onDate && !onDate.meaning.year) {
    date = nextDate(onDate.meaning.month, onDate.meaning.day, from);
    anchor = date ?? from;
  }
  if (!date) return 'doubtful';
  const used = [...repeats, ...excepted, ...others.filter(defines), ...(start?.parts ?? [])];
  return { parts: used, date, repeat: { freq, weekdays, interval, anchor } };
}
