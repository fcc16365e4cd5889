import { addDays, type LocalDate, type Note } from '@notesort/core';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import type { ReactNode } from 'react';

import { ShowMore, TaskGroup } from '../../components/tasks/task-group';
import { useNotePages } from '../../data/use-note-pages';
import { useToday } from '../../data/use-today';
import { formatLongDay } from '../../ui/calendar-format';
import { EmptyState } from '../../ui/empty-state';
import { ScrollColumn, StackScreen } from '../../ui/screen';

function byDay(notes: readonly Note[]): [LocalDate, Note[]][] {
  const days = new Map<LocalDate, Note[]>();
  for (const note of notes) {
    if (note.dueDate) days.set(note.dueDate, [...(days.get(note.dueDate) ?? []), note]);
  }
  return [...days];
}

function titleOf(day: LocalDate, today: LocalDate): string {
  if (day === addDays(today, 1)) return 'Tomorrow';
  const year = day.slice(0, 4);
  return today.startsWith(year) ? formatLongDay(day) : `${formatLongDay(day)} ${year}`;
}

export function UpcomingScreen(): ReactNode {
  const today = useToday();
  const pages = useNotePages(['tasks', 'upcoming'], (core, after) =>
    core.tasks.list('upcoming', { after }),
  );
  return (
    <StackScreen title="Upcoming">
      <ScrollColumn>
        {byDay(pages.notes ?? []).map(([day, notes]) => (
          <TaskGroup key={day} title={titleOf(day, today)} day={day} pages={{ notes }} />
        ))}
        <ShowMore pages={pages} />
        {pages.notes?.length === 0 && (
          <EmptyState
            glyph={CalendarRange}
            title="Nothing coming up"
            message="Tasks that are due after today are listed here, day by day."
          />
        )}
      </ScrollColumn>
    </StackScreen>
  );
}
