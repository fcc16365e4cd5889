import { phoneApp } from '../../testing/phone-app';

import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, screen } from 'expo-router/testing-library';
import { Alert, Linking, Platform } from 'react-native';

jest.mock('expo-localization', () => ({ getCalendars: () => [{ firstWeekday: 7 }] }));

const isAndroid = Platform.OS === 'android';

test('events show for the chosen calendars, in weeks that start as the device’s do', async () => {
  const { open, press } = await phoneApp();
  await open('/calendar');
  expect(screen.getAllByRole('radio')[0]).toHaveAccessibleName(/^Saturday, December 26/);
  await press('switch', 'Show device events');
  expect(screen.getByText('Stand-up')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Stand-up/ })).toBeNull();
  await press('button', /^Calendars/);
  await press('checkbox', /^Work/);
  await press('button', 'Close');
  expect(screen.queryByText('Stand-up')).toBeNull();
  expect(screen.getByText('Ski trip')).toBeOnTheScreen();
});

test('the chip says when reminders are off or may be late, and leads to the settings', async () => {
  const { app, phone, open, after, press } = await phoneApp();
  const openSettings = jest.spyOn(Linking, 'openSettings').mockReset().mockResolvedValue();
  jest.spyOn(Alert, 'alert').mockImplementation(() => {});
  phone.answer = 'refused';
  await app.task('Call Sam', '2027-01-07T09:00');
  await open('/');
  await press('button', 'Reminders off');
  expect(openSettings).toHaveBeenCalledTimes(1);

  Object.assign(phone, { permission: 'granted', exact: false });
  await after(() => app.core.wake('foreground'));
  expect([screen.queryByText('Reminders off'), phone.held.size]).toEqual([null, 1]);
  expect(screen.queryAllByText('May be late')).toHaveLength(isAndroid ? 1 : 0);
  if (isAndroid) await press('button', 'May be late');
  expect(phone.openExactSettings).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
});

test('Settings says whether reminders are allowed', async () => {
  const { app, phone, open, after } = await phoneApp();
  phone.answer = 'refused';
  await app.task('Call Sam', '2027-01-07T09:00');
  await open('/settings');
  expect(screen.getByText('Reminders off')).toBeOnTheScreen();
  Object.assign(phone, { permission: 'granted', exact: true });
  await after(() => app.core.wake('foreground'));
  expect(screen.getByText('Reminders on')).toBeOnTheScreen();
});

test('the system’s pickers set a wall-clock date and time', async () => {
  const { app, open, after, press } = await phoneApp();
  const id = await app.task('Call Sam', '2027-01-07T09:00');
  await open(`/note/${id}`);
  async function pick(label: string, picked: string) {
    const timestamp = Date.parse(picked);
    const event = { nativeEvent: { timestamp, utcOffset: 0 } };
    if (!isAndroid) return after(() => fireEvent(screen.getByLabelText(label), 'change', event));
    jest.spyOn(DateTimePickerAndroid, 'open').mockImplementationOnce((options) => {
      expect(options.timeZoneName).toBe('UTC');
      options.onValueChange?.(event, new Date(timestamp));
    });
    await press('button', new RegExp(`^${label}: `));
  }
  await pick('Date', '2027-03-14T12:00Z');
  await pick('Time', '2000-01-01T02:30Z');
  expect(await app.get(id)).toMatchObject({ dueDate: '2027-03-14', dueTime: '02:30' });
});
