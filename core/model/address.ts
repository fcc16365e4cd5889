/** A web address as it stands in a text. */
export interface Address {
  readonly start: number;
  readonly end: number;
  /** What to open: the address as written, with `https://` put before a bare `www.`. */
  readonly url: string;
}

/** A visit to a link, and three more if it fails. */
export const LINK_TRIES = 4;

/** A link of which nothing is known, and which is not visited unasked. */
export const NO_PREVIEW = {
  linkTitle: null,
  linkTitleEdited: false,
  linkThumbUrl: null,
  linkThumbPath: null,
  linkState: 'none',
  linkTries: 0,
} as const;

/** Marks that take no room, which other apps copy along with an address. */
const UNSEEN = '\\u200b\\u200e\\u200f\\u202a-\\u202e\\u2060\\u2066-\\u2069\\ufffc';
const CANDIDATE = new RegExp(
  `(?:https?://|www\\.)[^\\s${UNSEEN}<>"\`“”«»，。、！？；（）「」『』【】《》]+`,
  'gi',
);
const NO_WORDS = new RegExp(
  `^[\\s${UNSEEN}<>()[\\]"'\`“”‘’«».,;!?…，。、！？；（）「」『』【】《》]*$`,
);
const TRAILING_PUNCTUATION = `.,;:!?'’*…`;
const OPENERS = '([{';
const CLOSERS = ')]}';
const HAS_HOST = /^(?:https?:\/\/[^/?#.:]|www\.[^/?#.]+\.[^/?#.])/i;

/** The length of the part that belongs to the address and not to the sentence around it. */
function ownLength(candidate: string): number {
  const open: number[] = [];
  let length = 0;
  for (let at = 0; at < candidate.length; at++) {
    const char = candidate.charAt(at);
    const closer = CLOSERS.indexOf(char);
    if (closer >= 0 && open.pop() !== closer) break;
    if (OPENERS.includes(char)) open.push(OPENERS.indexOf(char));
    else if (!TRAILING_PUNCTUATION.includes(char)) length = at + 1;
  }
  return length;
}

/** Every http(s) or `www.` address, without trailing punctuation but with balanced brackets. */
export function findAddresses(text: string): Address[] {
  const found: Address[] = [];
  for (const { 0: candidate, index: start } of text.matchAll(CANDIDATE)) {
    const written = candidate.slice(0, ownLength(candidate));
    const hasScheme = /^h/i.test(written);
    const insideWord = !hasScheme && /[\w@.-]/.test(text.charAt(start - 1));
    if (insideWord || !HAS_HOST.test(written)) continue;
    found.push({
      start,
      end: start + written.length,
      url: hasScheme ? written : `https://${written}`,
    });
  }
  return found;
}

/** A note's link is the first address in it. */
export function linkOf(text: string): string | null {
  return findAddresses(text)[0]?.url ?? null;
}

/** Whether the text is one address and no words. */
export function isBareAddress(text: string): boolean {
  const [address] = findAddresses(text);
  if (!address) return false;
  return NO_WORDS.test(text.slice(0, address.start) + text.slice(address.end));
}

const PARTS = /^https?:\/\/(?:[^/?#\\]*@)?(?:www\.)?([^/?#\\]*)([^?#]*)(?:\?([^#]*))?(#[^]*)?$/i;

/** What tells one page from another. The scheme, a login and a leading `www.` do not. */
export interface AddressParts {
  /** In lower case, with its port. */
  readonly host: string;
  readonly path: string;
  readonly query: string;
  readonly fragment: string;
}

/** Null unless it is an http or https address, which are the only ones to open or fetch. */
export function partsOf(url: string): AddressParts | null {
  const [, host, path = '', query = '', fragment = ''] = PARTS.exec(url) ?? [];
  return host ? { host: host.toLowerCase(), path, query, fragment } : null;
}
