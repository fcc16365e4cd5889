import type { Tag } from '@notesort/core';
import { createContext } from 'react';

/** What a tap on a card's tag does, in a list that can be filtered. */
export const TagPressContext = createContext<((tag: Tag) => void) | undefined>(undefined);
