import {
  addDays,
  dateOf,
  type Clock,
  type DeviceCalendar,
  type DeviceEvent,
  type LocalTime,
} from '@notesort/core';
import * as Calendar from 'expo-calendar';
import { PermissionsAndroid, Platform } from 'react-native';

const DAY_MS = 86_400_000;
const isAndroid = Platform.OS === 'android';

// On Android, expo-calendar's own calls ask for the right to write as well. Reading needs only this.
const READ_CALENDAR = 'android.permission.READ_CALENDAR';

function toEvent(event: Calendar.ExpoCalendarEvent, clock: Clock): DeviceEvent {
  const title = event.title || 'Untitled event';
  const [start, end] = [new Date(event.startDate), new Date(event.endDate)];
  if (!event.allDay) {
    return { title, allDay: false, start: clock.toLocal(start), end: clock.toLocal(end) };
  }
  // Android keeps whole days in UTC and ends them at midnight; iOS ends them at 23:59:59 here.
  const dayOf = (moment: Date): string =>
    dateOf(isAndroid ? moment.toISOString() : clock.toLocal(moment));
  const last = dayOf(new Date(Math.max(start.getTime(), end.getTime() - 1)));
  return { title, allDay: true, start: `${dayOf(start)}T00:00`, end: `${addDays(last, 1)}T00:00` };
}

export function createDeviceCalendar(clock: Clock): DeviceCalendar | null {
  const shifted = (time: LocalTime, ms: number): Date =>
    new Date(clock.toMoment(time).getTime() + ms);
  return {
    hasAccess: async () =>
      isAndroid
        ? PermissionsAndroid.check(READ_CALENDAR)
        : (await Calendar.getCalendarPermissions(false)).granted,
    async requestAccess() {
      await (isAndroid
        ? PermissionsAndroid.request(READ_CALENDAR)
        : Calendar.requestCalendarPermissions(false));
    },
    // Without the type, iOS would want access to the Reminders app too.
    sources: async () =>
      (await Calendar.getCalendars(Calendar.EntityTypes.EVENT))
        .filter(({ isVisible }) => isVisible !== false)
        .map(({ id, title, source }) => ({ id, title, account: source?.name ?? '' })),
    async events(sourceIds, from, to) {
      // Both systems take an empty list to mean every calendar.
      if (sourceIds.length === 0) return [];
      // A day more on each side finds Android's all-day events in any zone.
      const span = [shifted(from, -DAY_MS), shifted(to, DAY_MS)] as const;
      return (await Calendar.listEvents([...sourceIds], ...span)).map((one) => toEvent(one, clock));
    },
  };
}
