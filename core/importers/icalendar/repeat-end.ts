import type { ImportMoment } from '../../backup/import-source';
import { LAST_DAY, type RepeatRule } from '../../model/due';
import type { LocalDate, TimeOfDay } from '../../model/time';
import { firstOccurrenceFrom, LONGEST_STEP, occurrenceAfter } from '../../tasks/repeat';
import { addDays, addMonths, daysBetween, startOfMonth } from '../../time/calendar-days';
import { readYearFirst, toDue } from '../reading/moments';

/** The day of the last occurrence under `COUNT`. Whole rounds of the rule are jumped over. */
export function lastCounted(
  count: number | undefined,
  repeat: RepeatRule,
  first: LocalDate,
): LocalDate | undefined {
  if (!count || count < 2) return count === 1 ? first : undefined;
  const { freq, interval, weekdays } = repeat;
  const perRound = weekdays.length || 1;
  const steps = Math.floor((count - 2) / perRound) * interval;
  if (steps * LONGEST_STEP[freq] > daysBetween(first, LAST_DAY)) return undefined;

  // The first day need not be one on which the rule falls.
  const second = occurrenceAfter(repeat, first);
  const reached =
    freq === 'daily' || freq === 'weekly'
      ? addDays(second, steps * LONGEST_STEP[freq])
      : addMonths(startOfMonth(second), freq === 'yearly' ? 12 * steps : steps);
  let last = firstOccurrenceFrom(repeat, reached);
  for (let left = (count - 2) % perRound; left > 0; left--) last = occurrenceAfter(repeat, last);
  return last;
}

/**
 * The last due day under `UNTIL`, which bounds when an occurrence starts: at `startTime` here, and
 * `lead` days before it is due.
 */
export function lastUntil(
  until: string,
  startTime: TimeOfDay | null,
  lead: number,
  moment: ImportMoment,
): LocalDate | undefined {
  const written = readYearFirst(until);
  if (!written) return undefined;
  if (startTime === null) return addDays(written.date, lead);
  const { dueDate, dueTime } = toDue(written, moment);
  return addDays(dueDate, dueTime !== null && dueTime < startTime ? lead - 1 : lead);
}
