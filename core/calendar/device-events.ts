import type { LocalDate } from '../model/time';
import type { Settings } from '../settings/settings';
import { addDays } from '../time/calendar-days';
import type { CalendarSource, DeviceCalendar, DeviceEvent } from './device-calendar';

export interface Overlay {
  /** `unsupported` is a device that has no calendars to share, as a browser. */
  readonly state: 'off' | 'on' | 'denied' | 'unsupported';
  readonly sources: readonly (CalendarSource & { readonly shown: boolean })[];
  /** All-day events first, then by start. */
  readonly events: readonly DeviceEvent[];
}

const midnight = (day: LocalDate): string => `${day}T00:00`;

/** An event that ends at midnight is not on the day that then begins. */
export function isOnDay({ start, end }: DeviceEvent, day: LocalDate): boolean {
  return start < midnight(addDays(day, 1)) && (end > midnight(day) || start >= midnight(day));
}

function inDayOrder(a: DeviceEvent, b: DeviceEvent): number {
  return (
    Number(b.allDay) - Number(a.allDay) || Number(a.start > b.start) - Number(a.start < b.start)
  );
}

/** Asks the device each time. Its events are never stored. */
export async function readOverlay(
  device: DeviceCalendar | null | undefined,
  { calendarOverlay, selectedCalendarIds }: Settings,
  days: readonly LocalDate[],
): Promise<Overlay> {
  const nothing = { sources: [], events: [] };
  if (!calendarOverlay) return { state: 'off', ...nothing };
  if (!device) return { state: 'unsupported', ...nothing };
  if (!(await device.hasAccess())) return { state: 'denied', ...nothing };
  const sources = (await device.sources()).map((source) => ({
    ...source,
    shown: selectedCalendarIds?.includes(source.id) ?? true,
  }));
  const ids = sources.filter(({ shown }) => shown).map(({ id }) => id);
  const [first, last] = [days[0], days[days.length - 1]];
  const events =
    first && last ? await device.events(ids, midnight(first), midnight(addDays(last, 1))) : [];
  return { state: 'on', sources, events: events.sort(inDayOrder) };
}
