import type { Note, NotePatch } from '../model/note';
import { nowAfter } from '../model/time';
import { UserError } from '../model/user-error';
import type { Context } from './context';
import { notesById } from './read-notes';
import type { Db } from './store';
import { changedFields, updateNotes, type NoteChange } from './write-notes';

/** Takes an action back, in one transaction. */
export type Undo = () => Promise<void>;

export async function requireNotes(db: Db, ids: readonly string[]): Promise<Note[]> {
  const found = await notesById(db, ids);
  if (found.length < new Set(ids).size) {
    throw new UserError('no-such-note', 'That note no longer exists.');
  }
  return found;
}

export async function requireNote(db: Db, id: string): Promise<Note> {
  const [note] = await requireNotes(db, [id]);
  return note as Note;
}

/** Writes changes as the user's own, which moves `updatedAt` even if the patch is empty. */
export function writeUserChanges(tx: Db, changes: readonly NoteChange[], now: Date): Promise<void> {
  return updateNotes(
    tx,
    changes.map(({ note, patch }) => ({
      note,
      patch: { ...patch, updatedAt: nowAfter(now, note.updatedAt) },
    })),
  );
}

export function inverseOf(change: NoteChange): NotePatch {
  return Object.fromEntries(changedFields(change).map((field) => [field, change.note[field]]));
}

/** A user's action on any number of notes: one transaction, and one undo of the fields it set. */
export async function editNotes(
  context: Context,
  ids: readonly string[],
  decide: (note: Note, now: Date) => NotePatch,
): Promise<Undo> {
  const changes = await context.store.write(async (tx) => {
    const now = context.clock.now();
    const decided = (await requireNotes(tx, ids))
      .map((note) => ({ note, patch: decide(note, now) }))
      .filter((change) => changedFields(change).length > 0);
    await writeUserChanges(tx, decided, now);
    return decided;
  });
  const inverses = new Map(changes.map((change) => [change.note.id, inverseOf(change)]));
  const written = new Map(changes.map(({ note, patch }) => [note.id, patch.text]));
  return async () => {
    await editNotes(context, [...inverses.keys()], ({ id, text }) => {
      const inverse = inverses.get(id) ?? {};
      if (inverse.text === undefined || text === written.get(id)) return inverse;
      throw new UserError('bad-input', 'The note has changed since, so that cannot be undone.');
    });
  };
}
