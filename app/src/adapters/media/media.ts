import { checkedMediaName, mediaWriteError, type MediaFiles } from '@notesort/core';
import { Directory, File, Paths } from 'expo-file-system';

// In the documents folder, which the system backs up and never empties. Its path changes when the
// app is updated, so it is asked for each time.
const folder = (): Directory => new Directory(Paths.document, 'media');
const fileFor = (name: string): File => new File(folder(), checkedMediaName(name));

/** Media files on the phone. */
export const media: MediaFiles = {
  async write(name, bytes) {
    const [file, partial] = [fileFor(name), new File(folder(), `${name}.part`)];
    try {
      folder().create({ idempotent: true });
      partial.write(bytes);
      await partial.move(file, { overwrite: true });
    } catch (cause) {
      if (partial.exists) partial.delete();
      throw mediaWriteError(cause);
    }
  },
  async read(name) {
    const file = fileFor(name);
    return file.exists ? file.bytes() : null;
  },
  async remove(name) {
    const file = fileFor(name);
    if (file.exists) file.delete();
  },
  async list() {
    if (!folder().exists) return [];
    // `list()` would make a native object for every file.
    return folder()
      .listAsRecords()
      .map(({ uri }) => Paths.basename(uri));
  },
  async uri(name) {
    const file = fileFor(name);
    return file.exists ? file.uri : null;
  },
};
