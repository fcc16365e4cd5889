import { createTestCore } from '@notesort/core/testing/test-core';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { startCore } from '../boot/start-core';

type TestCore = Awaited<ReturnType<typeof createTestCore>>;

/** The whole app, routes and all, on a real core with an in-memory database and a fake clock. */
export async function renderApp(given?: TestCore, initialUrl = '/') {
  const testCore = given ?? (await createTestCore());
  jest.mocked(startCore).mockResolvedValue(testCore.core);
  renderRouter('src/app', { initialUrl });
  await screen.findAllByRole('heading');
  await settle(testCore);
  return testCore;
}

/** Lets the core's jobs finish, and the screens draw what they changed. */
export async function settle({ core }: TestCore) {
  await act(async () => {
    await jest.advanceTimersByTimeAsync(0);
    await core.settled();
    await jest.advanceTimersByTimeAsync(500);
  });
}

export function capture(text: string) {
  fireEvent.changeText(screen.getByLabelText('New note'), text);
  fireEvent(screen.getByLabelText('New note'), 'submitEditing');
}

export function openTab(name: string) {
  fireEvent.press(screen.getByRole(Platform.OS === 'ios' ? 'button' : 'tab', { name }));
}
