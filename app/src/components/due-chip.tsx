import { isOverdue, type LocalDate, type Note } from '@notesort/core';
import BellOff from 'lucide-react-native/icons/bell-off';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';

import { useToday } from '../data/use-today';
import { Chip, ChipTarget } from '../ui/chip';
import { formatDay, formatTime } from '../ui/date-format';
import { useReminderAccess } from './tasks/use-reminder-access';

interface Props {
  note: Note;
  /** In a list of one day's tasks, that day. The chip then does not repeat it. */
  under?: LocalDate;
}

/** When a task is due, and whether its reminder will ring. */
export function DueChip({ note, under }: Props): ReactNode {
  const today = useToday();
  const { dueDate, dueTime, repeat } = note;
  if (note.category !== 'task' || dueDate === null) return null;
  const overdue = isOverdue(note, today) && (under ?? today) <= today;
  const showsDay = overdue || !under;
  const label = [
    overdue && 'Overdue ·',
    showsDay && formatDay(dueDate, today),
    dueTime && formatTime(dueTime),
  ]
    .filter(Boolean)
    .join(' ');
  const glyph = repeat && !under ? Repeat : showsDay ? Calendar : Clock;
  const willRing = dueTime && note.shelf === 'inbox' && (repeat || dueDate >= today);
  return (
    <>
      {label !== '' && (
        <Chip
          look="bare"
          glyph={glyph}
          color={overdue ? 'danger' : 'ink'}
          label={label}
          spoken={`${overdue ? '' : 'Due '}${label}${glyph === Repeat ? ', repeats' : ''}`}
        />
      )}
      {willRing && <ReminderWarning />}
    </>
  );
}

function ReminderWarning(): ReactNode {
  const { trouble, fix } = useReminderAccess();
  if (!trouble) return null;
  return (
    <ChipTarget onPress={fix}>
      <Chip look="bare" glyph={BellOff} color="amber" label={trouble.label} />
    </ChipTarget>
  );
}
