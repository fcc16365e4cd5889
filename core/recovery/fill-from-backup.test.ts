import { expect, test } from 'vitest';
import type { Core } from '../index';
import { leavesOf, spoilPages } from '../testing/damage';
import { all, device, texts } from '../testing/damaged-device';
import { fakeImage } from '../testing/fake-image';
import { edit, sync } from '../testing/sync-devices';
import { createTestCore } from '../testing/test-core';

test('a hole among the notes puts no removed tag, photo or tick back on the others', async () => {
  let noteId = '';
  const { file, use, recovery } = await device(async (core) => {
    await core.photos.add('draft', [fakeImage()]);
    noteId = (await core.notes.capture('water the fern #home', { photos: 'draft' })).id;
    await core.notes.file([noteId], 'task');
    const dueDate = core.tasks.today();
    const repeat = { freq: 'daily', weekdays: [], interval: 1, anchor: dueDate } as const;
    await core.tasks.setDue(noteId, { dueDate, dueTime: null, repeat });
    await core.tasks.setDone(noteId, true);
  });
  const state = async (core: Core) => {
    const { tags, photos } = (await core.notes.get(noteId))!;
    return { tags, photos, ticks: await core.tasks.recordOf(noteId) };
  };
  const before = await use(async (core) => {
    const { tags, photos } = await state(core);
    await core.tags.remove(noteId, tags[0].id);
    await core.photos.remove({ noteId }, photos[0].id);
    await core.tasks.untick(noteId, core.tasks.today());
    return state(core);
  });
  spoilPages(file, leavesOf(file, 'notes').slice(0, 1));
  expect(await recovery.recover()).toMatchObject({ notes: 231, complete: false });
  expect(await use(state)).toEqual(before);
});

test('a note from the backup gets no photo whose file has gone since', async () => {
  const { file, use, ports, recovery } = await device(async (core) => {
    await core.photos.add('draft', [fakeImage()]);
    await core.notes.capture('receipt', { photos: 'draft' });
  });
  for (const name of await ports.media.list()) await ports.media.remove(name);
  spoilPages(file, [1]);
  await recovery.recover();
  expect((await use(all)).flatMap(({ photos }) => photos)).toEqual([]);
});

test('erased notes stay so when the list of them is damaged, but not its index', async () => {
  const { file, use, ids, recovery } = await device();
  const before = await use(async (core) => {
    await core.notes.remove(ids.slice(0, 5));
    await core.trash.erase(ids.slice(0, 5));
    return texts(core);
  });
  spoilPages(file, leavesOf(file, 'tombstones'));
  await recovery.recover();
  expect(await use(texts)).toEqual(before);
});

test('text that sync merged into a note is not taken for garbled', async () => {
  const { file, use, ids, remote, ports, recovery } = await device();
  const clock = { ...ports.clock, after: () => () => {} };
  const tablet = await createTestCore({ icloud: () => remote, clock });
  await use((core) => core.sync.turnOn({ kind: 'icloud' }).then(core.sync.syncNow));
  await tablet.core.sync.turnOn({ kind: 'icloud' });
  await sync(tablet);
  await edit(tablet, ids[0], 'rewritten on the tablet');
  await sync(tablet);
  await tablet.core.close();

  await ports.clock.advance(86_400_000);
  await use(async (core) => {
    await core.notes.setPinned([ids[0]], true);
    await core.backup.backUpIfDue();
    await core.sync.syncNow();
  });
  spoilPages(file, leavesOf(file, 'notes_by_age'));
  await recovery.recover();
  expect(await use(texts)).toContain('rewritten on the tablet');
});
