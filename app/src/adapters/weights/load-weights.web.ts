import weights from '@notesort/core/sorting/built-in/weights.bin';
import { Asset } from 'expo-asset';

/** The weights are one of the app's own files, served beside its code. */
export async function loadWeights(): Promise<Uint8Array> {
  const response = await fetch(Asset.fromModule(weights).uri);
  return new Uint8Array(await response.arrayBuffer());
}
