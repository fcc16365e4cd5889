import type { Form, Meaning, Surroundings, Trust } from '../part';
import {
  endsClause,
  endsPhrase,
  hasDateCue,
  MONTH,
  startsClause,
  WEEKDAY,
  weekdayNumber,
} from '../vocabulary';
import { readDayOfMonth } from './days-of-month';

const WORKING_DAYS = [1, 2, 3, 4, 5];
const WEEKEND = [6, 0];
const SATURDAY = 6;

const LIST = `${WEEKDAY}(?:(?:,? and |, ?| ?[&+/] ?| )${WEEKDAY}\\b){0,6}`;
const WHICH = '(?:(this|next|coming|this coming|upcoming) )?';

const weekdaysIn = (words: string): number[] =>
  (words.match(/\b(?:sun|mon|tue|wed|thu|fri|sat)/g) ?? []).map(weekdayNumber);

const weekOf = (which: string | undefined): 'this' | 'next' | undefined =>
  which === 'this' || which === 'next' ? which : undefined;

function range([, which, from, to]: readonly (string | undefined)[]): Meaning {
  const [first, last] = [weekdayNumber(from), weekdayNumber(to)];
  const length = ((last - first + 7) % 7) + 1;
  const weekdays = Array.from({ length }, (_, step) => (first + step) % 7);
  return { kind: 'weekdays', weekdays, shape: 'range', week: weekOf(which) };
}

/** What comes before `sun`, `sat` or `wed` when they are a noun or a verb. */
const AS_A_WORD =
  /(?:'|\bthe §+ |\b(?:the|a|of|in|some|more|no|much|full|partial|direct|little|enough|winter|summer|noon|midnight|hot|get|gets|need|needs|like|likes|love|loves|avoid|and|i|he|she|we|they|it|will|who|just|be|newly|was|have|has) )$/;

function trustShortName({ words, written, before, after }: Surroundings): Trust {
  if (hasDateCue(before) && !before.endsWith('the ')) return 'sure';
  if (AS_A_WORD.test(before)) return 'no';
  if (written === 'SAT') return 'beside';
  if (startsClause(before)) return /^ ?[:,-]/.test(after) || words === 'mon' ? 'sure' : 'beside';
  const mayBeVerb = words === 'sat' && !endsClause(after) && !/^ (?:with|w|for|to)\b/.test(after);
  return endsPhrase(after) && !mayBeVerb ? 'sure' : 'beside';
}

/** Tells `timesheet fridays` from `I hate mondays`, and from `prep mondays meeting`. */
function trustPlural({ before, after }: Surroundings): Trust {
  const isTopic =
    /\b(?:hate|love|like|dread|of|than|about|these|those|are) $/.test(before) ||
    /^ (?:are|were|suck)\b/.test(after);
  const standsApart = endsPhrase(after) || /(?:\bon|§) $/.test(before) || startsClause(before);
  return standsApart && !isTopic ? 'sure' : 'no';
}

/** `Black Friday`, `any Monday`, `a Sunday roast`. */
const SOME_OTHER_DAY =
  /\b(?:black|cyber|good|easter|palm|ash|shrove|super|taco|ruby|tgi|casual|since|that|any(?: given)?|an?) $/;
const NAMED_AFTER_A_DAY = /^ (?:roast|best|paper|times|driver|blues|scaries|league)\b/;

function trustWeekdays(around: Surroundings): Trust {
  const { words, before, after } = around;
  const isAppointment =
    /\ban? $/.test(before) && /^ (?:§|alarm|reminder|meeting|appointment)/.test(after);
  if (SOME_OTHER_DAY.test(before) && !isAppointment) return 'no';
  if (NAMED_AFTER_A_DAY.test(after) && !hasDateCue(before)) return 'no';
  if (words.endsWith('days')) return trustPlural(around);
  return /^(?:sun|sat|wed|mon)$/.test(words) ? trustShortName(around) : 'sure';
}

export const WEEKDAY_FORMS: readonly Form[] = [
  {
    // In `fri 15` the number is too high for an hour on most clocks.
    pattern: `(1[3-9]|2\\d|3[01])(?<=\\b${WEEKDAY} \\d\\d)(?![:./-]\\d| (?:of )?${MONTH}\\b)`,
    read: readDayOfMonth,
    trust: ({ after }) => (endsPhrase(after) ? 'beside' : 'no'),
  },
  {
    pattern: `(?:except|but not|but|excluding|apart from) (?:on |for )?(?:(${LIST})|(?:the )?weekends?)`,
    read: ([, list]) => ({ kind: 'except', weekdays: list ? weekdaysIn(list) : WEEKEND }),
  },
  {
    pattern: `${WHICH}(${WEEKDAY})(?: ?- ?| (?:to|through|until) )(${WEEKDAY})`,
    read: range,
  },
  {
    pattern: `${WHICH}(${LIST})( (?:morning|afternoon|evening|night)s)?`,
    read: ([, which, list = '', dayParts]) => ({
      kind: 'weekdays',
      weekdays: weekdaysIn(list),
      shape: !which && (dayParts || /days\b/.test(list)) ? 'recurring' : 'list',
      week: weekOf(which),
    }),
    trust: trustWeekdays,
  },
  {
    pattern: '(?:(this|next) |(?:on|over|at|by|for|before|during) the )weekend',
    read: ([, which]) => ({
      kind: 'weekdays',
      weekdays: [SATURDAY],
      shape: 'list',
      week: weekOf(which) ?? 'this',
    }),
    trust: ({ words, after }) =>
      words.startsWith('for') || (!endsPhrase(after) && !/^(?:this|next)/.test(words))
        ? 'no'
        : 'sure',
  },
  {
    pattern: '(?:week ?(day)|weekend)s?',
    read: ([, isWorking]) => ({
      kind: 'weekdays',
      weekdays: isWorking ? WORKING_DAYS : WEEKEND,
      shape: 'recurring',
    }),
    trust: ({ words, before, after }) => {
      if (/§ $/.test(before) && /\b(?:weekday|weekend)$/.test(words)) return 'beside';
      if (!words.endsWith('s'))
        return /^ (?:alarm|reminder|mornings|nights)\b/.test(after) ? 'sure' : 'no';
      return /\b(?:on|for) $/.test(before) || (words === 'weekdays' && endsClause(after))
        ? 'sure'
        : 'beside';
    },
  },
];
