import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Icon, type Glyph } from './icon';
import type { Accent } from './themes';

const DIAMETER = 28;

/** A theme's colour, whichever theme is in use. */
export function Swatch({ accent, glyph }: { accent: Accent; glyph?: Glyph }): ReactNode {
  return (
    <View style={styles.swatch(accent)}>
      {glyph && <Icon glyph={glyph} size={15} color="slip" />}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  swatch: (accent: Accent) => ({
    width: DIAMETER,
    height: DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: DIAMETER / 2,
    backgroundColor: theme.swatches[accent],
  }),
}));
