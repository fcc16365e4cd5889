import type { LocalDate } from '../../../model/time';
import { addDays, addMonths, startOfMonth, weekdayOf } from '../../../time/calendar-days';
import { dateIn, nextDate, nextDayOfMonth } from '../next-day';
import type { DayPart, Form, Meaning, Surroundings, Trust } from '../part';
import {
  endsClause,
  endsPhrase,
  hasDateCue,
  MONTH,
  monthNumber,
  ORDINAL,
  WEEKDAY,
  weekdayNumber,
} from '../vocabulary';

const FRIDAY = 5;
const LAST_DAY = 31;

const HOLIDAYS: Readonly<Record<string, readonly [month: number, day: number]>> = {
  '(?:christmas|xmas) eve': [12, 24],
  '(?:christmas|xmas)(?: day)?': [12, 25],
  'boxing day': [12, 26],
  "new year'?s eve|nye": [12, 31],
  "new year'?s day": [1, 1],
  "valentine'?s(?: day)?": [2, 14],
  halloween: [10, 31],
};

const day = (date: LocalDate, dayPart?: DayPart): Meaning => ({ kind: 'day', date, dayPart });

/** `the month`, `next month` or a name. In `of every month` the repeat has taken those words. */
const WHICH_MONTH = `(?:(?:the |this )?month|(next) month|(${MONTH})(?! \\d)|(?=§))`;

function dayInMonth(
  dayOfMonth: number,
  [next, name]: readonly (string | undefined)[],
  today: LocalDate,
): Meaning {
  if (!next && !name) return { kind: 'day-of-month', day: dayOfMonth };
  const month = name ? nextDate(monthNumber(name), 1, startOfMonth(today)) : addMonths(today, 1);
  return month ? day(dateIn(month, dayOfMonth)) : { kind: 'nothing' };
}

/** The next `2nd Tuesday` or `last Friday` of any month, or of the one named. */
function nthWeekday(groups: readonly (string | undefined)[], today: LocalDate): Meaning {
  const [, nth = '', weekday, next, name] = groups;
  for (let ahead = next ? 1 : 0; ahead <= 12; ahead++) {
    const month = addMonths(today, ahead);
    const earliest =
      nth === 'last' ? addDays(dateIn(month, LAST_DAY), -6) : dateIn(month, 7 * parseInt(nth) - 6);
    const date = addDays(earliest, (weekdayNumber(weekday) - weekdayOf(earliest) + 7) % 7);
    const isThatMonth = !name || monthNumber(name) === Number(date.slice(5, 7));
    if (isThatMonth && date >= today) return day(date);
  }
  return { kind: 'nothing' };
}

/** These come before the repeats, since no rule can hold `every 2nd Tuesday of the month`. */
export const NTH_WEEKDAY_FORMS: readonly Form[] = [
  {
    pattern: `(?:every )?(last|[1-4]${ORDINAL}) (${WEEKDAY}) (?:of|in) (?:(?:the |this |every |each )?month|(next) month|(${MONTH}))`,
    read: nthWeekday,
  },
  {
    pattern: `every (?:last|[1345]${ORDINAL}) ${WEEKDAY}|(?<!every |${MONTH} )[1-4]${ORDINAL} ${WEEKDAY}|(?:last|1${ORDINAL}) (?:working|business|week) ?day`,
    read: () => ({ kind: 'unsupported' }),
  },
];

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
  { pattern: 'tonight|this eve', read: (_, today) => day(today, 'night') },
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
    pattern: 'eom|month[ -]end',
    read: (_, today) => day(nextDayOfMonth(LAST_DAY, today)),
    trust: ({ after }) => (endsPhrase(after) ? 'sure' : 'no'),
  },
  {
    pattern: 'eoy|end of (?:the |this )?year',
    read: (_, today) => day(`${today.slice(0, 4)}-12-31`),
    trust: ({ after }) => (endsPhrase(after) ? 'sure' : 'no'),
  },
  {
    pattern: `(?:end|last day|last) of ${WHICH_MONTH}`,
    read: ([, ...month], today) => dayInMonth(LAST_DAY, month, today),
  },
  {
    pattern: `(?:start|beginning|1${ORDINAL} day) of ${WHICH_MONTH}`,
    read: ([, ...month], today) => dayInMonth(1, month, today),
  },
  {
    pattern: `([12]?\\d|3[01])${ORDINAL} (?:day )?(?:of (?:the )?|(?=this|next))(?:(?:this )?month|(next) month)`,
    read: ([, number, next], today) =>
      Number(number) > 0 ? dayInMonth(Number(number), [next], today) : null,
  },
  {
    pattern: `next month,? (?:on )?the ([1-9]|[12]\\d|3[01])${ORDINAL}`,
    read: ([, number], today) => dayInMonth(Number(number), ['next'], today),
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
      hasDateCue(before) && !/\b(?:this|next|the) $/.test(before) && endsPhrase(after)
        ? 'sure'
        : 'no',
  })),
];

/** What an ordinal counts when it is not a day. */
const COUNTED =
  /^[ -](?:floor|st|street|ave|avenue|century|grade|birthday|bday|anniversary|edition|time|try|attempt|place|hole|row|page|line|draft|round|day|night|week|month|year|one|1|of|amendment|level|shelf|exit|class|half|item|question|chapter|episode|season|date|and \d)\b/;

function trustOrdinal({ words, written, before, after }: Surroundings): Trust {
  if (/^ (?:day )?of §/.test(after)) return 'sure';
  if (
    COUNTED.test(after) ||
    /(?:'s|\b(?:my|his|her|their|our|your|a|came|finished|placed|ranked|and)) $/.test(before)
  ) {
    return 'no';
  }
  // Low and spelled-out ordinals mostly put things in order: `do this first`, `get a 2nd`.
  const isDayLike = parseInt(words) > (/\d/.test(written) ? 3 : 10);
  if (hasDateCue(before) && (isDayLike || /the $/.test(before))) {
    return endsPhrase(after) || isDayLike || /(?:^|[.\n] ?|\bme )on the $/.test(before)
      ? 'sure'
      : 'no';
  }
  if (!endsPhrase(after)) return isDayLike && /§,? (?:the )?$/.test(before) ? 'beside' : 'no';
  if (!/\d/.test(written)) return /\bthe $/.test(before) ? 'beside' : 'no';
  if (/\b(?:for the|due) $/.test(before)) return 'sure';
  return isDayLike && endsClause(after) && !/\b(?:is|in|to|of|at|\w+ed) (?:the )?$/.test(before)
    ? 'sure'
    : 'beside';
}

const DAY_NUMBER = '([1-9]|[12]\\d|3[01])';

export const readDayOfMonth: Form['read'] = ([, number]) => ({
  kind: 'day-of-month',
  day: Number(number),
});

export const DAY_OF_MONTH_FORMS: readonly Form[] = [
  { pattern: `${DAY_NUMBER}${ORDINAL}(?! thing)`, read: readDayOfMonth, trust: trustOrdinal },
  {
    // `on 15 of each month`, `by the 15`
    pattern: `${DAY_NUMBER}(?:(?= of §)|(?<=\\b(?:on|by|due) the \\d\\d))`,
    read: readDayOfMonth,
    trust: ({ after }) => (endsPhrase(after) || after.startsWith(' of §') ? 'sure' : 'no'),
  },
];
