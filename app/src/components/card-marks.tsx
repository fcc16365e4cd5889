import type { Note } from '@notesort/core';
import Archive from 'lucide-react-native/icons/archive';
import Pin from 'lucide-react-native/icons/pin';
import type { ReactNode } from 'react';

import { Chip } from '../ui/chip';

/** Says that a note is pinned or archived. */
export function CardMarks({ note }: { note: Note }): ReactNode {
  if (note.archivedAt !== null) {
    return <Chip look="bare" glyph={Archive} label={note.url === null ? 'archived' : 'read'} />;
  }
  return note.pinned && <Chip look="bare" color="accent" glyph={Pin} label="pinned" />;
}
