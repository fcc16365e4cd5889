import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { uses24HourClock } from 'react-native-localize';

import { Button } from './button';
import { formatFullDate, formatTime } from './date-format';
import {
  fromPickerDate,
  PICKER_ZONE,
  toPickerDate,
  type MomentFieldProps,
} from './moment-field-props';

/** A button that opens the system's dialog. */
export function MomentField({ label, mode, value, onChange }: MomentFieldProps): ReactNode {
  const words = mode === 'date' ? formatFullDate(value) : formatTime(value);
  const open = (): void =>
    DateTimePickerAndroid.open({
      mode,
      timeZoneName: PICKER_ZONE,
      is24Hour: uses24HourClock(),
      value: toPickerDate(mode, value),
      onValueChange: (_, picked) => onChange(fromPickerDate(mode, picked)),
    });
  return <Button label={words} aria-label={`${label}: ${words}`} onPress={open} />;
}
