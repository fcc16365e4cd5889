import type { RepeatRule } from '../../model/due';
import type { LocalDate } from '../../model/time';

export type DayPart = 'morning' | 'afternoon' | 'evening' | 'night';

export interface ClockTime {
  /** 24 is the midnight that ends the day. */
  readonly hour: number;
  readonly minute: number;
  /** False when it could be morning or evening, like `at 8`. */
  readonly exact: boolean;
}

/** What a few words say about when. A note's date is put together from these. */
export type Meaning =
  | { readonly kind: 'day'; readonly date: LocalDate; readonly dayPart?: DayPart }
  | { readonly kind: 'date'; readonly month: number; readonly day: number; readonly year?: number }
  | { readonly kind: 'day-of-month'; readonly day: number }
  | {
      readonly kind: 'weekdays';
      /** In the order written. */
      readonly weekdays: readonly number[];
      readonly shape: 'list' | 'range' | 'recurring';
      readonly week?: 'this' | 'next';
    }
  | { readonly kind: 'week'; readonly week: 'this' | 'next' }
  | ({ readonly kind: 'time' } & ClockTime)
  | { readonly kind: 'minutes-ahead'; readonly minutes: number }
  | { readonly kind: 'day-part'; readonly dayPart: DayPart }
  /** `2 days before`, `a week from`: moves the date that follows. */
  | { readonly kind: 'shift'; readonly days: number; readonly minutes: number }
  | {
      readonly kind: 'repeat';
      /** Null when the day decides, as in `recurring` or the `every` of `every 3 June`. */
      readonly freq: RepeatRule['freq'] | null;
      readonly interval: number;
    }
  /** `for 10 days`: how long a repeat goes on. */
  | { readonly kind: 'length'; readonly months: number; readonly days: number }
  | { readonly kind: 'except'; readonly weekdays: readonly number[] }
  /** Words about time that give no date to be due on, like `last Friday`. */
  | { readonly kind: 'nothing' }
  /** Words that no due date can do justice to, like `every 2 hours`. They void the rest. */
  | { readonly kind: 'unsupported' };

/** `beside`: the words are a date only next to another part, like the `sat` of `sat 10`. */
export type Trust = 'sure' | 'beside' | 'no';

/** Stands for each character of a part in the text around another. */
export const TAKEN = '§';

export interface Surroundings {
  /** The part's own words, in standard spelling. */
  readonly words: string;
  readonly written: string;
  /** The nearest text on each side, in lower case, with other parts as `TAKEN`. */
  readonly before: string;
  readonly after: string;
}

export interface Found {
  readonly start: number;
  readonly end: number;
  readonly meaning: Meaning;
  /** Sure, if absent. */
  readonly trust?: (around: Surroundings) => Trust;
}

export type Part<Kind extends Meaning['kind'] = Meaning['kind']> = Surroundings & {
  readonly start: number;
  readonly end: number;
  readonly meaning: Extract<Meaning, { kind: Kind }>;
};

/** A way of writing a part, as a pattern over whole words of the plain text. */
export interface Form {
  readonly pattern: string;
  /** Null leaves the words to later forms. */
  readonly read: (groups: readonly (string | undefined)[], today: LocalDate) => Meaning | null;
  readonly trust?: Found['trust'];
}

export function ofKind<Kind extends Meaning['kind']>(
  parts: readonly Part[],
  ...kinds: readonly Kind[]
): Part<Kind>[] {
  return parts.filter((part): part is Part<Kind> => kinds.includes(part.meaning.kind as Kind));
}

const JOINER = /^[\s,.:;@()-]*(?:(?:at|on|the|of|by|from|around|in the|s|'s)[\s,@]+){0,2}$/;

/** Whether nothing but a little word or a comma stands between two parts. */
export function follows(first: Part, second: Part): boolean {
  const gap = second.start - first.end;
  return gap >= 0 && gap <= first.after.length && JOINER.test(first.after.slice(0, gap));
}

export function touch(one: Part, other: Part): boolean {
  return follows(one, other) || follows(other, one);
}
