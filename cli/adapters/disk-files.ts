import { closeSync, existsSync, openSync, readSync } from 'node:fs';
import { mkdir, open, readdir, rename, rm, stat } from 'node:fs/promises';
import { basename, join } from 'node:path';
import {
  fileWriteError,
  UserError,
  type BackupFolder,
  type FileSink,
  type PickedFile,
} from '@notesort/core';

const REASONS: Readonly<Record<string, string>> = {
  ENOENT: 'there is no such file or folder',
  ENOTDIR: 'there is no such file or folder',
  EACCES: 'permission is denied',
  EPERM: 'permission is denied',
  EROFS: 'the disk is read-only',
  EISDIR: 'it is a folder',
};

function explained(action: 'read' | 'write', path: string): (cause: unknown) => never {
  return (cause) => {
    const reason = REASONS[(cause as NodeJS.ErrnoException).code ?? ''];
    if (reason) throw new UserError('bad-input', `Cannot ${action} ${path}: ${reason}.`, { cause });
    throw action === 'write' ? fileWriteError(cause) : cause;
  };
}

/** It holds no descriptor between reads, so thousands of files can be named at once. */
export async function pickedFile(path: string): Promise<PickedFile> {
  const facts = await stat(path).catch(explained('read', path));
  if (!facts.isFile()) {
    const advice = facts.isDirectory() ? 'Zip the folder, or name its files.' : 'Save it as one.';
    throw new UserError('bad-input', `${path} is not a file. ${advice}`);
  }
  async function read(start: number, end: number): Promise<Uint8Array> {
    const bytes = new Uint8Array(Math.max(0, Math.min(end, facts.size) - start));
    const descriptor = openSync(path, 'r');
    try {
      return bytes.subarray(0, readSync(descriptor, bytes, 0, bytes.length, start));
    } finally {
      closeSync(descriptor);
    }
  }
  return {
    name: basename(path),
    size: facts.size,
    modifiedAt: facts.mtime.toISOString(),
    read: (start, end) => read(start, end).catch(explained('read', path)),
  };
}

/** A file that only its owner can read. One that is already there is replaced only on `close`. */
export async function fileSink(path: string, { scratch } = { scratch: false }): Promise<FileSink> {
  const partial = `${path}.${process.pid}.part`;
  const fail = explained('write', path);
  const handle = await open(partial, 'w', 0o600).catch(fail);
  async function finish(): Promise<void> {
    if (!scratch) await handle.sync();
    await handle.close();
    await rename(partial, path);
  }
  return {
    write: (bytes) => handle.writeFile(bytes).catch(fail),
    close: () => finish().catch(fail),
    abort: () => handle.close().finally(() => rm(partial, { force: true })),
  };
}

/** Backups in a folder, which is made when the first one is written. */
export function backupFolder(folder: string): BackupFolder {
  return {
    list: async () => (existsSync(folder) ? readdir(folder) : []),
    open: (name) => pickedFile(join(folder, name)),
    async create(name, options) {
      await mkdir(folder, { recursive: true, mode: 0o700 }).catch(explained('write', folder));
      return fileSink(join(folder, name), options);
    },
    remove: (name) => rm(join(folder, name), { force: true }),
  };
}
