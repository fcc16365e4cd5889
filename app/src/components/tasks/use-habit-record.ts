import { dateOf, type HabitRecord, type Note } from '@notesort/core';

import { useLive } from '../../data/use-live';
import { useClock, useToday } from '../../data/use-today';
import { formatDayInSentence } from '../../ui/date-format';

/** A habit's streak and last tick, with that tick's day in words. Null if it has none. */
export function useHabitRecord(note: Note): (HabitRecord & { lastDone: string }) | null {
  const clock = useClock();
  const today = useToday();
  const record = useLive(['habit-record', note.id], (core) => core.tasks.recordOf(note.id));
  if (!record) return null;
  const day = dateOf(clock.toLocal(new Date(record.lastDoneAt)));
  return { ...record, lastDone: formatDayInSentence(day, today) };
}
