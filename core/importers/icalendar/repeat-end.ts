import type { ImportMoment } from '../../backup/import-source';
import { LAST_DAY, type RepeatRule } from '../../model/due';
import type { LocalDate, TimeOfDay } from '../../model/time';
import { occurrenceAfter } from '../../tasks/repeat';
import { addDays } from '../../time/calendar-days';
import { readYearFirst, toDue } from '../reading/moments';

/** Occurrences are counted one by one. */
const MAX_COUNTED = 1000;

/** The day of the last occurrence under `COUNT`. */
export function lastCounted(
  count: number | undefined,
  repeat: RepeatRule,
  first: LocalDate,
): LocalDate | undefined {
  if (!count || count > MAX_COUNTED) return undefined;
  let last = first;
  for (let left = count - 1; left > 0 && last <= LAST_DAY; left--) {
    last = occurrenceAfter(repeat, last);
  }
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
