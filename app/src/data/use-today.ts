import type { Clock, Core, LocalDate } from '@notesort/core';
import { createContext, use } from 'react';

interface Day {
  today: LocalDate;
  /** Moves with the date and with the time zone. */
  noon: number;
  clock: Clock;
}

export const DayContext = createContext<Day | null>(null);

/** The day that it is, which is `before` itself until midnight or a change of time zone. */
export function currentDay({ tasks, clock }: Core, before?: Day): Day {
  const today = tasks.today();
  const noon = clock.toMoment(`${today}T12:00`).getTime();
  return noon === before?.noon ? before : { today, noon, clock: { ...clock } };
}

function useDay(): Day {
  const day = use(DayContext);
  if (!day) throw new Error('The date needs a CoreProvider above it');
  return day;
}

/** The device's date. It turns over at midnight, when the core refreshes every live query. */
export function useToday(): LocalDate {
  return useDay().today;
}

/** The clock, as a new object for each day and zone, so that what was read from it is read again. */
export function useClock(): Clock {
  return useDay().clock;
}
