import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';

export const SETTLE_MS = 280;
/** What appears can be seen in its first frame. */
export const FIRST_OPACITY = 0.2;
export const BREATH = { ms: 900, opacity: 0.6 };

export interface AppearProps {
  /** Off shows the children at once. Turning it on plays again, as a recycled row needs. */
  animate?: boolean;
  /** Where the children start, in points below their place. */
  fromY?: number;
  fromScale?: number;
  /** Plain layout values: an animated view cannot take themed styles. */
  style?: ViewStyle;
  children: ReactNode;
}
