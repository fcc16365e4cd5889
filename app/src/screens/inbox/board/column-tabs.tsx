import { CATEGORIES, type NoteCounts } from '@notesort/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { CATEGORY_LOOKS } from '../../../components/category-look';
import { Icon } from '../../../ui/icon';
import type { Ink } from '../../../ui/themes';
import { radius, size, space } from '../../../ui/tokens';
import { Touchable } from '../../../ui/touchable';

interface Props {
  /** The columns that are in view. */
  first: number;
  last: number;
  counts: NoteCounts | undefined;
  onShow: (column: number) => void;
}

/** A mark for each column: it shows which are in view, and a tap brings one there. */
export function ColumnTabs({ first, last, counts, onShow }: Props): ReactNode {
  return (
    <View role="group" aria-label="Columns" style={styles.tabs}>
      {CATEGORIES.map((category, column) => {
        const { name, glyph, color } = CATEGORY_LOOKS[category];
        const inView = column >= first && column <= last;
        return (
          <Touchable
            key={category}
            aria-label={`Show ${name}, ${counts?.[category] ?? 0}`}
            aria-current={inView}
            onPress={() => onShow(column)}
            style={styles.target}
          >
            <Icon glyph={glyph} size={18} color={inView ? color : 'pencil'} />
            <View style={[styles.bar, inView && styles.inView(color)]} />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  tabs: { flexDirection: 'row', justifyContent: 'center' },
  target: {
    width: size.touch,
    minHeight: size.touch,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingTop: space.xs,
    borderRadius: radius.chip,
  },
  bar: { width: 18, height: 2, borderRadius: 1 },
  inView: (color: Ink) => ({ backgroundColor: theme.colors[color] }),
}));
