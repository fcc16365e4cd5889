import { readdirSync } from 'node:fs';
import { createTestCore } from '@notesort/core/testing/test-core';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import type { ComponentType } from 'react';

import { renderApp, settle } from '../../testing/render-app';

const FAILED = 'This screen could not be shown';
let mockBroken: 'screens' | 'sheets' | null = null;

// Every screen is drawn in one of these frames, and the category picker's sheet in these rows.
jest.mock('../../ui/screen', () => {
  const real = jest.requireActual('../../ui/screen');
  const breakable = (Frame: ComponentType<object>) => (props: { title?: string }) => {
    if (mockBroken === 'screens' && props.title !== 'Inbox') throw new Error('a fault');
    return <Frame {...props} />;
  };
  return {
    ...real,
    TabScreen: breakable(real.TabScreen),
    StackScreen: breakable(real.StackScreen),
  };
});
jest.mock('../../ui/row', () => {
  const real = jest.requireActual('../../ui/row');
  function ChoiceRow(props: object) {
    if (mockBroken === 'sheets') throw new Error('a fault');
    return <real.ChoiceRow {...props} />;
  }
  return { ...real, ChoiceRow };
});

/** The Inbox has a test of its own, and these two only pass the user on to it. */
const NO_SCREENS = ['/index', '/capture', '/shared'];
const ROUTES = readdirSync('src/app', { recursive: true, encoding: 'utf8' })
  .filter((file) => file.endsWith('.tsx') && !file.includes('_layout'))
  .map((file) => `/${file.replace(/\(tabs\)\/|\.tsx|[[\]+]/g, '')}`)
  .filter((route) => !NO_SCREENS.includes(route));

beforeEach(() => void jest.spyOn(console, 'error').mockImplementation(() => {}));
afterEach(() => {
  mockBroken = null;
  jest.mocked(console.error).mockRestore();
});

async function press(app: Awaited<ReturnType<typeof renderApp>>, name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await settle(app);
}

test('every screen that throws shows a way back, to a draft that is still there', async () => {
  const app = await renderApp();
  fireEvent.changeText(screen.getByLabelText('New note'), 'half a thought');
  const field = screen.getByLabelText('New note');
  mockBroken = 'screens';
  expect(ROUTES.length).toBeGreaterThan(10);
  for (const route of ROUTES) {
    act(() => router.navigate(route));
    await settle(app);
    expect([route, screen.queryAllByRole('heading', { name: FAILED }).length]).toEqual([route, 1]);
    await press(app, 'Go back');
    expect(screen.getByLabelText('New note')).toBe(field);
    expect(field).toHaveDisplayValue('half a thought');
  }
});

test('an Inbox whose read fails leaves the other screens, and recovers with its draft', async () => {
  const app = await createTestCore();
  await app.add('buy milk');
  await app.core.draft.save('half a thought');
  const counts = jest.spyOn(app.core.notes, 'counts').mockRejectedValue(new Error('a fault'));
  await renderApp(app);
  expect(screen.getByText(/Something went wrong: a fault/)).toBeOnTheScreen();
  counts.mockRestore();
  await press(app, 'Open Settings');
  expect(screen.getByRole('button', { name: /^Export as JSON/ })).toBeOnTheScreen();

  act(() => router.navigate('/'));
  await press(app, 'Try again');
  expect(screen.getByText('buy milk')).toBeOnTheScreen();
  expect(screen.getByLabelText('New note')).toHaveDisplayValue('half a thought');
});

test('a sheet that throws says so and closes, and opens as ever the next time', async () => {
  const app = await createTestCore();
  await app.add('buy milk');
  await renderApp(app);
  mockBroken = 'sheets';
  await press(app, /^Category/);
  expect(screen.getByText(/Something went wrong: a fault/)).toBeOnTheScreen();
  await press(app, 'OK');
  mockBroken = null;
  await press(app, /^Category/);
  expect(screen.getByRole('radio', { name: /^Task/, checked: true })).toBeOnTheScreen();
});

test('a failure in the frame around the screens offers to try again', async () => {
  const app = await createTestCore();
  const access = jest.spyOn(app.core.subscription, 'access').mockRejectedValue(new Error('fault'));
  await renderApp(app);
  expect(screen.getByText('Notesort had to stop')).toBeOnTheScreen();
  access.mockRestore();
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(await screen.findByLabelText('New note')).toBeOnTheScreen();
  await settle(app);
});
