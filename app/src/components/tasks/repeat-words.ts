import type { LocalDate, RepeatPattern } from '@notesort/core';

import { formatShortDay, WEEKDAYS, weekFrom } from '../../ui/calendar-format';
import { formatFullDate } from '../../ui/date-format';

const UNITS = { daily: 'day', weekly: 'week', monthly: 'month', yearly: 'year' } as const;
const NAMED_SETS: Record<string, string> = {
  '12345': 'weekdays',
  '06': 'weekends',
  '0123456': 'all days',
};
const MONDAY = 1;

/** "day", "3 days" */
export function intervalWords({ freq, interval }: RepeatPattern): string {
  return interval === 1 ? UNITS[freq] : `${interval} ${UNITS[freq]}s`;
}

/** "Until Fri 8 Jan". Undefined for a repeat with no end. */
export function endWords({ until }: RepeatPattern, today: LocalDate): string | undefined {
  const format = until?.startsWith(today.slice(0, 4)) ? formatShortDay : formatFullDate;
  return until && `Until ${format(until)}`;
}

/** "Daily", "Weekdays", "Every Mon, Thu", "Every 2 weeks on Fri" */
export function repeatWords(pattern: RepeatPattern): string {
  const { freq, interval, weekdays } = pattern;
  const capital = (words: string): string => words.charAt(0).toUpperCase() + words.slice(1);
  if (weekdays.length === 0)
    return interval === 1 ? capital(freq) : `Every ${intervalWords(pattern)}`;
  const named = NAMED_SETS[weekdays.join('')];
  const listed = weekFrom(MONDAY)
    .filter((weekday) => weekdays.includes(weekday))
    .map((weekday) => WEEKDAYS[weekday]?.slice(0, 3))
    .join(', ');
  if (interval > 1) return `Every ${intervalWords(pattern)} on ${named ?? listed}`;
  return named ? capital(named) : `Every ${listed}`;
}
