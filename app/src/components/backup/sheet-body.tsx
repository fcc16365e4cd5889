import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { space } from '../../ui/tokens';

export function SheetBody({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.body}>{children}</View>;
}

const styles = StyleSheet.create({
  body: { gap: space.lg, paddingHorizontal: space.lg, paddingBottom: space.lg },
});
