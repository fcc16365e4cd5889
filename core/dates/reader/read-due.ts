import type { Due, DueReading } from '../../model/due';
import { dateOf, timeOf, type LocalDate, type LocalTime } from '../../model/time';
import { addDays } from '../../time/calendar-days';
import { chooseDay, type DaySetting } from './choose-day';
import { chooseOne } from './choose-one';
import { chooseRepeat } from './choose-repeat';
import { chooseTime, DAY } from './choose-time';
import { findParts } from './find-parts';
import { timeOfDay } from './next-day';
import { ofKind, type Part } from './part';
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

/** A note that names no day: `in 20 minutes`, `at 5pm`, `remind me in the evening`. */
function withoutDay(parts: readonly Part[], text: string, now: Moment): Decided | null {
  const [dayPart] = ofKind(parts, 'day-part');
  if (!dayPart || !asksForReminder(text) || !/^in the /.test(dayPart.words)) return null;
  const isTomorrow = dayPart.meaning.dayPart === 'morning' && now.minutes >= 5 * 60;
  return once([dayPart], addDays(now.today, isTomorrow ? 1 : 0), null);
}

function decide(parts: readonly Part[], text: string, now: Moment): Decided | null {
  const { today } = now;
  const names = ofKind(parts, 'day', 'date', 'day-of-month', 'weekdays', 'week');
  const namesDay = names.length > 0;
  const isToday = names.every(({ meaning }) => meaning.kind === 'day' && meaning.date === today);
  const repeats = ofKind(parts, 'repeat').length > 0;
  const todayFrom = isToday && !repeats ? now.minutes : null;
  const time = chooseTime(parts, { text, todayFrom, namesDay });
  const timeParts = time ? [time.part, ...ofKind(parts, 'day-part')] : [];
  const hasPassed = time !== null && time.minutes <= now.minutes;
  const setting: DaySetting = {
    text,
    today,
    from: hasPassed ? addDays(today, 1) : today,
    isTimed:
      time !== null ||
      ofKind(parts, 'day-part').some(({ meaning }) => meaning.dayPart !== 'morning'),
  };

  const repeating = chooseRepeat(parts, setting);
  if (repeating === 'doubtful') return null;
  if (repeating) {
    // A repeat rings on the days that it names, so its midnight is the last minute of the day.
    const minutes = time && (time.minutes === DAY ? DAY - 1 : time.minutes % DAY);
    const due = once([...repeating.parts, ...timeParts], repeating.date, minutes);
    return { ...due, repeat: repeating.repeat };
  }

  const ahead = chooseOne(
    ofKind(parts, 'minutes-ahead').map((part) => ({ part, value: part.meaning.minutes })),
  );
  if (ahead && (isToday || asksForReminder(ahead.part.before))) {
    return once([ahead.part], today, now.minutes + ahead.value);
  }

  const day = namesDay ? chooseDay(names, setting) : null;
  if (namesDay && !day) return null;
  if (!day && ofKind(parts, 'nothing').length > 0) return null;
  if (!day && !time) return withoutDay(parts, text, now);

  const used = [...(day?.parts ?? []), ...timeParts];
  const shift = ofKind(parts, 'shift').find((part) => used.some(({ start }) => start > part.start));
  const date = addDays(day?.date ?? setting.from, shift && day ? shift.meaning.days : 0);
  const minutes =
    time && time.minutes + (shift && time.part.start > shift.start ? shift.meaning.minutes : 0);
  return once(shift ? [shift, ...used] : used, date, minutes);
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

  const [hour = 0, minute = 0] = timeOf(writtenAt).split(':').map(Number);
  const decided = decide(parts, plain.lower, { today, minutes: hour * 60 + minute });
  if (!decided || decided.dueDate < today) return null;
  if (parseInt(decided.dueDate) - parseInt(today) > MAX_YEARS_AHEAD) return null;

  const { parts: used, ...due } = decided;
  const timeWords: readonly Part[] = ofKind(used, 'time', 'minutes-ahead', 'day-part');
  return {
    reading: { ...due, phrase: phraseOf(used), writtenAt },
    dayWords: phraseOf(used.filter((part) => !timeWords.includes(part))),
  };
}
