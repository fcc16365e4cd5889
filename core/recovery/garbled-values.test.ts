import Database from 'better-sqlite3';
import { expect, test } from 'vitest';
import type { Core } from '../index';
import { all, device, texts } from '../testing/damaged-device';

/** Changes a value as a bad disk would, with every page still in order. */
function garble(file: string, statement: string) {
  const database = new Database(file);
  expect(database.prepare(statement).run().changes).toBeGreaterThan(0);
  database.close();
}

test.each([
  ['a note', `UPDATE notes SET guesses = '["ta' || x'a5a5' WHERE text = 'new 7 #tag1'`, all],
  ['a value of another type', `UPDATE notes SET url = x'a5a5' WHERE text = 'new 7 #tag1'`, all],
  [
    'the settings',
    `UPDATE device_values SET value = '{"the' WHERE key = 'settings'`,
    (core: Core) => core.settings.get(),
  ],
])('garbled bytes in %s are damage, and a recovery keeps every text', async (_, spoil, read) => {
  const { file, use, recovery } = await device((core) => core.settings.update({ theme: 'blue' }));
  const before = await use(texts);
  expect(await recovery.isDamaged()).toBe(false);
  garble(file, spoil);
  await expect(use<unknown>(read)).rejects.toMatchObject({ code: 'database-unreadable' });
  expect(await recovery.isDamaged()).toBe(true);
  await recovery.recover();
  await use<unknown>(read);
  expect(await use(texts)).toEqual(before);
});

test('a garbled field is taken from the backup, if the note has not changed since', async () => {
  const { file, use, ids, recovery } = await device(async (core) => {
    await core.notes.file([(await all(core))[199].id], 'task');
  });
  garble(file, `UPDATE notes SET category = 'tXsk' WHERE category = 'task'`);
  expect(await recovery.isDamaged()).toBe(true);
  expect(await recovery.recover()).toMatchObject({ notes: 230, fromBackup: 1 });
  expect(await use((core) => core.notes.get(ids[0]))).toMatchObject({ category: 'task' });
});
