import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { NotePages } from '../../data/use-note-pages';
import { Switch } from '../../ui/switch';
import { Text } from '../../ui/text';
import { radius, size, space } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

interface Props {
  pages: NotePages;
  includeDone: boolean;
  onIncludeDone: (includeDone: boolean) => void;
}

function countOf({ notes = [], hasMore }: NotePages): string {
  if (notes.length === 0) return '';
  return notes.length === 1 ? '1 note' : `${notes.length}${hasMore ? '+' : ''} notes`;
}

export function SearchSummary({ pages, includeDone, onIncludeDone }: Props): ReactNode {
  return (
    <View style={styles.summary}>
      <Text aria-live="polite" variant="annotation" color="pencil" style={styles.count}>
        {countOf(pages)}
      </Text>
      <Touchable
        role="switch"
        aria-checked={includeDone}
        onPress={() => onIncludeDone(!includeDone)}
        style={styles.toggle}
      >
        <Text variant="secondary" color="pencil">
          Include completed
        </Text>
        <Switch on={includeDone} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  count: { flexGrow: 1, paddingLeft: space.xs },
  toggle: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.xs,
    borderRadius: radius.chip,
  },
});
