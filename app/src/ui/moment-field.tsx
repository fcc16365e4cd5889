import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';

import {
  fromPickerDate,
  PICKER_ZONE,
  toPickerDate,
  type MomentFieldProps,
} from './moment-field-props';
import { useColors } from './use-colors';

/** A date or a time, with the platform's own picker: on iOS, the compact one. */
export function MomentField({ label, mode, value, onChange }: MomentFieldProps): ReactNode {
  const { accent } = useColors();
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode={mode}
      display="compact"
      timeZoneName={PICKER_ZONE}
      accentColor={accent}
      value={toPickerDate(mode, value)}
      onValueChange={(_, picked) => onChange(fromPickerDate(mode, picked))}
    />
  );
}
