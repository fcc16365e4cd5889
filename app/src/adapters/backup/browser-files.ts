import { fileWriteError, type FileSink, type PickedFile } from '@notesort/core';

export function pickedBlob(blob: Blob, name: string): PickedFile {
  return {
    name,
    size: blob.size,
    read: async (start, end) => new Uint8Array(await blob.slice(start, end).arrayBuffer()),
  };
}

function failToWrite(cause: unknown): never {
  throw fileWriteError(cause);
}

interface PrivateFolder {
  /** Without backups that were never finished. */
  list(): Promise<string[]>;
  file(name: string): Promise<File>;
  create(name: string): Promise<FileSink>;
  remove(name: string): Promise<void>;
}

/** A folder of the browser's private file system. A file gets its bytes all at once, on closing. */
export function privateFolder(folderName: string): PrivateFolder {
  const folder = async (): Promise<FileSystemDirectoryHandle> =>
    (await navigator.storage.getDirectory()).getDirectoryHandle(folderName, { create: true });
  const file = async (name: string): Promise<File> =>
    (await (await folder()).getFileHandle(name)).getFile();
  const sizeOf = (name: string): Promise<number> =>
    file(name).then(
      ({ size }) => size,
      () => 0,
    );

  async function remove(name: string): Promise<void> {
    await (await folder()).removeEntry(name).catch((failure: DOMException) => {
      if (failure.name !== 'NotFoundError') throw failure;
    });
  }

  async function create(name: string): Promise<FileSink> {
    const handle = await (await folder()).getFileHandle(name, { create: true });
    const stream = await handle.createWritable();
    return {
      write: (bytes) => stream.write(bytes.slice()).catch(failToWrite),
      close: () => stream.close().catch(failToWrite),
      async abort() {
        await stream.abort();
        if ((await sizeOf(name)) === 0) await remove(name);
      },
    };
  }

  return {
    async list() {
      const names: string[] = [];
      for await (const name of (await folder()).keys()) {
        if (!name.endsWith('.json') || (await sizeOf(name)) > 0) names.push(name);
      }
      return names;
    },
    file,
    create: (name) => create(name).catch(failToWrite),
    remove,
  };
}
