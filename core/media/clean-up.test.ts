import { expect, test, vi } from 'vitest';
import { fakeImage } from '../testing/fake-image';
import { createMemoryMedia } from '../testing/memory-media';
import { createTestCore } from '../testing/test-core';

const MINUTE = 60_000;
const WEEK = 7 * 24 * 60 * MINUTE;
const BYTES = new Uint8Array([1]);

async function withPhoto() {
  const media = createMemoryMedia();
  const app = await createTestCore({ media });
  const { core, clock, ports } = app;
  const { id } = await app.add('the receipt');
  const place = { noteId: id };
  await core.photos.add(place, [fakeImage()]);
  const photo = (await core.photos.list(place))[0]!;
  return {
    ...app,
    media,
    place,
    photo,
    async wait(...spans: number[]) {
      for (const span of spans) {
        await core.settled();
        clock.advance(span);
      }
      await core.settled();
      return [...media.files.keys()].filter((name) => !name.includes(photo.id));
    },
    photoFiles: () => [...media.files.keys()].filter((name) => name.includes(photo.id)).length,
    /** Changes the note's row as another capability would. */
    async change(statement: string) {
      await core.settled();
      await ports.sql.query(`${statement} WHERE id = ?`, [id]);
      core.wake('foreground');
    },
  };
}

test('a removed photo’s files outlast its undo, then go, and a late undo is refused', async () => {
  const { core, place, photo, wait, photoFiles } = await withPhoto();
  const undo = await core.photos.remove(place, photo.id);
  await wait(9 * MINUTE);
  expect(photoFiles()).toBe(2);
  await wait(MINUTE);
  expect(photoFiles()).toBe(0);
  await expect(undo()).rejects.toThrow('no longer on this device');
  expect(await core.photos.list(place)).toEqual([]);
});

test('a photo that undo brought back keeps its files, and a second removal starts afresh', async () => {
  const { core, place, photo, wait, photoFiles } = await withPhoto();
  const undo = await core.photos.remove(place, photo.id);
  await wait(9 * MINUTE);
  await undo();
  const undoAgain = await core.photos.remove(place, photo.id);
  await wait(2 * MINUTE);
  await undoAgain();
  await wait(WEEK, WEEK, WEEK);
  expect(photoFiles()).toBe(2);
});

test('a deleted note keeps its files until it is erased, and then loses them at once', async () => {
  const { core, media, place, wait, change } = await withPhoto();
  await media.write('cover.jpg', BYTES);
  await change(`UPDATE notes SET linkThumbPath = 'cover.jpg'`);
  await core.notes.remove([place.noteId]);
  await wait(MINUTE, WEEK, WEEK, WEEK);
  expect(media.files.size).toBe(3);
  await change('DELETE FROM notes');
  await wait();
  expect(media.files.size).toBe(0);
});

test('a link’s thumbnail goes when another takes its place', async () => {
  const { media, wait, change } = await withPhoto();
  for (const name of ['old.jpg', 'new.jpg']) {
    await media.write(name, BYTES);
    await change(`UPDATE notes SET linkThumbPath = '${name}'`);
  }
  expect(await wait(10 * MINUTE)).toEqual(['new.jpg']);
});

test('photos in the capture field stay for as long as they wait there', async () => {
  const { core, wait } = await withPhoto();
  await core.photos.add('draft', [fakeImage()]);
  expect(await wait(MINUTE, WEEK, WEEK)).toHaveLength(2);
  await core.photos.remove('draft', (await core.photos.list('draft'))[0]!.id);
  expect(await wait(10 * MINUTE)).toEqual([]);
});

test('files that a crash left are removed a week after they are found, however many', async () => {
  const { media, wait, photoFiles } = await withPhoto();
  for (let at = 0; at < 1200; at++) await media.write(`${at}.jpg.part`, BYTES);
  media.files.set('.DS_Store', BYTES);
  expect(await wait(MINUTE, WEEK - MINUTE)).toHaveLength(1201);
  expect([await wait(MINUTE), photoFiles()]).toEqual([['.DS_Store'], 2]);
});

test('a file that was found before its row was saved is kept', async () => {
  const { core, media, photo, wait } = await withPhoto();
  await media.write('slow.jpg', BYTES);
  await wait(MINUTE, MINUTE);
  await core.notes.capture('', { photos: [{ ...photo, id: 'slow', localPath: 'slow.jpg' }] });
  expect(await wait(WEEK, WEEK)).toEqual(['slow.jpg']);
});

test('a removal that the app was closed on is finished later, and launch lists no files', async () => {
  const { core, clock, media, place, photo, restart, photoFiles } = await withPhoto();
  const list = vi.spyOn(media, 'list');
  await core.photos.remove(place, photo.id);
  await core.settled();
  await core.close();
  clock.advance(WEEK);
  await (await restart()).core.settled();
  expect([photoFiles(), list.mock.calls.length]).toEqual([0, 0]);
});

test('clean-up finds its rows by index, never by reading all notes or photos', async () => {
  const { core, ports, place, photo, restart, wait } = await withPhoto();
  await core.photos.remove(place, photo.id);
  const query = vi.spyOn(ports.sql, 'query');
  const relaunched = await restart();
  await relaunched.core.settled();
  await wait(10 * MINUTE);
  await relaunched.core.settled();
  const checks = query.mock.calls.filter(([statement]) => statement.includes('linkThumbPath IN'));
  const [statement, params] = checks[0]!;
  const plan = (await ports.sql.query(`EXPLAIN QUERY PLAN ${statement}`, params)).join('\n');
  expect(plan).toMatch(/photos_by_path[^]*notes_by_thumb/);
  expect(plan).not.toMatch(/SCAN (notes|photos)/);
});
