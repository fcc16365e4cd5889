import { twoDigits } from '../../model/time';
import {
  ANY_MINUTE_WORDS,
  HOUR_WORDS,
  MINUTE_WORDS,
  NUMBER_WORDS,
  numberOf,
  standardSpelling,
} from './spellings';

/** Only the start of a long note is read: a date further down is rarely what it is due on. */
export const READ_LIMIT = 300;

/** A note's start in standard spelling, with numbers as digits and one space between words. */
export interface PlainText {
  readonly cased: string;
  /** The same in lower case, character for character. */
  readonly lower: string;
  /** That stretch as the user wrote it. */
  written(start: number, end: number): string;
}

/** Addresses, tags, paths, file names and code, whose words and numbers are never dates. */
const NOT_PROSE =
  /^[#$~]|^\.*\/|^--?[a-z]|[_\\=`{}]|:\/\/|^www\.|\w\|\w|\d\.\d+\.\d+[./]\w|\w@[a-z]|\w\.(?:com|org|net|io|co|pdf|docx?|xlsx?|txt|csv|jpe?g|png|zip|log|sh|js)\b/i;

const SOME_MINUTES = '(?:(?:a )?quarter|five|ten|twenty(?:[ -]five)?|5|10|2[05])';
const HALF_OF_DAY = '[ap]\\.? ?m\\b';

/** `at ten to four`. With digits, or with no `at`, such words are more often a range. */
const MINUTES_TO = '(?:five|ten|twenty(?:[ -]five)?) to(?<=\\b(?:at|by) [a-z -]{3,11} to)';

/** `at nineteen thirty`, which is a year anywhere else. */
const LATE_HOUR = '(?:thir|four|fif|six|seven|eigh|nine)teen(?<=\\bat \\w{7,9})';

const TOKEN = new RegExp(
  [
    `\\b(?:twenty|two thousand(?: and)?) ((?:twenty|thirty)[ -](?:${HOUR_WORDS}))\\b`,
    `\\b(half past|half|${SOME_MINUTES} (?:minutes )?past|(?:a )?quarter (?:after|to)|${MINUTES_TO}) (${HOUR_WORDS}|1[0-2]|[1-9])\\b`,
    `\\b(${HOUR_WORDS}|${LATE_HOUR})(?: hundred and)?[ -](?:oh? (five)|((?:${ANY_MINUTE_WORDS})(?= ${HALF_OF_DAY})|${MINUTE_WORDS})|hundred(?= [ap]m|(?<=teen hundred)))\\b`,
    `\\b(${NUMBER_WORDS})\\b`,
    '[ap]\\. ?m\\b\\.?|\\b[ap] m\\b(?![&/-])|\\bm-f\\b|\\bb4\\b|\\b2(?:day|ni[a-z]+|m[a-z]+)\\b|[a-z]+',
    '\\s{2,}|[^ -~\\n]|§',
  ].join('|'),
  'gi',
);

const MARKS = new Map(
  Object.entries({ '’': "'", '‘': "'", '“': '"', '”': '"', '–': '-', '—': '-' }),
);

function spokenTime(fraction: string, hour: number): string {
  if (/half/i.test(fraction)) return `${hour}:30`;
  const count = fraction.replace(/ (?:minutes )?\w+$/i, '');
  const minutes = /quarter/i.test(count) ? 15 : Number(numberOf(count));
  return /to$/i.test(fraction)
    ? `${hour - 1 || 12}:${60 - minutes}`
    : `${hour}:${twoDigits(minutes)}`;
}

function respell(match: RegExpExecArray): string {
  const [token, ofCentury, fraction, ofHour, hour, ohFive, minute, number] = match;
  if (ofCentury) return `20${numberOf(ofCentury)}`;
  if (fraction && ofHour) return spokenTime(fraction, parseInt(numberOf(ofHour)));
  if (hour) return `${numberOf(hour)}:${twoDigits(numberOf(ohFive ?? minute ?? '0'))}`;
  if (number) return numberOf(number);
  if (/^\s/.test(token)) return /[\r\n]/.test(token) ? '\n' : ' ';
  // A letter of another alphabet must still join its word, and a symbol such as € its number.
  if (token > '~')
    return MARKS.get(token) ?? (/[À-ɏͰ-ӿ]/.test(token) ? 'x' : /[¢-¥€°]/.test(token) ? '$' : '|');
  const standard = standardSpelling(token.toLowerCase());
  if (!standard) return token;
  return /^[A-Z]/.test(token) ? standard.charAt(0).toUpperCase() + standard.slice(1) : standard;
}

/** Ends between two words, so that `3:30pm` is never read as `3`. */
function startOf(text: string): string {
  if (text.length <= READ_LIMIT) return text;
  let end = READ_LIMIT;
  while (end > 0 && text.charAt(end) > ' ') end--;
  return text.slice(0, end);
}

export function toPlainText(text: string): PlainText {
  const source = startOf(text);
  const prose = source.replace(/\S+/g, (word) =>
    NOT_PROSE.test(word) ? '_'.repeat(word.length) : word,
  );
  /** From each of these places in the plain text on, the source is that much further along. */
  const drifts: { from: number; by: number }[] = [];
  let cased = '';
  let copied = 0;
  for (let match = TOKEN.exec(prose); match; match = TOKEN.exec(prose)) {
    const standard = respell(match);
    if (standard === match[0]) continue;
    cased += prose.slice(copied, match.index) + standard;
    copied = match.index + match[0].length;
    drifts.unshift({ from: cased.length, by: copied - cased.length });
  }
  cased += prose.slice(copied);

  const inSource = (at: number): number => at + (drifts.find(({ from }) => from <= at)?.by ?? 0);
  return {
    cased,
    lower: cased.toLowerCase(),
    written: (start, end) => source.slice(inSource(start), inSource(end)),
  };
}
