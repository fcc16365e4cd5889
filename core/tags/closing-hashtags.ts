import { hashtagsOf } from '../model/hashtags';
import { tagKey, type Tag } from '../model/tag';

/** After one of these, a hashtag is a word of the sentence: "met Sam at #fosdem". */
const LEADS_ON =
  /(?:^|\s)(?:a|about|an|and|are|at|by|for|from|in|into|is|my|of|on|or|our|the|to|was|with)$/i;

/** A text's words, and the hashtags that it ends in. The first word always stays. */
export function splitOffHashtags(text: string): [string, string[]] {
  const words = text.trim().split(/(\s+)/);
  const hashtags: string[] = [];
  while (words.length > 1 && /^#/.test(words.at(-1) ?? '')) {
    if (hashtagsOf(words.at(-1) ?? '').length === 0) break;
    hashtags.unshift(words.splice(-2)[1] ?? '');
  }
  return [words.join(''), hashtags];
}

/** The text to show beside these tags: without closing hashtags that would only repeat them. */
export function wordsBesideTags(text: string, tags: readonly Pick<Tag, 'name'>[]): string {
  if (tags.length === 0) return text;
  const [words, hashtags] = splitOffHashtags(text);
  const shown = new Set(tags.map(({ name }) => tagKey(name)));
  const repeats = hashtags.every((hashtag) => shown.has(tagKey(hashtag.slice(1))));
  return repeats && !LEADS_ON.test(words) ? words : text;
}
