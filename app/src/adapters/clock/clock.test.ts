import { createFakeClock } from '@notesort/core/testing/fake-clock';
import { getTimeZone } from 'react-native-localize';

import { clock } from './clock';

jest.mock('react-native-localize', () => ({ getTimeZone: jest.fn() }));

test.each([
  ['America/New_York', '2027-03-14'],
  ['America/New_York', '2027-11-07'],
  ['Europe/London', '2027-10-31'],
  ['Australia/Lord_Howe', '2027-10-03'],
  ['America/Santiago', '2027-04-03'],
  ['Asia/Kathmandu', '2027-12-31'],
  ['Pacific/Kiritimati', '2028-02-29'],
])('follows the system into %s, through %s', (zone, day) => {
  jest.mocked(getTimeZone).mockReturnValue(zone);
  const reference = createFakeClock(`${day}T12:00`, zone);
  for (let quarter = -96; quarter < 192; quarter++) {
    const moment = new Date(Date.parse(day) + quarter * 900_000 + 1234);
    const time = moment.toISOString().slice(0, 16);
    expect(clock.toLocal(moment)).toBe(reference.toLocal(moment));
    expect(clock.toMoment(time)).toEqual(reference.toMoment(time));
  }
});
