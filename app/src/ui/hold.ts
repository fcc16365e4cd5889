import { createContext } from 'react';

/** What a long press does on every control within, so that a card can be held anywhere. */
export const HoldContext = createContext<(() => void) | undefined>(undefined);
