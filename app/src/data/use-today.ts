import { dateOf, localNow, type LocalDate } from '@notesort/core';
import { useQuery } from '@tanstack/react-query';

import { useCore } from './core-provider';

/** The device's date. It turns over at midnight, when the core refreshes every live query. */
export function useToday(): LocalDate {
  const { clock } = useCore();
  const today = (): LocalDate => dateOf(localNow(clock));
  return useQuery({ queryKey: ['date'], queryFn: today, initialData: today }).data;
}
