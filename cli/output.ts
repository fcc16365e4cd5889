import { once } from 'node:events';
import type { Note } from '@notesort/core';
import type { SharedOptions } from './options';

/** Enough of an id to tell a note from a lifetime of others. Commands accept any unique start. */
const SHORT_ID_LENGTH = 8;

function toRecord(note: Note): object {
  return {
    id: note.id,
    text: note.text,
    createdAt: note.createdAt,
    updatedAt: note.updatedAt,
    deletedAt: note.deletedAt,
    archivedAt: note.archivedAt,
    pinned: note.pinned,
    category: note.category,
    categorySource: note.categorySource,
    classifyState: note.classifyState,
    confidence: note.confidence,
    priority: note.priority,
    done: note.done,
    doneAt: note.doneAt,
    dueDate: note.dueDate,
    dueTime: note.dueTime,
    repeat: note.repeat && {
      freq: note.repeat.freq,
      weekdays: note.repeat.weekdays,
      interval: note.repeat.interval,
      until: note.repeat.until,
    },
    url: note.url,
    linkTitle: note.linkTitle,
    linkThumbUrl: note.linkThumbUrl,
    linkState: note.linkState,
    tagIds: note.tags.map(({ id }) => id),
    photoIds: note.photos.map(({ id }) => id),
    tags: note.tags.map(({ name }) => name),
  };
}

/** Control characters in a note or a page's title would otherwise drive the terminal. */
function oneLine(text: string): string {
  return text.replace(/\s*\n\s*/g, ' ↵ ').replace(/\p{Cc}/gu, ' ');
}

function toLine(note: Note): string {
  const due = [note.dueDate, note.dueTime, note.repeat?.freq].filter(Boolean).join(' ');
  const facts = [
    note.linkTitle && `“${note.linkTitle}”`,
    due && `due ${due}`,
    note.photos.length > 0 &&
      (note.photos.length === 1 ? '1 photo' : `${note.photos.length} photos`),
    note.done && 'done',
    note.deletedAt && 'deleted',
  ].filter(Boolean);
  const words = facts.length > 0 ? `${note.text}  (${facts.join(', ')})` : note.text;
  const category = (note.category ?? 'pending').padEnd('unclassified'.length);
  return `${note.id.slice(0, SHORT_ID_LENGTH)}  ${category}  ${oneLine(words)}`;
}

export async function printNotes(notes: readonly Note[], { json }: SharedOptions): Promise<void> {
  const lines = notes.map((note) => `${json ? JSON.stringify(toRecord(note)) : toLine(note)}\n`);
  if (process.stdout.write(lines.join('')) || process.stdout.destroyed) return;
  // A reader that has gone away ends the wait with an error, which `main.ts` hears of too.
  await once(process.stdout, 'drain').catch(() => undefined);
}

/** Says what went wrong on standard error, and makes the exit status say so too. */
export function reportFailure(failure: unknown): void {
  process.stderr.write(`notesort: ${failure instanceof Error ? failure.message : failure}\n`);
  process.exitCode = 1;
}
