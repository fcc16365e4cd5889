import type { DecodedImage, ImageSource, Size, StoredFormat } from '@notesort/core';
import { File, FileMode } from 'expo-file-system';
import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
} from 'expo-image-manipulator';
import { JPEG_QUALITY } from './jpeg-quality';

const FORMATS = { jpeg: SaveFormat.JPEG, png: SaveFormat.PNG } as const;

/** Native pixels are freed on release, and otherwise only when the collector gets to them. */
function render(context: ImageManipulatorContext): Promise<ImageRef> {
  return context.renderAsync().finally(() => context.release());
}

async function encode(image: ImageRef, size: Size, format: StoredFormat): Promise<Uint8Array> {
  const resized = await render(ImageManipulator.manipulate(image).resize(size));
  const saved = await resized
    .saveAsync({ format: FORMATS[format], compress: JPEG_QUALITY })
    .finally(() => resized.release());
  const file = new File(saved.uri);
  return file.bytes().finally(() => file.delete());
}

/** Loading turns the image upright, by UIKit on iOS and by Glide on Android. */
async function decode(uri: string): Promise<DecodedImage> {
  const image = await render(ImageManipulator.manipulate(uri));
  return {
    width: image.width,
    height: image.height,
    encode: (size, format) => encode(image, size, format),
    release: () => image.release(),
  };
}

/** An image in a temporary file of the app's own, which is deleted afterwards with its location. */
export function imageFromFile(uri: string, name: string | null): ImageSource {
  const file = new File(uri);
  return {
    name,
    byteLength: file.size,
    async head(length) {
      const handle = file.open(FileMode.ReadOnly);
      try {
        return handle.readBytes(length);
      } finally {
        handle.close();
      }
    },
    decode: () => decode(uri),
    discard() {
      if (file.exists) file.delete();
    },
  };
}
