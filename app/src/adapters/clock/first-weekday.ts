import { getCalendars } from 'expo-localization';

/** The day on which the device's weeks begin. Sunday is 0 here, and 1 to the system. */
export function firstWeekday(): number {
  return (getCalendars()[0].firstWeekday ?? 1) - 1;
}
