const VARIANTS: Readonly<Record<string, string>> = {
  today: '2day tdy todays toady',
  tonight: 'tonite tonights tonigt tonght tnite tnight 2nite 2night',
  tomorrow: 'tmr tmw tmro tmoro tomo tomoz tomorro tomoro tomm tomorrows 2moro 2morrow 2mrw 2moz',
  wednesday: 'weds',
  february: 'febuary',
  '12th': 'twelveth twelth',
  'monday wednesday friday': 'mwf',
  'monday-friday': 'm-f',
  weekday: 'wkday workday weeknight',
  weekdays: 'wkdays workdays weeknights',
  weekend: 'wknd wkend',
  weekends: 'wknds wkends',
  minute: 'min',
  minutes: 'mins',
  hour: 'hr',
  hours: 'hrs',
  week: 'wk',
  weeks: 'wks',
  month: 'mth mnth',
  months: 'mths mnths mos',
  year: 'yr',
  years: 'yrs',
  weekly: 'wkly',
  monthly: 'mthly',
  morning: 'morn',
  afternoon: 'arvo aft',
  night: 'nite',
  noon: 'midday',
  every: 'evry',
  next: 'nxt',
  before: 'b4',
  until: 'til till untill',
  through: 'thru',
};

const SPELLINGS: ReadonlyMap<string, string> = new Map(
  Object.entries(VARIANTS).flatMap(([standard, variants]) =>
    variants.split(' ').map((variant) => [variant, standard] as const),
  ),
);

/** A mistyped day must not leave its time to fall on today, so these take any near miss. */
const NEAR_MISSES: readonly (readonly [RegExp, string])[] = [
  [/^t[oa]?m+[oa]?r+[oa]?w+$/, 'tomorrow'],
  [/^m[on]{1,3}d(?:ay|ya)$/, 'monday'],
  [/^t[ues]{2,4}d(?:ay|ya|y)$/, 'tuesday'],
  [/^we[dnes]{2,5}d(?:ay|ya|y)$/, 'wednesday'],
  [/^th[urs]{1,4}d(?:ay|ya|y)$/, 'thursday'],
  [/^f[ri]{1,3}d(?:ay|ya|y)$/, 'friday'],
  [/^sa[turea]{2,4}d(?:ay|ya|y)$/, 'saturday'],
  [/^s[un]{1,3}d(?:ay|ya)$/, 'sunday'],
];

/** The standard spelling of a terse or mistyped word in lower case. */
export function standardSpelling(word: string): string | undefined {
  if (/^[ap][. ]/.test(word)) return `${word.charAt(0)}m`;
  const listed = SPELLINGS.get(word);
  if (listed || !/(?:d[ay]{1,2}|w)$/.test(word)) return listed;
  return NEAR_MISSES.find(([pattern, standard]) => word !== standard && pattern.test(word))?.[1];
}

const CARDINALS = (
  'one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen ' +
  'sixteen seventeen eighteen nineteen'
).split(' ');
const ORDINALS = (
  'first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth thirteenth ' +
  'fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth'
).split(' ');
const TENS = ['twenty', 'thirty', 'forty', 'fifty', 'sixty', 'seventy', 'eighty', 'ninety'];
const ORDINAL_TENS = ['twentieth', 'thirtieth'];

const ones = [...CARDINALS.slice(0, 9), ...ORDINALS.slice(0, 9)].join('|');

export const HOUR_WORDS = CARDINALS.slice(0, 12).join('|');
export const MINUTE_WORDS = `ten|fifteen|(?:${TENS.slice(0, 4).join('|')})(?:[ -]five)?`;
export const ANY_MINUTE_WORDS = `(?:${TENS.slice(0, 4).join('|')})[ -](?:${CARDINALS.slice(0, 9).join('|')})|${CARDINALS.slice(12).join('|')}`;
export const NUMBER_WORDS = [
  `(?:${TENS.join('|')})(?:[ -](?:${ones}))?`,
  ...CARDINALS,
  ...ORDINALS,
  ...ORDINAL_TENS,
].join('|');

function valueOf(word: string): number {
  const tens = Math.max(TENS.indexOf(word), ORDINAL_TENS.indexOf(word));
  if (tens >= 0) return 20 + 10 * tens;
  return Math.max(CARDINALS.indexOf(word), ORDINALS.indexOf(word)) + 1;
}

/** `twenty five` gives `25`, and `twenty-second` gives `22th`: every ordinal ends alike. */
export function numberOf(spelled: string): string {
  if (/^\d/.test(spelled)) return spelled;
  const words = spelled.toLowerCase().split(/[ -]/);
  const value = words.reduce((sum, word) => sum + valueOf(word), 0);
  return /(?:st|nd|rd|th)$/i.test(spelled) ? `${value}th` : `${value}`;
}
