import type { ImageSource } from '@notesort/core';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';
import { imageFromFile } from './image-from-file';
import type { ImagePicker } from './image-picker';

/** Before Android 10 the camera asks for storage as well, and fails with this if it is refused. */
const REFUSED = 'ERR_USER_REJECTED_PERMISSIONS';

function imagesOf({ assets }: ImagePickerResult): ImageSource[] {
  return (assets ?? []).map(({ uri, fileName }) => imageFromFile(uri, fileName ?? null));
}

// At full quality the picker copies a file without decoding it, so its header is checked first.
const launch: ImagePicker['pick'] = async (origin, limit) => {
  if (origin === 'camera') {
    if (!(await requestCameraPermissionsAsync()).granted) return 'denied';
    return imagesOf(await launchCameraAsync({ mediaTypes: 'images', quality: 1 }));
  }
  // The system's own picker hands over only what was chosen, so it needs no permission.
  return imagesOf(
    await launchImageLibraryAsync({
      mediaTypes: 'images',
      quality: 1,
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit: limit,
    }),
  );
};

export const picker: ImagePicker = {
  origins: ['library', 'camera'],
  pick: (origin, limit) =>
    launch(origin, limit).catch((failure: { code?: unknown }) => {
      if (failure.code === REFUSED) return 'denied';
      throw failure;
    }),
  async recover() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? imagesOf(result) : [];
  },
};
