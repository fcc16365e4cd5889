/** A moment, as `Date.prototype.toISOString` writes it. Such strings sort by time. */
export type Instant = string;

/** A calendar day with no zone: `2027-01-06`. */
export type LocalDate = string;

/** A wall-clock time: `15:00`. */
export type TimeOfDay = string;

/** A wall-clock day and time with no zone: `2027-01-06T15:00`. */
export type LocalTime = string;

export function dateOf(time: LocalTime): LocalDate {
  return time.slice(0, 10);
}

export function timeOf(time: LocalTime): TimeOfDay {
  return time.slice(11, 16);
}
