import ListFilter from 'lucide-react-native/icons/list-filter';
import X from 'lucide-react-native/icons/x';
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
  /** The row scrolls back to its start when this changes to something. */
  rewindOn?: string;
  children: ReactNode;
}

/** A row that scrolls from edge to edge on a phone, and wraps where a mouse could not scroll it. */
export function FilterChips({ rewindOn, children }: FilterChipsProps): ReactNode {
  const { wide, gutter } = usePane();
  const scroller = useRef<ScrollView>(null);
  useEffect(() => {
    if (rewindOn) scroller.current?.scrollTo({ x: 0, animated: false });
  }, [rewindOn]);

  const chips = <View style={[styles.row(wide), styles.gutters(gutter)]}>{children}</View>;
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

/** Chips of which one is chosen. In a row that wraps, they flow with the chips around them. */
export function ChipChoice(props: {
  label: string;
  wraps: boolean;
  children: ReactNode;
}): ReactNode {
  return (
    <View
      role="radiogroup"
      aria-label={props.label}
      style={props.wraps ? styles.inline : styles.row(false)}
    >
      {props.children}
    </View>
  );
}

interface FilterChipProps {
  label: string;
  glyph?: Glyph;
  color?: Ink;
  count?: number;
  selected: boolean;
  /** A `radio` is one of a choice, a `checkbox` stands alone, and a `button` takes itself away. */
  role?: 'radio' | 'checkbox' | 'button';
  onPress: () => void;
}

export function FilterChip(props: FilterChipProps): ReactNode {
  const { label, glyph, color = 'pencil', count, selected, role = 'radio', onPress } = props;
  const removes = role === 'button';
  const counted = count === undefined ? label : `${label}, ${count}`;
  return (
    <Touchable
      role={role}
      aria-checked={removes ? undefined : selected}
      aria-label={removes ? `Remove filter ${label}` : counted}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, selected && styles.selected, removes && styles.removes]}>
        {glyph && <Icon glyph={glyph} size={15} color={selected ? 'slip' : color} />}
        <Text variant="label" color={selected ? 'slip' : 'ink'} numberOfLines={1}>
          {label}
        </Text>
        {count !== undefined && (
          <Text variant="annotation" color={selected ? 'slip' : 'pencil'}>
            {count.toLocaleString()}
          </Text>
        )}
        {removes && <Icon glyph={X} size={14} color="slip" />}
      </View>
    </Touchable>
  );
}

/** The chip that opens the other filters. */
export function MoreFiltersChip({ onPress }: { onPress: () => void }): ReactNode {
  return (
    <Touchable aria-label="Filters" onPress={onPress} style={styles.target}>
      <View style={styles.chip}>
        <Icon glyph={ListFilter} size={17} color="ink" />
        {usePane().wide && <Text variant="label">Filters</Text>}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: (wraps: boolean) => ({
    flexDirection: 'row',
    flexWrap: wraps ? 'wrap' : 'nowrap',
    columnGap: space.sm - 2,
  }),
  inline: { display: 'contents' },
  gutters: (gutter: number) => ({ paddingHorizontal: gutter }),
  target: {
    minWidth: size.touch,
    minHeight: size.touch,
    justifyContent: 'center',
    borderRadius: radius.chip,
  },
  chip: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm - 2,
    paddingHorizontal: space.sm,
    borderRadius: radius.chip,
    borderWidth: 1,
    borderColor: theme.colors.rule,
  },
  removes: { backgroundColor: theme.colors.accent, borderColor: theme.colors.accent },
  selected: { backgroundColor: theme.colors.ink, borderColor: theme.colors.ink },
}));
