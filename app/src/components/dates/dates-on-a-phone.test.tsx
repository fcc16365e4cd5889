import { fireEvent, screen } from 'expo-router/testing-library';

import { capture, renderApp, settle } from '../../testing/render-app';

// It is Wednesday 6 January 2027, 10:00.

async function datesApp() {
  const app = await renderApp();
  async function after(action: () => void) {
    action();
    await settle(app);
    await settle(app);
  }
  return {
    after,
    press: (name: RegExp) => after(() => fireEvent.press(screen.getByRole('button', { name }))),
    notes: async () => (await app.core.notes.list()).notes,
  };
}

test('the chip shows the date being typed, and a tap saves the note without it', async () => {
  const { after, press, notes } = await datesApp();
  await after(() => fireEvent.changeText(screen.getByLabelText('New note'), 'call Sam tmrw 9a'));
  await press(/^Due Tomorrow/);
  await after(() => fireEvent(screen.getByLabelText('New note'), 'submitEditing'));
  expect(await notes()).toMatchObject([{ category: 'task', dueDate: null }]);

  await after(() => capture('call Jo tmrw 9a'));
  expect((await notes())[0]).toMatchObject({ dueDate: '2027-01-07', dueTime: '09:00' });
});

test('one tap on a card takes the date that a waiting note suggests', async () => {
  const { after, press, notes } = await datesApp();
  await after(() => capture('waiting for the sofa, due fri'));
  await press(/^Make it a task due Fri/);
  expect(await notes()).toMatchObject([{ category: 'task', dueDate: '2027-01-08' }]);
});
