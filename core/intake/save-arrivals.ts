import { sql } from 'drizzle-orm';
import type { MediaPort } from '../media';
import { hashtagsOf } from '../model/hashtags';
import type { NoteFields } from '../model/note';
import type { Photo } from '../model/photo';
import { UserError } from '../model/user-error';
import type { ImageSource } from '../photos';
import { photoPath, writePhotoFiles } from '../photos/photo-files';
import { prepareImage } from '../photos/prepare-image';
import type { Context } from '../store/context';
import { listOf } from '../store/read-notes';
import { photos } from '../store/schema';
import type { Db } from '../store/store';
import { insertNotes } from '../store/write-notes';
import { attachTags } from '../tags/attach-tags';

/** A note from outside the app, whose photos' files are stored already. */
export interface Arrival {
  readonly note: NoteFields;
  readonly photos: readonly Photo[];
}

/** Which of these notes are here, or were until they were erased. */
export async function knownIds(db: Db, ids: readonly string[]): Promise<Set<string>> {
  const rows = await db.values<[string]>(sql`
    SELECT id FROM notes WHERE id IN ${listOf(ids)}
    UNION SELECT id FROM tombstones WHERE id IN ${listOf(ids)}`);
  return new Set(rows.flat());
}

/** Stores the files of a note's nth photo, or says why the image was refused. */
export async function storePhoto(
  { newId, media }: Context & MediaPort,
  source: ImageSource,
  note: NoteFields,
  position: number,
): Promise<Photo | UserError> {
  const image = await prepareImage(source).catch((refusal: UserError) => refusal);
  if (image instanceof UserError) return image;
  const id = newId();
  const localPath = photoPath(id, image.format);
  await writePhotoFiles(media, localPath, image);
  const createdAt = new Date(Date.parse(note.createdAt) + position).toISOString();
  return { id, localPath, width: image.width, height: image.height, createdAt };
}

/** One transaction. It leaves the capture field's draft alone. */
export function saveArrivals(context: Context, arrivals: readonly Arrival[]): Promise<void> {
  return context.store.write(async (tx) => {
    const notes = arrivals.map(({ note }) => note);
    await insertNotes(tx, notes);
    const tags = notes.flatMap((note) =>
      hashtagsOf(note.text).map((name) => ({ noteId: note.id, name })),
    );
    await attachTags(tx, context, tags);
    for (const { note, photos: own } of arrivals) {
      for (const photo of own) await tx.insert(photos).values({ ...photo, noteId: note.id });
    }
  });
}
