import { useIsFocused, type NativeStackNavigationOptions } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

// Any other presentation takes the covered screen out of layout, and its list loses its place.
export const STACK_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  presentation: 'transparentModal',
};

/** Covered screens stay in the page, where the Tab key would reach them unless they are hidden. */
export function screenLayout({ children }: { children: ReactElement }): ReactElement {
  return <HiddenWhenCovered>{children}</HiddenWhenCovered>;
}

function HiddenWhenCovered({ children }: { children: ReactNode }): ReactNode {
  return <View style={[styles.screen, !useIsFocused() && styles.covered]}>{children}</View>;
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  covered: { _web: { visibility: 'hidden' } },
});
