import { inArray } from 'drizzle-orm';
import type { Note, NoteFields } from '../../model/note';
import type { Photo } from '../../model/photo';
import { tagKey } from '../../model/tag';
import { addCompletions, type CompletionRow } from '../../store/completions';
import type { Context } from '../../store/context';
import { listOf } from '../../store/read-notes';
import { noteTags, photos, tombstones } from '../../store/schema';
import type { Db } from '../../store/store';
import { insertNotes, updateNotes, type NoteChange } from '../../store/write-notes';
import { attachTags, type Tagging } from '../../tags/attach-tags';
import { toInstant } from '../note-record';
import type { TagRecord } from '../records';
import type { Merge } from './plan-merge';
import type { StagedNote } from './stage';

export interface PlannedNote {
  readonly staged: StagedNote;
  readonly here: Note | undefined;
  readonly merge: Merge;
  readonly tagNames: readonly string[];
}

// The file's id is kept, unless it has come to mean something else here.
const ADD_TAG = `INSERT INTO tags (id, name, key, createdAt, updatedAt) VALUES (
  iif(EXISTS (SELECT 1 FROM tags WHERE id = ? UNION ALL SELECT 1 FROM tombstones WHERE id = ?), ?, ?),
  ?, ?, ?, ?) ON CONFLICT (key) DO NOTHING`;
const ADD_PHOTO = `INSERT INTO photos (id, noteId, localPath, width, height, createdAt)
  VALUES (iif(EXISTS (SELECT 1 FROM photos WHERE id = ?), ?, ?), ?, ?, ?, ?, ?)`;

/** Creates the tags that are not here yet, with the ids and dates that the file gives them. */
export function addTags(tx: Db, context: Context, records: readonly TagRecord[]): Promise<void> {
  const now = context.clock.now().toISOString();
  return tx.driver.runEach(
    ADD_TAG,
    records.map(({ id, name, createdAt, updatedAt }) => {
      const dates = [createdAt ?? now, updatedAt ?? createdAt ?? now].map(toInstant);
      return [id, id, context.newId(), id, name, tagKey(name), ...dates];
    }),
  );
}

/** A deleted copy of a note, for its text and the photos that it is about to lose. */
function deletedCopy(note: Note, { clock, newId }: Context): NoteFields {
  const now = clock.now().toISOString();
  return { ...note, id: newId(), editedFrom: null, pinned: false, deletedAt: now, updatedAt: now };
}

/** Carries out the plans of one batch. */
export async function writeMerges(
  tx: Db,
  context: Context,
  plans: readonly PlannedNote[],
): Promise<void> {
  const added: NoteFields[] = [];
  const changed: NoteChange[] = [];
  const [restored, retagged, dropped]: [string[], string[], string[]] = [[], [], []];
  const taggings: Tagging[] = [];
  const attached: (readonly [noteId: string, Photo])[] = [];
  const ticks: CompletionRow[] = [];

  for (const { staged, here, merge, tagNames } of plans) {
    const { id } = staged;
    for (const photo of merge.addPhotos) attached.push([id, photo]);
    if (!merge.fields) continue;
    if (here) changed.push({ note: here, patch: merge.fields });
    else added.push(merge.fields);
    if (merge.outcome === 'restored') restored.push(id);
    if (here && !staged.foreign) retagged.push(id);
    for (const name of tagNames) taggings.push({ noteId: id, name });
    for (const tick of staged.completions ?? []) {
      ticks.push([id, tick.occurrence, toInstant(tick.doneAt)]);
    }
    if (!here || !merge.setAside) continue;
    const copy = deletedCopy(here, context);
    added.push(copy);
    for (const { name } of here.tags) taggings.push({ noteId: copy.id, name });
    for (const photo of merge.dropPhotos) {
      dropped.push(photo.id);
      attached.push([copy.id, photo]);
    }
  }

  if (restored.length > 0)
    await tx.delete(tombstones).where(inArray(tombstones.id, listOf(restored)));
  if (retagged.length > 0)
    await tx.delete(noteTags).where(inArray(noteTags.noteId, listOf(retagged)));
  if (dropped.length > 0) await tx.delete(photos).where(inArray(photos.id, listOf(dropped)));
  if (added.length > 0) await insertNotes(tx, added);
  if (changed.length > 0) await updateNotes(tx, changed);
  await attachTags(tx, context, taggings);
  await addCompletions(tx, ticks);
  await tx.driver.runEach(
    ADD_PHOTO,
    attached.map(([noteId, { id, localPath, width, height, createdAt }]) => {
      return [id, context.newId(), id, noteId, localPath, width, height, createdAt];
    }),
  );
}
