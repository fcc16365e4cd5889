import type { LocalDate, LocalTime, TimeOfDay } from './time';

export const FREQUENCIES = ['daily', 'weekly', 'monthly', 'yearly'] as const;

export const MAX_INTERVAL = 365;
/** The days on which a task can be due. */
export const FIRST_DAY = '1900-01-01';
export const LAST_DAY = '2999-12-31';

export interface RepeatRule {
  readonly freq: (typeof FREQUENCIES)[number];
  /** Ascending, with Sunday as 0. Empty unless the rule is weekly. */
  readonly weekdays: readonly number[];
  readonly interval: number;
  /** The day that occurrences are counted from, so that the 31st survives February. */
  readonly anchor: LocalDate;
  /** No occurrence falls after this day. Absent for a repeat with no end. */
  readonly until?: LocalDate | undefined;
}

export interface Due {
  readonly dueDate: LocalDate;
  readonly dueTime: TimeOfDay | null;
  readonly repeat: RepeatRule | null;
}

export const NO_DUE = { dueDate: null, dueTime: null, repeat: null } as const;

/** A date found in a note's text. */
export interface DueReading extends Due {
  /** The words that gave the date. While they stay in the text, the date stays too. */
  readonly phrase: string;
  /** When the phrase was written. */
  readonly writtenAt: LocalTime;
}
