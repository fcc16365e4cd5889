import { MAX_PHOTOS, TOO_MANY_PHOTOS, UserError, type ImageSource } from '@notesort/core';
import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';

import { imageFromFile } from '../photos/image-from-file';
import { takeIntent } from './share-intent';
import type { IncomingShare } from './take-share';

/** The core refuses it as it does a damaged photo, so that the rest of the share is saved. */
function unreadable(cause: unknown): ImageSource {
  const refuse = (): Promise<never> =>
    Promise.reject(
      new UserError('bad-input', 'A photo could not be read. Share it again.', { cause }),
    );
  return { name: null, byteLength: 0, head: refuse, decode: refuse, discard() {} };
}

/** The other app lends its file only for a while. */
async function copyOf(uri: string): Promise<ImageSource> {
  const copy = new File(Paths.cache, `shared-${randomUUID()}`);
  try {
    await new File(uri).copy(copy);
    return imageFromFile(copy.uri, null);
  } catch (cause) {
    if (copy.exists) copy.delete();
    return unreadable(cause);
  }
}

/** A browser may add a picture of the page to its address. That is no text file. */
function textFileAt(uri: string | undefined): IncomingShare['textFile'] {
  if (!uri) return undefined;
  const file = new File(uri);
  if (file.type?.startsWith('image/')) return undefined;
  return { byteLength: file.size, bytes: () => file.bytes() };
}

/** What was just shared, once. */
export async function takeShare(): Promise<IncomingShare | null> {
  const intent = takeIntent();
  if (!intent) return null;
  const { type, text } = intent;
  // A file: address would be opened with this app's rights, and could name one of its own files.
  const uris = intent.files.filter((uri) => uri.startsWith('content://'));
  const key = JSON.stringify([text, uris]);
  if (!type.startsWith('image/')) return { key, text, images: [], textFile: textFileAt(uris[0]) };
  if (uris.length > MAX_PHOTOS) throw new UserError('bad-input', TOO_MANY_PHOTOS);
  return { key, text, images: await Promise.all(uris.map(copyOf)) };
}
