import type { MediaFiles } from '../media';

const bytes = (...values: number[]) => new Uint8Array(values);
const contents = async (media: MediaFiles, name: string) => {
  const read = await media.read(name);
  return read && [...read];
};

type Promised = [observe: (media: MediaFiles) => Promise<unknown>, expected: unknown];

/** What every adapter does with an empty folder. It needs no test runner, so a page can run it. */
export const MEDIA_CONTRACT: Record<string, Promised> = {
  'a new folder holds nothing': [
    async (media) => [await media.list(), await media.read('a.jpg'), await media.uri('a.jpg')],
    [[], null, null],
  ],
  'a file is read as it was written, and nothing else is left in the folder': [
    async (media) => {
      await media.write('a.jpg', bytes(9, 0, 255, 1, 9).subarray(1, 4));
      return [await contents(media, 'a.jpg'), await media.list()];
    },
    [[0, 255, 1], ['a.jpg']],
  ],
  'a second write replaces the whole file': [
    async (media) => {
      await media.write('a.jpg', bytes(1, 2, 3));
      await media.write('a.jpg', bytes(4));
      return contents(media, 'a.jpg');
    },
    [4],
  ],
  'files that are written at once each keep their bytes and an address of their own': [
    async (media) => {
      await Promise.all([media.write('a.jpg', bytes(1)), media.write('b.jpg', bytes(2))]);
      const uris = await Promise.all(['a.jpg', 'b.jpg', 'a.jpg'].map(media.uri));
      return [await contents(media, 'a.jpg'), await contents(media, 'b.jpg'), new Set(uris).size];
    },
    [[1], [2], 2],
  ],
  'a removed file is gone, and removing it again does nothing': [
    async (media) => {
      await media.write('a.jpg', bytes(1));
      await media.write('b.jpg', bytes(2));
      await media.uri('a.jpg');
      await media.remove('a.jpg');
      await media.remove('a.jpg');
      return [await media.list(), await media.read('a.jpg'), await media.uri('a.jpg')];
    },
    [['b.jpg'], null, null],
  ],
  'a name that is not a plain file name is refused': [
    async (media) => {
      const names = ['', '..', '../a.jpg', 'in/a.jpg', 'in\\a.jpg', '%2e%2e', 'a'.repeat(300)];
      const attempts = names.flatMap((name) => [
        media.write(name, bytes(1)),
        media.read(name),
        media.remove(name),
        media.uri(name),
      ]);
      const outcomes = await Promise.all(attempts.map((one) => one.then(String, (e) => e.code)));
      return [[...new Set(outcomes)], await media.list()];
    },
    [['bad-input'], []],
  ],
};
