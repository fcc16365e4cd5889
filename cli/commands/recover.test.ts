import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import { expect, test } from 'vitest';
import { firstDatabase, leavesOf, spoilPages } from '../../core/testing/damage';
import { newDevice } from '../testing/notesort';

test('damage met in a write names the backup, and recover brings back what came after it', async () => {
  const { data, run, json } = newDevice();
  await json(['--now', '2027-01-06T10:00', 'add', 'buy milk']);
  await json(['--now', '2027-01-06T11:00', 'add', 'call the bank']);
  const file = join(data, 'notes.db');
  spoilPages(file, leavesOf(file, 'notes_by_change'));
  const damaged = firstDatabase(data);

  const refused = await run(['add', 'not saved']);
  expect([refused.status, refused.stdout]).toEqual([1, '']);
  expect(refused.stderr).toMatch(/^.*damaged.*notesort recover.*2027-01-06 10:00 \(1 note\).*\n$/);

  const { stdout, status } = await run(['recover']);
  expect(stdout).toContain('2 notes recovered. Every note could still be read.');
  expect([status, stdout.includes(file), firstDatabase(data)]).toEqual([0, true, damaged]);
  await json(['add', 'buy bread']);
  expect(await json(['search', 'b'])).toHaveLength(3);
  expect(await json(['recover'])).toEqual([{ damaged: false }]);
});

test('a file that is no database is kept, and with no backup recover starts afresh', async () => {
  const { data, run, json } = newDevice();
  const [file, junk] = [join(data, 'notes.db'), 'not a database '.repeat(100)];
  writeFileSync(file, junk);
  const { stderr, status } = await run(['add', 'buy milk']);
  expect([status, stderr]).toEqual([1, expect.stringMatching(/damaged.*no automatic backup/)]);
  expect(await json(['recover'])).toMatchObject([{ notes: 0, complete: false, backup: null }]);
  expect(await json(['add', 'buy milk'])).toHaveLength(1);
  expect(readFileSync(file, 'utf8')).toBe(junk);
});

test.each([
  ['is newer', 'PRAGMA user_version = 99', /Update the app/],
  ['fails to migrate', 'CREATE TABLE photos (mine)', /already exists/],
])('a database that %s is not damaged, and recover leaves it', async (_, script, message) => {
  const { data, run } = newDevice();
  new Database(join(data, 'notes.db')).exec(script).close();
  const { stderr } = await run(['list']);
  expect([message.test(stderr), /damaged/.test(stderr)]).toEqual([true, false]);
  await run(['recover']);
  expect(readdirSync(data).filter((name) => name.endsWith('.db'))).toEqual(['notes.db']);
});
