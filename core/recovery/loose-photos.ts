import { imageDimensionsFromData } from 'image-dimensions';
import type { Work } from '../backup/work';
import type { MediaPort } from '../media';
import { LINK_PICTURE_PREFIX, MAX_PHOTOS, originalPathOf } from '../model/photo';
import { newNote } from '../notes/new-note';
import { draftHolder } from '../photos/photo-holder';
import type { Context } from '../store/context';
import { photos } from '../store/schema';
import type { Db } from '../store/store';
import { insertNotes } from '../store/write-notes';
import { localNow } from '../time/clock';

export const LOOSE_PHOTOS_TEXT = 'Recovered photos';

/**
 * Puts the photos whose notes were lost into new notes, and gives their number. Left alone they
 * would be cleaned up, as files that nothing names.
 */
export async function keepLoosePhotos(
  tx: Db,
  { media, clock, newId }: MediaPort & Pick<Context, 'clock' | 'newId'>,
  work: Work,
): Promise<number> {
  const named = [
    ...(await tx.select({ localPath: photos.localPath }).from(photos)),
    ...(await draftHolder.list(tx)),
  ];
  const used = new Set(named.map(({ localPath }) => localPath));
  const loose = (await media.list())
    .filter((name) => /^[a-z0-9][\w-]*\.(?:jpg|png)$/i.test(name) && !used.has(name))
    .filter((name) => originalPathOf(name) === name && !name.startsWith(LINK_PICTURE_PREFIX));
  const createdAt = clock.now().toISOString();
  let [noteId, kept] = ['', 0];
  for (const localPath of loose.sort()) {
    await work.advance(0);
    const bytes = await media.read(localPath);
    const size = bytes && imageDimensionsFromData(bytes);
    if (!size) continue;
    if (kept++ % MAX_PHOTOS === 0) {
      noteId = newId();
      await insertNotes(tx, [newNote(noteId, LOOSE_PHOTOS_TEXT, createdAt, localNow(clock))]);
    }
    const { width, height } = size;
    await tx.insert(photos).values({ id: newId(), noteId, localPath, width, height, createdAt });
  }
  return kept;
}
