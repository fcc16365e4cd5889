import { ofKind, touch, type ClockTime, type DayPart, type Part } from './part';
import { chooseOne, hasAlternative } from './choose-one';

const HOUR = 60;
export const DAY = 24 * HOUR;

const MORNING_THINGS =
  /\b(?:morning|mornings|breakfast|wake|get up|school run|drop[ -]?off|stand-?up|coffee|sunrise|opens?)\b/;
const EVENING_THINGS =
  /\b(?:evening|evenings|night|nights|nightly|dinner|supper|drinks|pub|bar|party|movie|film|cinema|concert|gig|theatre|theater|bed|bedtime|quiz)\b/;
const DAYTIME_THINGS =
  /\b(?:meeting|mtg|appointment|appt|dentist|doctor|dr|gp|vet|physio|interview|exam|school|work|office|haircut|plumber|delivery|alarm)\b/;

function dayPartOf(parts: readonly Part[], text: string): DayPart | undefined {
  const named = ofKind(parts, 'day-part', 'day').find(({ meaning }) => meaning.dayPart);
  if (named) return named.meaning.dayPart;
  if (MORNING_THINGS.test(text) === EVENING_THINGS.test(text)) return undefined;
  return MORNING_THINGS.test(text) ? 'morning' : 'evening';
}

interface Setting {
  readonly text: string;
  /** Minutes since midnight when the note was written, if it can only mean that same day. */
  readonly todayFrom: number | null;
  readonly namesDay: boolean;
}

/** Minutes from the start of the day named, or null if morning and evening are equally likely. */
function minutesMeant(
  time: ClockTime,
  dayPart: DayPart | undefined,
  setting: Setting,
): number | null {
  const { text, todayFrom, namesDay } = setting;
  const hour = time.hour % 12;
  const [early, late] = [hour * HOUR + time.minute, (hour + 12) * HOUR + time.minute];
  const isSmallHours = dayPart === 'night' && hour < 4 && (!time.exact || time.hour < 12);
  if (isSmallHours) return early + DAY;
  if (time.exact) return time.hour * HOUR + time.minute;
  if (hour === 0) return late;
  if (dayPart === 'morning') return hour < 4 && !/morning|\bam\b/.test(text) ? late : early;
  if (dayPart) return late;
  if (namesDay && todayFrom !== null && todayFrom > early) return late;
  if (/\balarm\b/.test(text) && hour >= 5) return early;
  if (hour <= 6) return late;
  if (hour > 7 && DAYTIME_THINGS.test(text)) return early;
  if (todayFrom === null) return hour >= 9 ? early : null;
  if (todayFrom < early) return hour >= 9 || todayFrom >= 5 * HOUR ? early : null;
  return todayFrom < late && (hour < 9 || todayFrom >= 12 * HOUR) ? late : null;
}

/** The one time that the note names, in minutes from the start of its day. */
export function chooseTime(
  parts: readonly Part[],
  setting: Setting,
): { part: Part; minutes: number } | null {
  const dayPart = dayPartOf(parts, setting.text);
  const days = ofKind(parts, 'day', 'date', 'day-of-month', 'weekdays', 'repeat');
  const times = ofKind(parts, 'time').map((part) => ({
    part,
    value: minutesMeant(part.meaning, dayPart, setting),
  }));
  const isList = times.some(({ part }) => hasAlternative(part));
  const besideDay = isList ? [] : times.filter(({ part }) => days.some((day) => touch(day, part)));
  const chosen = chooseOne(times) ?? (besideDay.length === 1 ? besideDay[0] : null);
  return chosen && chosen.value !== null ? { part: chosen.part, minutes: chosen.value } : null;
}
