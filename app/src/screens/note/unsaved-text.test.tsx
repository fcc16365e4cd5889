import { createTestCore } from '@notesort/core/testing/test-core';
import { fireEvent, screen } from 'expo-router/testing-library';

import { renderApp, settle } from '../../testing/render-app';

const LONG = 'words '.repeat(4000);

async function editorWith(typed: string) {
  const app = await createTestCore();
  const { id } = await app.add('list');
  await renderApp(app, `/note/${id}`);
  fireEvent.changeText(screen.getByLabelText('Note text'), typed);
  await settle(app);
  async function after(step: unknown) {
    await step;
    await settle(app);
    await settle(app);
    return (await app.core.notes.list()).notes.map(({ text }) => text);
  }
  return { core: app.core, id, after };
}

test('text too long to save is kept when another device deletes its note', async () => {
  const { core, id, after } = await editorWith(LONG);
  expect((await after(core.notes.remove([id]))).reverse().join('')).toBe(LONG);
  expect(screen.getByText('Unsaved text kept as 2 notes')).toBeOnTheScreen();
});

test('it goes to the capture field if it cannot be saved even so', async () => {
  const { core, id, after } = await editorWith(LONG);
  jest.spyOn(core.notes, 'captureMany').mockRejectedValue(new Error('full'));
  await after(core.notes.remove([id]));
  expect(screen.getByLabelText('New note')).toHaveDisplayValue(LONG);
});

test('text that the user gives up is not kept', async () => {
  const { after } = await editorWith(LONG);
  await after(fireEvent.press(screen.getByRole('button', { name: 'Back' })));
  const leave = screen.getByRole('button', { name: 'Leave without them' });
  expect(await after(fireEvent.press(leave))).toEqual(['list']);
});
