import type { LocalDate } from '@notesort/core';
import { createContext, use } from 'react';

export const TodayContext = createContext<LocalDate>('');

/** The device's date. It turns over at midnight, when the core refreshes every live query. */
export function useToday(): LocalDate {
  return use(TodayContext);
}
