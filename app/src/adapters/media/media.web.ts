import { checkedMediaName, mediaWriteError, UserError, type MediaFiles } from '@notesort/core';

/** Beside the database's folder, which belongs to SQLite's file pool alone. */
async function folder(): Promise<FileSystemDirectoryHandle> {
  const root = await navigator.storage.getDirectory();
  return root.getDirectoryHandle('media', { create: true });
}

function nullIfMissing(failure: unknown): null {
  if (failure instanceof DOMException && failure.name === 'NotFoundError') return null;
  throw failure;
}

/** A file gets its bytes all at once, on closing. One that is empty was never finished. */
async function finishedFile(name: string): Promise<File | null> {
  const handle = await (await folder()).getFileHandle(checkedMediaName(name)).catch(nullIfMissing);
  const file = await handle?.getFile();
  return file?.size ? file : null;
}

/** Each address refers to the file on disk, so it holds none of its bytes in memory. */
const addresses = new Map<string, string>();

function forgetAddress(name: string): void {
  const address = addresses.get(name);
  if (address) URL.revokeObjectURL(address);
  addresses.delete(name);
}

/** Media files in the browser's private file system. */
export const media: MediaFiles = {
  async write(name, bytes) {
    checkedMediaName(name);
    if (!('createWritable' in FileSystemFileHandle.prototype)) {
      throw new UserError(
        'storage-failed',
        'This browser is too old to store pictures. Safari needs to be version 26 or later.',
      );
    }
    try {
      const handle = await (await folder()).getFileHandle(name, { create: true });
      const stream = await handle.createWritable();
      await stream.write(bytes.slice());
      await stream.close();
    } catch (cause) {
      throw mediaWriteError(cause);
    }
    forgetAddress(name);
  },
  async read(name) {
    const file = await finishedFile(name);
    return file && new Uint8Array(await file.arrayBuffer());
  },
  async remove(name) {
    await (await folder()).removeEntry(checkedMediaName(name)).catch(nullIfMissing);
    forgetAddress(name);
  },
  async list() {
    const names: string[] = [];
    for await (const name of (await folder()).keys()) names.push(name);
    return names;
  },
  async uri(name) {
    const file = await finishedFile(name);
    if (file && !addresses.has(name)) addresses.set(name, URL.createObjectURL(file));
    return addresses.get(name) ?? null;
  },
};
