import type { Due, LocalDate } from '@notesort/core';

import { formatShortDay } from '../../ui/calendar-format';
import { formatDay, formatTime } from '../../ui/date-format';
import { repeatWords } from '../tasks/repeat-words';

/** "Tue 12 Jan 15:00", "Tomorrow 07:00 · Weekdays". The weekday shows how "tue" was understood. */
export function dueWords({ dueDate, dueTime, repeat }: Due, today: LocalDate): string {
  const day = formatDay(dueDate, today);
  const isThisYearsDate = /\d/.test(day) && dueDate.slice(0, 4) === today.slice(0, 4);
  const when = [isThisYearsDate ? formatShortDay(dueDate) : day, dueTime && formatTime(dueTime)];
  return [when.filter(Boolean).join(' '), repeat && repeatWords(repeat)]
    .filter(Boolean)
    .join(' · ');
}
