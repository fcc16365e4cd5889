import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { fileSink, pickedFile } from './device-files';
import { FILE_TYPES, type Transfer } from './transfer';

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
  async begin(name, format) {
    // On Android the receiving app may read the file after the sheet has closed, so it stays.
    const folder = new Directory(Paths.cache, 'export');
    if (folder.exists) folder.delete();
    const { mimeType, UTI } = FILE_TYPES[format];
    return {
      sink: await fileSink(folder, name),
      deliver: () => shareAsync(new File(folder, name).uri, { mimeType, UTI }),
    };
  },
  listenForDrops: () => () => undefined,
};
