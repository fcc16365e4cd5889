import { Chrono, configuration, type ParsedResult } from 'chrono-node/en';
import type { Found, Surroundings, Trust } from '../part';
import { endsPhrase, hasDateCue, isLabelled, isQuantity, MONTH, startsClause } from '../vocabulary';
import { clockTime, trustLooseTime } from './times';

// Calendar dates and clock times, as chrono-node parses them. Only what the words themselves say is
// taken from it. What it infers is worked out with `Date` in the process's time zone, so it gets a
// fixed reference and none of its refiners.

const REFERENCE = new Date(Date.UTC(2000, 5, 15, 12));

const parsers = new Map<boolean, Chrono>();

function parse(text: string, dayFirst: boolean): ParsedResult[] {
  let chrono = parsers.get(dayFirst);
  if (!chrono) {
    chrono = new Chrono({ ...configuration.createConfiguration(true, dayFirst), refiners: [] });
    parsers.set(dayFirst, chrono);
  }
  return chrono
    .parse(text, REFERENCE)
    .filter((result) => !result.tags().has('result/relativeDate'));
}

function trustNumericDate({ words, before, after }: Surroundings): Trust {
  if (isLabelled(before) || isQuantity(after) || /^ of\b/.test(after) || words === '24/7')
    return 'no';
  if (/\d{4}/.test(words)) return 'sure';
  const isFraction =
    /^(?:1\/[2-468]|2\/3|3\/[48]|5\/6|[57]\/8|[1-5]\/5|(?:\d|10)\/10|20\/20)$/.test(words);
  if (hasDateCue(before) && !/(?:the|this|next) $/.test(before))
    return !isFraction || endsPhrase(after) ? 'sure' : 'no';
  if (isFraction || !words.includes('/') || /\d $/.test(before)) return 'beside';
  return endsPhrase(after) || startsClause(before) ? 'sure' : 'beside';
}

/** `may` and `march` are verbs too, and `April`, `June` and `Jan` are people. */
function trustNamedDate({ words, written, before, after }: Surroundings): Trust {
  const endsInNumber = /[a-z.,] ?\d{1,2}$/.test(words);
  if (endsInNumber && isQuantity(after)) return 'no';
  if (/^\d+ /.test(words) && isLabelled(before)) return 'no';
  if (hasDateCue(before) || words.startsWith('on ')) return 'sure';
  if (/^one may$/i.test(written)) return 'no';
  if (
    /\bmay$/.test(words) &&
    /^ (?:be|have|not|need|want|also|still|well|take|help|cause|come|get)\b/.test(after)
  )
    return 'no';
  const mayBeWord = /\b(?:may|march|mar|april|june|jan|august)\b/.test(words);
  if (!mayBeWord) return 'sure';
  if (
    /\b(?:i|we|you|they|he|she|it|call|ask|tell|text|give|owe|pay|send|email) $/.test(before) &&
    /^[a-z]/.test(words)
  ) {
    return /\d(?:st|nd|rd|th)/.test(written) && endsPhrase(after) ? 'sure' : 'beside';
  }
  const isPlainNumber = endsInNumber || !/\d/.test(written);
  return !isPlainNumber || endsPhrase(after) || startsClause(before) ? 'sure' : 'beside';
}

const isNumeric = (words: string): boolean => !/[a-z]{3}/.test(words);

function toDate({ index, text }: ParsedResult, start: ParsedResult['start']): Found {
  // In `3 nov 10` and `dec 22 1400`, the last number is more likely a time than a year.
  const looseYear =
    isNumeric(text) || !start.isCertain('year')
      ? null
      : /,? (?:\d\d|(?!19|20[2-9])\d\d(?:00|15|30|45))$/.exec(text);
  const year = start.isCertain('year') && !looseYear ? (start.get('year') ?? undefined) : undefined;
  return {
    start: index,
    end: index + (looseYear?.index ?? text.trimEnd().length),
    meaning: { kind: 'date', month: start.get('month') ?? 0, day: start.get('day') ?? 0, year },
    trust: isNumeric(text) ? trustNumericDate : trustNamedDate,
  };
}

/** Of two dates that share a month's name, as in `room 4 may 5`, the lower rank is taken. */
function rankOf({ start, end }: Found, text: string): number {
  const words = text.slice(start, end);
  if (isLabelled(text.slice(Math.max(0, start - 15), start))) return 3;
  if (/^on |\d(?:st|nd|rd|th)|\d{4}/.test(words)) return 0;
  return /^\d/.test(words) ? 1 : 2;
}

const isDate = ({ start }: ParsedResult): boolean =>
  start.isCertain('day') && start.isCertain('month');

export function findDates(text: string, dayFirst: () => boolean): Found[] {
  return parse(text, false)
    .filter(isDate)
    .map((result) => {
      // Only numeric dates are parsed day first, since that parser takes `may 15` for May 2015.
      const reordered =
        isNumeric(result.text) && dayFirst() ? parse(result.text, true).find(isDate) : undefined;
      const found = toDate(result, (reordered ?? result).start);
      return { found, rank: rankOf(found, text) };
    })
    .sort((one, other) => one.rank - other.rank)
    .map(({ found }) => found);
}

/** A time or a range of times. The number in `feb 3 - 5pm` belongs to its month. */
const TIME_LIKE = new RegExp(
  `\\b\\d(?<!\\b${MONTH}\\.? \\d|/\\d)[\\d:.]*(?: ?[ap]m)?(?: {0,2}(?:-|to|until|through) ?\\d[\\d:.]*(?: ?[ap]m)?)?\\b|` +
    '\\b\\d[\\d:.]*(?: ?[ap]m)?\\b',
  'g',
);

/** A range gives its start, which may owe its half of the day to the end: `11-1pm`. */
function toTime({ index, text, start, end }: ParsedResult, offset: number): Found[] {
  const [hours, minute] = [start.get('hour') ?? 0, start.get('minute') ?? 0];
  const place = { start: offset + index, end: offset + index + text.length };
  if (/[ap]m/.test(text)) {
    const isHalfADayOut = !start.isCertain('meridiem') && hours > (end?.get('hour') ?? 24);
    const hour = (isHalfADayOut ? hours + 12 : hours) % 24;
    return [{ ...place, meaning: { kind: 'time', hour, minute, exact: true } }];
  }
  const meaning = /:\d\d:/.test(text) ? null : clockTime(/^\d+/.exec(text)?.[0] ?? '', `${minute}`);
  return meaning ? [{ ...place, meaning, trust: trustLooseTime }] : [];
}

/** The parser is slow on numbers, so it sees only those with a colon, `am` or `pm`. */
export function findTimes(text: string): Found[] {
  return [...text.matchAll(TIME_LIKE)]
    .filter(([words]) => /:\d|[ap]m/.test(words))
    .flatMap(({ 0: words, index }) =>
      parse(words, false)
        .filter(({ start }) => start.isCertain('hour') && !start.isCertain('day'))
        .flatMap((result) => toTime(result, index)),
    );
}
