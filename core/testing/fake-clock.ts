import { Temporal } from 'temporal-polyfill';

/** A clock that moves only when told to, in any time zone. It starts at that wall-clock time. */
export function createFakeClock(start = '2027-01-06T10:00', startZone = 'America/New_York') {
  let zone = startZone;
  const toMoment = (time: string) =>
    new Date(Temporal.PlainDateTime.from(time).toZonedDateTime(zone).epochMilliseconds);
  let now = toMoment(start).getTime();
  const timers = new Set<{ at: number; callback: () => void }>();

  /** Moves the time, forwards or back, then fires the timers that have come due. */
  function advance(ms: number) {
    now += ms;
    for (const timer of [...timers].sort((a, b) => a.at - b.at)) {
      if (timer.at <= now && timers.delete(timer)) timer.callback();
    }
  }

  return {
    now: () => new Date(now),
    toLocal: (moment: Date) =>
      Temporal.Instant.fromEpochMilliseconds(moment.getTime())
        .toZonedDateTimeISO(zone)
        .toPlainDateTime()
        .toString({ smallestUnit: 'minute' }),
    toMoment,
    after(ms: number, callback: () => void) {
      const timer = { at: now + ms, callback };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    advance,
    advanceTo: (time: string) => advance(toMoment(time).getTime() - now),
    travelTo(newZone: string) {
      zone = newZone;
    },
  };
}
