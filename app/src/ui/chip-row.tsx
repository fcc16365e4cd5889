import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { IconButton } from './button';
import { scrollGently } from './scroll-gently';
import { size, space } from './tokens';
import { usePane } from './use-pane';

interface Props {
  /** The row scrolls back to its start when this changes to something. */
  rewindOn?: string;
  children: ReactNode;
}

/** One line of chips. It scrolls from edge to edge on a phone, and has arrows for a mouse. */
export function ChipRow({ rewindOn, children }: Props): ReactNode {
  const { wide, gutter, measure } = usePane();
  const scroller = useRef<ScrollView>(null);
  const [length, setLength] = useState(0);
  const [scrolled, setScrolled] = useState(0);
  useEffect(() => {
    if (rewindOn) scroller.current?.scrollTo({ x: 0, animated: false });
  }, [rewindOn]);

  function arrow(side: 'left' | 'right'): ReactNode {
    const x = scrolled + (side === 'left' ? -1 : 1) * (measure - 4 * size.touch);
    return (
      // A keyboard and a screen reader scroll the row by moving along it.
      <View aria-hidden style={styles.arrow(side)}>
        <IconButton
          label={`Scroll ${side}`}
          glyph={side === 'left' ? ChevronLeft : ChevronRight}
          tabIndex={-1}
          onPress={() => scrollGently(scroller.current, x)}
        />
      </View>
    );
  }

  return (
    <View style={styles.frame(wide ? gutter : 0)}>
      <ScrollView
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={100}
        onScroll={({ nativeEvent }) => wide && setScrolled(nativeEvent.contentOffset.x)}
        onContentSizeChange={(width) => wide && setLength(width)}
        style={styles.scroller}
      >
        <View style={styles.row(wide ? 0 : gutter)}>{children}</View>
      </ScrollView>
      {wide && scrolled > 1 && arrow('left')}
      {wide && length - scrolled > measure + 1 && arrow('right')}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  frame: (margin: number) => ({ marginHorizontal: margin }),
  scroller: { _web: { scrollPaddingInline: size.touch } },
  row: (padding: number) => ({
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: space.sm - 2,
    paddingHorizontal: padding,
  }),
  arrow: (side: 'left' | 'right') => ({
    position: 'absolute',
    top: 0,
    bottom: 0,
    [side]: 0,
    justifyContent: 'center',
    backgroundColor: theme.colors.paper,
  }),
}));
