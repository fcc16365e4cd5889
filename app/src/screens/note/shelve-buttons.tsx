import type { Note } from '@notesort/core';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import type { ReactNode } from 'react';

import { archiveLook } from '../../components/organise/archive-look';
import { useNoteActions } from '../../components/organise/use-note-actions';
import { IconButton } from '../../ui/button';
import { goBack } from '../../ui/navigation';

/** Pin and Archive, in the header. Putting a note away also closes it. */
export function ShelveButtons({ note }: { note: Note }): ReactNode {
  const act = useNoteActions();
  const { archives, label, glyph } = archiveLook([note]);
  return (
    <>
      <IconButton
        label={note.pinned ? 'Unpin' : 'Pin'}
        glyph={note.pinned ? PinOff : Pin}
        color={note.pinned ? 'accent' : 'pencil'}
        onPress={() => act('pin', [note.id])}
      />
      <IconButton
        label={label}
        glyph={glyph}
        color={archives ? 'pencil' : 'accent'}
        onPress={() => act('archive', [note.id], archives ? goBack : undefined)}
      />
    </>
  );
}
