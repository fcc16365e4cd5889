import type { Note, NotePage } from '@notesort/core';
import { replaceEqualDeep, type InfiniteData } from '@tanstack/react-query';

export type Cursor = NotePage['next'];
export type LoadedPages = InfiniteData<NotePage, Cursor>;

/** A note that has moved down may also stand in an outdated page above. The later one counts. */
export function notesOf({ pages }: LoadedPages): Note[] {
  const all = pages.flatMap(({ notes }) => notes);
  const places = new Map(all.map(({ id }, place) => [id, place]));
  return all.filter(({ id }, place) => places.get(id) === place);
}

export function firstPages({ pages, pageParams }: LoadedPages, count: number): LoadedPages {
  return { pages: pages.slice(0, count), pageParams: pageParams.slice(0, count) };
}

/** The page that starts after this cursor, if it is one of the first `count` that are loaded. */
export function pageAmongFirst(
  loaded: LoadedPages | undefined,
  count: number,
  after: Cursor,
): NotePage | undefined {
  return loaded?.pages.find((_, at) => at < count && loaded.pageParams[at]?.id === after?.id);
}

/**
 * The pages as read again, in which a note that has not changed is the object that it was, so that
 * its card is not drawn again. The library compares by place, which a new note shifts.
 */
export function keepUnchanged(old: LoadedPages | undefined, fresh: LoadedPages): LoadedPages {
  const known = new Map(old && notesOf(old).map((note) => [note.id, note]));
  const pages = fresh.pages.map((page, at) => {
    const before = old?.pages[at];
    if (page === before) return page;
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
