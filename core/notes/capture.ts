import type { Note } from '../model/note';
import { textProblem } from '../model/note-text';
import { MAX_PHOTOS, TOO_MANY_PHOTOS, type Photo } from '../model/photo';
import { UserError } from '../model/user-error';
import { takeDraftPhotos } from '../photos/photo-holder';
import type { Context } from '../store/context';
import { requireNote } from '../store/edit-notes';
import type { Db } from '../store/store';
import { addNotes } from './add-notes';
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
    { photos = [], noDate }: { readonly photos?: readonly Photo[]; readonly noDate?: boolean },
  ): Promise<string[]> {
    const now = clock.now();
    const [at, local] = [now.toISOString(), clock.toLocal(now)];
    const added = texts.map((text) => {
      const problem = textProblem(text, photos.length > 0);
      if (problem) throw problem;
      const note = newNote(newId(), text, at, local);
      return { note: noDate ? { ...note, dueSource: 'user' as const } : note, photos };
    });
    await addNotes(tx, context, added);
    return added.map(({ note }) => note.id);
  }

  return {
    capture: (text, { photos: given = [], noDate } = {}) =>
      store.write(async (tx) => {
        const attached = given === 'draft' ? await takeDraftPhotos(tx) : given;
        if (attached.length > MAX_PHOTOS) throw new UserError('bad-input', TOO_MANY_PHOTOS);
        const [id] = (await save(tx, [text], { photos: attached, noDate })) as [string];
        await clearDraft(tx);
        return requireNote(tx, id);
      }),
    captureMany: (texts) => store.write((tx) => save(tx, texts, {})),
  };
}
