import type { ImageSource, Size } from '../photos';

const be16 = (value: number) => [value >> 8, value & 255];

/** The start of a JPEG of that size, after `padding` segments of 64 KB of other data. */
export function jpegHeader({ width, height }: Size, padding = 0): Uint8Array<ArrayBuffer> {
  const frame = [0xff, 0xc0, 0, 11, 8, ...be16(height), ...be16(width), 1, 1, 0x11, 0];
  const bytes = new Uint8Array(2 + padding * 65_537 + frame.length);
  bytes.set([0xff, 0xd8]);
  for (let at = 0; at < padding; at++) bytes.set([0xff, 0xe1, 0xff, 0xff], 2 + at * 65_537);
  bytes.set(frame, bytes.length - frame.length);
  return bytes;
}

export function pngHeader({ width, height }: Size): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(33);
  bytes.set([0x89, 0x50, 0x4e, 0x47, 13, 10, 26, 10, 0, 0, 0, 13, 0x49, 0x48, 0x44, 0x52]);
  new DataView(bytes.buffer).setUint32(16, width);
  new DataView(bytes.buffer).setUint32(20, height);
  return bytes;
}

/** An image with a real header and no pixels. It encodes to text such as `jpeg 2048x1536`. */
export function fakeImage(
  size: Size = { width: 4000, height: 3000 },
  { file = jpegHeader(size), ...overrides }: Partial<ImageSource> & { file?: Uint8Array } = {},
) {
  const calls: string[] = [];
  const source: ImageSource = {
    name: 'photo.jpg',
    byteLength: file.length,
    async head(length) {
      calls.push('head');
      return file.subarray(0, length);
    },
    async decode() {
      calls.push('decode');
      return {
        ...size,
        encode: async ({ width, height }, format) =>
          new TextEncoder().encode(`${format} ${width}x${height}`),
        release: () => void calls.push('release'),
      };
    },
    discard: () => void calls.push('discard'),
    ...overrides,
  };
  return { ...source, calls };
}
