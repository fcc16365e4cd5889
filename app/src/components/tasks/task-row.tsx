import { taskTitle, isOverdue, wordsBesideTags, type LocalDate, type Note } from '@notesort/core';
import ArrowRightToLine from 'lucide-react-native/icons/arrow-right-to-line';
import Flame from 'lucide-react-native/icons/flame';
import Repeat from 'lucide-react-native/icons/repeat';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useToday } from '../../data/use-today';
import { IconButton } from '../../ui/button';
import { Chip, ChipTarget } from '../../ui/chip';
import { Icon } from '../../ui/icon';
import { openNote } from '../../ui/navigation';
import { Text } from '../../ui/text';
import { size, space } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { CardTags } from '../card-tags';
import { DueChip } from '../due-chip';
import { PriorityDot } from '../priority-dot';
import { endWords, repeatWords } from './repeat-words';
import { TickBox } from './tick-box';
import { useHabitRecord } from './use-habit-record';
import { useTaskCommands } from './use-task-commands';

interface Props {
  note: Note;
  /** The day whose list this row is in. */
  day: LocalDate;
}

/** One line of a list of tasks, in a `Group`. */
export const TaskRow = memo(function TaskRow({ note, day }: Props): ReactNode {
  const today = useToday();
  const { postpone } = useTaskCommands();
  const title = taskTitle(note);
  const end = note.repeat && endWords(note.repeat, today);
  const open = (): void => openNote(note.id);
  // A habit's later occurrences are shown in the calendar, and ticked when their turn comes.
  const isLater = day > today && note.dueDate !== null && note.dueDate < day;
  const isDue = !isLater && note.dueDate !== null && note.dueDate <= today;
  return (
    <Touchable
      role="article"
      accessible={false}
      tabIndex={-1}
      feedback="fill"
      onPress={open}
      style={styles.row}
    >
      {isLater ? (
        <View style={styles.later}>
          <Icon glyph={Repeat} size={18} />
        </View>
      ) : (
        <TickBox note={note} />
      )}
      <View style={styles.words}>
        <Touchable onPress={open}>
          <Text numberOfLines={2}>{wordsBesideTags(title, note.tags)}</Text>
        </Touchable>
        <View style={styles.facts}>
          <DueChip note={note} under={day} />
          <PriorityDot note={note} />
          {note.repeat && (
            <Chip
              look="bare"
              glyph={isLater ? undefined : Repeat}
              label={repeatWords(note.repeat)}
            />
          )}
          {end && <Chip look="bare" label={end} />}
          {note.repeat && !isLater && <HabitFacts note={note} />}
          <CardTags note={note} />
        </View>
      </View>
      {isDue && (
        <IconButton
          label={`Postpone to tomorrow: ${title}`}
          glyph={ArrowRightToLine}
          onPress={() => postpone(note)}
        />
      )}
    </Touchable>
  );
});

function HabitFacts({ note }: { note: Note }): ReactNode {
  const today = useToday();
  const record = useHabitRecord(note);
  const { skip } = useTaskCommands();
  return (
    <>
      {record && record.streak > 1 && (
        <Chip look="bare" glyph={Flame} color="green" label={`${record.streak} in a row`} />
      )}
      {record && <Chip look="bare" label={`last done ${record.lastDone}`} />}
      {isOverdue(note, today) && note.repeat?.freq !== 'daily' && (
        <ChipTarget onPress={() => skip(note)}>
          <Chip glyph={SkipForward} color="ink" label="Skip to next" />
        </ChipTarget>
      )}
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    padding: space.xs,
    borderTopWidth: 1,
    borderTopColor: theme.colors.rule,
  },
  later: { width: size.touch, height: size.touch, alignItems: 'center', justifyContent: 'center' },
  words: { flex: 1, paddingTop: 10, paddingBottom: space.xs + 2, paddingRight: space.xs },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
    rowGap: 2,
  },
}));
