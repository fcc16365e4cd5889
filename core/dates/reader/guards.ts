import type { Part } from './part';
import type { PlainText } from './plain-text';
import { hasDateCue } from './vocabulary';

// Reasons why words that have the form of a date do not say when the note is due.

/** A piece of a longer token: `$3.15`, `v2.10.30`, `Sun-Star`, `555-0130`. */
function isFragment({ words, before, after }: Part): boolean {
  const startsInside = /^\d/.test(words) ? /(?:[$+#]|\d[.,:/-]|[a-z][/-])$/ : /[a-z]['-]$/;
  const endsInside = /\d$/.test(words) ? /^(?:[.,:/-]\d|[/-][a-z]|[%$+])/ : /^-[a-z]/;
  return startsInside.test(before) || endsInside.test(after);
}

const WORK =
  'song|track|album|soundtrack|movie|film|show|series|episode|book|novel|saga|game|trailer|picture|' +
  'photograph|painting|magazine|newspaper|podcast|playlist|title|titled|called|named';
const CAPITALISED = "(?:[A-Z\\d][\\w'&.:!-]*)";
const TITLE_SO_FAR = `(?:${CAPITALISED} (?:(?:of|the|a|an|and|in|on|at|to|for|is|from|until|after|before|with|by) ){0,2})`;
const AFTER_NAME_OF_WORK = new RegExp(`(?:\\b(?:${WORK})(?: of| for)?,? |")${TITLE_SO_FAR}{0,6}$`);
const AFTER_VERB_OF_WORK = new RegExp(
  `\\b(?:[Pp]lay|[Ff]ind|[Ww]atch|[Rr]ead|[Ss]ee|[Ss]how(?: me)?|(?:[Ss]earch|[Ll]ook(?:ing)?)(?: for| up)?|[Ll]isten to|[Bb]uy|[Gg]et|purchase|stream) (?:the )?(${TITLE_SO_FAR}{0,6})$`,
);

/** Part of a name, going by its capitals: `Saturday Night Live`, `the album Biology Today`. */
function isInTitle({ start, end, words, meaning }: Part, { cased }: PlainText): boolean {
  const own = cased.slice(start, end);
  if (!/^[A-Z\d]/.test(own) || !/[A-Z][a-z]/.test(own)) return false;
  const [before, after] = [cased.slice(Math.max(0, start - 60), start), cased.slice(end, end + 40)];
  // Some people capitalise every word, and then capitals say nothing.
  const isAllCapitalised = !/(?:^|\s)[a-z]/.test(cased);
  const goesOn =
    /^(?:'s)? (?:(?:Night|Morning|Evening|Afternoon) (?=[A-Z])|(?:of|the|and) ){0,2}(?!I\b|[AP]M\b|(?:Night|Morning|Evening|Afternoon|At|Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec|Mon|Tue|Wed|Thu|Fri|Sat|Sun))[A-Z][a-z]/.test(
      after,
    );
  const isAlwaysCapitalised = meaning.kind === 'weekdays' || meaning.kind === 'date';
  const sinceVerb = AFTER_VERB_OF_WORK.exec(before)?.[1];
  if (isAlwaysCapitalised && (hasDateCue(before) || /^on /.test(words) || / for $/.test(before)))
    return false;
  if (AFTER_NAME_OF_WORK.test(before)) {
    return (
      goesOn ||
      !isAlwaysCapitalised ||
      /(?:[A-Z]\S* |"|called |titled )$/.test(before) ||
      /^ (?:Night|Morning)/.test(after)
    );
  }
  if (isAllCapitalised) return goesOn && sinceVerb !== undefined;
  if (isAlwaysCapitalised)
    return (
      (goesOn && sinceVerb !== undefined) || /^ (?:Night|Morning|Evening) [A-Z][a-z]/.test(after)
    );
  if (/(?:^|[.!?:\n] ?)$/.test(before))
    return goesOn && /^ \S+ [A-Z]/.test(after) && !/\d/.test(after);
  return (
    goesOn ||
    (sinceVerb !== undefined &&
      (sinceVerb !== '' ||
        (/^ ?[.?]?$/.test(after) && /(?:lay|ind|earch(?: for)?) $/.test(before))))
  );
}

const PAST_VERBS =
  "was|wasn't|were|went|had|did|didn't|saw|met|ran|ate|slept|woke|felt|bought|sold|paid|sent|spent|" +
  'took|made|came|gave|wrote|drove|flew|swam|won|lost|found|broke|fell|began|caught|lent|spoke|' +
  'heard|forgot|born|died|arrived|happened|started|finished|learned|learnt|realized|realised|since';

/** Past forms that arrange something still to come, and words that only look like past forms. */
const NOT_PAST =
  /^(?:need|feed|weed|seed|reseed|speed|bleed|proceed|shred|shed|bed|red|wed|med|ted|ned|fred|jared|ahmed|mohammed|booked|rebooked|(?:re)?scheduled|moved|pushed|changed|postponed|delayed|extended|confirmed|promised|invited|planned|agreed|arranged|reserved|expected|supposed|asked|signed|reminded|notified|alerted|needed|wanted|used|revised|updated|repeated|shared|required)$/;

const PAST_VERB = new RegExp(
  `\\b(?:${PAST_VERBS})\\b|\\bgot (?:home|back|up|in|my|the)\\b|(?:^ ?|\\b(?:i|we|he|she|they|just|finally|i've) )([a-z]+ed)\\b`,
  'g',
);
const LOOKS_AHEAD =
  /\b(?:due|by|before|until|next|will|won't|need|needs|must|should|to|remind|reminder|expires?|deadline|for|back|coming|going|gonna|again)\b|'ll\b/;
const MOOD =
  /\b(?:feel|feels|feeling|tired|exhausted|happy|sad|grateful|thankful|anxious|proud|lonely|stressed|bored|mood|(?:good|great|bad|rough|long|lovely|nice|best|worst) day)\b/;

/** Tells of what happened, or of how the day is, and not of what is to be done. */
function isToldInThePast({ words, before, after, meaning }: Part, { lower }: PlainText): boolean {
  const isAhead =
    /^(?:tomorrow|next|in |within|day after)/.test(words) || meaning.kind === 'unsupported';
  if (isAhead || /\bremind(?:er)?\b/.test(lower)) return false;
  const clause = /[^.,;:!?\n]*$/.exec(before)?.[0] ?? '';
  const rest = /^[^.;!?\n]*/.exec(after)?.[0] ?? '';
  if (
    LOOKS_AHEAD.test(
      clause.replace(
        /\b(?:went|drove|flew|spoke|talked|walked|listened|came|got) (?:back )?(?:to|for|back)\b/,
        '',
      ),
    )
  )
    return false;
  for (const [verb, regular] of clause.matchAll(PAST_VERB)) {
    if (!NOT_PAST.test(regular ?? verb)) return true;
  }
  if (
    new RegExp(
      `^[ §,]*(?:(?:i|we|it|he|she) (?:just |finally )?(?:(?!need)[a-z]+ed|${PAST_VERBS})|was|were|went|felt|has been)\\b`,
    ).test(rest)
  )
    return true;
  return /^(?:today|tonight|this )/.test(words) && MOOD.test(clause + rest);
}

const isRuledOut = ({ before, meaning }: Part): boolean =>
  meaning.kind !== 'except' &&
  /\b(?:not|instead of|rather than|never)(?: (?:on|at|the))* $/.test(before);

/** `open Mon-Fri 9-5` describes a place. */
function isOpeningHours({ words, before, meaning }: Part): boolean {
  const isStretch =
    /-| to /.test(words) ||
    meaning.kind === 'repeat' ||
    (meaning.kind === 'weekdays' && meaning.shape === 'recurring');
  return (
    isStretch &&
    /\b(?:open|opens|closed|closes|shut|hours)\b:?(?: only| on| from)?[ §,]*$/.test(before)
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
    isToldInThePast(part, text)
  );
}
