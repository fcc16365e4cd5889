import { TAKEN } from './part';

// Pieces of patterns that several forms share.

const WEEKDAY_STARTS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'];
const MONTH_STARTS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');

export const WEEKDAY =
  '(?:(?:mon|tues|wednes|thurs|fri|satur|sun)days?|mon|tues?|wed|thu(?:rs?)?|fri|' +
  '(?:sat|sun)(?![ -](?:cream|screen|hat|block|lotion|glasses|nav|phone)))';

export const MONTH =
  '(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|' +
  'sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)';

export const ORDINAL = '(?:st|nd|rd|th)';

/** Sunday is 0. */
export const weekdayNumber = (name = ''): number => WEEKDAY_STARTS.indexOf(name.slice(0, 3));

/** January is 1. */
export const monthNumber = (name = ''): number => MONTH_STARTS.indexOf(name.slice(0, 3)) + 1;

const LITTLE_WORDS =
  'at|on|to|for|with|w|and|or|then|so|but|if|in|from|about|re|before|after|until|through|is|that|please|pls|' +
  'regarding|because|when|as|sharp|latest|i|we|my|the|called|named|labell?ed|remind|can|could|will|would|thanks';

const PHRASE_END = new RegExp(
  `^(?: ?(?:$|[\\n${TAKEN}|_()!?;]|[,.:](?!\\d))| [-@+&] | (?:${LITTLE_WORDS})\\b)`,
);

/** Whether what follows leaves a number or a word standing alone, and is not what it counts. */
export const endsPhrase = (after: string): boolean => PHRASE_END.test(after);

export const endsClause = (after: string): boolean =>
  /^ ?(?:$|[\n|_()!?;]|[,.](?!\d)|- )/.test(after);

export const startsClause = (before: string): boolean => /(?:^|[\n|.,:;!?(*-]) ?$/.test(before);

/** A word that only a date or a time would follow. */
export const hasDateCue = (before: string): boolean =>
  /\b(?:on|by|due|before|until|later than|this|next|starting|deadline|expires?):? (?:the )?$/.test(
    before,
  );

/** The word before labels a number, as in `ch. 3/4` or `seat 9a`. */
export const isLabelled = (before: string): boolean =>
  /(?:#|\b(?:ch|chap|chapters?|pp|p(?=\.)|pg|pages?|parts?|exp|expiry|sections?|sec|steps?|units?|lessons?|modules?|ex|exercises?|questions?|q|ep|episodes?|season|vol|verses?|v|ver|version|no|number|room|rm|flat|apt|suite|seat|row|gate|platform|bus|route|size|grade|level|score|scored|rated|rating|ratio|odds|bp|psalm|genesis|romans|isaiah|exodus|ephesians|philippians|hebrews|revelation|(?:read|memori[sz]e|study) (?:matthew|mark|luke|john|james|acts)|proverbs|corinthians|pace|pb|timestamp)[.:]?) ?$/.test(
    before,
  );

/** The number measures something. */
export const isQuantity = (after: string): boolean =>
  /^ ?(?:["%$]|(?:x|k|cups?|tsp|tbsp|teaspoons?|tablespoons?|inch|inches|oz|lbs?|pounds?|kg|g|mg|ml|km|mm|cm|ft|miles?|times|people|guests|percent|dollars?|bucks|euros?|quid|each|per|stars?|points?|reps|pace|ratio|done|full|off|(?:second|minute|hour|day|night|week|month|year)s?)\b(?! [a-z]*day))/.test(
    after,
  );

/** The note asks in so many words to be reminded, so its loose phrases are meant as times. */
export const asksForReminder = (text: string): boolean =>
  /\b(?:remind(?:er)?|alarm|alert|notify|wake me)\b/.test(text);

/** Then `tue to thu` is an old day and a new one, and not a range. */
export const isAboutMoving = (text: string): boolean =>
  /\b(?:moved?|push(?:ed)?|rescheduled?|changed?|postponed?|switch(?:ed)?)\b/.test(text);
