import { resetCalendars } from '../adapters/device-calendar/testing/fake-expo-calendar';
import { resetNotifications } from '../adapters/notifier/testing/fake-expo-notifications';

import { taskApp } from '@notesort/core/tasks/testing/task-app';
import { createFakeClock } from '@notesort/core/testing/fake-clock';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { createDeviceCalendar } from '../adapters/device-calendar/device-calendar';
import { createNotifier } from '../adapters/notifier/notifier';
import { renderApp, settle } from './render-app';

/** The whole app on the phone's own adapters, on Wednesday 6 January 2027 at 10:00. */
export async function phoneApp({ calendarAnswer = true } = {}) {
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
