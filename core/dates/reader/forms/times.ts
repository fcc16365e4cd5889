import {
  TAKEN,
  type DayPart,
  type Form,
  type Meaning,
  type Surroundings,
  type Trust,
} from '../part';
import { asksForReminder, endsClause, endsPhrase, isLabelled, isQuantity } from '../vocabulary';

/** A leading zero or an hour past 12 shows a 24-hour clock. */
export function clockTime(hour: string, minute = '0', half?: string): Meaning | null {
  const [hours, minutes] = [Number(hour), Number(minute)];
  if (minutes > 59 || hours > 23 || (half && (hours < 1 || hours > 12))) return null;
  if (half) {
    return {
      kind: 'time',
      hour: (hours % 12) + (half.startsWith('p') ? 12 : 0),
      minute: minutes,
      exact: true,
    };
  }
  return { kind: 'time', hour: hours, minute: minutes, exact: hours > 12 || hour.startsWith('0') };
}

const hasTimeCue = (before: string): boolean =>
  /(?:@ ?|\b(?:at|by|before|after|around|until|(?:alarm|reminder|remind me) for) (?:about |around )?)$/.test(
    before,
  );

/** `at` and `by` also come before amounts and scores. */
const AS_AN_AMOUNT =
  /\b(?:look(?:ing)?|aim|start(?:ing|s)? them|keep(?: \w+){0,2}|set(?: (?:it|oven|thermostat|heating|volume))?|cap(?:ped)?|priced?|valued?|sell|buy|stop(?:ped)?|sits?|currently|(?:multiply|divide|increase|decrease|reduce|cut|raise|lower|up|down|off|out|win|won|lose|lost)(?: \w+){0,2}(?= by)|\d) (?:at|by|around) $/;

/** Then `16:10` is a ratio, a scale or a place in a recording. */
const ABOUT_PROPORTIONS =
  /\b(?:ratio|aspect|scale|resize|crop|dilute|rewind|skip|trim)\b[^.,;\n§]*$/;

/** After these, `3.15` is a time and not a price. */
const APPOINTMENT =
  /\b(?:pick ?up(?: kids)?|meeting|mtg|appt|appointment|dentist|doctor|gp|physio|barber|interview|leave) $/;

/** A time with nothing in its own spelling to show that it is one: `10`, `3.15`, `9a`. */
export function trustLooseTime({ words, written, before, after }: Surroundings): Trust {
  if (isLabelled(before) || isQuantity(after) || AS_AN_AMOUNT.test(before)) return 'no';
  if (words.includes(':') && ABOUT_PROPORTIONS.test(before) && !/\b(?:at|by) $/.test(before))
    return 'beside';
  const isBareNumber = /^\d+(?: ?- ?\d+)?$/.test(words);
  if (hasTimeCue(before)) {
    if (!isBareNumber) return 'sure';
    if (!endsPhrase(after))
      return /§,? (?:at|@) ?$/.test(before) || /(?:^|\bme )at $/.test(before) ? 'beside' : 'no';
    const mayBeAmount =
      /\b(?:after|around|until) $/.test(before) ||
      (parseInt(words) > 12 && !words.startsWith('0') && !/ for $/.test(before));
    return mayBeAmount || (/^one$/i.test(written) && !asksForReminder(before)) ? 'beside' : 'sure';
  }
  if (isBareNumber && !/^0\d{3}$/.test(words))
    return /§[,:]? (?:from )?$/.test(before) && endsPhrase(after) && /\d/.test(written)
      ? 'beside'
      : 'no';
  const isRoundTime = /^\d+:\d[05]\b/.test(words) || /ish$|clock$/.test(words);
  const isAppointment = /^\d+\.\d[05]$/.test(words) && APPOINTMENT.test(before);
  const isNamed =
    /\b(?:in|is|of|was|the) $/.test(before) &&
    !/^ (?:meeting|call|appt|appointment|class)/.test(after);
  const standsAlone = endsClause(after) || (before + after).includes(TAKEN);
  return (isRoundTime || isAppointment) && standsAlone && !isNamed ? 'sure' : 'beside';
}

const PART_OF_DAY: Readonly<Record<string, DayPart>> = {
  am: 'morning',
  pm: 'afternoon',
  eve: 'evening',
};

/** These are read before the standard times, which would take `12` from `12 noon`. */
export const NAMED_TIME_FORMS: readonly Form[] = [
  {
    // Dictation writes `7 30 am`. In `jan 7 10 am` the second number is the hour.
    pattern: '(\\d{1,2}) (0[05]|1[3-9]|[2-5]\\d) ?([ap]m)',
    read: ([, hour = '', minute, half]) => clockTime(hour, minute, half),
  },
  {
    pattern: '(?:12(?::00)? ?)?noon',
    read: () => clockTime('12', '0', 'pm'),
    trust: ({ words, before, after }) =>
      /\bhigh $/.test(before)
        ? 'no'
        : hasTimeCue(before) ||
            endsPhrase(after) ||
            words.startsWith('12') ||
            /\b(?:for|a) $/.test(before)
          ? 'sure'
          : 'beside',
  },
  {
    pattern: '(?:(at) )?(?:12(?::00)? ?)?midnight',
    // `by midnight` and `Sunday midnight` are deadlines, which stay on their own day.
    read: ([, at]) => ({
      kind: 'time',
      hour: at ? 24 : 23,
      minute: at ? 0 : 59,
      exact: true,
    }),
    trust: ({ words, before, after }) => {
      if (!endsPhrase(after) || before.endsWith('the ')) return 'no';
      return /^(?:at|12)/.test(words) || hasTimeCue(before) || before.endsWith('due ')
        ? 'sure'
        : 'beside';
    },
  },
];

export const TERSE_TIME_FORMS: readonly Form[] = [
  {
    pattern:
      '(\\d{1,2})(?:[:.h]?(\\d\\d))?(?:([ap])| ?([ap]m)|-? ?ish| ?o.?clock|h|(?<=\\d{4}) ?hours)?(?: ?- ?\\d{1,2}(?:[:.]\\d\\d)?[ap]?)?',
    read: ([, hour = '', minute, letter, half]) => clockTime(hour, minute, letter ?? half),
    trust: (around) => {
      if (around.words.endsWith('m')) return 'sure';
      const isYearOrCode = /^\d{3,4}$/.test(around.words) && !/[05]$/.test(around.words);
      const isDuration = /^\d+h$/.test(around.words) && parseInt(around.words) < 13;
      const isDecimal = /^0(?:$|\.)/.test(around.words);
      return isYearOrCode || isDuration || isDecimal ? 'no' : trustLooseTime(around);
    },
  },
  {
    pattern: '(?:(?:in the|at) )?(morning|afternoon|evening|night|eve|am|pm)s?|1(?:st|th) thing',
    read: ([, word = 'morning']) => ({
      kind: 'day-part',
      dayPart: PART_OF_DAY[word] ?? (word as DayPart),
    }),
    trust: ({ words, before }) =>
      /^(?:in the|at) /.test(words) && !/\bi $/.test(before)
        ? 'sure'
        : /\bi $/.test(before)
          ? 'no'
          : 'beside',
  },
];
