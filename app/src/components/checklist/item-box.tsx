import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Icon, useGlyphScale } from '../../ui/icon';

/** An item's checkbox. It is round, to tell it from the square one that completes a whole task. */
export function ItemBox({ checked, size }: { checked: boolean; size: number }): ReactNode {
  return (
    <View style={styles.box(checked, size * useGlyphScale())}>
      {checked && <Icon glyph={Check} size={size - 6} color="slip" />}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  box: (checked: boolean, size: number) => ({
    width: size,
    height: size,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: size / 2,
    borderWidth: 1.5,
    borderColor: checked ? theme.colors.accent : theme.colors.pencil,
    backgroundColor: checked ? theme.colors.accent : 'transparent',
  }),
}));
