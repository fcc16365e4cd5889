import { hashtagsOf } from '../model/hashtags';
import { MAX_TAG_LENGTH } from '../model/tag';

const UNFINISHED = /(?:^|\s)#([\p{L}\p{M}\p{N}_/-]*)$/u;

/** What follows the `#` that a text ends in, or null if it ends in no hashtag. */
export function unfinishedHashtag(text: string): string | null {
  return UNFINISHED.exec(text.slice(-2 * MAX_TAG_LENGTH - 2))?.[1] ?? null;
}

/** The text with that hashtag completed, or null if the name cannot be written as one. */
export function completeHashtag(text: string, name: string): string | null {
  const begun = unfinishedHashtag(text);
  if (begun === null || hashtagsOf(`#${name}`)[0] !== name) return null;
  return `${text.slice(0, text.length - begun.length)}${name} `;
}
