import type { Note, Priority } from '@notesort/core';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';

import { useCommands } from '../../data/use-commands';
import { Row } from '../../ui/row';
import { Segmented, type Segment } from '../../ui/segmented';

const PRIORITIES: readonly Segment<Priority | null>[] = [
  { value: null, label: 'None' },
  { value: 'low', label: 'Low' },
  { value: 'medium', label: 'Medium' },
  { value: 'high', label: 'High' },
];

export function PriorityRow({ note }: { note: Note }): ReactNode {
  const { run } = useCommands();
  return (
    <Row label="Priority" glyph={Flag}>
      <Segmented
        label="Priority"
        segments={PRIORITIES}
        value={note.priority}
        onChange={(priority) => run((core) => core.notes.setPriority([note.id], priority))}
      />
    </Row>
  );
}
