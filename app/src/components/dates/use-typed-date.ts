import type { Due } from '@notesort/core';
import { useState } from 'react';

import { useCore } from '../../data/core-provider';
import { useToday } from '../../data/use-today';
import { useDebounced } from '../../ui/use-debounced';

/** On the way to "fridge" the text ends in "fri", so the chip waits for a pause in the typing. */
const PAUSE_MS = 200;

export interface TypedDate {
  /** The date in the text, whether or not it has been dismissed. */
  due: Due | null;
  dismissed: boolean;
  toggle: () => void;
  /** Whether that text is to be saved without its date. */
  isDismissedIn: (text: string) => boolean;
  /** The next note starts afresh. */
  forget: () => void;
}

/** The date in the capture field. A dismissal holds until the words of the date change. */
export function useTypedDate(text: string): TypedDate {
  // The same words mean another day after midnight, which React Compiler cannot know.
  'use no memo';
  useToday();
  const { dates } = useCore();
  const [dismissedPhrase, setDismissedPhrase] = useState<string>();
  const paused = useDebounced(text, PAUSE_MS);
  const due = dates.preview(paused) && dates.preview(text);
  const dismissed = due !== null && due.phrase === dismissedPhrase;
  return {
    due,
    dismissed,
    toggle: () => setDismissedPhrase(dismissed ? undefined : due?.phrase),
    isDismissedIn: (saved) =>
      dismissedPhrase !== undefined && dates.preview(saved)?.phrase === dismissedPhrase,
    forget: () => setDismissedPhrase(undefined),
  };
}
