import { dateOf, timeOf, type Note } from '@notesort/core';
import type { ReactNode } from 'react';

import { useClock, useToday } from '../data/use-today';
import { formatDay, formatTime } from '../ui/date-format';
import { Text } from '../ui/text';

/** When a note was written: the time for today's, the day for older ones, or both in `full`. */
export function WrittenAt({ note, full = false }: { note: Note; full?: boolean }): ReactNode {
  const today = useToday();
  const written = useClock().toLocal(new Date(note.createdAt));
  const isToday = dateOf(written) === today;
  const parts = [
    (full || !isToday) && formatDay(dateOf(written), today),
    (full || isToday) && formatTime(timeOf(written)),
  ];
  return (
    <Text variant="annotation" color="pencil">
      {parts.filter(Boolean).join(' · ')}
    </Text>
  );
}
