import { dateOf, type LocalDate } from '../model/time';
import type { SettingsApi } from '../settings/settings';
import type { Context } from '../store/context';
import { PAGE_SIZE, type NotePage, type PageRequest } from '../store/note-pages';
import { localNow } from '../time/clock';
import type { DeviceCalendar } from './device-calendar';
import { readOverlay, type Overlay } from './device-events';
import { readDueOn, readMarks, readWrittenOn, type DayMarks, type DueOnDay } from './note-days';

export interface CalendarPorts {
  /** Absent where the device shares no calendars. */
  readonly deviceCalendar?: DeviceCalendar | null;
}

export interface Calendar {
  /** The dots for these days, which must be in order. */
  marks(days: readonly LocalDate[]): Promise<DayMarks[]>;
  dueOn(day: LocalDate, limit?: number): Promise<DueOnDay>;
  /** Newest first. */
  writtenOn(day: LocalDate, page?: PageRequest): Promise<NotePage>;
  /** The device's events between these days, if the user has asked for them and the system agrees. */
  overlay(first: LocalDate, last: LocalDate): Promise<Overlay>;
  /** Turning it on asks for permission. It stays on if that is refused, so the reason is shown. */
  showDeviceEvents(shown: boolean): Promise<void>;
}

export function createCalendar(
  { store, clock }: Context,
  { deviceCalendar }: CalendarPorts,
  settings: SettingsApi,
): Calendar {
  const today = (): LocalDate => dateOf(localNow(clock));
  return {
    marks: (days) => store.read((db) => readMarks(db, days, today())),
    dueOn: (day, limit = PAGE_SIZE) => store.read((db) => readDueOn(db, day, today(), limit)),
    writtenOn: (day, page = {}) => store.read((db) => readWrittenOn(db, day, page)),
    overlay: async (first, last) => readOverlay(deviceCalendar, await settings.get(), first, last),
    async showDeviceEvents(shown) {
      if (shown) await deviceCalendar?.requestAccess();
      await settings.update({ calendarOverlay: shown });
    },
  };
}
