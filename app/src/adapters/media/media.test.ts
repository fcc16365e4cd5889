import { MEDIA_CONTRACT } from '@notesort/core/testing/media-contract';
import { Directory, File, Paths } from 'expo-file-system';

import { media } from './media';

// The file system underneath is the in-memory one that expo-file-system ships for tests.
afterEach(() => {
  jest.restoreAllMocks();
  const folder = new Directory(Paths.document, 'media');
  if (folder.exists) folder.delete();
});

test.each(Object.entries(MEDIA_CONTRACT))('%s', async (_, [observe, expected]) => {
  expect(await observe(media)).toEqual(expected);
});

test('files are in the documents folder, which the system backs up', async () => {
  await media.write('a.jpg', new Uint8Array(1));
  expect(await media.uri('a.jpg')).toBe(`${Paths.document.uri}media/a.jpg`);
});

test('a write that stops halfway says so and leaves nothing', async () => {
  const write = File.prototype.write;
  jest.spyOn(File.prototype, 'write').mockImplementation(function (this: File) {
    write.call(this, new Uint8Array(4));
    throw new Error('No space left on device');
  });
  await expect(media.write('a.jpg', new Uint8Array(9))).rejects.toThrow('Storage may be full');
  expect(await media.list()).toEqual([]);
});
