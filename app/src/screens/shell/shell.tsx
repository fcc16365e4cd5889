import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useColors } from '../../ui/use-colors';
import { usePane } from '../../ui/use-pane';
import { screenLayout, STACK_OPTIONS } from './screen-options';
import { Sidebar } from './sidebar';

/** The stack of screens, beside the sidebar on a wide window. */
export function Shell(): ReactNode {
  const { wide } = usePane();
  const { paper } = useColors();
  return (
    <View style={styles.shell}>
      {wide && <Sidebar />}
      <View style={styles.pane}>
        <ThemeProvider
          value={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: paper } }}
        >
          <Stack screenOptions={STACK_OPTIONS} screenLayout={screenLayout} />
        </ThemeProvider>
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  shell: { flex: 1, flexDirection: 'row', backgroundColor: theme.colors.paper },
  pane: { flex: 1 },
}));
