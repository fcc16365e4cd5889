import type { Note, NotePage } from '@notesort/core';
import { replaceEqualDeep, type InfiniteData } from '@tanstack/react-query';

export type Cursor = NotePage['next'];
export type LoadedPages = InfiniteData<NotePage, Cursor>;

/**
 * The pages as read again, in which a note that has not changed is the object that it was, so that
 * its card is not drawn again. The library compares by place, which a new note shifts.
 */
export function keepUnchanged(old: LoadedPages | undefined, fresh: LoadedPages): LoadedPages {
  const known = new Map(old?.pages.flatMap(({ notes }) => notes.map((note) => [note.id, note])));
  const pages = fresh.pages.map((page, at) => {
    const before = old?.pages[at];
    const notes = page.notes.map((note) => replaceEqualDeep(known.get(note.id), note));
    const isSame =
      before?.notes.length === notes.length &&
      notes.every((note, place) => note === before.notes[place]) &&
      before.next?.id === page.next?.id &&
      before.next?.pinned === page.next?.pinned;
    return isSame ? before : { ...page, notes };
  });
  const isSame = old?.pages.length === pages.length && pages.every((p, at) => p === old.pages[at]);
  return isSame ? old : { ...fresh, pages };
}

/**
 * The first page alone, with this note after those that are pinned. The list goes back to its top
 * for a new note, so the later pages need not be read again after each commit.
 */
export function withNewest(loaded: LoadedPages, newest: Note): LoadedPages {
  const [first] = loaded.pages;
  // Its place may lie beyond a page of pinned notes.
  if (!first || first.next?.pinned || first.notes.some(({ id }) => id === newest.id)) return loaded;
  const pinned = first.notes.filter((note) => note.pinned);
  const notes = [...pinned, newest, ...first.notes.slice(pinned.length)];
  return { pages: [{ ...first, notes }], pageParams: [null] };
}
