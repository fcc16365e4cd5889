import type { RefObject } from 'react';
import type { TextInput } from 'react-native';

import type { InputProps } from './input';

export interface GrowingInputProps extends InputProps {
  ref?: RefObject<TextInput | null>;
  /** Makes return submit in place of breaking the line, except while an input method composes. */
  onSubmit?: () => void;
}
