import type { Note } from '@notesort/core';
import Archive from 'lucide-react-native/icons/archive';
import Pin from 'lucide-react-native/icons/pin';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Chip } from '../ui/chip';
import { Icon } from '../ui/icon';
import { spokenAs } from '../ui/spoken-as';

/** Says that a note is pinned or archived. */
export function CardMarks({ note }: { note: Note }): ReactNode {
  if (note.archivedAt !== null) {
    return <Chip look="bare" glyph={Archive} label={note.url === null ? 'archived' : 'read'} />;
  }
  if (!note.pinned) return null;
  return (
    <View {...spokenAs('pinned')}>
      <Icon glyph={Pin} size={14} color="accent" />
    </View>
  );
}
