import type { NativeStackNavigationOptions } from 'expo-router';
import type { ReactElement } from 'react';

export const STACK_OPTIONS: NativeStackNavigationOptions = { headerShown: false };

/** A phone keeps a covered screen as it was, and out of reach, by itself. */
export function screenLayout({ children }: { children: ReactElement }): ReactElement {
  return children;
}
