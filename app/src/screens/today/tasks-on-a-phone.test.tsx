import { resetCalendars } from '../../adapters/device-calendar/testing/fake-expo-calendar';
import { resetNotifications } from '../../adapters/notifier/testing/fake-expo-notifications';

import { every, taskApp } from '@notesort/core/tasks/testing/task-app';
import { createFakeClock } from '@notesort/core/testing/fake-clock';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Alert, Linking, Platform } from 'react-native';

import { createDeviceCalendar } from '../../adapters/device-calendar/device-calendar';
import { createNotifier } from '../../adapters/notifier/notifier';
import { capture, renderApp, settle } from '../../testing/render-app';

jest.mock('expo-localization', () => ({ getCalendars: () => [{ firstWeekday: 7 }] }));

const isAndroid = Platform.OS === 'android';

/** The whole app on the phone's own adapters, on Wednesday 6 January 2027 at 10:00. */
async function phoneApp({ calendarAnswer = true } = {}) {
  const clock = createFakeClock();
  const phone = resetNotifications(clock);
  resetCalendars(clock, calendarAnswer);
  const ports = { notifier: createNotifier(clock), deviceCalendar: createDeviceCalendar(clock) };
  const app = await taskApp(clock, ports);
  async function after(action: () => unknown) {
    await act(async () => void (await action()));
    await settle(app.testCore);
    await settle(app.testCore);
  }
  return {
    app,
    clock,
    phone,
    after,
    open: (url: string) => renderApp(app.testCore, url),
    press: (role: string, name: string | RegExp) =>
      after(() => fireEvent.press(screen.getByRole(role, { name }))),
  };
}

test('acceptance 5: a task due in two minutes rings, is on Today, and opens from its banner', async () => {
  const { clock, phone, open, after, press } = await phoneApp();
  await open('/');
  capture('call the dentist today at 10:02am');
  await after(() => {});
  await after(() => clock.advanceTo('2027-01-06T10:02'));
  expect(phone.rung).toEqual(['call the dentist today at 10:02am']);

  await press('tab', 'Today');
  expect(screen.getByRole('heading', { name: 'Due today' })).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: /call the dentist/ })).not.toBeChecked();
  await after(() => phone.press(null));
  expect(screen.getByLabelText('Note text')).toHaveDisplayValue(/call the dentist/);
});

test('acceptance 6: a ticked daily task leaves Today and rings tomorrow', async () => {
  const { app, clock, phone, open, after, press } = await phoneApp();
  const id = await app.task('Stretch', '2027-01-06T17:00', every('daily'));
  await open('/today');
  await press('checkbox', 'Done: Stretch');
  expect(screen.getByText('Nothing due today.')).toBeOnTheScreen();
  expect((await app.get(id)).dueDate).toBe('2027-01-07');

  await after(() => clock.advanceTo('2027-01-07T16:59'));
  expect(phone.rung).toEqual([]);
  expect(screen.getByText('last done yesterday')).toBeOnTheScreen();
  await after(() => clock.advanceTo('2027-01-07T17:00'));
  await after(() => phone.press('done'));
  expect(await app.log(id)).toEqual(['2027-01-06', '2027-01-07']);
});

test('acceptance 8: with calendar access denied, the reason and the dots show, and no events', async () => {
  const { app, open, press } = await phoneApp({ calendarAnswer: false });
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await app.testCore.add('slept badly again');
  await open('/calendar');
  await press('switch', 'Show device events');
  expect(screen.getByText('Calendar access is off')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: /January 6, today, notes written$/ })).toBeChecked();
  expect(screen.getByText('slept badly again')).toBeOnTheScreen();
  expect(screen.queryByText('Stand-up')).toBeNull();
  await press('button', 'Open Settings');
  expect(openSettings).toHaveBeenCalled();
});

test('events show for the chosen calendars, in weeks that start as the device’s do', async () => {
  const { open, press } = await phoneApp();
  await open('/calendar');
  expect(screen.getAllByRole('radio')[0]).toHaveAccessibleName(/^Saturday, December 26/);
  await press('switch', 'Show device events');
  expect(screen.getByText('Stand-up')).toBeOnTheScreen();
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
