import type { Note } from '../model/note';
import type { Instant } from '../model/time';
import { notesById } from '../store/read-notes';
import type { Db } from '../store/store';
import type { NoteState } from './merge/stamp';
import { cloudFilesOf, type CloudFile } from './photo-files';
import { IN_LIST, queryList } from './query-list';
import type { SyncedNote, SyncedPhoto } from './record';

export interface LocalNote extends NoteState {
  /** Null once it has been erased. */
  readonly row: Note | null;
}

/** Photos that are still to be downloaded belong to the note. One not yet sent has no `file`. */
function photosOf(row: Note, files: readonly CloudFile[]): SyncedPhoto[] {
  const awaited = files.filter(
    ({ state, photo }) => state === 'download' && !row.photos.some(({ id }) => id === photo.id),
  );
  return [
    ...row.photos.map(({ id, width, height, createdAt }) => {
      const file = files.find(({ photo }) => photo.id === id)?.photo.file ?? '';
      return { id, width, height, createdAt, file };
    }),
    ...awaited.map(({ photo }) => photo),
  ];
}

/** Naming what travels keeps a device's own fields, present and future, from leaving it. */
export function toSynced(
  row: Note,
  ticks: SyncedNote['ticks'],
  files: readonly CloudFile[],
): SyncedNote {
  return {
    text: row.text,
    createdAt: row.createdAt,
    createdOn: row.createdOn,
    updatedAt: row.updatedAt,
    archivedAt: row.archivedAt,
    pinned: row.pinned,
    category: row.category,
    categorySource: row.categorySource,
    confidence: row.confidence,
    guesses: row.guesses,
    priority: row.priority,
    done: row.done,
    doneAt: row.doneAt,
    dueDate: row.dueDate,
    dueTime: row.dueTime,
    repeat: row.repeat,
    dueSource: row.dueSource,
    dueReading: row.dueReading,
    postponedFrom: row.postponedFrom,
    snoozedUntil: row.snoozedUntil,
    url: row.url,
    linkTitle: row.linkTitle,
    linkTitleEdited: row.linkTitleEdited,
    linkThumbUrl: row.linkThumbUrl,
    linkState: row.linkState === 'ok' ? 'ok' : 'none',
    tags: row.tags.map(({ name }) => name),
    ticks,
    photos: photosOf(row, files),
  };
}

/** These notes as sync sees them. Ids that this device has never had are left out. */
export async function readLocalNotes(db: Db, ids: string[]): Promise<Map<string, LocalNote>> {
  const found = new Map<string, LocalNote>();
  const erased = await queryList(
    db,
    `SELECT id, deletedAt FROM tombstones WHERE kind = 'note' AND id ${IN_LIST}`,
    ids,
  );
  for (const [id, deletedAt] of erased as [string, Instant][]) {
    found.set(id, { row: null, note: null, deletedAt });
  }
  const logs = await queryList(
    db,
    `SELECT noteId, json_group_array(json_object('occurrence', occurrence, 'doneAt', doneAt))
     FROM completions WHERE noteId ${IN_LIST} GROUP BY noteId`,
    ids,
  );
  const ticks = new Map(logs as [string, string][]);
  const files = await cloudFilesOf(db, ids);
  for (const row of await notesById(db, ids)) {
    const log = JSON.parse(ticks.get(row.id) ?? '[]') as SyncedNote['ticks'];
    const note = toSynced(row, log, files.get(row.id) ?? []);
    found.set(row.id, { row, note, deletedAt: row.deletedAt });
  }
  return found;
}
