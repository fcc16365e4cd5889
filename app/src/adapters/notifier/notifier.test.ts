import { resetNotifications } from './testing/fake-expo-notifications';

import { createCore, type Core } from '@notesort/core';
import { notifierContract } from '@notesort/core/reminders/testing/notifier-contract';
import { every, taskApp } from '@notesort/core/tasks/testing/task-app';
import { createFakeClock } from '@notesort/core/testing/fake-clock';
import { Alert, Platform } from 'react-native';

import { answerInBackground } from './background-task';
import { createNotifier } from './notifier';

const isAndroid = Platform.OS === 'android';

notifierContract(test, () => {
  const clock = createFakeClock();
  const phone = resetNotifications(clock);
  const notifier = createNotifier(clock)!;
  return { notifier, clock, rung: () => phone.rung, tap: (id) => void phone.press(null, id) };
});

const flush = () => new Promise((resolve) => setTimeout(resolve));

async function phoneAt(time: string, zone?: string) {
  const clock = createFakeClock(time, zone);
  const phone = resetNotifications(clock);
  phone.permission = 'granted';
  const notifier = createNotifier(clock)!;
  const app = await taskApp(clock, { notifier });
  // A process that only Android's background task starts: no jobs run, and nothing listens.
  let headless: Promise<Core> | undefined;
  const { ports } = app.testCore;
  answerInBackground(
    () => (headless ??= createCore({ ...ports, notifier: createNotifier(clock) })),
  );

  async function whileKilled(meanwhile: () => Promise<unknown>) {
    await app.whileClosed(async () => {
      phone.running = false;
      await meanwhile();
      phone.running = true;
    });
    const opened: string[] = [];
    app.core.reminders.listen(({ action, noteId }) => opened.push(`${action} ${noteId}`));
    await flush();
    return opened;
  }
  return { app, clock, phone, notifier, whileKilled };
}

test('Done works from a closed app, and the plan is whole again', async () => {
  const { app, clock, phone, whileKilled } = await phoneAt('2027-05-03T10:00');
  const id = await app.task('Pills', '2027-05-03T20:00', every('daily'));
  await whileKilled(async () => {
    clock.advanceTo('2027-05-04T20:01');
    await phone.press('done');
    // Android has done it all without opening the app; iOS is about to open it.
    expect([await app.log(id), phone.held.size, phone.shown.size]).toEqual(
      isAndroid ? [['2027-05-04'], 60, 0] : [[], 58, 1],
    );
  });
  expect([await app.log(id), phone.held.size, phone.shown.size]).toEqual([['2027-05-04'], 60, 0]);
  expect((await app.get(id)).dueDate).toBe('2027-05-05');
});

test('Snooze works from a closed app, and is not replayed at the next launch', async () => {
  const { app, clock, phone, whileKilled } = await phoneAt('2027-05-03T10:00');
  await app.task('Call Sam', '2027-05-03T11:00');
  await whileKilled(async () => {
    clock.advanceTo('2027-05-03T11:00');
    await phone.press('snooze');
    if (isAndroid) clock.advanceTo('2027-05-03T11:05');
  });
  await whileKilled(async () => clock.advanceTo('2027-05-03T11:10'));
  expect([phone.rung, phone.held.size]).toEqual([['Call Sam', 'Call Sam'], 0]);
});

test('a tap that launches the app opens its note, once', async () => {
  const { app, clock, phone, whileKilled } = await phoneAt('2027-05-03T10:00');
  const id = await app.task('Call Sam', '2027-05-03T11:00');
  const opened = await whileKilled(async () => {
    clock.advanceTo('2027-05-03T11:00');
    await phone.press(null);
  });
  expect([opened, await whileKilled(async () => {})]).toEqual([[`open ${id}`], []]);
});

test('09:00 rings at 09:00 in a new zone without the app being opened', async () => {
  const { app, clock, phone, whileKilled } = await phoneAt('2027-06-08T12:00', 'Europe/London');
  await app.task('Call Sam', '2027-06-10T09:00');
  await whileKilled(async () => {
    clock.travelTo('America/Los_Angeles');
    await phone.zoneChanged();
    clock.advanceTo('2027-06-10T08:59');
    expect(phone.rung).toEqual([]);
    clock.advanceTo('2027-06-10T09:00');
    expect(phone.rung).toEqual(['Call Sam']);
  });
});

test('a time that the clocks skip is given to the system as a moment', async () => {
  const { app, phone } = await phoneAt('2027-03-13T12:00');
  await app.task('Night feed', '2027-03-14T02:30');
  expect([...phone.held.values()]).toMatchObject([
    { trigger: { type: 'date', timestamp: Date.parse('2027-03-14T07:30Z') } },
  ]);
});

test('a refusal is reported as denied', async () => {
  const { phone, notifier } = await phoneAt('2027-01-06T10:00');
  Object.assign(phone, { permission: 'unasked', answer: 'refused' });
  await notifier.requestAccess();
  expect(await notifier.access()).toBe('denied');
});

test('only Android asks for exact alarms, and can have its channel muted', async () => {
  const { phone, notifier } = await phoneAt('2027-01-06T10:00');
  phone.exact = false;
  jest.spyOn(Alert, 'alert').mockImplementation((_title, _message, buttons) => {
    buttons?.at(-1)?.onPress?.();
  });
  await notifier.requestAccess();
  expect(await notifier.access()).toBe(isAndroid ? 'inexact' : 'granted');
  expect(phone.openExactSettings).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
  phone.channels.set('reminders', { importance: 2 });
  expect(await notifier.access()).toBe(isAndroid ? 'denied' : 'granted');
});
