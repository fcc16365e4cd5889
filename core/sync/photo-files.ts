import type { Db } from '../store/store';
import { IN_LIST, queryList } from './query-list';
import type { SyncedPhoto } from './record';

// `sync_files` lists the cloud's photo files and what is left to do with each. A photo that comes
// back after its removal gets a new file, so one device can never remove what another relies on.

export type FileState = 'upload' | 'download' | 'done' | 'remove';

export interface CloudFile {
  readonly noteId: string;
  readonly state: FileState;
  readonly photo: SyncedPhoto;
}

function toFile([noteId, state, photo]: readonly unknown[]): CloudFile {
  return { noteId, state, photo: JSON.parse(photo as string) as unknown } as CloudFile;
}

/** By note, leaving out those that are to be removed. */
export async function cloudFilesOf(db: Db, noteIds: string[]): Promise<Map<string, CloudFile[]>> {
  const rows = await queryList(
    db,
    `SELECT noteId, state, json(photo) FROM sync_files
      WHERE noteId ${IN_LIST} AND state <> 'remove'`,
    noteIds,
  );
  const byNote = new Map<string, CloudFile[]>();
  for (const file of rows.map(toFile)) {
    byNote.set(file.noteId, [...(byNote.get(file.noteId) ?? []), file]);
  }
  return byNote;
}

export async function nextFile(db: Db, state: FileState, after: string): Promise<CloudFile | null> {
  const [row] = await db.driver.query(
    `SELECT noteId, state, json(photo) FROM sync_files
      WHERE state = ? AND name > ? ORDER BY name LIMIT 1`,
    [state, after],
  );
  return row ? toFile(row) : null;
}

/** A file that waits for its upload goes on waiting when another device names it. */
export function writeFiles({ driver }: Db, files: readonly CloudFile[]): Promise<void> {
  return driver.runEach(
    `INSERT INTO sync_files (name, noteId, state, photo) VALUES (?, ?, ?, ?) ON CONFLICT DO UPDATE
     SET state = iif(state = 'upload' AND excluded.state = 'done', state, excluded.state)`,
    files.map(({ noteId, state, photo }) => [photo.file, noteId, state, JSON.stringify(photo)]),
  );
}

/** Marks the files that the cloud's versions of these notes no longer name. */
export async function releaseFiles(
  tx: Db,
  named: ReadonlyMap<string, readonly SyncedPhoto[]>,
): Promise<void> {
  const unnamed = [...(await cloudFilesOf(tx, [...named.keys()])).values()]
    .flat()
    .filter(({ noteId, photo }) => !named.get(noteId)?.some(({ file }) => file === photo.file));
  await writeFiles(
    tx,
    unnamed.map((file) => ({ ...file, state: 'remove' })),
  );
}

export async function uploadAgain(tx: Db, noteIds: readonly string[]): Promise<void> {
  await queryList(
    tx,
    `UPDATE sync_files SET state = 'upload' WHERE noteId ${IN_LIST} AND +state = 'done'`,
    noteIds,
  );
}
