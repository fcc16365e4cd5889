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
  /** The device's events on these days, if the user has asked for them and the system agrees. */
  overlay(days: readonly LocalDate[]): Promise<Overlay>;
  /** Turning it on asks for permission. It stays on if that is refused, so the reason is shown. */
  showDeviceEvents(shown: boolean): Promise<void>;
  /** While every calendar is shown, those that the device gains later are shown too. */
  showSource(id: string, shown: boolean): Promise<void>;
}

export function createCalendar(
  { store, clock }: Context,
  { deviceCalendar }: CalendarPorts,
  settings: SettingsApi,
): Calendar {
  const today = (): LocalDate => dateOf(localNow(clock));
  const overlay: Calendar['overlay'] = async (days) =>
    readOverlay(deviceCalendar, await settings.get(), days);
  return {
    marks: (days) => store.read((db) => readMarks(db, days, today())),
    dueOn: (day, limit = PAGE_SIZE) => store.read((db) => readDueOn(db, day, today(), limit)),
    writtenOn: (day, page = {}) => store.read((db) => readWrittenOn(db, day, page)),
    overlay,
    async showSource(id, shown) {
      const { sources } = await overlay([]);
      const chosen = sources.filter((source) => (source.id === id ? shown : source.shown));
      const all = chosen.length === sources.length;
      await settings.update({
        selectedCalendarIds: all ? null : chosen.map((source) => source.id),
      });
    },
    async showDeviceEvents(shown) {
      if (shown) await deviceCalendar?.requestAccess();
      await settings.update({ calendarOverlay: shown });
    },
  };
}
