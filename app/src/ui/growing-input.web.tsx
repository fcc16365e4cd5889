import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { View, type TextInput, type TextInputKeyPressEvent } from 'react-native';

import type { GrowingInputProps } from './growing-input-props';
import { Input } from './input';
import { useTextScale } from './use-text-scale';

/** Safari ends the composition before the key arrives, and marks the key with this code. */
const COMPOSITION_KEY_CODE = 229;

function fitToText(input: TextInput | null): void {
  if (!(input instanceof HTMLTextAreaElement) || !input.parentElement) return;
  // The frame holds its height during the measurement, or the page would lose its scroll position.
  const frame = input.parentElement;
  frame.style.height = `${frame.offsetHeight}px`;
  input.style.height = '0';
  input.style.height = `${input.scrollHeight}px`;
  frame.style.height = '';
}

export function GrowingInput({ onSubmit, ref, ...props }: GrowingInputProps): ReactNode {
  const ownRef = useRef<TextInput>(null);
  const input = ref ?? ownRef;
  const textScale = useTextScale();
  useLayoutEffect(() => fitToText(input.current), [input, props.value, textScale]);

  function submitOnReturn(event: TextInputKeyPressEvent): void {
    const key = event.nativeEvent as KeyboardEvent;
    if (!onSubmit || key.key !== 'Enter' || key.shiftKey) return;
    if (key.isComposing || key.keyCode === COMPOSITION_KEY_CODE) return;
    event.preventDefault();
    onSubmit();
  }

  return (
    <View onLayout={() => fitToText(input.current)}>
      <Input {...props} ref={input} multiline onKeyPress={submitOnReturn} />
    </View>
  );
}
