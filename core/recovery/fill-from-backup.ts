import { inArray } from 'drizzle-orm';
import type { PickedFile } from '../backup/import-source';
import { asSourceFile, watched } from '../backup/import/open-sources';
import { readJsonBackup } from '../backup/json/read-json';
import { fromRecord, toInstant } from '../backup/note-record';
import type { NoteRecord } from '../backup/records';
import type { Work } from '../backup/work';
import { isMediaName } from '../media';
import type { NoteFields } from '../model/note';
import { tagKey } from '../model/tag';
import { listOf, notesById } from '../store/read-notes';
import { tombstones } from '../store/schema';
import type { Db } from '../store/store';
import { insertNotes, updateNotes, type NoteChange } from '../store/write-notes';
import type { Clock } from '../time/clock';
import { writeAttachments, type Attachments } from './attachments';

const BATCH = 200;

interface Filling {
  readonly clock: Clock;
  readonly work: Work;
  /** The damaged database gave all that it held, so the backup has only older tags and photos. */
  readonly rescuedAll: boolean;
}

/** A database that has lost its log is older than its backup, and one of the same age is garbled. */
function isBetter(backedUp: NoteFields, rescued: NoteFields): boolean {
  if (backedUp.updatedAt === rescued.updatedAt) return backedUp.text !== rescued.text;
  return backedUp.updatedAt > rescued.updatedAt;
}

/**
 * Adds what the rescue missed, and gives the number of notes that came from the backup. Unlike an
 * import it brings back nothing that was deleted since, and finds photos in the media folder.
 */
export async function fillFromBackup(
  tx: Db,
  file: PickedFile,
  { clock, work, rescuedAll }: Filling,
): Promise<number> {
  const found: Attachments = { tags: [], taggings: [], photos: [], ticks: [] };
  const noteOfPhoto = new Map<string, string>();
  const batch = new Map<string, NoteRecord>();
  let taken = 0;

  function gather({ id, tagIds, photoIds, completions }: NoteRecord): void {
    for (const tagId of tagIds ?? []) found.taggings.push([id, tagId]);
    for (const photoId of photoIds ?? []) noteOfPhoto.set(photoId, id);
    for (const { occurrence, doneAt } of completions ?? []) {
      found.ticks.push([id, occurrence, toInstant(doneAt)]);
    }
  }

  async function save(): Promise<void> {
    const ids = [...batch.keys()];
    const rescued = new Map((await notesById(tx, ids)).map((note) => [note.id, note]));
    const erased = await tx
      .select()
      .from(tombstones)
      .where(inArray(tombstones.id, listOf(ids)));
    for (const { id } of erased) batch.delete(id);
    const [added, newer]: [NoteFields[], NoteChange[]] = [[], []];
    for (const record of batch.values()) {
      const [note, fields] = [rescued.get(record.id), fromRecord(record, clock)];
      if (!note) added.push(fields);
      else if (isBetter(fields, note)) newer.push({ note, patch: fields });
      else if (rescuedAll) continue;
      gather(record);
    }
    await insertNotes(tx, added);
    await updateNotes(tx, newer);
    taken += added.length + newer.length;
    batch.clear();
  }

  await readJsonBackup(asSourceFile(watched(file, work)), {
    async note(record) {
      if (batch.set(record.id, record).size >= BATCH) await save();
    },
    tag({ id, name, createdAt, updatedAt }) {
      const dates = [createdAt, updatedAt].map((at) => toInstant(at ?? clock.now().toISOString()));
      found.tags.push([id, name, tagKey(name), ...dates]);
    },
    async photo({ id, storedAs, width, height, createdAt }) {
      // The notes come first in the file, and the last of them may still be waiting.
      if (batch.size > 0) await save();
      const noteId = noteOfPhoto.get(id);
      if (!noteId || !storedAs || !isMediaName(storedAs)) return;
      found.photos.push([noteId, id, storedAs, width, height, toInstant(createdAt)]);
    },
  });
  await save();
  const used = new Set(found.taggings.map(([, tagId]) => tagId));
  await writeAttachments(tx, { ...found, tags: found.tags.filter(([id]) => used.has(id)) });
  return taken;
}
