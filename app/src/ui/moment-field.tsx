import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { useUnistyles } from 'react-native-unistyles';

import {
  fromPickerDate,
  PICKER_ZONE,
  toPickerDate,
  type MomentFieldProps,
} from './moment-field-props';

/** A date or a time, with the platform's own picker: on iOS, the compact one. */
export function MomentField({ label, mode, value, onChange }: MomentFieldProps): ReactNode {
  const { theme } = useUnistyles();
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode={mode}
      display="compact"
      timeZoneName={PICKER_ZONE}
      accentColor={theme.colors.accent}
      value={toPickerDate(mode, value)}
      onValueChange={(_, picked) => onChange(fromPickerDate(mode, picked))}
    />
  );
}
