import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { fileSink, pickedFile } from './device-files';
import { FILE_TYPES, type Transfer } from './transfer';

const exported = (): Directory => new Directory(Paths.cache, 'export');

export const files: Transfer = {
  async pick() {
    // Any type: systems know none for .enex. A copy, since a provider's stream may not seek.
    const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: true });
    const copies = (assets ?? []).map((asset) => ({ ...asset, file: new File(asset.uri) }));
    return {
      files: copies.map(({ file, name, lastModified }) => ({
        ...pickedFile(file, name),
        // A provider that knows no date says zero.
        modifiedAt: lastModified > 0 ? new Date(lastModified).toISOString() : undefined,
      })),
      discard: () => copies.forEach(({ file }) => file.exists && file.delete()),
    };
  },
  async forget() {
    if (exported().exists) exported().delete();
  },
  async begin(name, type) {
    // On Android the receiving app may read the file after the sheet has closed, so it stays.
    await files.forget();
    const folder = exported();
    const { mimeType, UTI } = FILE_TYPES[type];
    return {
      sink: await fileSink(folder, name),
      deliver: () => shareAsync(new File(folder, name).uri, { mimeType, UTI }),
    };
  },
  listenForDrops: () => () => undefined,
};
