import type { DecodedImage, ImageSource } from '@notesort/core';

const JPEG_QUALITY = 85;

/** Reading turns the image upright. The codecs are loaded only by an import that has an image. */
async function decode(bytes: Uint8Array): Promise<DecodedImage> {
  const [{ createJimp }, jpeg, png, gif, { methods }] = await Promise.all([
    import('@jimp/core'),
    import('@jimp/js-jpeg'),
    import('@jimp/js-png'),
    import('@jimp/js-gif'),
    import('@jimp/plugin-resize'),
  ]);
  const Jimp = createJimp({
    formats: [jpeg.default, png.default, gif.default],
    plugins: [methods],
  });
  const { width, height, data } = (await Jimp.fromBuffer(Buffer.from(bytes))).bitmap;
  return {
    width,
    height,
    async encode(size, format) {
      // From the pixels alone: the decoded bitmap also carries the EXIF block, which Jimp writes.
      const image = new Jimp({ width, height, data });
      if (size.width !== width) image.resize({ w: size.width, h: size.height });
      if (format === 'png') return image.getBuffer('image/png');
      return image.getBuffer('image/jpeg', { quality: JPEG_QUALITY });
    },
    release: () => undefined,
  };
}

/** A JPEG, PNG or GIF image from another app's export. */
export function imageFromBytes(name: string, bytes: Uint8Array): ImageSource {
  return {
    name,
    byteLength: bytes.length,
    head: async (length) => bytes.subarray(0, length),
    decode: () => decode(bytes),
    discard: () => undefined,
  };
}
