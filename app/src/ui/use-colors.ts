import { useUnistyles } from 'react-native-unistyles';

import type { Theme } from './themes';

/** The theme's colours, for a prop that is not a style. */
export function useColors(): Theme['colors'] {
  return useUnistyles().theme.colors;
}
