import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Icon, type Glyph } from './icon';
import { Text } from './text';
import type { Ink } from './themes';
import { radius, size, space } from './tokens';
import { Touchable } from './touchable';
import { usePane } from './use-pane';

interface FilterChipsProps {
  label: string;
  /** The first chip is the selected one, so it should be in view. */
  atStart?: boolean;
  children: ReactNode;
}

/** A row that scrolls from edge to edge on a phone, and wraps where a mouse could not scroll it. */
export function FilterChips({ label, atStart, children }: FilterChipsProps): ReactNode {
  const { wide, gutter } = usePane();
  const scroller = useRef<ScrollView>(null);
  useEffect(() => {
    if (atStart) scroller.current?.scrollTo({ x: 0, animated: false });
  }, [atStart]);

  const chips = (
    <View role="radiogroup" aria-label={label} style={styles.row(gutter, wide)}>
      {children}
    </View>
  );
  if (wide) return chips;
  return (
    <View>
      <ScrollView
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        {chips}
      </ScrollView>
    </View>
  );
}

interface FilterChipProps {
  label: string;
  glyph?: Glyph;
  color?: Ink;
  count?: number;
  selected: boolean;
  onPress: () => void;
}

export function FilterChip(props: FilterChipProps): ReactNode {
  const { label, glyph, color = 'pencil', count, selected, onPress } = props;
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      aria-label={count === undefined ? label : `${label}, ${count}`}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {glyph && <Icon glyph={glyph} size={15} color={selected ? 'slip' : color} />}
        <Text variant="label" color={selected ? 'slip' : 'ink'}>
          {label}
        </Text>
        {count !== undefined && (
          <Text variant="annotation" color={selected ? 'slip' : 'pencil'}>
            {count.toLocaleString()}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: (gutter: number, wraps: boolean) => ({
    flexDirection: 'row',
    flexWrap: wraps ? 'wrap' : 'nowrap',
    columnGap: space.sm - 2,
    paddingHorizontal: gutter,
  }),
  target: { minHeight: size.touch, justifyContent: 'center', borderRadius: radius.chip },
  chip: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm - 2,
    paddingHorizontal: space.sm,
    borderRadius: radius.chip,
    borderWidth: 1,
    borderColor: theme.colors.rule,
  },
  selected: { backgroundColor: theme.colors.ink, borderColor: theme.colors.ink },
}));
