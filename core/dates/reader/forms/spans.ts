import type { LocalDate } from '../../../model/time';
import { addDays, addMonths } from '../../../time/calendar-days';
import type { Form, Meaning, Surroundings, Trust } from '../part';
import { WEEKDAY } from '../vocabulary';

const COUNT =
  '(\\d{1,3}(?:\\.\\d{1,2})?|an?(?= )|(?:a )?half(?: an?)?|a quarter of an?|(?:a )?couple(?: of)?)';
const UNIT = '(minutes?|hours?|days?|weeks?|fortnights?|months?|years?|mo|[mhdwy])';
const AND_MORE = '(?: ?(?:and )?(?:(a half)|(\\d{1,2}) ?(minutes?|m|days?)))?';
const SPAN = `${COUNT}( and a half)?[ -]?${UNIT}${AND_MORE}`;

interface Span {
  readonly months: number;
  readonly days: number;
  readonly minutes: number;
}

const SPAN_OF_ONE: readonly (readonly [RegExp, Partial<Span>])[] = [
  [/^mo/, { months: 1 }],
  [/^m/, { minutes: 1 }],
  [/^h/, { minutes: 60 }],
  [/^d/, { days: 1 }],
  [/^w/, { days: 7 }],
  [/^f/, { days: 14 }],
  [/^y/, { months: 12 }],
];

const COUNTS_IN_WORDS: readonly (readonly [RegExp, number])[] = [
  [/half/, 0.5],
  [/quarter/, 0.25],
  [/couple/, 2],
  [/^a/, 1],
];

/** Null for a span that is no whole number of its kind, like half a week. */
function spanOf(groups: readonly (string | undefined)[]): Span | null {
  const [, count = '', half, unit = '', lateHalf, extra = '0', extraUnit = ''] = groups;
  const whole = COUNTS_IN_WORDS.find(([words]) => words.test(count))?.[1] ?? Number(count);
  const [extraDays, extraMinutes] = extraUnit.startsWith('d') ? [extra, 0] : [0, extra];
  const times = whole + (half || lateHalf ? 0.5 : 0);
  const one = SPAN_OF_ONE.find(([start]) => start.test(unit))?.[1];
  const span = {
    months: times * (one?.months ?? 0),
    days: times * (one?.days ?? 0) + Number(extraDays),
    minutes: times * (one?.minutes ?? 0) + Number(extraMinutes),
  };
  return times > 0 && Object.values(span).every(Number.isInteger) ? span : null;
}

function ahead(groups: readonly (string | undefined)[], today: LocalDate): Meaning {
  const span = spanOf(groups);
  if (!span) return { kind: 'nothing' };
  if (span.minutes > 0) return { kind: 'minutes-ahead', minutes: span.minutes };
  return { kind: 'day', date: addDays(addMonths(today, span.months), span.days) };
}

function shift(groups: readonly (string | undefined)[], sign: 1 | -1): Meaning {
  const span = spanOf(groups);
  if (!span || span.months > 0) return { kind: 'unsupported' };
  return { kind: 'shift', days: sign * span.days, minutes: sign * span.minutes };
}

/** `in 20 minutes` also says how long a thing takes, or how long ago it last happened. */
function trustSpan({ words, before, after }: Surroundings): Trust {
  const isDuration =
    /\b(?:(?:\d+ ?(?:k|km|miles?|times|pages|words|kg|lbs)|once|twice|times|marathon|learn \w+|cooks|bakes|dries|sets|charges) |(?:\w+est|haven't|hasn't|havent|1th time|can(?! you)|could(?! you))\b[^.,;\n]*)$/.test(
      before,
    );
  const isRate =
    /(?:\d \w+ |\bhow m(?:any|uch) [^.,;?\n]*)$/.test(before) &&
    /^in an? (?:day|week|month|year)$/.test(words);
  const countsFromElsewhere =
    /^(?:'s|-| (?:of|old|or less|flat|increments|intervals|blocks|chunks|ago)\b)/.test(after);
  const isShape = /\d ?m$/.test(words)
    ? /^ (?:lengths?|rolls?|deep|wide|pool)/.test(after)
    : /^in [23]d$/.test(words) && !/\b(?:remind|follow|chase|check|call|due)/.test(before);
  return isDuration || isRate || countsFromElsewhere || isShape ? 'no' : 'sure';
}

export const SPAN_FORMS: readonly Form[] = [
  { pattern: `${SPAN} from (?:now|today)`, read: ahead },
  {
    pattern: `(?:in )?${SPAN} (?:from|after|on)(?= (?:this |next )?(?:${WEEKDAY}|tomorrow)\\b)`,
    read: (groups) => shift(groups, 1),
  },
  { pattern: `${SPAN} (?:before|prior to|ahead of)`, read: (groups) => shift(groups, -1) },
  {
    pattern: '(?:day|night|evening) before',
    read: () => ({ kind: 'shift', days: -1, minutes: 0 }),
  },
  { pattern: 'day after(?! tomorrow)', read: () => ({ kind: 'shift', days: 1, minutes: 0 }) },
  {
    pattern: `(?:in|within) (?:(?:about|around|roughly|like|exactly|another|the next) |~)?${SPAN}(?:'?s?'? time)?`,
    read: ahead,
    trust: trustSpan,
  },
  {
    // `daily for 10 days`. With no repeat, it is only how long something takes.
    pattern: `for(?<!(?:reminder|alarm) for) (?:the next )?${SPAN}`,
    read: (groups) => {
      const span = spanOf(groups);
      return span && span.minutes === 0
        ? { kind: 'length', months: span.months, days: span.days }
        : null;
    },
  },
  {
    // A recipe's `stir after 10 minutes` is no reminder.
    pattern: `(?:after|for) ${SPAN}(?: later)?`,
    read: ahead,
    trust: ({ words, before, after }) => {
      const isWanted = words.startsWith('after')
        ? /\b(?:remind(?:er)?|wake me|alarm)\b/.test(before) && !/^ of\b/.test(after)
        : /\b(?:reminder|alarm) $/.test(before);
      return isWanted ? 'sure' : 'no';
    },
  },
];
