import type { Note } from '@notesort/core';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';

import { useCommands } from '../../data/use-commands';
import { SwitchRow } from '../../ui/row';

export function DoneRow({ note }: { note: Note }): ReactNode {
  const { run } = useCommands();
  if (note.category !== 'task') return null;
  return (
    <SwitchRow
      label="Done"
      glyph={SquareCheck}
      value={note.done}
      onChange={(done) => run((core) => core.tasks.setDone(note.id, done))}
    />
  );
}
