import { systemClock, type Clock } from '@notesort/core';
import { getTimeZone } from 'react-native-localize';

// Hermes reads the time zone once, and React Native never tells it of a change, so `Date` is wrong
// after a flight until the process ends. This clock asks the system for the zone instead.

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

/** Returns the zone's offset from UTC at any moment, in milliseconds. */
function offsetsOf(timeZone: string): (ms: number) => number {
  const format = new Intl.DateTimeFormat('en-US', {
    timeZone,
    hourCycle: 'h23',
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
  });
  function exactly(ms: number): number {
    const parts = format.format(ms).match(/\d+/g) ?? [];
    const [month = 1, day, year = 1970, hour = 0, minute] = parts.map(Number);
    const wall = Date.UTC(year, month - 1, day, hour % 24, minute);
    return wall - Math.floor(ms / MINUTE_MS) * MINUTE_MS;
  }
  // `Intl` is slow on Hermes, and on most days the offset is the same at both ends.
  const atDayStart = new Map<number, number>();
  function onDay(day: number): number {
    const offset = atDayStart.get(day) ?? exactly(day * DAY_MS);
    atDayStart.set(day, offset);
    return offset;
  }
  return (ms) => {
    const day = Math.floor(ms / DAY_MS);
    return onDay(day) === onDay(day + 1) ? onDay(day) : exactly(ms);
  };
}

let known: { zone: string; offsetAt: (ms: number) => number } | undefined;

function currentOffsets(): (ms: number) => number {
  const zone = getTimeZone();
  if (known?.zone !== zone) known = { zone, offsetAt: offsetsOf(zone) };
  return known.offsetAt;
}

export const clock: Clock = {
  ...systemClock,
  toLocal(moment) {
    const ms = moment.getTime();
    return new Date(ms + currentOffsets()(ms)).toISOString().slice(0, 16);
  },
  toMoment(time) {
    const offsetAt = currentOffsets();
    const wall = Date.parse(`${time}Z`);
    const [before, after] = [offsetAt(wall - DAY_MS), offsetAt(wall + DAY_MS)];
    const isAfterChange = offsetAt(wall - before) !== before && offsetAt(wall - after) === after;
    return new Date(wall - (isAfterChange ? after : before));
  },
};
