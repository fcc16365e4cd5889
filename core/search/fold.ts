/** What lower-casing and dropping accents leave unlike the letter that people type for it. */
const PLAIN_FORMS: Readonly<Record<string, string>> = {
  '‘': "'",
  '’': "'",
  '‚': "'",
  '‛': "'",
  ʼ: "'",
  '“': '"',
  '”': '"',
  '„': '"',
  '‟': '"',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
  ﬁ: 'fi',
  ﬂ: 'fl',
  ﬀ: 'ff',
  '\0': ' ',
};

/** Combining accents, and the selectors that only choose how an emoji is drawn. */
const UNSEEN = /[\u0300-\u036f]|\ufe0e|\ufe0f/g;
/** SQLite reads each of these as U+FFFD. */
const NOT_A_CHARACTER = /^[\ud800-\udfff\ufffe\uffff]$/;
const NOT_PLAIN_ASCII = /[^\t\n\r -~]/gu;

const folds = new Map<string, string>();

/** Folds one code point. The result may be empty or longer than one. */
function foldCharacter(char: string): string {
  let folded = folds.get(char);
  if (folded === undefined) {
    const bare = NOT_A_CHARACTER.test(char)
      ? '\ufffd'
      : char.toLowerCase().normalize('NFD').replace(UNSEEN, '').normalize('NFC');
    folded = PLAIN_FORMS[bare] ?? bare;
    folds.set(char, folded);
  }
  return folded;
}

/** Whether ignoring the case of ASCII is all the folding that this text needs. */
export function isPlainAscii(text: string): boolean {
  return text.search(NOT_PLAIN_ASCII) < 0;
}

/** Text as it is searched: no case, no accents, straight quotes. */
export function fold(text: string): string {
  if (isPlainAscii(text)) return text.toLowerCase();
  // Composed first, so that Hangul and kana match however they were typed.
  return text.normalize('NFC').replace(NOT_PLAIN_ASCII, foldCharacter).toLowerCase();
}

/** The distinct folded words of a query. */
export function queryWords(query: string): string[] {
  return [...new Set(fold(query).split(/\s+/))].filter((word) => word !== '');
}
