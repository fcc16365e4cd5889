import type { GestureResponderEvent, PressableProps } from 'react-native';

const TOGGLES: readonly unknown[] = ['checkbox', 'radio', 'switch', 'tab'];

/** React Native for Web presses only buttons with the space bar. */
export function spaceKeyProps({ role, disabled, onPress }: PressableProps): object {
  if (disabled || !TOGGLES.includes(role)) return {};
  return {
    onKeyDown(event: GestureResponderEvent & { key: string }) {
      if (event.key !== ' ') return;
      event.preventDefault();
      onPress?.(event);
    },
  };
}
