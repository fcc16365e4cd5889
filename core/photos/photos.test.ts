import fc from 'fast-check';
import { describe, expect, test, vi } from 'vitest';
import { mediaWriteError, thumbnailPathOf, type Photo } from '../index';
import { fakeImage, jpegHeader, pngHeader } from '../testing/fake-image';
import { createMemoryMedia } from '../testing/memory-media';
import { createTestCore } from '../testing/test-core';
import { fitWithin } from './prepare-image';

const images = (count: number) =>
  Array.from({ length: count }, (_, at) => fakeImage({ width: 100 + at, height: 100 }));
const widths = (photos: readonly Photo[]) => photos.map(({ width }) => width);

async function withNote() {
  const media = createMemoryMedia();
  const app = await createTestCore({ media });
  const note = await app.add('the receipt');
  const place = { noteId: note.id };
  const stored = (name: string) => new TextDecoder().decode(media.files.get(name));
  return { ...app, media, note, place, stored, held: () => app.core.photos.list(place) };
}

describe('adding', () => {
  test('a photo is stored at 2048 px with a small copy, under a relative path', async () => {
    const { core, clock, note, place, stored, settle } = await withNote();
    clock.advance(1000);
    const image = fakeImage({ width: 3000, height: 4000 });
    expect(await core.photos.add(place, [image])).toEqual([]);

    const { photos, updatedAt } = await settle(note.id);
    const { id, localPath } = photos[0]!;
    const createdAt = clock.now().toISOString();
    expect(photos).toEqual([{ id, localPath: `${id}.jpg`, width: 1536, height: 2048, createdAt }]);
    expect(stored(localPath)).toBe('jpeg 1536x2048');
    expect(stored(thumbnailPathOf(localPath))).toBe('jpeg 360x480');
    expect(updatedAt).toBe(createdAt);
    expect(image.calls).toEqual(['head', 'decode', 'release', 'discard']);
  });

  test('a small screenshot is drawn anew at its own size, and stays a PNG', async () => {
    const { core, place, stored, held } = await withNote();
    const size = { width: 300, height: 200 };
    await core.photos.add(place, [fakeImage(size, { file: pngHeader(size) })]);
    const { localPath } = (await held())[0]!;
    expect([localPath.slice(-4), stored(localPath)]).toEqual(['.png', 'png 300x200']);
  });

  test('any size keeps its shape, is never enlarged, and has no side over 2048 or under 1', () => {
    const side = fc.integer({ min: 1, max: 65_535 });
    fc.assert(
      fc.property(side, side, (width, height) => {
        const fitted = fitWithin({ width, height }, 2048);
        const [long, short] = [Math.max(width, height), Math.min(width, height)];
        const fittedShort = Math.min(fitted.width, fitted.height);
        expect(Math.max(fitted.width, fitted.height)).toBe(Math.min(2048, long));
        expect(Math.abs(fittedShort - (short * Math.min(2048, long)) / long)).toBeLessThan(1);
        expect(fittedShort).toBeGreaterThan(0);
      }),
      { seed: 1 },
    );
  });

  test('an eleventh photo is refused unread, also when two batches arrive at once', async () => {
    const { core, place, media, held } = await withNote();
    const all = images(11);
    const [first, second] = await Promise.all([
      core.photos.add(place, all.slice(0, 6)),
      core.photos.add(place, all.slice(6)),
    ]);
    expect([...first, ...second]).toMatchObject([{ message: 'A note can have up to 10 photos.' }]);
    expect(widths(await held())).toEqual([100, 101, 102, 103, 104, 105, 106, 107, 108, 109]);
    expect([all[10]!.calls, media.files.size]).toEqual([['discard'], 20]);
  });

  test('a JPEG with a megabyte of other data before its size is read', async () => {
    const { core, place } = await withNote();
    const size = { width: 40, height: 30 };
    expect(await core.photos.add(place, [fakeImage(size, { file: jpegHeader(size, 16) })])).toEqual(
      [],
    );
  });

  test.each([
    ['an empty file', { file: new Uint8Array() }, 'is damaged, or is not a JPEG'],
    [
      'text',
      { file: new TextEncoder().encode('<svg width="9"/>') },
      'is damaged, or is not a JPEG',
    ],
    ['no pixels', { file: pngHeader({ width: 0, height: 5 }) }, 'is damaged'],
    ['too many pixels', { file: pngHeader({ width: 9e4, height: 9e4 }) }, 'up to 70 megapixels'],
    ['too many bytes', { byteLength: 50_000_001 }, 'up to 50 MB'],
  ])('%s is refused without decoding, and the next image is added', async (_, faults, words) => {
    const { core, place, held } = await withNote();
    const bad = fakeImage(undefined, { name: 'bad.jpg', ...faults });
    const problems = await core.photos.add(place, [bad, fakeImage()]);
    expect(problems.map(String)).toEqual([expect.stringMatching(`“bad.jpg” .*${words}`)]);
    expect(bad.calls.filter((call) => call !== 'head')).toEqual(['discard']);
    expect(await held()).toHaveLength(1);
  });

  test('damage that only the decoder finds leaves the note as it was', async () => {
    const { core, place, note, media, settle } = await withNote();
    const decode = () => Promise.reject(new Error('premature end of data'));
    const [problem] = await core.photos.add(place, [fakeImage(undefined, { name: null, decode })]);
    expect(problem?.message).toMatch(/^The photo is damaged/);
    expect([await settle(note.id), media.files.size]).toEqual([note, 0]);
  });

  test('a full disk says so, and leaves neither a row nor a file', async () => {
    const { core, place, media, held } = await withNote();
    const write = media.write;
    vi.spyOn(media, 'write')
      .mockImplementationOnce(write)
      .mockRejectedValueOnce(mediaWriteError('no space'));
    const [problem] = await core.photos.add(place, [fakeImage()]);
    expect(problem?.message).toContain('Storage may be full');
    expect([await held(), media.files.size]).toEqual([[], 0]);
  });

  test.each([0, 1])(
    'a crash after %i of its files leaves no photo without one',
    async (written) => {
      const { core, place, media, restart } = await withNote();
      const write = media.write;
      await new Promise<void>((crash) => {
        media.write = (name, bytes) =>
          media.files.size < written ? write(name, bytes) : new Promise(() => crash());
        void core.photos.add(place, [fakeImage()]);
      });
      expect(await (await restart()).core.photos.list(place)).toEqual([]);
    },
  );
});

