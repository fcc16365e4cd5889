import { useEffect } from 'react';
import { UnistylesRuntime } from 'react-native-unistyles';

import { buildTheme, type Accent } from './themes';

/** Paints the whole app in an accent. Light and dark follow the device. */
export function useAccent(accent: Accent): void {
  useEffect(() => {
    for (const scheme of ['light', 'dark'] as const) {
      UnistylesRuntime.updateTheme(scheme, () => buildTheme(accent, scheme));
    }
  }, [accent]);
}
