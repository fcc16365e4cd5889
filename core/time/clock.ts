import type { LocalTime } from '../model/time';

/** Time and the device's time zone. */
export interface Clock {
  now(): Date;
  /** What the wall clock shows at that moment, in the zone that the device is in now. */
  toLocal(moment: Date): LocalTime;
  /** A time that occurs twice is the first; one that is skipped is an hour later. */
  toMoment(time: LocalTime): Date;
  /** Calls back once after a delay, and returns a function that cancels the call. */
  after(ms: number, callback: () => void): () => void;
}

export function localNow(clock: Clock): LocalTime {
  return clock.toLocal(clock.now());
}
