/** No browser shares the device's calendars with a page. */
export const createDeviceCalendar = (): null => null;
