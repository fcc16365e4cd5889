import type { Note } from '@notesort/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { radius, space } from '../ui/tokens';
import { Touchable } from '../ui/touchable';
import { excerpt } from './excerpt';
import { HighlightedText } from './highlighted-text';

interface Props {
  note: Note;
  query?: string;
  compact: boolean;
  onOpen: () => void;
}

/** The note's words, which are also how a keyboard or a screen reader opens the card. */
export function CardText({ note, query, compact, onOpen }: Props): ReactNode {
  return (
    <Touchable onPress={onOpen} style={styles.target}>
      <HighlightedText
        text={excerpt(note.text, query)}
        query={query}
        numberOfLines={compact ? 7 : 4}
        variant={compact ? 'secondary' : 'body'}
        color={note.done ? 'pencil' : 'ink'}
        style={note.done && styles.done}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // Reaches into the card's padding, so that the focus ring clears the words.
  target: { padding: space.sm, margin: -space.sm, borderRadius: radius.chip },
  done: { textDecorationLine: 'line-through' },
});
