import type { Note } from '@notesort/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { radius, space } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { LinkSummary } from './link-summary';

interface Props {
  note: Note;
  query?: string;
  compact: boolean;
  onOpen: () => void;
}

/** Takes the place of the words on the card of a note that is only a link. */
export function CardLink({ note, query, compact, onOpen }: Props): ReactNode {
  return (
    <Touchable onPress={onOpen} style={styles.target}>
      <LinkSummary note={note} query={query} shape={compact ? 'tile' : 'row'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { padding: space.sm, margin: -space.sm, borderRadius: radius.chip },
});
