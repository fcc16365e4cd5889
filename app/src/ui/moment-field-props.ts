export interface MomentFieldProps {
  label: string;
  mode: 'date' | 'time';
  /** A wall-clock value: `2027-01-06` or `15:00`. */
  value: string;
  onChange: (value: string) => void;
}

type Mode = MomentFieldProps['mode'];

// A wall-clock value has no zone, so the system's pickers are told to work in UTC.
export const PICKER_ZONE = 'UTC';

export function toPickerDate(mode: Mode, value: string): Date {
  return new Date(mode === 'date' ? `${value}T12:00Z` : `2000-01-01T${value}Z`);
}

export function fromPickerDate(mode: Mode, picked: Date): string {
  const text = picked.toISOString();
  return mode === 'date' ? text.slice(0, 10) : text.slice(11, 16);
}
