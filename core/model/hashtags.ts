import { findAddresses } from './address';
import { MAX_TAG_LENGTH } from './tag';

const HASHTAG = /(?:^|[\s([{,;"“'‘])#([\p{L}\p{M}\p{N}_]+(?:[-/][\p{L}\p{M}\p{N}_]+)*)/gu;

/** The tag names written as `#word`. `C#`, `#12` and a URL's fragment are plain text. */
export function hashtagsOf(text: string): string[] {
  if (!text.includes('#')) return [];
  const addresses = findAddresses(text);
  const names: string[] = [];
  let next = 0;
  for (const { 1: name = '', index } of text.matchAll(HASHTAG)) {
    if (!/\p{L}/u.test(name) || [...name].length > MAX_TAG_LENGTH) continue;
    while ((addresses[next]?.end ?? Infinity) <= index) next++;
    if (index < (addresses[next]?.start ?? Infinity)) names.push(name);
  }
  return names;
}
