import { FIRST_DAY, LAST_DAY, type Due, type DueReading } from '../../model/due';
import { dateOf, timeOf, type LocalDate, type LocalTime } from '../../model/time';
import { addDays } from '../../time/calendar-days';
import { chooseDay, dayNames, type DaySetting } from './choose-day';
import { chooseOne } from './choose-one';
import { chooseRepeat } from './choose-repeat';
import { chooseTime, DAY } from './choose-time';
import { findParts } from './find-parts';
import { minutesOf, timeOfDay } from './next-day';
import { ofKind, touch, type Part } from './part';
import { toPlainText } from './plain-text';
import { asksForReminder } from './vocabulary';

/** Further off, the year is some other number. */
const MAX_YEARS_AHEAD = 50;

interface Decided extends Due {
  readonly parts: readonly Part[];
}

interface Moment {
  readonly today: LocalDate;
  /** Since midnight. */
  readonly minutes: number;
}

/** Wall-clock arithmetic: `minutes` may run past either end of the day. */
function once(parts: readonly Part[], date: LocalDate, minutes: number | null): Decided {
  const days = Math.floor((minutes ?? 0) / DAY);
  const dueTime = minutes === null ? null : timeOfDay(minutes - days * DAY);
  return { parts, dueDate: addDays(date, days), dueTime, repeat: null };
}

/** `remind me in the evening` */
function onlyDayPart(parts: readonly Part[], text: string, now: Moment): Decided | null {
  const [dayPart] = ofKind(parts, 'day-part');
  if (!dayPart || !asksForReminder(text) || !/^in the /.test(dayPart.words)) return null;
  const isTomorrow = dayPart.meaning.dayPart === 'morning' && now.minutes >= 5 * 60;
  return once([dayPart], addDays(now.today, isTomorrow ? 1 : 0), null);
}

/** Moves a date by the `2 days before` or `30 min before` that stands ahead of its words. */
function shifted(due: Decided, parts: readonly Part[]): Decided | null {
  const shift = ofKind(parts, 'shift').find(({ start }) =>
    due.parts.some((part) => part.start > start),
  );
  if (!shift) return due;
  const timeFollows = ofKind(due.parts, 'time').some(({ start }) => start > shift.start);
  const minutes =
    due.dueTime === null
      ? null
      : minutesOf(due.dueTime) + (timeFollows ? shift.meaning.minutes : 0);
  const moved = once([shift, ...due.parts], addDays(due.dueDate, shift.meaning.days), minutes);
  if (!due.repeat) return moved;
  return moved.dueDate === due.dueDate ? { ...moved, repeat: due.repeat } : null;
}

function decide(parts: readonly Part[], text: string, now: Moment): Decided | null {
  const { today } = now;
  const names = dayNames(parts);
  const namesDay = names.length > 0;
  const isToday = names.every(({ meaning }) => meaning.kind === 'day' && meaning.date === today);
  const todayFrom = isToday && ofKind(parts, 'repeat').length === 0 ? now.minutes : null;
  const time = chooseTime(parts, { text, todayFrom, namesDay });
  const dayParts = ofKind(parts, 'day-part');
  const timeParts = time ? [time.part, ...dayParts] : [];
  const setting: DaySetting = {
    text,
    today,
    from: time && time.minutes <= now.minutes ? addDays(today, 1) : today,
    isTimed: time !== null || dayParts.some(({ meaning }) => meaning.dayPart !== 'morning'),
  };

  const repeating = chooseRepeat(parts, setting);
  if (repeating === 'doubtful') return null;
  if (repeating) {
    // A repeat rings on the days that it names, so its midnight is the last minute of the day.
    const minutes = time && (time.minutes === DAY ? DAY - 1 : time.minutes % DAY);
    const first = once([...repeating.parts, ...timeParts], repeating.date, minutes);
    return { ...first, repeat: repeating.repeat };
  }

  const spans = ofKind(parts, 'minutes-ahead');
  const ahead = chooseOne(spans.map((part) => ({ part, value: part.meaning.minutes })));
  if (ahead && (isToday || asksForReminder(ahead.part.before))) {
    return once([ahead.part], today, now.minutes + ahead.value);
  }

  const unknown = ofKind(parts, 'nothing');
  if (!namesDay) {
    if (unknown.length > 0) return null;
    return time ? once(timeParts, setting.from, time.minutes) : onlyDayPart(parts, text, now);
  }
  const day = chooseDay(names, setting);
  const isQualified = (part: Part): boolean =>
    part.meaning.kind !== 'day' && unknown.some((other) => touch(part, other));
  if (!day || day.parts.some(isQualified)) return null;
  return once([...day.parts, ...timeParts], day.date, time && time.minutes);
}

/** `Mon-Fri 9am-5pm` */
const isTimetable = (parts: readonly Part[]): boolean =>
  ofKind(parts, 'weekdays').some(
    ({ meaning }) => meaning.shape === 'range' && meaning.weekdays.length > 3,
  ) && ofKind(parts, 'time').some(({ words }) => /-|to/.test(words));

const phraseOf = (parts: readonly Part[]): string =>
  [...new Set(parts)]
    .sort((one, other) => one.start - other.start)
    .map(({ written }) => written)
    .join(' ');

export interface DueInText {
  readonly reading: DueReading;
  /** The words of the phrase that name the day or the repeat. */
  readonly dayWords: string;
}

/**
 * The due date, time and repeat that a text names, as of the local time at which it was written.
 * Null if it names none, a past one or a doubtful one.
 */
export function readDue(
  text: string,
  writtenAt: LocalTime,
  dayFirst: () => boolean,
): DueInText | null {
  const today = dateOf(writtenAt);
  const plain = toPlainText(text);
  const parts = findParts(plain, today, dayFirst);
  if (parts.length === 0 || ofKind(parts, 'unsupported').length > 0 || isTimetable(parts))
    return null;

  const named = decide(parts, plain.lower, { today, minutes: minutesOf(timeOf(writtenAt)) });
  const decided = named && shifted(named, parts);
  if (!decided || decided.dueDate < today) return null;
  const lastDay = decided.repeat?.until ?? decided.dueDate;
  if (parseInt(lastDay) - parseInt(today) > MAX_YEARS_AHEAD) return null;
  if (decided.dueDate < FIRST_DAY || lastDay > LAST_DAY) return null;

  const { parts: used, ...due } = decided;
  const timeWords: readonly Part[] = ofKind(used, 'time', 'minutes-ahead', 'day-part');
  return {
    reading: { ...due, phrase: phraseOf(used), writtenAt },
    dayWords: phraseOf(used.filter((part) => !timeWords.includes(part))),
  };
}
