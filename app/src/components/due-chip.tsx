import type { Note } from '@notesort/core';
import Calendar from 'lucide-react-native/icons/calendar';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';

import { useToday } from '../data/use-today';
import { Chip } from '../ui/chip';
import { formatDay, formatTime } from '../ui/date-format';

/** When a task is due. */
export function DueChip({ note }: { note: Note }): ReactNode {
  const today = useToday();
  if (note.category !== 'task' || note.dueDate === null) return null;
  const overdue = !note.done && note.dueDate < today;
  const words = [
    overdue && 'Overdue ·',
    formatDay(note.dueDate, today),
    note.dueTime && formatTime(note.dueTime),
  ];
  return (
    <Chip
      look="outline"
      glyph={note.repeat ? Repeat : Calendar}
      color={overdue ? 'danger' : 'ink'}
      label={words.filter(Boolean).join(' ')}
    />
  );
}
