import { hashtagsOf } from '../model/hashtags';
import type { Note } from '../model/note';
import { textProblem } from '../model/note-text';
import { MAX_PHOTOS, TOO_MANY_PHOTOS, type Photo } from '../model/photo';
import { UserError } from '../model/user-error';
import { takeDraftPhotos } from '../photos/photo-holder';
import type { Context } from '../store/context';
import { notesById } from '../store/read-notes';
import { photos } from '../store/schema';
import type { Db } from '../store/store';
import { insertNotes } from '../store/write-notes';
import { attachTags } from '../tags/attach-tags';
import { clearDraft } from './draft';
import { newNote } from './new-note';

export interface CaptureOptions {
  /**
   * Photos whose files are already stored, or those that wait in the capture field. With one, the
   * text may be blank.
   */
  readonly photos?: readonly Photo[] | 'draft';
  /** The user dismissed the date that the text suggested. */
  readonly noDate?: boolean;
}

export interface Capture {
  /** Saves what is in the capture field and empties the draft. Sorting follows in the background. */
  capture(text: string, options?: CaptureOptions): Promise<Note>;
  /** Saves all of these or none, and returns their ids in order. */
  captureMany(texts: readonly string[]): Promise<string[]>;
}

export function createCapture(context: Context): Capture {
  const { store, clock, newId } = context;

  async function save(
    tx: Db,
    texts: readonly string[],
    options: { readonly noDate?: boolean; readonly hasPhoto?: boolean },
  ): Promise<string[]> {
    const now = clock.now();
    const [at, local] = [now.toISOString(), clock.toLocal(now)];
    const added = texts.map((text) => {
      const problem = textProblem(text, options.hasPhoto);
      if (problem) throw problem;
      const note = newNote(newId(), text, at, local);
      return options.noDate ? { ...note, dueSource: 'user' as const } : note;
    });
    await insertNotes(tx, added);
    await attachTags(
      tx,
      context,
      added.flatMap(({ id, text }) => hashtagsOf(text).map((name) => ({ noteId: id, name }))),
    );
    return added.map(({ id }) => id);
  }

  return {
    capture: (text, { photos: given = [], noDate } = {}) =>
      store.write(async (tx) => {
        const attached = given === 'draft' ? await takeDraftPhotos(tx) : given;
        if (attached.length > MAX_PHOTOS) throw new UserError('bad-input', TOO_MANY_PHOTOS);
        const hasPhoto = attached.length > 0;
        const [noteId] = (await save(tx, [text], { noDate, hasPhoto })) as [string];
        if (hasPhoto) await tx.insert(photos).values(attached.map((one) => ({ ...one, noteId })));
        await clearDraft(tx);
        return (await notesById(tx, [noteId]))[0] as Note;
      }),
    captureMany: (texts) => store.write((tx) => save(tx, texts, {})),
  };
}
