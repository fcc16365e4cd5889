import { resetCalendars } from './testing/fake-expo-calendar';

import { deviceCalendarContract } from '@notesort/core/calendar/testing/device-calendar-contract';
import { createFakeClock } from '@notesort/core/testing/fake-clock';

import { createDeviceCalendar } from './device-calendar';

describe.each(['America/Los_Angeles', 'Pacific/Auckland'])('expo-calendar in %s', (zone) => {
  deviceCalendarContract(test, (answer) => {
    const clock = createFakeClock('2027-01-06T10:00', zone);
    resetCalendars(clock, answer);
    return createDeviceCalendar(clock)!;
  });
});
