import type { Size } from '@notesort/core';
import { jpegHeader } from '@notesort/core/testing/fake-image';
import { File, Paths } from 'expo-file-system';
import type { ImagePickerOptions } from 'expo-image-picker';

// The native halves of expo-image-picker and expo-image-manipulator, as their sources behave.

/** What the camera or the library holds. `upright` is its size once turned; without it, damage. */
export interface Shot {
  stored: Size;
  upright?: Size;
}

const fresh = () => ({
  /** Null cancels. */
  choice: null as Shot[] | null,
  cameraAllowed: true,
  /** Android 9 and older need this for the camera too. */
  storageAllowed: true,
  /** Picked while Android had destroyed the activity. It is handed over once. */
  pending: null as Shot[] | null,
  asked: [] as string[],
  /** Native images and contexts that have not been released. */
  held: new Set<object>(),
});

export const phone = fresh();
export const resetPhone = () => void Object.assign(phone, fresh());

const shots = new Map<string, Shot>();
let serial = 0;

function cacheFile(content: Uint8Array | string) {
  const file = new File(Paths.cache, `${++serial}.jpg`);
  file.write(content);
  return file.uri;
}

function resultOf(chosen: Shot[] | null) {
  if (!chosen) return { canceled: true, assets: null };
  const assets = chosen.map((shot) => {
    const uri = cacheFile(jpegHeader(shot.stored));
    shots.set(uri, shot);
    return { uri, fileName: `IMG_${serial}.JPG` };
  });
  return { canceled: false, assets };
}

export const pickerModule = {
  async requestCameraPermissionsAsync() {
    phone.asked.push('camera');
    return { granted: phone.cameraAllowed };
  },
  async launchCameraAsync() {
    if (phone.cameraAllowed && phone.storageAllowed) return resultOf(phone.choice);
    throw Object.assign(new Error('User rejected permissions'), {
      code: 'ERR_USER_REJECTED_PERMISSIONS',
    });
  },
  async launchImageLibraryAsync({ allowsMultipleSelection, selectionLimit }: ImagePickerOptions) {
    const limit = allowsMultipleSelection ? selectionLimit || Infinity : 1;
    return resultOf(phone.choice?.slice(0, limit) ?? null);
  },
  async getPendingResultAsync() {
    const { pending } = phone;
    phone.pending = null;
    return pending && resultOf(pending);
  },
};

function shared<Members extends object>(members: Members) {
  const object = { ...members, release: (): void => void phone.held.delete(object) };
  phone.held.add(object);
  return object;
}

function imageRef(size: Size) {
  const saveAsync = async ({ format }: { format: string }) => ({
    uri: cacheFile(`${format} ${size.width}x${size.height}`),
    ...size,
  });
  return shared({ width: size.width, height: size.height, saveAsync });
}

function manipulate(source: string | Size) {
  if (typeof source !== 'string' && !phone.held.has(source)) throw new Error('Already released');
  const loaded = typeof source === 'string' ? shots.get(source)?.upright : source;
  let target: Size | undefined;
  const context = shared({
    resize(size: Size): object {
      target = size;
      return context;
    },
    async renderAsync() {
      if (!loaded) throw new Error('Could not load the image');
      return imageRef(target ?? loaded);
    },
  });
  return context;
}

export const manipulatorModule = {
  ImageManipulator: { manipulate },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
};
