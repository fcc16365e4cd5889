import { fileWriteError, type FileSink, type PickedFile } from '@notesort/core';
import { File, FileMode, type Directory } from 'expo-file-system';

export function pickedFile(file: File, name: string): PickedFile {
  const { size } = file;
  return {
    name,
    size,
    async read(start, end) {
      const length = Math.min(end, size) - start;
      if (length <= 0) return new Uint8Array(0);
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = start;
        return handle.readBytes(length);
      } finally {
        handle.close();
      }
    },
  };
}

async function writing<Result>(step: () => Result | Promise<Result>): Promise<Result> {
  try {
    return await step();
  } catch (cause) {
    throw fileWriteError(cause);
  }
}

export async function fileSink(folder: Directory, name: string): Promise<FileSink> {
  // Moving a file changes its object's address, so the partial one is named anew each time.
  const partial = (): File => new File(folder, `${name}.part`);
  const handle = await writing(() => {
    folder.create({ idempotent: true });
    partial().create({ overwrite: true });
    return partial().open(FileMode.WriteOnly);
  });
  let isOpen = true;
  function release(): void {
    if (!isOpen) return;
    isOpen = false;
    handle.close();
  }
  return {
    write: (bytes) => writing(() => handle.writeBytes(bytes)),
    close: () =>
      writing(() => {
        release();
        return partial().move(new File(folder, name), { overwrite: true });
      }),
    async abort() {
      release();
      if (partial().exists) partial().delete();
    },
  };
}
