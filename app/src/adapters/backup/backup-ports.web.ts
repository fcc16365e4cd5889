import { BACKUPS_PATH, UserError, type BackupCopies } from '@notesort/core';
import { imageFromBlob } from '../photos/image-from-blob';
import type * as OnPhone from './backup-ports';
import { pickedBlob, privateFolder } from './browser-files';

const folder = privateFolder('backups');

/** Null if the server has stopped, refuses, or is not `notesort`. */
async function ask(path: string, request: RequestInit): Promise<Response | null> {
  const response = await fetch(BACKUPS_PATH + path, { ...request, redirect: 'manual' }).catch(
    () => null,
  );
  return response?.ok ? response : null;
}

async function namesOnServer(): Promise<string[] | null> {
  const names: unknown = await (await ask('', { method: 'POST' }))?.json().catch(() => null);
  return Array.isArray(names) ? names.map(String) : null;
}

function outOfReach(): never {
  throw new UserError('storage-failed', 'That backup is kept by notesort. Start it and try again.');
}

const serverCopies: BackupCopies = {
  list: async () => (await namesOnServer()) ?? [],
  async open(name) {
    const response = await ask(`/${name}`, { method: 'POST' });
    return pickedBlob(await (response ?? outOfReach()).blob(), name);
  },
  async remove(name) {
    if (!(await ask(`/${name}`, { method: 'DELETE' }))) outOfReach();
  },
  async keep(name) {
    if ((await namesOnServer()) === null) return false;
    return (await ask(`/${name}`, { method: 'PUT', body: await folder.file(name) })) !== null;
  },
};

export const backupPorts: typeof OnPhone.backupPorts = {
  backupFolder: { ...folder, open: async (name) => pickedBlob(await folder.file(name), name) },
  // The `notesort` server is always on loopback. No other host is sent the notes.
  backupCopies: location.hostname === '127.0.0.1' ? serverCopies : undefined,
  imageFromBytes: (name, bytes) => imageFromBlob(new File([bytes.slice()], name)),
};
