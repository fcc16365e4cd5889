import type { Page } from '@playwright/test';

export interface SampleFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

/** An image with a red, a green, a blue and a yellow quarter, in reading order. */
export async function quarters(page: Page, width = 800, height = 600, format = 'jpeg') {
  const mimeType = `image/${format}`;
  const dataUrl = await page.evaluate(
    ({ width, height, mimeType }) => {
      const canvas = Object.assign(document.createElement('canvas'), { width, height });
      const context = canvas.getContext('2d')!;
      ['#f00', '#0f0', '#00f', '#ff0'].forEach((color, at) => {
        context.fillStyle = color;
        context.fillRect(((at % 2) * width) / 2, ((at >> 1) * height) / 2, width / 2, height / 2);
      });
      return canvas.toDataURL(mimeType);
    },
    { width, height, mimeType },
  );
  const buffer = Buffer.from(dataUrl.split(',')[1]!, 'base64');
  return { name: `photo.${format}`, mimeType, buffer } satisfies SampleFile;
}

const hex = (text: string) => Buffer.from(text.replaceAll(' ', ''), 'hex');

/** 51° 28′ 40″, as EXIF's three fractions. */
export const LATITUDE = hex('00000033 00000001 0000001c 00000001 00000028 00000001');

/** The same JPEG as a camera writes it: with an orientation and a place in its EXIF. */
export function fromCamera(file: SampleFile, orientation: number): SampleFile {
  const exif = Buffer.concat([
    Buffer.from('Exif\0\0MM'),
    hex('002a 00000008'),
    hex(`0002 0112 0003 00000001 000${orientation}0000 8825 0004 00000001 00000026 00000000`),
    hex('0002 0001 0002 00000002 4e000000 0002 0005 00000003 00000044 00000000'),
    LATITUDE,
  ]);
  const marker = Buffer.from([0xff, 0xe1, 0, exif.length + 2]);
  const { buffer } = file;
  return {
    ...file,
    buffer: Buffer.concat([buffer.subarray(0, 2), marker, exif, buffer.subarray(2)]),
  };
}

/** Every file in the browser's media folder, by name, with its size and its quarters' colours. */
export async function storedPhotos(page: Page) {
  const files = await page.evaluate(async () => {
    const root = await navigator.storage.getDirectory();
    const folder = await root.getDirectoryHandle('media', { create: true });
    const found = [];
    for await (const name of folder.keys()) {
      const file = await (await folder.getFileHandle(name)).getFile();
      const bitmap = await createImageBitmap(file);
      const context = new OffscreenCanvas(8, 8).getContext('2d')!;
      context.drawImage(bitmap, 0, 0, 8, 8);
      const colors = [0, 1, 2, 3].map((at) => {
        const { data } = context.getImageData(1 + (at % 2) * 5, 1 + (at >> 1) * 5, 1, 1);
        return [...data.slice(0, 3)].map((value) => (value > 127 ? 'f' : '0')).join('');
      });
      const bytes = [...new Uint8Array(await file.arrayBuffer())];
      found.push({ name, size: `${bitmap.width}x${bitmap.height}`, colors, bytes });
    }
    return found;
  });
  return files
    .map((file) => ({ ...file, bytes: Buffer.from(file.bytes) }))
    .sort((a, b) => a.name.localeCompare(b.name));
}

/** What a browser hands a page when these files are dragged over it. */
export function dragData(page: Page, files: SampleFile[]) {
  return page.evaluateHandle(
    (all) => {
      const data = new DataTransfer();
      for (const { name, type, bytes } of all) {
        data.items.add(new File([new Uint8Array(bytes)], name, { type }));
      }
      return data;
    },
    files.map(({ name, mimeType, buffer }) => ({ name, type: mimeType, bytes: [...buffer] })),
  );
}
