import type { LocalDate } from '../../../model/time';
import { addDays } from '../../../time/calendar-days';
import type { DayPart, Form, Meaning, Surroundings, Trust } from '../part';
import { endsClause, endsPhrase, hasDateCue, MONTH, WEEKDAY } from '../vocabulary';

const FRIDAY = 5;

const HOLIDAYS: Readonly<Record<string, readonly [month: number, day: number]>> = {
  '(?:christmas|xmas) eve': [12, 24],
  '(?:christmas|xmas)(?: day)?': [12, 25],
  'boxing day': [12, 26],
  "new year'?s eve|nye": [12, 31],
  "new year'?s day": [1, 1],
  "valentine'?s(?: day)?": [2, 14],
  "(?:st\\.?|saint) patrick'?s day": [3, 17],
  halloween: [10, 31],
};

const day = (date: LocalDate, dayPart?: DayPart): Meaning => ({ kind: 'day', date, dayPart });

/** `today` is as often about how things are as about when to do them. */
function trustToday({ before, after }: Surroundings): Trust {
  const isNowadays = /^'s (?:world|society|standards?|money|youth|kids|age)\b/.test(after);
  return isNowadays || /\b(?:as of|earlier|ago|usa|even|still) $/.test(before) ? 'no' : 'sure';
}

function trustTomorrow({ before, written }: Surroundings): Trust {
  const isTheFuture = /\b(?:no|better|brighter|(?:world|leaders|cities|jobs) of) $/.test(before);
  const isName = /^tomo$/i.test(written) && /\b(?:at|with|to|call|ask) $/.test(before);
  return isTheFuture || isName ? 'no' : 'sure';
}

export const NAMED_DAY_FORMS: readonly Form[] = [
  { pattern: 'day after tomorrow', read: (_, today) => day(addDays(today, 2)) },
  {
    pattern: 'tomorrow',
    read: (_, today) => day(addDays(today, 1)),
    trust: trustTomorrow,
  },
  { pattern: 'today', read: (_, today) => day(today), trust: trustToday },
  {
    pattern: 'tonight|this eve',
    read: (_, today) => day(today, 'night'),
    trust: ({ before }) => (/\bthe $/.test(before) ? 'no' : 'sure'),
  },
  {
    pattern: 'this (morning|afternoon|evening)',
    read: ([, part], today) => day(today, part as DayPart),
  },
  {
    pattern: `yesterday|last (?:night|week|weekend|month|year|${WEEKDAY})|this past ${WEEKDAY}`,
    read: () => ({ kind: 'nothing' }),
  },
  {
    pattern: 'eod|cob|(?:by|before) (?:the )?end of (?:the )?day',
    read: (_, today) => day(today),
    // In `eod friday` the day is Friday.
    trust: ({ before, after }) =>
      /§ (?:by )?$/.test(before) || /^ (?:on )?§/.test(after) ? 'no' : 'sure',
  },
  {
    pattern: 'eow|end of (?:the |this |(next) )?week',
    read: ([, next]) => ({
      kind: 'weekdays',
      weekdays: [FRIDAY],
      shape: 'list',
      week: next ? 'next' : 'this',
    }),
  },
  {
    pattern: 'eoy|end of (?:the |this )?year',
    read: (_, today) => day(`${today.slice(0, 4)}-12-31`),
    trust: ({ after }) => (endsPhrase(after) ? 'sure' : 'no'),
  },
  {
    pattern: '(this|next) week',
    read: ([, week]) => ({ kind: 'week', week: week === 'next' ? 'next' : 'this' }),
    trust: ({ before, after }) =>
      /\bthe $/.test(before) || after.startsWith("'s") ? 'no' : 'sure',
  },
  ...Object.entries(HOLIDAYS).map(([pattern, [month, dayOfMonth]]): Form => ({
    pattern,
    read: () => ({ kind: 'date', month, day: dayOfMonth }),
    trust: ({ before, after }) =>
      (hasDateCue(before) || before.endsWith('remind me ')) &&
      !/\b(?:this|next|the) $/.test(before) &&
      endsPhrase(after)
        ? 'sure'
        : 'no',
  })),
];

/** Read last. These days are not known, so a time or a weekday beside them is not this week's. */
export const UNKNOWN_DAY_FORMS: readonly Form[] = [
  {
    pattern:
      `next (?:month|year|term|semester)|(?:week )?after next|(?:in|early|mid|late)[ -]${MONTH}|` +
      'in (?:a few|several|\\d+ ?(?:-|to|or) ?\\d+) (?:days|weeks|months)|' +
      'on (?:easter|thanksgiving|payday|(?:mother|father|labou?r|memorial).?s? day|\\d{1,2}(?:[.-]\\d{1,2})?(?=$|[ ,] ?(?:at )?§))',
    read: () => ({ kind: 'nothing' }),
  },
  {
    // `Friday week`
    pattern: '(?<=§ )week',
    read: () => ({ kind: 'nothing' }),
    trust: ({ after }) => (endsClause(after) || /^ (?:at )?§/.test(after) ? 'sure' : 'no'),
  },
];