describe('the capture field', () => {
  test('its photos survive a restart, and become a note with no words', async () => {
    const before = await createTestCore();
    await before.core.photos.add('draft', images(2));
    const { core, settle } = await before.restart();
    expect(widths(await core.photos.list('draft'))).toEqual([100, 101]);

    const note = await settle((await core.notes.capture('', { photos: 'draft' })).id);
    expect(note).toMatchObject({ text: '', category: 'unclassified', classifyState: 'done' });
    expect([widths(note.photos), await core.photos.list('draft')]).toEqual([[100, 101], []]);
    await expect(core.notes.capture('', { photos: 'draft' })).rejects.toThrow('Write something');
  });

  test('its photos stay through a failed save, and through a note saved from elsewhere', async () => {
    const { core } = await createTestCore();
    await core.photos.add('draft', images(1));
    await expect(core.notes.capture('x'.repeat(20_001), { photos: 'draft' })).rejects.toThrow();
    expect((await core.notes.capture('from the command line')).photos).toEqual([]);
    expect(await core.photos.list('draft')).toHaveLength(1);
  });

  test('a save can wait for photos that are still being made ready', async () => {
    const { core } = await createTestCore();
    void core.photos.add('draft', images(11));
    await core.photos.added();
    expect((await core.notes.capture('trip', { photos: 'draft' })).photos).toHaveLength(10);
  });
});

describe('removing', () => {
  test.each(['note', 'draft'])(
    'undo puts a photo of a %s back in its place, once',
    async (kind) => {
      const app = await withNote();
      const [{ photos }, place] = [app.core, kind === 'note' ? app.place : ('draft' as const)];
      await photos.add(place, images(3));
      const before = await photos.list(place);
      const undo = await photos.remove(place, before[1]!.id);
      expect(widths(await photos.list(place))).toEqual([100, 102]);
      await undo();
      await undo();
      expect(await photos.list(place)).toEqual(before);
    },
  );

  test('undo does not make an eleventh photo', async () => {
    const { core, place, held } = await withNote();
    await core.photos.add(place, images(10));
    const undo = await core.photos.remove(place, (await held())[0]!.id);
    await core.photos.add(place, images(1));
    await expect(undo()).rejects.toThrow('up to 10 photos');
  });

  test('a note is never left with neither words nor a photo', async () => {
    const { core, settle } = await createTestCore();
    await core.photos.add('draft', images(1));
    const { id, photos } = await core.notes.capture('', { photos: 'draft' });
    const remove = () => core.photos.remove({ noteId: id }, photos[0]!.id);
    await expect(remove()).rejects.toThrow('This photo is all that the note has');

    await core.notes.editText(id, 'words');
    await remove();
    await core.notes.editText(id, '');
    expect(await settle(id)).toMatchObject({ text: 'words', photos: [] });
  });
});
