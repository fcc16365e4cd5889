import { phoneApp } from '../testing/phone-app';

import { createFakeQueue } from '@notesort/core/intake/testing/fake-queue';
import { createFakePreviewer, found } from '@notesort/core/links/testing/fake-previewer';
import { every } from '@notesort/core/tasks/testing/task-app';
import { createFakeClock } from '@notesort/core/testing/fake-clock';
import { fakeImage } from '@notesort/core/testing/fake-image';
import { createTestCore } from '@notesort/core/testing/test-core';
import { Image } from 'expo-image';
import { screen, waitFor } from 'expo-router/testing-library';
import { Linking, Platform } from 'react-native';

import { takeIntent } from '../adapters/shares/share-intent';
import { capture, openTab, renderApp } from '../testing/render-app';

// The checks in which a phone differs from a browser. e2e/acceptance.spec.ts has the others.

jest.mock('expo-localization', () => ({ getCalendars: () => [{ firstWeekday: 7 }] }));
jest.mock('../adapters/shares/share-intent');

test('acceptance 4: a page shared offline shows its host, and after a relaunch its headline and thumbnail', async () => {
  const url = 'https://example.org/post';
  const clock = createFakeClock();
  const extension = createFakeQueue(clock);
  const previewer = createFakePreviewer({ kind: 'offline' });
  if (Platform.OS === 'ios') extension.share({ url });
  else jest.mocked(takeIntent).mockReturnValue({ type: 'text/plain', text: url, files: [] });
  const imageFromBytes = () => fakeImage();
  const app = await createTestCore({
    clock,
    previewer,
    imageFromBytes,
    intakeQueue: extension.queue,
  });
  await renderApp(app, Platform.OS === 'ios' ? '/' : '/shared');
  expect(screen.getByText('example.org')).toBeOnTheScreen();
  expect(screen.UNSAFE_queryAllByType(Image)).toEqual([]);

  screen.unmount();
  previewer.answer = found('Notes on sleep');
  await renderApp(await app.restart());
  expect(await screen.findByText('Notes on sleep')).toBeOnTheScreen();
  await waitFor(() => expect(screen.UNSAFE_queryAllByType(Image)).toHaveLength(1));
});

test('acceptance 5: a task due in two minutes rings, is on Today, and opens from its banner', async () => {
  const { clock, phone, open, after } = await phoneApp();
  await open('/');
  capture('call the dentist today at 10:02am');
  await after(() => {});
  await after(() => clock.advanceTo('2027-01-06T10:02'));
  expect(phone.rung).toEqual(['call the dentist today at 10:02am']);

  await after(() => openTab('Today'));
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
