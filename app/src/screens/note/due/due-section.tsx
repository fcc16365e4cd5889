import {
  isOverdue,
  localNow,
  timeOf,
  withDay,
  type Due,
  type LocalDate,
  type Note,
  type TimeOfDay,
} from '@notesort/core';
import Bell from 'lucide-react-native/icons/bell';
import Calendar from 'lucide-react-native/icons/calendar';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import Repeat from 'lucide-react-native/icons/repeat';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { REMINDER_CAVEAT } from '../../../adapters/notifier/reminder-settings';
import { DayPicker } from '../../../components/tasks/day-picker';
import { ReminderNotice } from '../../../components/tasks/reminder-notice';
import { endWords, repeatWords } from '../../../components/tasks/repeat-words';
import { useCommands } from '../../../data/use-commands';
import { useClock, useToday } from '../../../data/use-today';
import { IconButton } from '../../../ui/button';
import { formatShortDay } from '../../../ui/calendar-format';
import { Group } from '../../../ui/group';
import { Icon } from '../../../ui/icon';
import { MomentField } from '../../../ui/moment-field';
import { useOverlays } from '../../../ui/overlays';
import { Row } from '../../../ui/row';
import { Text } from '../../../ui/text';
import { space } from '../../../ui/tokens';
import { RepeatEditor } from './repeat-editor';
import { TaskActions } from './task-actions';

/** When a task is due and how it repeats. Any other note can be given a day, which makes it one. */
export function DueSection({ note }: { note: Note }): ReactNode {
  const { dueDate, dueTime, repeat } = note;
  if (note.category !== 'task' || dueDate === null) return <AddDate note={note} />;
  return (
    <>
      <DueRows note={note} due={{ dueDate, dueTime, repeat }} />
      {dueTime && !note.done && <ReminderNotice />}
      <TaskActions note={note} />
    </>
  );
}

function AddDate({ note }: { note: Note }): ReactNode {
  const { runUndoable } = useCommands();
  const { openSheet } = useOverlays();
  const waiting = note.category === 'waiting';
  const set = (day: LocalDate): void =>
    runUndoable(
      `${note.category === 'task' ? 'Due' : 'Now a task, due'} ${formatShortDay(day)}`,
      (core) => core.tasks.setDue(note.id, withDay(null, day)),
    );
  return (
    <Group>
      <Row
        label={waiting ? 'Follow up on…' : 'Add a date'}
        glyph={CalendarPlus}
        onPress={() => openSheet(waiting ? 'Follow up on' : 'Due on', <DayPicker onPick={set} />)}
      />
    </Group>
  );
}

/** The next full hour for a task that is due today, and otherwise the morning. */
function firstTime(isToday: boolean, now: TimeOfDay): TimeOfDay {
  const hour = Number(now.slice(0, 2)) + 1;
  if (!isToday) return '09:00';
  return hour < 24 ? `${String(hour).padStart(2, '0')}:00` : '23:59';
}

function DueRows({ note, due }: { note: Note; due: Due }): ReactNode {
  const today = useToday();
  const clock = useClock();
  const { run, runUndoable } = useCommands();
  const { openSheet } = useOverlays();
  const edit = (change: (stored: Due) => Due): void =>
    run((core) => core.tasks.editDue(note.id, change));
  const setTime = (dueTime: TimeOfDay | null): void => edit((stored) => ({ ...stored, dueTime }));
  const setRepeat = (edited: Due): void => edit(({ dueTime }) => ({ ...edited, dueTime }));
  const overdue = isOverdue(note, today);
  const repeats = due.repeat ? repeatWords(due.repeat) : 'Never';
  const end = due.repeat ? endWords(due.repeat, today) : undefined;

  return (
    <Group footer={due.dueTime ? REMINDER_CAVEAT : undefined}>
      <Row
        label={overdue ? 'Overdue' : 'Date'}
        glyph={Calendar}
        glyphColor={overdue ? 'danger' : undefined}
      >
        <View style={styles.field}>
          <MomentField
            label="Date"
            mode="date"
            value={due.dueDate}
            onChange={(day) => edit((stored) => withDay(stored, day))}
          />
          <IconButton
            label="Remove date"
            glyph={X}
            onPress={() => runUndoable('Date removed', (core) => core.tasks.setDue(note.id, null))}
          />
        </View>
      </Row>
      {due.dueTime ? (
        <Row label="Time" glyph={Bell}>
          <View style={styles.field}>
            <MomentField label="Time" mode="time" value={due.dueTime} onChange={setTime} />
            <IconButton label="Remove time" glyph={X} onPress={() => setTime(null)} />
          </View>
        </Row>
      ) : (
        <Row
          label="Add a time to be reminded"
          glyph={Bell}
          onPress={() => setTime(firstTime(due.dueDate === today, timeOf(localNow(clock))))}
        />
      )}
      <Row
        label="Repeat"
        glyph={Repeat}
        detail={end}
        aria-label={`Repeat: ${repeats}${end ? `. ${end}` : ''}`}
        onPress={() => openSheet('Repeat', <RepeatEditor due={due} onChange={setRepeat} />)}
      >
        <View style={styles.choice}>
          <Text variant="secondary" color={due.repeat ? 'ink' : 'pencil'} style={styles.chosen}>
            {repeats}
          </Text>
          <Icon glyph={ChevronsUpDown} size={16} />
        </View>
      </Row>
    </Group>
  );
}

const styles = StyleSheet.create({
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginLeft: 'auto',
    maxWidth: '100%',
  },
  chosen: { flexShrink: 1 },
  field: { flexDirection: 'row', alignItems: 'center', marginLeft: 'auto', marginRight: -space.md },
});
