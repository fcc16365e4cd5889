import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { size, space } from './tokens';
import { useTextScale } from './use-text-scale';

/** Under this measure, in points of usual-sized text, things that share a line no longer fit. */
const LEAST_MEASURE = 270;

export interface Pane {
  wide: boolean;
  /** Text is so large for the window that what stood side by side has to be stacked. */
  cramped: boolean;
  /** The width of a screen's content. */
  measure: number;
  /** The margin on each side that centres the content and clears a notch. */
  gutter: number;
}

/** The room that a screen has, beside the sidebar if there is one. */
export function usePane(): Pane {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const textScale = Math.max(1, useTextScale());
  const wide = window.width >= size.wideWindow * textScale;
  const width = window.width - (wide ? size.sidebar + insets.left : 0);
  const least = Math.max(wide ? space.xxl : space.lg, insets.left, insets.right);
  const gutter = Math.max(least, Math.floor((width - size.measure) / 2));
  const measure = width - 2 * gutter;
  return { wide, gutter, measure, cramped: measure < LEAST_MEASURE * textScale };
}
