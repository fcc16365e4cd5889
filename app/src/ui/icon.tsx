import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import type { ColorName } from './themes';
import { useColors } from './use-colors';

/** Import each glyph from `lucide-react-native/icons/<name>`: Metro would bundle the whole set. */
export type Glyph = LucideIcon;

const UNSHRINKABLE = { flexShrink: 0 };

interface Props {
  glyph: Glyph;
  size?: number;
  color?: ColorName;
}

/** Decoration only: the control around it carries the label. */
export function Icon({ glyph: Shape, size = 20, color = 'pencil' }: Props): ReactNode {
  const colors = useColors();
  const strokeWidth = size < 16 ? 2.25 : 1.75;
  return (
    <Shape
      aria-hidden
      size={size}
      color={colors[color]}
      strokeWidth={strokeWidth}
      style={UNSHRINKABLE}
    />
  );
}
