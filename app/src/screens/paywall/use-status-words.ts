import { dateOf, type Access } from '@notesort/core';

import { useClock, useToday } from '../../data/use-today';
import { formatDayInSentence } from '../../ui/date-format';

/** "Active until 6 Jan 2028", "Ended yesterday" or "Not subscribed". */
export function useStatusWords(access: Access | undefined): string | undefined {
  const clock = useClock();
  const today = useToday();
  if (!access) return undefined;
  if (access.status === 'never') return 'Not subscribed';
  const end = access.entitlement?.expiresAt;
  if (!end) return access.status === 'active' ? 'Active' : 'Ended';
  const day = formatDayInSentence(dateOf(clock.toLocal(new Date(end))), today);
  return `${access.status === 'active' ? 'Active until' : 'Ended'} ${day}`;
}
