import type { CalendarSource, DeviceCalendar, DeviceEvent } from '../../index';

export const SOURCES: CalendarSource[] = [
  { id: '1', title: 'Home', account: 'iCloud' },
  { id: '2', title: 'Work', account: 'Exchange' },
];

const event = (source: string, title: string, start: string, end: string, allDay = false) => ({
  source,
  event: { title, allDay, start: `2027-01-${start}`, end: `2027-01-${end}` } as DeviceEvent,
});

/** What the device of every calendar test holds. */
export const EVENTS = [
  event('2', 'Stand-up', '06T09:30', '06T09:45'),
  event('1', 'Night train', '06T22:00', '07T07:00'),
  event('1', 'Ski trip', '06T00:00', '09T00:00', true),
  event('1', 'Party', '20T20:00', '21T00:00'),
];

export function createFakeDeviceCalendar(answer: boolean): DeviceCalendar {
  let allowed = false;
  return {
    hasAccess: async () => allowed,
    requestAccess: async () => void (allowed = answer),
    sources: async () => SOURCES,
    events: async (ids, from, to) =>
      EVENTS.filter(({ source }) => ids.includes(source))
        .map(({ event }) => event)
        .filter(({ start, end }) => start < to && end > from),
  };
}
