import { MAX_INTERVAL, type RepeatRule } from '../../../model/due';
import type { Form, Meaning, Surroundings, Trust } from '../part';
import { endsPhrase, MONTH, ORDINAL, startsClause, WEEKDAY } from '../vocabulary';

const UNITS: Readonly<Record<string, readonly [RepeatRule['freq'], number]>> = {
  d: ['daily', 1],
  w: ['weekly', 1],
  f: ['weekly', 2],
  m: ['monthly', 1],
  q: ['monthly', 3],
  y: ['yearly', 1],
};

const ADVERBS: Readonly<Record<string, readonly [unit: string, count: number]>> = {
  daily: ['d', 1],
  everyday: ['d', 1],
  nightly: ['d', 1],
  weekly: ['w', 1],
  'bi-? ?weekly|fortnightly': ['w', 2],
  monthly: ['m', 1],
  quarterly: ['q', 1],
  'yearly|annual(?:ly)?': ['y', 1],
};

const EVERY = '(?:every|each)';
const UNIT = '(day|week|fortnight|month|quarter|year)';
const DAY_PART = '(?:morning|afternoon|evening|night)';

function every(count: string | number | undefined, unit = 'd'): Meaning {
  const [freq, step] = UNITS[unit.charAt(0)] ?? ['daily', 1];
  const interval = step * (count === 'other' ? 2 : parseInt(`${count ?? 1}`));
  return interval >= 1 && interval <= MAX_INTERVAL
    ? { kind: 'repeat', freq, interval }
    : { kind: 'unsupported' };
}

/** Things that are held again and again. A `monthly report` is due once, whatever its name. */
const RECURRING_THING =
  /^(?: [\w-]+){0,2}? (?:remind(?:er)?s?|alarms?|alerts?|notifications?|events?|meetings?|mtg|stand-?up|sync|class|habit|check-?in|catch-?up)\b/;

/** Tells `water plants weekly` from `cancel monthly payments`. */
function trustAdverb({ words, before, after }: Surroundings): Trust {
  if (/\b(?:cancel|delete|remove|stop|skip|not|no)\b[^.,;\n]*$/.test(before)) return 'no';
  if (/^ (?:remind(?:er)?|alarm|alert)\b/.test(after)) return 'sure';
  const isAdjective = /\b(?:the|a|an|my|our|your|his|her|their) $/.test(before);
  if (!isAdjective && words !== 'annual' && endsPhrase(after)) return 'sure';
  const thenTime = /^[^.;\n]*§/.test(after);
  if (RECURRING_THING.test(after)) return thenTime || before.includes('§') ? 'sure' : 'no';
  if (/^(?:daily|everyday|nightly)$/.test(words) && startsClause(before) && thenTime) return 'sure';
  return isAdjective || startsClause(before) ? 'no' : 'beside';
}

export const REPEAT_FORMS: readonly Form[] = [
  {
    // `the 1st and 15th of every month`
    pattern: `\\d+${ORDINAL}(?:,| and| ?[&+/]) ?(?:the )?\\d+${ORDINAL} (?:(?:of )?${EVERY} month|monthly)`,
    read: () => ({ kind: 'unsupported' }),
  },
  {
    pattern:
      `${EVERY} (?:(?:\\d+|other|half(?: an)?|few|couple(?: of)?) ?)?(?:h|hours?|minutes?)|hourly|` +
      `every (?:few|couple(?: of)?|\\d+ ?(?:-|to|or) ?\\d+) ${UNIT}s|bi-?monthly|` +
      `(?:twice|\\d+ ?(?:x|times)) ?(?:(?:an?|per|every|each) ${UNIT}|/ ?${UNIT}|daily|weekly|monthly)`,
    read: () => ({ kind: 'unsupported' }),
  },
  {
    pattern: `${EVERY} (?:single )?(?:(other|\\d+${ORDINAL}?) ?)?(?:${UNIT}s?|(d|w|mo|y))(?!')`,
    read: ([, count, unit, letter]) => every(count, unit ?? letter),
    trust: ({ after }) =>
      /^ (?:of|in) (?:the|my|our|your|\w+ ?$)/.test(after) && !/^ of the (?:week|month)/.test(after)
        ? 'no'
        : 'sure',
  },
  { pattern: 'on an? (dai|week|month|quarter|year)ly basis', read: ([, unit]) => every(1, unit) },
  { pattern: `once (?:a|per) ${UNIT}`, read: ([, unit]) => every(1, unit) },
  { pattern: `alt(?:ernate)? ${UNIT}s`, read: ([, unit]) => every(2, unit) },
  {
    pattern: `${EVERY}(?: (other))?(?= ${DAY_PART}\\b)`,
    read: ([, count]) => every(count),
  },
  {
    pattern: `(?:${EVERY}(?: (other|2${ORDINAL}))?|(alt|alternate|alternating))(?= (?:${WEEKDAY}|weekdays?|weekends?)\\b)`,
    read: ([, count, alternate]) => every(alternate ? 2 : count, 'week'),
  },
  {
    pattern: `every(?= (?:${MONTH}\\.? (?:the )?\\d|\\d+${ORDINAL}? (?:of )?${MONTH}\\b|\\d+${ORDINAL}\\b(?! (?!of|at|to|and)[a-z])))|repeating|recurring|reoccurring|repeated`,
    read: () => ({ kind: 'repeat', freq: null, interval: 1 }),
  },
  ...Object.entries(ADVERBS)
    // `bi-weekly` has to be taken before `weekly`.
    .reverse()
    .map(([pattern, [unit, count]]): Form => ({
      pattern,
      read: () => every(count, unit),
      trust: trustAdverb,
    })),
];
