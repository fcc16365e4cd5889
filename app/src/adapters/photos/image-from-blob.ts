import type { ImageSource, Size, StoredFormat } from '@notesort/core';
import { JPEG_QUALITY } from './jpeg-quality';

async function encode(bitmap: ImageBitmap, size: Size, format: StoredFormat): Promise<Uint8Array> {
  const canvas = new OffscreenCanvas(size.width, size.height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The browser has no memory left for a canvas.');
  if (format === 'jpeg') {
    // A JPEG has no transparency, and would show black in its place.
    context.fillStyle = 'white';
    context.fillRect(0, 0, size.width, size.height);
  }
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, size.width, size.height);
  const blob = await canvas.convertToBlob({ type: `image/${format}`, quality: JPEG_QUALITY });
  return new Uint8Array(await blob.arrayBuffer());
}

/** A file that a browser was given. */
export function imageFromBlob(file: File): ImageSource {
  return {
    name: file.name,
    byteLength: file.size,
    head: async (length) => new Uint8Array(await file.slice(0, length).arrayBuffer()),
    async decode() {
      const bitmap = await createImageBitmap(file, { imageOrientation: 'from-image' });
      return {
        width: bitmap.width,
        height: bitmap.height,
        encode: (size, format) => encode(bitmap, size, format),
        release: () => bitmap.close(),
      };
    },
    // The file is the user's own, and no copy was made.
    discard: () => undefined,
  };
}
