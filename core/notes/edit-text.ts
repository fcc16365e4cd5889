import { sql } from 'drizzle-orm';
import { wokenBy, type Job } from '../jobs/job';
import { hashtagsOf } from '../model/hashtags';
import type { Note } from '../model/note';
import { isBlank, textProblem } from '../model/note-text';
import { tagKey } from '../model/tag';
import type { Context } from '../store/context';
import { editNotes } from '../store/edit-notes';
import { notesById, selectNotes } from '../store/read-notes';
import type { Db } from '../store/store';
import { updateNotes } from '../store/write-notes';
import { attachTags, detachTags } from '../tags/attach-tags';
import { fromText } from './from-text';

export interface TextEditing {
  /**
   * Saves the text as it is typed. Nothing is sorted, tagged or fetched until `finishEditing`.
   * Blank text is never saved: the note goes back to the text it had before this edit, so that
   * deleting letter by letter does not leave the last one behind.
   */
  editText(id: string, text: string): Promise<void>;
  /** The user has left the editor. */
  finishEditing(id: string): Promise<void>;
}

/** Tags follow the hashtags that the edit added or removed; the others are the user's business. */
async function followHashtags(tx: Db, context: Context, note: Note, before: string): Promise<void> {
  const written = hashtagsOf(note.text);
  const [had, has] = [new Set(hashtagsOf(before).map(tagKey)), new Set(written.map(tagKey))];
  const gone = note.tags.filter(({ name }) => had.has(tagKey(name)) && !has.has(tagKey(name)));
  await detachTags(
    tx,
    note.id,
    gone.map(({ id }) => id),
  );
  await attachTags(
    tx,
    context,
    written.filter((name) => !had.has(tagKey(name))).map((name) => ({ noteId: note.id, name })),
  );
}

function finishEditing(context: Context, id: string): Promise<void> {
  return context.store.write(async (tx) => {
    const [note] = await notesById(tx, [id]);
    if (!note || note.editedFrom === null) return;
    const writtenAt = context.clock.toLocal(new Date(note.updatedAt));
    const derived = note.text === note.editedFrom ? {} : fromText(note, writtenAt);
    await updateNotes(tx, [{ note, patch: { ...derived, editedFrom: null } }]);
    await followHashtags(tx, context, note, note.editedFrom);
  });
}

export function createTextEditing(context: Context): TextEditing {
  return {
    async editText(id, text) {
      await editNotes(context, [id], (note) => {
        const before = note.editedFrom ?? note.text;
        const problem = textProblem(text, note.photos.length > 0);
        if (problem?.code === 'blank-text') return isBlank(before) ? {} : { text: before };
        if (problem) throw problem;
        return text === note.text ? {} : { text, editedFrom: before };
      });
    },
    finishEditing: (id) => finishEditing(context, id),
  };
}

/** Finishes the edits that were open when the app was last closed. */
export function finishAbandonedEdits(context: Context): Job {
  return async (run) => {
    if (!wokenBy(run, 'launch')) return;
    const open = await context.store.read((db) =>
      selectNotes(db, sql`WHERE editedFrom IS NOT NULL`),
    );
    for (const { id } of open) await finishEditing(context, id);
  };
}
