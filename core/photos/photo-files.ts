import type { MediaFiles } from '../media';
import { thumbnailPathOf } from '../model/photo';
import type { StoredFormat } from './image-source';

/** Photos are stored as PNG or JPEG. The bytes decide, never a name from a file. */
export function imageExtension(bytes: Uint8Array): 'png' | 'jpg' {
  return bytes[0] === 0x89 && bytes[1] === 0x50 ? 'png' : 'jpg';
}

export function photoPath(id: string, format: StoredFormat): string {
  return `${id}.${format === 'png' ? 'png' : 'jpg'}`;
}

export async function writePhotoFiles(
  media: MediaFiles,
  localPath: string,
  { bytes, thumbnail }: { readonly bytes: Uint8Array; readonly thumbnail?: Uint8Array },
): Promise<void> {
  await media.write(localPath, bytes);
  if (thumbnail) await media.write(thumbnailPathOf(localPath), thumbnail);
}

/** For a photo that no row names. What cannot be removed now is found by the folder's sweep. */
export async function discardPhotoFiles(media: MediaFiles, localPath: string): Promise<void> {
  const names = [localPath, thumbnailPathOf(localPath)];
  await Promise.allSettled(names.map((name) => media.remove(name)));
}
