import type { LocalDate } from '../model/time';
import { addDays, addMonths, daysBetween, startOfMonth, startOfWeek } from '../time/calendar-days';

/** The days of the whole weeks that hold the month of `day`. Sunday is weekday 0. */
export function monthGrid(day: LocalDate, firstWeekday: number): LocalDate[] {
  const month = startOfMonth(day);
  const first = startOfWeek(month, firstWeekday);
  const weeks = Math.ceil(daysBetween(first, addMonths(month, 1)) / 7);
  return Array.from({ length: weeks * 7 }, (_, index) => addDays(first, index));
}
