import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import type { ColorName } from './themes';
import { useColors } from './use-colors';
import { useTextScale } from './use-text-scale';

/** Import each glyph from `lucide-react-native/icons/<name>`: Metro would bundle the whole set. */
export type Glyph = LucideIcon;

const UNSHRINKABLE = { flexShrink: 0 };

interface Props {
  glyph: Glyph;
  size?: number;
  color?: ColorName;
}

/** Icons and checkboxes grow with the text, for as long as they fit a thumb's target. */
export const useGlyphScale = (): number => Math.min(1.4, Math.max(1, useTextScale()));

/** Decoration only: the control around it carries the label. */
export function Icon({ glyph: Shape, size = 20, color = 'pencil' }: Props): ReactNode {
  const colors = useColors();
  const strokeWidth = size < 16 ? 2.25 : 1.75;
  return (
    <Shape
      aria-hidden
      size={size * useGlyphScale()}
      color={colors[color]}
      strokeWidth={strokeWidth}
      style={UNSHRINKABLE}
    />
  );
}
