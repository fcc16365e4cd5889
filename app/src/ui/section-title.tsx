import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { Text } from './text';

export function SectionTitle({ title, inset = 0 }: { title: string; inset?: number }): ReactNode {
  return (
    <Text
      role="heading"
      aria-level={2}
      variant="annotation"
      color="pencil"
      style={styles.title(inset)}
    >
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: (inset: number) => ({
    textTransform: 'uppercase',
    letterSpacing: 0.8,
    paddingHorizontal: inset,
  }),
});
