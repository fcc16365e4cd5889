import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useUnistyles } from 'react-native-unistyles';

import type { ColorName } from './themes';

/** Import each glyph from `lucide-react-native/icons/<name>`: Metro would bundle the whole set. */
export type Glyph = LucideIcon;

interface Props {
  glyph: Glyph;
  size?: number;
  color?: ColorName;
}

/** Decoration only: the control around it carries the label. */
export function Icon({ glyph: Shape, size = 20, color = 'pencil' }: Props): ReactNode {
  const { theme } = useUnistyles();
  const strokeWidth = size < 16 ? 2.25 : 1.75;
  return <Shape aria-hidden size={size} color={theme.colors[color]} strokeWidth={strokeWidth} />;
}
