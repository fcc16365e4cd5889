import { isNarrative } from './narrative';
import type { Part } from './part';
import type { PlainText } from './plain-text';
import { isInTitle } from './titles';

// Reasons why words that have the form of a date do not say when the note is due.

/** A piece of a longer token: `$3.15`, `v2.10.30`, `Sun-Star`, `555-0130`. */
function isFragment({ words, before, after }: Part): boolean {
  const startsInside = /^\d/.test(words) ? /(?:[$+#]|\d[.,:/-]|[a-z][/-])$/ : /[a-z]['-]$/;
  const endsInside = /\d$/.test(words) ? /^(?:[.,:/-]\d|[/-][a-z]|[%$+])/ : /^-[a-z]/;
  return startsInside.test(before) || endsInside.test(after);
}

const isRuledOut = ({ before, meaning }: Part): boolean =>
  meaning.kind !== 'except' &&
  /\b(?:not|instead of|rather than|never)(?: (?:on|at|the))* $/.test(before);

/** `open Mon-Fri 9-5` describes a place. */
function isOpeningHours({ words, before, meaning }: Part): boolean {
  const isStretch =
    /-| to /.test(words) ||
    before.endsWith('until ') ||
    meaning.kind === 'repeat' ||
    (meaning.kind === 'weekdays' && meaning.shape === 'recurring');
  return (
    isStretch &&
    /\b(?:open|opens|closed|closes|shut|hours)\b:?(?: only| on| from| until)?[ §,]*$/.test(before)
  );
}

/** A time on another zone's clock, which would ring at the wrong hour here. */
const isInOtherZone = ({ meaning, after }: Part): boolean =>
  meaning.kind === 'time' &&
  /^ \(?(?:[ecmp][sd]t|[ecp]t|utc|gmt|bst|ces?t|ist|jst|aes?t|eastern|pacific|(?:their|his|her|uk|us|ny|london) time)\b/.test(
    after,
  );

export function isFalseDate(part: Part, text: PlainText): boolean {
  return (
    isFragment(part) ||
    isRuledOut(part) ||
    isInOtherZone(part) ||
    isOpeningHours(part) ||
    isInTitle(part, text) ||
    isNarrative(part, text.lower)
  );
}
