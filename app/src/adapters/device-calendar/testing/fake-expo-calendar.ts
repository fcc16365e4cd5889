// expo-calendar's native module, as its Swift and Kotlin behave. The package's own code runs on it.
import type { Clock } from '@notesort/core';
import { EVENTS, SOURCES } from '@notesort/core/calendar/testing/fake-device-calendar';
import { PermissionsAndroid, Platform } from 'react-native';

const isAndroid = Platform.OS === 'android';
let device: { clock: Clock; answer: boolean; allowed: boolean };

function guard() {
  if (!device.allowed) throw new Error('Calendar permission is required.');
}

async function permission() {
  // On Android this also covers WRITE_CALENDAR, which the app does not declare.
  return { granted: device.allowed && !isAndroid };
}

function nativeEvents() {
  return EVENTS.map(({ source, event: { title, allDay, start, end } }) => {
    const moment = (time: string) =>
      allDay && isAndroid ? Date.parse(`${time}Z`) : device.clock.toMoment(time).getTime();
    const startDate = new Date(moment(start)).toISOString();
    const endDate = new Date(moment(end) - (allDay && !isAndroid ? 1000 : 0)).toISOString();
    return { calendarId: source, title, allDay, startDate, endDate };
  });
}

const mockNative = {
  ExpoCalendar: Object,
  ExpoCalendarEvent: Object,
  ExpoCalendarAttendee: Object,
  ExpoCalendarReminder: Object,
  getCalendarPermissions: permission,
  requestCalendarPermissions() {
    device.allowed = device.answer;
    return permission();
  },
  async getCalendars(type?: string) {
    guard();
    if (type !== 'event' && !isAndroid) throw new Error('Reminders permission is required.');
    return SOURCES.map(({ id, title, account }) => ({ id, title, source: { name: account } }));
  },
  async listEvents(ids: string[], from: string, to: string) {
    guard();
    return nativeEvents().filter(
      ({ calendarId, startDate, endDate }) =>
        (ids.length === 0 || ids.includes(calendarId)) && startDate <= to && endDate >= from,
    );
  },
};

jest.doMock(require.resolve('expo-calendar').replace(/index\.(js|ts)$/, 'ExpoCalendar'), () => ({
  __esModule: true,
  default: mockNative,
}));

/** A phone that has not been asked yet, and whose user will give that answer. */
export function resetCalendars(clock: Clock, answer: boolean) {
  device = { clock, answer, allowed: false };
  jest.spyOn(PermissionsAndroid, 'check').mockImplementation(async () => device.allowed);
  jest.spyOn(PermissionsAndroid, 'request').mockImplementation(async (asked) => {
    device.allowed = device.answer && asked === 'android.permission.READ_CALENDAR';
    return device.allowed ? 'granted' : 'denied';
  });
}
