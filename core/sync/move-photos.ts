import { imageExtension } from '../photos/photo-files';
import type { Db } from '../store/store';
import { dequeue } from './outbox';
import { nextFile, type CloudFile, type FileState } from './photo-files';
import { QUIET, type Session } from './session';
import { SyncError } from './sync-error';

/** One file at a time, so memory stays flat. One that fails by itself holds up no other. */
async function eachFile(
  session: Session,
  state: FileState,
  move: (file: CloudFile) => Promise<void>,
): Promise<void> {
  for (let after = ''; ;) {
    const file = await session.store.read((db) => nextFile(db, state, after));
    if (!file) return;
    after = file.photo.file;
    await move(file).catch((failure: unknown) => {
      if (!(failure instanceof SyncError && failure.code === 'failed')) throw failure;
      session.leftOut.add('photo');
    });
  }
}

async function markDone({ driver }: Db, { photo }: CloudFile): Promise<void> {
  await driver.query(`UPDATE sync_files SET state = 'done' WHERE name = ?`, [photo.file]);
}

export function uploadPhotos(session: Session): Promise<void> {
  const { store, media, remote } = session;
  return eachFile(session, 'upload', async (file) => {
    const [row] = await store.read(({ driver }) =>
      driver.query('SELECT localPath FROM photos WHERE id = ?', [file.photo.id]),
    );
    // Removed since. An undo may yet bring it back, so it stays listed until its note is sent.
    if (!row) return;
    const bytes = await media.read(row[0] as string);
    if (bytes) {
      await session.checkAccount();
      await remote.uploadPhoto(file.photo.file, bytes);
    }
    await store.write((tx) => markDone(tx, file), QUIET);
  });
}

async function attach(tx: Db, file: CloudFile, localPath: string): Promise<boolean> {
  const { noteId, photo } = file;
  const waiting = await tx.driver.query(
    `SELECT 1 FROM sync_outbox WHERE kind = 'note' AND id = ?`,
    [noteId],
  );
  await tx.driver.query(
    `INSERT INTO photos (id, noteId, localPath, width, height, createdAt)
     SELECT ?, id, ?, ?, ?, ? FROM notes WHERE id = ? ON CONFLICT DO NOTHING`,
    [photo.id, localPath, photo.width, photo.height, photo.createdAt, noteId],
  );
  const attached = await tx.driver.query('SELECT 1 FROM photos WHERE id = ? AND noteId = ?', [
    photo.id,
    noteId,
  ]);
  if (attached.length > 0) await markDone(tx, file);
  if (waiting.length === 0) await dequeue(tx, 'note', [noteId]);
  return attached.length > 0;
}

/** The file first and its row last, so a note never points at a file that is not here. */
export function downloadPhotos(session: Session): Promise<void> {
  const { store, media, remote } = session;
  return eachFile(session, 'download', async (file) => {
    const bytes = await remote.downloadPhoto(file.photo.file);
    if (!bytes) throw new SyncError('failed');
    const localPath = `${session.newId()}.${imageExtension(bytes)}`;
    await media.write(localPath, bytes);
    // Its note may have been erased meanwhile.
    if (!(await store.write((tx) => attach(tx, file, localPath)))) await media.remove(localPath);
  });
}

export function removePhotos(session: Session): Promise<void> {
  return eachFile(session, 'remove', async ({ photo }) => {
    await session.remote.removePhoto(photo.file);
    await session.store.write(
      ({ driver }) => driver.query('DELETE FROM sync_files WHERE name = ?', [photo.file]),
      QUIET,
    );
  });
}
