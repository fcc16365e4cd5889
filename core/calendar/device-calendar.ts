import type { LocalTime } from '../model/time';

export interface CalendarSource {
  readonly id: string;
  readonly title: string;
  /** The account that it belongs to, which tells two calendars called "Work" apart. */
  readonly account: string;
}

export interface DeviceEvent {
  readonly title: string;
  readonly allDay: boolean;
  readonly start: LocalTime;
  /** The first minute after the event. That of an all-day event is the next midnight. */
  readonly end: LocalTime;
}

/** The calendars of the device's accounts, to read and never to write. */
export interface DeviceCalendar {
  hasAccess(): Promise<boolean>;
  /** Shows the system's question if it may still be asked, and resolves once it is answered. */
  requestAccess(): Promise<void>;
  sources(): Promise<CalendarSource[]>;
  /** The events of these calendars that overlap the span. It may add some from just outside it. */
  events(sourceIds: readonly string[], from: LocalTime, to: LocalTime): Promise<DeviceEvent[]>;
}
