import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';

import { capture, renderApp, settle } from '../testing/render-app';

async function appWith(text: string) {
  const app = await renderApp();
  capture(text);
  await settle(app);

  /** Chooses from the menu of actions that VoiceOver and TalkBack offer for the card. */
  async function choose(label: string) {
    const card = screen.getByRole('button', { name: text });
    const offered: { name: string; label: string }[] = card.props.accessibilityActions;
    const actionName = offered.find((action) => action.label === label)?.name;
    fireEvent(card, 'accessibilityAction', { nativeEvent: { actionName } });
    await settle(app);
  }
  return { ...app, choose };
}

test.each([
  ['Archive', 'archived'],
  ['Delete', 'deleted'],
] as const)('%s is among a card’s actions, in place of its swipe', async (label, shelf) => {
  const { core, choose } = await appWith('buy milk');
  await choose(label);
  expect((await core.notes.counts(shelf)).all).toBe(1);
});

test('Select is among a card’s actions, and leaves only its checkbox to be read', async () => {
  const { choose } = await appWith('buy milk');
  await choose('Select');
  expect(
    screen.getByRole('checkbox', { name: 'Select buy milk', checked: true }),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'buy milk' })).toBeNull();
});

test('a capture is announced with its category', async () => {
  await appWith('buy milk');
  const category = screen.getByRole('button', { name: /^Category/ }).props.accessibilityLabel;
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    category.replace('Category:', 'Saved as'),
  );
});

test('with a screen reader on, Undo is still there after ten seconds', async () => {
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(true);
  const app = await appWith('buy milk');
  await app.choose('Archive');
  await settle(app);
  await act(() => jest.advanceTimersByTimeAsync(10_000));
  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
});
