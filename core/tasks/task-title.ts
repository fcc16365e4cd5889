import type { Note } from '../model/note';
import { startOfText } from '../model/shorten';

const TITLE_LENGTH = 200;

/** The first line of a task, or what stands in for it. */
export function taskTitle({ text, url, linkTitle }: Note): string {
  const words = text.trim();
  if (linkTitle && words === url) return linkTitle;
  return startOfText(words, TITLE_LENGTH).split('\n', 1)[0] || 'Photo';
}
