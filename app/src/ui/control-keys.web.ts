import type { KeyboardEvent } from 'react';
import type { GestureResponderEvent, PressableProps } from 'react-native';

/** React Native for Web leaves these keys out, for any control that is not a button. */
const PRESSED_BY: Partial<Record<string, string>> = {
  checkbox: ' ',
  radio: ' ',
  switch: ' ',
  tab: ' ',
  link: 'Enter',
};

/** The choice that an arrow key leads to. In a group that has rows, up and down move by one. */
function neighbour(choice: Element, key: string): HTMLElement | undefined {
  const group = choice.closest('[role=radiogroup], [role=tablist]');
  const all = [...(group?.querySelectorAll<HTMLElement>(`[role=${choice.role}]`) ?? [])];
  const at = all.findIndex((one) => one === choice);
  const row = choice.parentElement === group ? 1 : (choice.parentElement?.childElementCount ?? 1);
  const target = {
    ArrowLeft: at - 1,
    ArrowRight: at + 1,
    ArrowUp: at - row,
    ArrowDown: at + row,
    Home: 0,
    End: -1,
  }[key];
  return target === undefined ? undefined : all.at(target % all.length);
}

/**
 * A group of choices is one stop of the Tab key, and the arrows move within it. They choose
 * nothing, since a choice may close a sheet or open the Paywall.
 */
export function controlKeyProps(props: PressableProps): object {
  const { role = 'button', disabled, onPress } = props;
  if (disabled || !PRESSED_BY[role]) return {};
  const isChoice = role === 'radio' || role === 'tab';
  const chosen = props['aria-checked'] ?? props['aria-selected'];
  return {
    tabIndex: props.tabIndex ?? (isChoice && !chosen ? -1 : 0),
    onKeyDown(event: GestureResponderEvent & KeyboardEvent) {
      if (event.altKey || event.metaKey) return;
      const next = isChoice ? neighbour(event.currentTarget, event.key) : undefined;
      if (!next && event.key !== PRESSED_BY[role]) return;
      event.preventDefault();
      if (next) next.focus();
      else onPress?.(event);
    },
  };
}
