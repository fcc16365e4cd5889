import weights from '@notesort/core/sorting/built-in/weights.bin';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

/** The weights ship inside the app; "downloading" only copies them to where they can be read. */
export async function loadWeights(): Promise<Uint8Array> {
  const asset = await Asset.fromModule(weights).downloadAsync();
  return new File(asset.localUri ?? asset.uri).bytes();
}
