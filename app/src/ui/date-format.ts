import { getCountry, uses24HourClock } from 'react-native-localize';

// The interface is in English; the order of day and month, and the clock, follow the device.
const locale = `en-${getCountry()}`;

// A wall-clock value has no zone. Reading and writing it as UTC keeps it as it is.
const timeZone = 'UTC';

export function formatter(options: Intl.DateTimeFormatOptions): (moment: Date) => string {
  let format: Intl.DateTimeFormat | undefined;
  return (moment) =>
    (format ??= new Intl.DateTimeFormat(locale, { ...options, timeZone })).format(moment);
}

const asTime = formatter({
  minute: '2-digit',
  ...(uses24HourClock()
    ? { hourCycle: 'h23', hour: '2-digit' }
    : { hourCycle: 'h12', hour: 'numeric' }),
});
const asDay = formatter({ day: 'numeric', month: 'short' });
const asFullDate = formatter({ day: 'numeric', month: 'short', year: 'numeric' });

const DAY_MS = 86_400_000;
const NEAR_DAYS: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** `15:00` as the device's clock shows it. */
export function formatTime(time: string): string {
  return asTime(new Date(`2000-01-01T${time}Z`));
}

/** "6 Jan 2027" */
export const formatFullDate = (day: string): string => asFullDate(new Date(day));

/** `2027-01-06` as "Today", "6 Jan" or "6 Jan 2027", as seen from `today`. */
export function formatDay(day: string, today: string): string {
  const near = NEAR_DAYS[(Date.parse(day) - Date.parse(today)) / DAY_MS];
  const sameYear = day.slice(0, 4) === today.slice(0, 4);
  return near ?? (sameYear ? asDay : asFullDate)(new Date(day));
}

/** The same within a sentence: "today", "6 Jan". */
export function formatDayInSentence(day: string, today: string): string {
  const words = formatDay(day, today);
  return /\d/.test(words) ? words : words.toLowerCase();
}
