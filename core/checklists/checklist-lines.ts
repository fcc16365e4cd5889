/** One `- [ ]` line of a note. */
export interface ChecklistItem {
  readonly kind: 'item';
  /** Counted from 0. */
  readonly line: number;
  readonly label: string;
  readonly checked: boolean;
  readonly indented: boolean;
}

/** The lines between items. */
export interface Prose {
  readonly kind: 'prose';
  readonly line: number;
  readonly text: string;
}

export type TextBlock = ChecklistItem | Prose;

export const EMPTY_ITEM = '- [ ] ';

const ITEM = /^([ \t]*(?:[-*+]|\d{1,9}[.)])[ \t]+)\[([ xX])\](?:[ \t]([^\r]*))?(\r?)$/;
const FENCE = /^ {0,3}(?:```|~~~)/;

/** A note's text as items and the prose around them. Fenced code holds no items. */
export function blocksOf(text: string): TextBlock[] {
  const blocks: TextBlock[] = [];
  let fenced = false;
  text.split('\n').forEach((words, line) => {
    if (FENCE.test(words)) fenced = !fenced;
    const item = fenced ? null : ITEM.exec(words);
    const last = blocks[blocks.length - 1];
    if (item) {
      const [checked, indented] = [item[2] !== ' ', /^\s/.test(words)];
      blocks.push({ kind: 'item', line, label: item[3] ?? '', checked, indented });
    } else if (last?.kind === 'prose') {
      blocks[blocks.length - 1] = { ...last, text: `${last.text}\n${words}` };
    } else if (words.trim() !== '') {
      blocks.push({ kind: 'prose', line, text: words });
    }
  });
  return blocks;
}

export function itemsOf(text: string): ChecklistItem[] {
  if (!/\[[ xX]\]/.test(text)) return [];
  return blocksOf(text).filter((block) => block.kind === 'item');
}

function replaceLine(text: string, line: number, replace: (words: string) => string[]): string {
  return text
    .split('\n')
    .flatMap((words, at) => (at === line ? replace(words) : words))
    .join('\n');
}

/** Changes the one character between the brackets. */
export function withTick(text: string, line: number, checked: boolean): string {
  return replaceLine(text, line, (words) => [words.replace(/\[[ xX]\]/, checked ? '[x]' : '[ ]')]);
}

/** Each further line of the label, as from a paste, becomes an open item beside this one. */
export function withLabel(text: string, line: number, label: string): string {
  return replaceLine(text, line, (words) => {
    const [, marker = '- ', mark = ' ', , end = ''] = ITEM.exec(words) ?? [];
    return label.split(/\r?\n/).map((part, at) => {
      const pasted = at > 0 && ITEM.test(part);
      return pasted ? part + end : `${marker}[${at === 0 ? mark : ' '}] ${part}${end}`;
    });
  });
}

export function withoutItem(text: string, line: number): string {
  return replaceLine(text, line, () => []);
}
