import { Platform, type AccessibilityProps } from 'react-native';

/** Has a view read out as these words. A browser names only an element that has a role. */
export function spokenAs(words: string): AccessibilityProps {
  return { accessible: true, 'aria-label': words, role: Platform.OS === 'web' ? 'img' : undefined };
}
