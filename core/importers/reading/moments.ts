import type { ImportMoment } from '../../backup/import-source';
import type { Due } from '../../model/due';
import {
  dateOf,
  timeOf,
  twoDigits,
  type Instant,
  type LocalDate,
  type LocalTime,
} from '../../model/time';
import { DAY_MS, MINUTE_MS } from '../../time/durations';

const LAST_MOMENT = Date.UTC(9000, 0);

/** A day as a file writes it, perhaps with a time, and then perhaps with its offset from UTC. */
export interface WrittenDate {
  readonly date: LocalDate;
  /** `15:04:05` */
  readonly time?: string | undefined;
  readonly offsetMinutes?: number | undefined;
}

/**
 * A count since 1970 in seconds, milliseconds, microseconds or nanoseconds, which its size tells
 * apart for any day after March 1973. Apps write zero for "never".
 */
export function instantFromCount(count: number): Instant | undefined {
  if (!(count > 0 && count < 1e20)) return undefined;
  let ms = count * 1000;
  while (ms >= 1e14) ms /= 1000;
  return new Date(ms).toISOString();
}

const DAY = /^(\d{4})(?:[-/.](\d\d?)[-/.](\d\d?)|(\d\d)(\d\d))(?:(?:T| +)(.+))?$/i;
const TIME =
  /^(\d\d?):?(\d\d)(?::?(\d\d)(?:[.,]\d+)?)? ?(?:(Z|UTC|GMT)|([+-])(\d\d)(?::?(\d\d))?)?$/i;

/** Undefined for a day or time that does not exist, which `Date` would roll over. */
export function ifItExists(written: WrittenDate): WrittenDate | undefined {
  const wall = `${written.date}T${written.time ?? '00:00:00'}`;
  const ms = Date.parse(`${wall}Z`);
  const exists = wall >= '1000' && ms < LAST_MOMENT && new Date(ms).toISOString().startsWith(wall);
  return exists ? written : undefined;
}

/** ISO 8601 with or without its separators, and its common loosenings, as in `2021/5/1 9:30`. */
export function readYearFirst(text: string): WrittenDate | undefined {
  const day = DAY.exec(text.trim().slice(0, 64));
  if (!day) return undefined;
  const date = `${day[1]}-${twoDigits(day[2] ?? day[4] ?? '')}-${twoDigits(day[3] ?? day[5] ?? '')}`;
  if (!day[6]) return ifItExists({ date });

  const [, hour, minute, second = '00', utc, sign, hours = 0, minutes = 0] =
    TIME.exec(day[6]) ?? [];
  if (!hour) return undefined;
  const offset = (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
  return ifItExists({
    date,
    time: `${twoDigits(hour)}:${minute}:${second}`,
    offsetMinutes: utc || sign ? offset : undefined,
  });
}

/** Gives the time that some zone's clocks show at a moment. */
export type WallClock = (moment: Instant) => LocalTime;

/** A time that occurs twice is the first, and one that is skipped is an hour later. */
function momentOnClock(wall: number, clock: WallClock): number {
  const offsetAt = (ms: number): number =>
    Date.parse(`${clock(new Date(ms).toISOString()).slice(0, 16)}:00Z`) -
    Math.floor(ms / MINUTE_MS) * MINUTE_MS;
  const before = offsetAt(wall - DAY_MS);
  if (offsetAt(wall - before) === before) return wall - before;
  const after = offsetAt(wall + DAY_MS);
  return wall - (offsetAt(wall - after) === after ? after : before);
}

/** The moment meant. Without an offset it is read on `clock`, and a bare day is its noon. */
export function toInstant(written: WrittenDate, clock: WallClock): Instant {
  const { date, time = '12:00:00', offsetMinutes } = written;
  const wall = Date.parse(`${date}T${time}Z`);
  const ms =
    offsetMinutes === undefined ? momentOnClock(wall, clock) : wall - offsetMinutes * MINUTE_MS;
  return new Date(ms).toISOString();
}

export function dueAt(time: LocalTime): Due {
  return { dueDate: dateOf(time), dueTime: timeOf(time), repeat: null };
}

/** A time with an offset becomes the time here. Any other stays as it is written. */
export function toDue(written: WrittenDate, { localTime }: ImportMoment): Due {
  if (written.offsetMinutes !== undefined) return dueAt(localTime(toInstant(written, localTime)));
  return { dueDate: written.date, dueTime: written.time?.slice(0, 5) ?? null, repeat: null };
}
