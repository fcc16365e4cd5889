import type { PickedFile } from '../backup/import-source';
import { asSourceFile, watched } from '../backup/import/open-sources';
import { readJsonBackup } from '../backup/json/read-json';
import { fromRecord, toInstant } from '../backup/note-record';
import type { NoteRecord } from '../backup/records';
import type { Work } from '../backup/work';
import { isMediaName } from '../media';
import type { NoteFields } from '../model/note';
import { tagKey } from '../model/tag';
import { notesById } from '../store/read-notes';
import type { Db } from '../store/store';
import { insertNotes, updateNotes, type NoteChange } from '../store/write-notes';
import type { Clock } from '../time/clock';
import { writeAttachments, type Attachments } from './attachments';
import type { Rescued } from './rescue';

const BATCH = 200;

interface Filling extends Rescued {
  readonly clock: Clock;
  readonly work: Work;
  /** The names in the media folder. */
  readonly files: ReadonlySet<string>;
}

/** A database that has lost its log is older than its backup, and one of the same age is garbled. */
function isBetter(backedUp: NoteFields, rescued: NoteFields, lostField: boolean): boolean {
  if (backedUp.updatedAt === rescued.updatedAt) return lostField || backedUp.text !== rescued.text;
  return backedUp.updatedAt > rescued.updatedAt;
}

/**
 * Adds what the rescue missed, and gives the number of notes that came from the backup. Unlike an
 * import it brings back nothing that was deleted since, and finds photos in the media folder.
 */
export async function fillFromBackup(
  tx: Db,
  file: PickedFile,
  { clock, work, gaps, garbled, erased, files }: Filling,
): Promise<number> {
  const found: Attachments = { tags: [], taggings: [], photos: [], ticks: [] };
  const noteOfPhoto = new Map<string, string>();
  const batch = new Map<string, NoteRecord>();
  let taken = 0;

  /** A rescued note takes only the kinds that have gaps: what else it lacks, the user removed. */
  function gather({ id, tagIds, photoIds, completions }: NoteRecord, isRescued: boolean): void {
    const lacks = (kind: keyof Attachments): boolean => !isRescued || gaps.has(kind);
    if (lacks('tags') || lacks('taggings')) {
      for (const tagId of tagIds ?? []) found.taggings.push([id, tagId]);
    }
    if (lacks('photos')) for (const photoId of photoIds ?? []) noteOfPhoto.set(photoId, id);
    if (!lacks('ticks')) return;
    for (const { occurrence, doneAt } of completions ?? []) {
      found.ticks.push([id, occurrence, toInstant(doneAt)]);
    }
  }

  async function save(): Promise<void> {
    const ids = [...batch.keys()];
    const rescued = new Map((await notesById(tx, ids)).map((note) => [note.id, note]));
    const [added, newer]: [NoteFields[], NoteChange[]] = [[], []];
    for (const record of batch.values()) {
      const [note, fields] = [rescued.get(record.id), fromRecord(record, clock)];
      const isRescued = !!note && !isBetter(fields, note, garbled.has(note.id));
      if (!note) added.push(fields);
      else if (!isRescued) newer.push({ note, patch: fields });
      gather(record, isRescued);
    }
    await insertNotes(tx, added);
    await updateNotes(tx, newer);
    taken += added.length + newer.length;
    batch.clear();
  }

  await readJsonBackup(asSourceFile(watched(file, work)), {
    async note(record) {
      if (erased.has(record.id)) return;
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
      if (!noteId || !storedAs || !isMediaName(storedAs) || !files.has(storedAs)) return;
      found.photos.push([noteId, id, storedAs, width, height, toInstant(createdAt)]);
    },
  });
  await save();
  const used = new Set(found.taggings.map(([, tagId]) => tagId));
  await writeAttachments(tx, { ...found, tags: found.tags.filter(([id]) => used.has(id)) });
  return taken;
}
