import { dateOf, timeOf, type LocalDate, type LocalTime } from '@notesort/core';

import { formatDay, formatTime } from '../../ui/date-format';

/** "Yesterday, 18:40". */
export function whenMade(time: LocalTime, today: LocalDate): string {
  return `${formatDay(dateOf(time), today)}, ${formatTime(timeOf(time))}`;
}
