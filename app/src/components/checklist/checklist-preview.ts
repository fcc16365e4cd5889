import { blocksOf, highlight, itemsOf, type ChecklistItem } from '@notesort/core';

const ITEMS_ON_CARD = 5;

export interface ChecklistPreview {
  /** The words above the first item, which may be none. */
  title: string;
  shown: readonly ChecklistItem[];
  ticked: number;
  total: number;
}

/** What a card shows of a checklist. Null if it is none, or a search matches only other words. */
export function checklistPreview(text: string, query?: string): ChecklistPreview | null {
  const items = itemsOf(text).filter(({ label }) => label.trim() !== '');
  if (items.length === 0) return null;
  const [first] = blocksOf(text);
  const title = first?.kind === 'prose' ? first.text.trim() : '';

  const matches = (words: string): boolean => !!query && highlight(words, query).length > 0;
  const match = items.findIndex(({ label }) => matches(label));
  if (match < 0 && !matches(title) && matches(text)) return null;
  const start = Math.max(0, match + 1 - ITEMS_ON_CARD);
  return {
    title,
    shown: items.slice(start, start + ITEMS_ON_CARD),
    ticked: items.filter(({ checked }) => checked).length,
    total: items.length,
  };
}
