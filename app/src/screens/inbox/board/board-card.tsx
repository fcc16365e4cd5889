import type { Note } from '@notesort/core';
import Grip from 'lucide-react-native/icons/grip-vertical';
import { use, type ReactNode } from 'react';
import { View, type GestureResponderEvent, type GestureResponderHandlers } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { NoteCard } from '../../../components/note-card';
import { ROOM_FOR_MARK, Selectable } from '../../../components/organise/selectable';
import { useNoteActions } from '../../../components/organise/use-note-actions';
import { useListSelection } from '../../../components/organise/use-selection';
import { IconButton } from '../../../ui/button';
import { HoldContext } from '../../../ui/hold';
import { space } from '../../../ui/tokens';
import { useDrag } from '../../../ui/use-drag';
import { CardMoveContext } from './use-card-move';

const SLOP = 4;

/** A finger on a card scrolls the board, so only a mouse moves a card from anywhere on it. */
function isMouse({ nativeEvent }: GestureResponderEvent): boolean {
  return 'type' in nativeEvent && nativeEvent.type === 'mousemove';
}

function useMoveProps(
  note: Note,
  allows: (event: GestureResponderEvent) => boolean,
): GestureResponderHandlers {
  const carry = use(CardMoveContext);
  return useDrag({
    begins: ({ dx, dy }, event) => !carry?.held && Math.hypot(dx, dy) > SLOP && allows(event),
    onStart: () => carry?.lift(note),
    onMove: (drag) => carry?.move(drag),
    onRelease: (drag) => carry?.drop(drag),
    onCancel: () => carry?.cancel(),
  });
}

interface Props {
  note: Note;
  /** A finger is on the grip, so the lists under it must not scroll. */
  onGrip: (gripped: boolean) => void;
}

export function BoardCard({ note, onGrip }: Props): ReactNode {
  const selecting = useListSelection().ids !== null;
  const held = use(CardMoveContext)?.held?.id === note.id;
  const moveProps = useMoveProps(note, (event) => !selecting && isMouse(event));
  const corner = selecting ? ROOM_FOR_MARK : <Handle note={note} onGrip={onGrip} />;
  return (
    <View {...moveProps} style={[styles.card, held && styles.held]}>
      <Selectable note={note}>
        <NoteCard note={note} corner={corner} />
      </Selectable>
    </View>
  );
}

/** Dragging it moves the card. A tap opens the picker, for those who cannot drag. */
function Handle({ note, onGrip }: Props): ReactNode {
  const act = useNoteActions();
  return (
    <View
      {...useMoveProps(note, () => true)}
      onTouchStart={() => onGrip(true)}
      onTouchEnd={() => onGrip(false)}
      onTouchCancel={() => onGrip(false)}
      style={styles.handle}
    >
      <HoldContext value={undefined}>
        <IconButton label="Move" glyph={Grip} onPress={() => act('file', [note.id])} />
      </HoldContext>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { _web: { userSelect: 'none' } },
  held: { opacity: 0.35 },
  handle: {
    marginTop: -space.md - 2,
    marginBottom: -space.md + 2,
    marginRight: -space.md,
    _web: { touchAction: 'none' },
  },
});
