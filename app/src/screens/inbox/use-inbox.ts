import type { Category, Note } from '@notesort/core';
import { useEffect, useState } from 'react';

import { useNotePages, type NotePages } from '../../data/use-note-pages';
import { useSettings } from '../../data/use-settings';

/** Long enough for a new card to arrive and settle. */
const NEW_FOR_MS = 1000;

export interface Inbox {
  pages: NotePages;
  layout: 'list' | 'grid';
  category: Category | undefined;
  setCategory: (category: Category | undefined) => void;
  newNoteId: string | undefined;
  /** Drops the filter, which might hide the note, so that the user sees where it went. */
  showSaved: (note: Note) => void;
}

export function useInbox(): Inbox {
  const settings = useSettings();
  const [category, setCategory] = useState<Category>();
  const [newNoteId, setNewNoteId] = useState<string>();
  const pages = useNotePages(['inbox', category], (core, after) =>
    core.notes.list({ category }, { after }),
  );

  useEffect(() => {
    if (!newNoteId) return;
    const timer = setTimeout(() => setNewNoteId(undefined), NEW_FOR_MS);
    return () => clearTimeout(timer);
  }, [newNoteId]);

  return {
    pages,
    layout: !settings || settings.layout === 'list' ? 'list' : 'grid',
    category,
    setCategory,
    newNoteId,
    showSaved(note) {
      setCategory(undefined);
      setNewNoteId(note.id);
    },
  };
}
