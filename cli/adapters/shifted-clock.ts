import { systemClock, type Clock, type LocalTime } from '@notesort/core';

/** The system's clock, set to show `start` now. It runs on from there. */
export function shiftedClock(start: LocalTime): Clock {
  const shift = systemClock.toMoment(start).getTime() - Date.now();
  return { ...systemClock, now: () => new Date(Date.now() + shift) };
}
