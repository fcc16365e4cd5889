import type { Cursor, NotePage, PageRequest } from '@notesort/core';
import { printNotes, type PrintOptions } from '../output';

const PAGE_SIZE = 2000;

export interface ListOptions extends PrintOptions {
  readonly limit?: number;
}

/** Prints a list of any length, holding one page of it at a time. */
export async function printPages(
  readPage: (page: PageRequest) => Promise<NotePage>,
  options: ListOptions,
): Promise<void> {
  let after: Cursor | null = null;
  for (let left = options.limit ?? Infinity; left > 0; left -= PAGE_SIZE) {
    const page = await readPage({ after, limit: Math.min(left, PAGE_SIZE) });
    await printNotes(page.notes, options);
    after = page.next;
    if (!after || process.stdout.destroyed) return;
  }
}
