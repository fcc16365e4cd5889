import type { MediaPort } from '../media';
import { derivedId } from '../model/derived-id';
import { textProblem } from '../model/note-text';
import { MAX_PHOTOS, TOO_MANY_PHOTOS, type Photo } from '../model/photo';
import { UserError } from '../model/user-error';
import { addNotes } from '../notes/add-notes';
import type { Context } from '../store/context';
import { notesById } from '../store/read-notes';
import { knownIds } from './known-ids';
import { readTextFile } from './read-text-file';
import { joinSharedParts, sharedNote, type Share } from './shared-note';
import { storePhoto } from './store-photo';

export interface Receipt {
  readonly noteId: string;
  /** False if it was saved before. */
  readonly isNew: boolean;
  /** Why each photo that was left out was refused. */
  readonly problems: readonly UserError[];
}

export async function receiveShare(
  context: Context & MediaPort,
  { text: caption, images, textFile }: Share,
  replayKey?: string,
): Promise<Receipt> {
  const { store, clock, newId } = context;
  let noteId = replayKey === undefined ? newId() : derivedId('share', replayKey);
  const [before] = await store.read((db) => notesById(db, [noteId]));
  if (before?.deletedAt === null) return { noteId, isNew: false, problems: [] };
  if ((await store.read((db) => knownIds(db, [noteId]))).size > 0) noteId = newId();

  const text = joinSharedParts([caption, textFile ? await readTextFile(textFile) : '']);
  if (!text && images.length === 0) throw new UserError('blank-text', 'There was nothing to save.');
  const refusal = textProblem(text, images.length > 0);
  if (refusal) throw refusal;
  if (images.length > MAX_PHOTOS) throw new UserError('bad-input', TOO_MANY_PHOTOS);

  const now = clock.now();
  const words = { text, url: '', title: '' };
  const note = sharedNote(noteId, words, now.toISOString(), clock.toLocal(now));
  const photos: Photo[] = [];
  const problems: UserError[] = [];
  for (const image of images) {
    const photo = await storePhoto(context, image, note, photos.length);
    if (photo instanceof UserError) problems.push(photo);
    else photos.push(photo);
  }
  if (textProblem(text, photos.length > 0)) throw problems[0];
  await store.write((tx) => addNotes(tx, context, [{ note, photos }]));
  return { noteId, isNew: true, problems };
}
