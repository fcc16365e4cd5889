import type { Note } from '@notesort/core';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';

import { useCommands } from '../../data/use-commands';
import { SwitchRow } from '../../ui/row';

export function DoneRow({ note }: { note: Note }): ReactNode {
  const { run } = useCommands();
  // A habit is never done for good; it is ticked beside its streak.
  if (note.category !== 'task' || (note.repeat && !note.done)) return null;
  return (
    <SwitchRow
      label="Done"
      glyph={SquareCheck}
      value={note.done}
      onChange={(done) => run((core) => core.tasks.setDone(note.id, done))}
    />
  );
}
