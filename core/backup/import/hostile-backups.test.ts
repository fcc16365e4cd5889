import { expect, test } from 'vitest';
import { LIMITS } from '../limits';
import { createBackupApp, handWritten, zipOf } from '../testing/backup-app';

async function imported(fields: object) {
  const app = await createBackupApp();
  await app.bringIn(handWritten([fields]));
  return { app, note: (await app.list())[0]! };
}

test.each([
  ['url', { url: 'javascript:alert(1)' }],
  ['id', { id: "'; DROP TABLE notes; --" }],
  ['dueDate', { dueDate: '9999-12-31' }],
  ['repeat.anchor', { dueDate: '2027-01-06', repeat: { freq: 'daily', anchor: '0000-01-01' } }],
  ['repeat.interval', { dueDate: '2027-01-06', repeat: { freq: 'yearly', interval: 1000 } }],
])('a %s that the app could not work with is refused by name', async (field, fields) => {
  await expect(imported(fields)).rejects.toThrow(`note 1 has no valid “${field}”`);
});

test('a note that claims the user’s choice but has no category is sorted', async () => {
  const { app, note } = await imported({ text: 'buy milk', categorySource: 'user' });
  expect(await app.settle(note.id)).toMatchObject({ category: 'task', categorySource: 'model' });
});

test('a note from the end of time can still be edited, backed up and restored', async () => {
  const { app, note } = await imported({ updatedAt: '9999-12-31T23:59:59.999Z' });
  await app.core.notes.file([note.id], 'idea');
  expect(await app.bringIn(await app.exported())).toMatchObject({ unchanged: 1 });
});

test('a repeat ends with the calendar', async () => {
  const { app, note } = await imported({ dueDate: '2999-12-31', repeat: { freq: 'daily' } });
  await app.core.tasks.setDone(note.id, true);
  expect(await app.settle(note.id)).toMatchObject({ done: true, dueDate: '2999-12-31' });
});

test('a link’s title is cut to its limit', async () => {
  const { note } = await imported({ text: 'https://a.example', linkTitle: 'a'.repeat(5000) });
  expect(note.linkTitle).toHaveLength(1000);
});

test('front matter with aliases is refused', async () => {
  const file = '---\nnotesort: 1\na: &a [b, b]\ntags: [*a, *a]\n---\ntext';
  await expect((await createBackupApp()).bringIn(zipOf({ 'a.md': file }))).rejects.toThrow(
    'the front matter of a.md is damaged',
  );
});

test('a record whose fields would fill the memory is refused', async () => {
  const text = `{"version":1,"notes":[[${'{},'.repeat(LIMITS.parts / 2)}{}]]}`;
  await expect((await createBackupApp()).bringIn(text)).rejects.toThrow('too many fields');
});
