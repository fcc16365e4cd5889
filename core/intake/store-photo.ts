import type { MediaPort } from '../media';
import type { NoteFields } from '../model/note';
import type { Photo } from '../model/photo';
import { UserError } from '../model/user-error';
import type { ImageSource } from '../photos';
import { photoPath, writePhotoFiles } from '../photos/photo-files';
import { prepareImage } from '../photos/prepare-image';
import type { Context } from '../store/context';

/** Stores the files of a note's nth photo, or says why the image was refused. */
export async function storePhoto(
  { newId, media }: Context & MediaPort,
  source: ImageSource,
  note: NoteFields,
  position: number,
): Promise<Photo | UserError> {
  const image = await prepareImage(source).catch((refusal: UserError) => refusal);
  if (image instanceof UserError) return image;
  const id = newId();
  const localPath = photoPath(id, image.format);
  await writePhotoFiles(media, localPath, image);
  const createdAt = new Date(Date.parse(note.createdAt) + position).toISOString();
  return { id, localPath, width: image.width, height: image.height, createdAt };
}
