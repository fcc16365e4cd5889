import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { size, space } from './tokens';

export interface Pane {
  wide: boolean;
  /** The width of a screen's content. */
  measure: number;
  /** The margin on each side that centres the content and clears a notch. */
  gutter: number;
}

/** The room that a screen has, beside the sidebar if there is one. */
export function usePane(): Pane {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const wide = window.width >= size.wideWindow;
  const width = window.width - (wide ? size.sidebar + insets.left : 0);
  const least = Math.max(wide ? space.xxl : space.lg, insets.left, insets.right);
  const gutter = Math.max(least, Math.floor((width - size.measure) / 2));
  return { wide, gutter, measure: width - 2 * gutter };
}
