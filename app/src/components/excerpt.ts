import { highlight } from '@notesort/core';

/** More than the lines of any card can show. */
const EXCERPT_LENGTH = 500;
/** A match this early is visible without skipping anything. */
const ALWAYS_VISIBLE = { characters: 90, lines: 3 };
const LEAD_IN = 30;

function startNear(text: string, match: number): number {
  const { characters, lines } = ALWAYS_VISIBLE;
  if (match <= characters && text.slice(0, match).split('\n').length <= lines) return 0;
  const from = Math.max(match - LEAD_IN, text.lastIndexOf('\n', match));
  const gap = text.slice(from, match).search(/\s/);
  return gap < 0 ? match : from + gap + 1;
}

/** The part of a note that its card shows: the start, or where a search first matches. */
export function excerpt(noteText: string, query?: string): string {
  const text = noteText.trim().replace(/\n\s*\n/g, '\n');
  const start = query ? startNear(text, highlight(text, query)[0]?.start ?? 0) : 0;
  return (start > 0 ? '…' : '') + text.slice(start, start + EXCERPT_LENGTH);
}
