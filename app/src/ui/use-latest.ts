import { useState } from 'react';

/** The value or, while the next one loads, the one before, so that nothing blinks. */
export function useLatest<Value>(value: Value | undefined): Value | undefined {
  const [last, setLast] = useState(value);
  if (value !== undefined && value !== last) setLast(value);
  return value ?? last;
}
