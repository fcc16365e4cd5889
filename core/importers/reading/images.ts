import { toByteArray } from 'base64-js';
import type { ForeignImage } from '../../backup/foreign-note';
import type { SourceFile } from '../../backup/import-source';
import { readBytes } from '../../backup/read-file';

/** An image written into a file as base64, or undefined if that is not what the text is. */
export function base64Image(name: string, written: string): ForeignImage | undefined {
  if (!/\S/.test(written) || /[^\sA-Za-z0-9+/=]/.test(written)) return undefined;
  return {
    name,
    async bytes() {
      const digits = written.replace(/[\s=]+/g, '');
      return toByteArray(digits + '='.repeat(-digits.length & 3));
    },
  };
}

export const isImageType = (mime: string): boolean => /^\s*image\//i.test(mime);

export const isImageName = (name: string): boolean =>
  /\.(?:jpe?g|png|gif|webp|heic|heif|avif|bmp|tiff?)$/i.test(name);

export function fileImage(file: SourceFile): ForeignImage {
  return { name: file.path, bytes: () => readBytes(file) };
}
