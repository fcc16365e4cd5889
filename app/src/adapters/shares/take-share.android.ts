import { MAX_PHOTOS, TOO_MANY_PHOTOS, UserError, type ImageSource } from '@notesort/core';
import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';

import { imageFromFile } from '../photos/image-from-file';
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

/** What was just shared, once. It is read as given, since resolving it would visit its link. */
export async function takeShare(): Promise<IncomingShare | null> {
  const payloads = getSharedPayloads();
  clearSharedPayloads();
  if (payloads.length === 0) return null;
  const valuesOf = (...types: string[]): string[] =>
    payloads.flatMap(({ shareType = '', value }) =>
      value && types.includes(shareType) ? value : [],
    );
  // A file: address would be opened with this app's rights, and could name one of its own files.
  const uris = valuesOf('image').filter((uri) => uri.startsWith('content://'));
  if (uris.length > MAX_PHOTOS) throw new UserError('bad-input', TOO_MANY_PHOTOS);
  const text = valuesOf('text', 'url').join('\n');
  return { key: JSON.stringify([text, uris]), text, images: await Promise.all(uris.map(copyOf)) };
}
