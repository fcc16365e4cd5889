import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { openNodeSql } from '../../cli/adapters/node-sql';
import { createTestCore } from '../testing/test-core';
import { daysLeft } from './retention';

const DAY_MS = 86_400_000;

test('deleted notes are listed by when they were deleted, in pages, and not searched', async () => {
  const { core, clock } = await createTestCore();
  const ids = await core.notes.captureMany(['note a', 'note b', 'note c', 'note kept']);
  for (const id of [ids[2], ids[0], ids[1]]) {
    clock.advance(1000);
    await core.notes.remove([id]);
  }
  const first = await core.trash.list({ limit: 2 });
  await core.trash.erase([ids[0]]);
  const second = await core.trash.list({ limit: 2, after: first.next });
  const texts = [...first.notes, ...second.notes].map(({ text }) => text);
  expect(texts).toEqual(['note b', 'note a', 'note c']);
  expect((await core.search.find('note')).notes).toMatchObject([{ text: 'note kept' }]);
});

test('Restore puts a note back where it was, with its tags', async () => {
  const { core, add, settle } = await createTestCore();
  const { id } = await add('old door code #home');
  await core.notes.setArchived([id], true);
  await core.notes.remove([id]);
  expect(await core.tags.list()).toEqual([]);

  await core.trash.restore([id]);
  expect(await settle(id)).toMatchObject({ shelf: 'archived', tags: [{ name: 'home' }] });
  expect((await core.trash.list()).notes).toEqual([]);
});

test('a note stays for 30 days; then only its id and time remain', async () => {
  const { core, add, clock, ports, restart } = await createTestCore();
  const { id } = await add('old door code');
  await core.notes.remove([id]);
  const deletedAt = clock.now().toISOString();
  expect(daysLeft(deletedAt, clock.now())).toBe(30);

  clock.advance(30 * DAY_MS - 1);
  const later = await restart();
  expect(await later.settle(id)).toMatchObject({ text: 'old door code' });
  expect(daysLeft(deletedAt, clock.now())).toBe(1);

  clock.advance(1);
  later.core.wake('foreground');
  expect(await later.settle(id)).toBeNull();
  expect(await ports.sql.query('SELECT * FROM tombstones', [])).toEqual([[id, 'note', deletedAt]]);
  expect(later.problems).toEqual([]);
});

test('a launch erases any number of expired notes', async () => {
  const { core, clock, restart } = await createTestCore();
  await core.notes.remove(await core.notes.captureMany(Array(450).fill('old')));
  await core.close();
  clock.advance(31 * DAY_MS);
  const later = await restart();
  await later.core.settled();
  expect((await later.core.notes.counts('deleted')).all).toBe(0);
});

test('Delete now and Empty never touch a note that is not deleted, nor its tags', async () => {
  const { core, add, settle, ports } = await createTestCore();
  const [kept, gone] = [await add('kept #shared'), await add('gone #shared #own')];
  await core.notes.remove([gone.id]);
  await core.trash.erase([kept.id]);
  await core.trash.empty();
  expect(await settle(kept.id)).toEqual(kept);
  expect(await settle(gone.id)).toBeNull();
  expect(await ports.sql.query('SELECT name FROM tags', [])).toEqual([['shared']]);
});

test('erasing removes a note’s photos, which deleting keeps', async () => {
  const { core, clock, ports } = await createTestCore();
  await ports.media.write('one.jpg', new Uint8Array([1]));
  const createdAt = clock.now().toISOString();
  const photo = { id: 'one', localPath: 'one.jpg', width: 1, height: 1, createdAt };
  const { id } = await core.notes.capture('receipt', { photos: [photo] });
  await core.notes.remove([id]);
  clock.advance(29 * DAY_MS);
  await core.settled();
  expect(await ports.media.list()).toEqual(['one.jpg']);

  await core.trash.erase([id]);
  await core.settled();
  expect(await ports.media.list()).toEqual([]);
});

test.each([0, 600])(
  'among %i notes, no erased word stays in the database’s files',
  async (others) => {
    const folder = mkdtempSync(join(tmpdir(), 'notesort-'));
    const sql = openNodeSql(join(folder, 'notes.db'));
    const { core, add } = await createTestCore({ sql, systemSorter: null });
    onTestFinished(async () => {
      await core.close();
      await sql.close();
      rmSync(folder, { recursive: true });
    });
    // No other note has these letters, and two of them survive the index's prefix compression.
    const secrets = ['ⴀⴁ', 'ⴄⴅ', 'ⴈⴉ'];
    const onDisk = () =>
      secrets.filter((secret) =>
        readdirSync(folder).some((name) => readFileSync(join(folder, name)).includes(secret)),
      );
    const fill = () =>
      core.notes.captureMany(
        Array.from({ length: others / 2 }, (_, at) => `kept note ${at * 7919}`),
      );

    await fill();
    const { id } = await add(`first draft ⴀⴁⴂ ${'padding '.repeat(2000)} ⴀⴁⴂ`);
    await core.notes.editText(id, 'door code ⴄⴅⴆ #ⴈⴉⴊ');
    await core.notes.finishEditing(id);
    await fill();
    await core.notes.remove([id]);
    await core.settled();
    expect(onDisk()).toEqual(expect.arrayContaining(secrets.slice(1)));

    await core.trash.erase([id]);
    await core.settled();
    expect(onDisk()).toEqual([]);
    expect((await core.search.find('kept', { limit: 5000 })).notes).toHaveLength(others);
  },
);
