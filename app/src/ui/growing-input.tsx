import type { ReactNode } from 'react';

import type { GrowingInputProps } from './growing-input-props';
import { Input } from './input';

/** Text entry that is as tall as its text, up to its style's `maxHeight`. */
export function GrowingInput({ onSubmit, ...props }: GrowingInputProps): ReactNode {
  return (
    <Input
      {...props}
      multiline
      textAlignVertical="top"
      submitBehavior={onSubmit ? 'submit' : 'newline'}
      onSubmitEditing={onSubmit}
    />
  );
}
