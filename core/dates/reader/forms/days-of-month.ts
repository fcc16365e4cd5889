import type { LocalDate } from '../../../model/time';
import { addDays, addMonths, startOfMonth } from '../../../time/calendar-days';
import { dateIn, nextDate, nextWeekday } from '../next-day';
import type { Form, Meaning, Surroundings, Trust } from '../part';
import {
  asksForReminder,
  endsClause,
  endsPhrase,
  hasDateCue,
  MONTH,
  monthNumber,
  ORDINAL,
  WEEKDAY,
  weekdayNumber,
} from '../vocabulary';

const DAY_NUMBER = '([1-9]|[12]\\d|3[01])';
const LAST_DAY = 31;

/** `the month`, `next month` or a name. In `of every month` the repeat has taken those words. */
const WHICH_MONTH = `(?:(?:the |this )?month|(next) month|(${MONTH})(?! \\d)|(?=§))`;

function dayInMonth(
  dayOfMonth: number,
  [next, name]: readonly (string | undefined)[],
  today: LocalDate,
): Meaning {
  if (!next && !name) return { kind: 'day-of-month', day: dayOfMonth };
  const month = name ? nextDate(monthNumber(name), 1, startOfMonth(today)) : addMonths(today, 1);
  return month ? { kind: 'day', date: dateIn(month, dayOfMonth) } : { kind: 'nothing' };
}

/** The next `2nd Tuesday` or `last Friday` of any month, or of the one named. */
function nthWeekday(groups: readonly (string | undefined)[], today: LocalDate): Meaning {
  const [, nth = '', weekday, next, name] = groups;
  for (let ahead = next ? 1 : 0; ahead <= 12; ahead++) {
    const month = addMonths(today, ahead);
    const earliest =
      nth === 'last' ? addDays(dateIn(month, LAST_DAY), -6) : dateIn(month, 7 * parseInt(nth) - 6);
    const date = nextWeekday(weekdayNumber(weekday), earliest);
    const isThatMonth = !name || monthNumber(name) === Number(date.slice(5, 7));
    if (isThatMonth && date >= today) return { kind: 'day', date };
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

export const PLACE_IN_MONTH_FORMS: readonly Form[] = [
  {
    pattern: 'eom|month[ -]end',
    read: () => ({ kind: 'day-of-month', day: LAST_DAY }),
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
    pattern: `${DAY_NUMBER}${ORDINAL} (?:day )?(?:of (?:the )?|(?=this|next))(?:(?:this )?month|(next) month)`,
    read: ([, number, next], today) => dayInMonth(Number(number), [next], today),
  },
  {
    pattern: `next month,? (?:on )?the ${DAY_NUMBER}${ORDINAL}`,
    read: ([, number], today) => dayInMonth(Number(number), ['next'], today),
  },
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
  const isAsked = /(?:(?:§|morning|afternoon|evening|night) of|\bremind me) the $/.test(before);
  if (isAsked && endsPhrase(after)) return 'sure';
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
  if (asksForReminder(before) && /(?<!\b(?:is|in|to|of|at)) the $/.test(before)) return 'sure';
  return isDayLike && endsClause(after) && !/\b(?:is|in|to|of|at|\w+ed) (?:the )?$/.test(before)
    ? 'sure'
    : 'beside';
}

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
