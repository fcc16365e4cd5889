import { hashtagsOf } from '../model/hashtags';
import type { NoteFields } from '../model/note';
import type { Photo } from '../model/photo';
import type { Context } from '../store/context';
import { photos } from '../store/schema';
import type { Db } from '../store/store';
import { insertNotes } from '../store/write-notes';
import { attachTags } from '../tags/attach-tags';

export interface NoteToAdd {
  readonly note: NoteFields;
  /** Their files are stored already. */
  readonly photos: readonly Photo[];
}

/** Saves notes that were just written, with their photos and the tags that their hashtags name. */
export async function addNotes(
  tx: Db,
  context: Context,
  added: readonly NoteToAdd[],
): Promise<void> {
  const notes = added.map(({ note }) => note);
  const taggings = notes.flatMap(({ id, text }) =>
    hashtagsOf(text).map((name) => ({ noteId: id, name })),
  );
  await insertNotes(tx, notes);
  await attachTags(tx, context, taggings);
  for (const { note, photos: own } of added) {
    if (own.length === 0) continue;
    await tx.insert(photos).values(own.map((photo) => ({ ...photo, noteId: note.id })));
  }
}
