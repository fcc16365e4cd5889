import type { ImageSource } from '../photos';
import type { ImagePort } from '../photos/image-source';
import { fitWithin, formatToStore } from '../photos/prepare-image';
import type { Thumbnail } from './previewer';

/** Sharp across a phone's screen, and light enough to draw many times in a list. */
const LONGEST_SIDE = 800;

async function redraw(source: ImageSource, original: Thumbnail): Promise<Thumbnail> {
  const image = await source.decode();
  try {
    if (Math.max(image.width, image.height) <= LONGEST_SIDE) return original;
    const format = formatToStore(original.format);
    return { format, bytes: await image.encode(fitWithin(image, LONGEST_SIDE), format) };
  } finally {
    image.release();
  }
}

/** A page's picture as it is stored. Null if it is damaged, or this device cannot draw it. */
export function shrinkThumbnail(ports: ImagePort, original: Thumbnail): Promise<Thumbnail | null> {
  const source = ports.imageFromBytes(`thumbnail.${original.format}`, original.bytes);
  return redraw(source, original)
    .catch(() => null)
    .finally(() => source.discard());
}
