import { jpegHeader } from '@notesort/core/testing/fake-image';
import { createTestCore } from '@notesort/core/testing/test-core';
import { File, Paths } from 'expo-file-system';

import { takeIntent, type SharedIntent } from './share-intent';
import { takeShare } from './take-share.android';

jest.mock('./share-intent');
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
// Only the decoder is a stand-in. It takes the size from the copy's header.
jest.mock('../photos/image-from-file', () => ({
  imageFromFile(uri: string) {
    const source = jest.requireActual('../photos/image-from-file').imageFromFile(uri, null);
    const { imageDimensionsFromData } = jest.requireActual('image-dimensions');
    const decode = async () => ({
      ...imageDimensionsFromData(await source.head(source.byteLength)),
      encode: async () => new Uint8Array(1),
      release() {},
    });
    return { ...source, decode };
  },
}));

const GALLERY = 'content://media/external/images/media/41';
const NESTED = 'content://com.example.photos/-1/1/content%3A%2F%2Fmedia%2Fexternal%2F42/ORIGINAL/7';

/** The width of the photo at each address that other apps are lending. */
const lent = new Map<string, number>();

beforeEach(() => {
  lent.set(GALLERY, 400).set(NESTED, 500);
  jest.spyOn(File.prototype, 'copy').mockImplementation(async function (this: File, to) {
    const width = lent.get(this.uri);
    (to as File).write(width ? jpegHeader({ width, height: 300 }) : 'half a file');
    if (!width) throw new Error('Permission Denial');
  });
});

async function phone() {
  const { core } = await createTestCore();
  async function receive(intent: SharedIntent) {
    jest.mocked(takeIntent).mockReturnValue(intent);
    const share = (await takeShare())!;
    return core.intake.receive(share, share.key);
  }
  return {
    receive,
    share: (...files: string[]) => receive({ type: 'image/*', text: '', files }),
    textOf: async (noteId: string) => (await core.notes.get(noteId))?.text,
    widths: async (noteId: string) =>
      (await core.photos.list({ noteId })).map(({ width }) => width),
  };
}

test('shared photos become one note, in order, and their copies are deleted', async () => {
  const { share, widths } = await phone();
  const { noteId, problems } = await share(NESTED, GALLERY);
  expect([await widths(noteId), problems, Paths.cache.list()]).toEqual([[500, 400], [], []]);
});

test('a photo that cannot be copied costs only itself, and leaves no part behind', async () => {
  const { share, widths } = await phone();
  lent.delete(NESTED);
  const { noteId, problems } = await share(NESTED, GALLERY);
  expect(problems.map(({ message }) => message)).toEqual([
    'A photo could not be read. Share it again.',
  ]);
  expect([await widths(noteId), Paths.cache.list()]).toEqual([[400], []]);
  await expect(share(NESTED)).rejects.toThrow('A photo could not be read');
});

test('a share that Android repeats after the loan has ended counts as saved', async () => {
  const { share } = await phone();
  const { noteId } = await share(GALLERY);
  lent.clear();
  expect(await share(GALLERY)).toEqual({ noteId, isNew: false, problems: [] });
});

test('more than ten photos are refused before any is copied', async () => {
  const { share } = await phone();
  await expect(share(...Array<string>(11).fill(GALLERY))).rejects.toThrow('10');
  expect(Paths.cache.list()).toEqual([]);
});

test('a caption and its photo become one note', async () => {
  const { receive, textOf, widths } = await phone();
  const { noteId } = await receive({ type: 'image/jpeg', text: 'Our view', files: [GALLERY] });
  expect([await textOf(noteId), await widths(noteId)]).toEqual(['Our view', [400]]);
});

describe('a text file', () => {
  const FILE = 'content://com.android.externalstorage.documents/document/primary%3Alist.txt';
  function lend(bytes: Uint8Array, type = 'text/plain'): SharedIntent {
    const file = new File(FILE);
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
    jest.spyOn(File.prototype, 'type', 'get').mockReturnValue(type);
    return { type: 'text/plain', text: '', files: [FILE] };
  }

  test.each(['utf8', 'utf16le'] as const)('in %s is saved after its caption', async (encoding) => {
    const { receive, textOf } = await phone();
    const intent = lend(Buffer.from('\ufeffCrème\nbrûlée', encoding));
    const { noteId } = await receive({ ...intent, text: 'From Zoë' });
    expect(await textOf(noteId)).toBe('From Zoë\nCrème\nbrûlée');
  });

  test.each([
    ['is too long', Buffer.alloc(100_000, 'a'), 'Use Import'],
    ['is not Unicode', Buffer.from('Café', 'latin1'), 'could not be read as text'],
    ['is blank', Buffer.from(' \n'), 'nothing to save'],
  ])('that %s says so', async (_, bytes, reason) => {
    const { receive } = await phone();
    await expect(receive(lend(bytes))).rejects.toThrow(reason);
  });

  test('is not what a browser’s picture of a shared page is', async () => {
    const { receive, textOf } = await phone();
    const picture = lend(jpegHeader({ width: 400, height: 300 }), 'image/jpeg');
    const { noteId } = await receive({ ...picture, text: 'https://example.org/post' });
    expect(await textOf(noteId)).toBe('https://example.org/post');
  });
});
