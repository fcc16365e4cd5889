import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

/** The look of a switch. The row or label around it is the control, for a larger target. */
export function Switch({ on }: { on: boolean }): ReactNode {
  return (
    <View style={styles.track(on)}>
      <View style={styles.thumb(on)} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  track: (on: boolean) => ({
    width: 40,
    height: 24,
    padding: 3,
    borderRadius: 12,
    borderWidth: 1,
    alignItems: on ? 'flex-end' : 'flex-start',
    borderColor: on ? theme.colors.accent : theme.colors.pencil,
    backgroundColor: on ? theme.colors.accent : 'transparent',
  }),
  thumb: (on: boolean) => ({
    width: 16,
    height: 16,
    borderRadius: 8,
    backgroundColor: on ? theme.colors.slip : theme.colors.pencil,
  }),
}));
