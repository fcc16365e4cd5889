import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

const HEIGHT = 6;

export function ProgressBar({ label, percent }: { label: string; percent: number }): ReactNode {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  track: { height: HEIGHT, borderRadius: HEIGHT / 2, backgroundColor: theme.colors.rule },
  fill: {
    height: HEIGHT,
    minWidth: HEIGHT,
    borderRadius: HEIGHT / 2,
    backgroundColor: theme.colors.accent,
  },
}));
