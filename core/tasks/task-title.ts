import type { Note } from '../model/note';

const TITLE_LENGTH = 200;

/** The first line of a task, or what stands in for it. */
export function taskTitle({ text, url, linkTitle }: Note): string {
  const words = text.trim();
  if (linkTitle && words === url) return linkTitle;
  return words.slice(0, TITLE_LENGTH).split('\n', 1)[0] || 'Photo';
}
