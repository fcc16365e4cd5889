import type { Note } from '@notesort/core';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';

import type { Glyph } from '../../ui/icon';

interface ArchiveLook {
  /** False where all the notes are archived, so that the action brings them back. */
  archives: boolean;
  glyph: Glyph;
  label: string;
  /** Follows "Note" or "3 notes" in a toast. */
  done: string;
}

/** What archiving would do to these notes. For links it is called reading. */
export function archiveLook(notes: readonly Pick<Note, 'url' | 'archivedAt'>[]): ArchiveLook {
  const some = notes.length > 0;
  const links = some && notes.every(({ url }) => url !== null);
  if (some && notes.every(({ archivedAt }) => archivedAt !== null)) {
    const [label, done] = links ? ['Mark unread', 'marked unread'] : ['Unarchive', 'unarchived'];
    return { archives: false, glyph: ArchiveRestore, label, done };
  }
  const [label, done] = links ? ['Mark read', 'marked read'] : ['Archive', 'archived'];
  return { archives: true, glyph: Archive, label, done };
}
