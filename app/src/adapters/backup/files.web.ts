import { getDocumentAsync } from 'expo-document-picker';
import { pickedBlob, privateFolder } from './browser-files';
import type { Picked, Transfer } from './transfer';

const exported = privateFolder('export');

/** Until the drop a browser tells only the types, and knows none for .enex or .md. */
const IMPORTABLE_TYPE = /^(?:$|text\/|application\/.*(?:json|zip|xml|enex|ms-excel))/;
/** Photos that some systems know no type for. */
const PHOTO_NAME = /\.(?:hei[cf]|avif|webp)$/i;

function toPicked(given: readonly File[]): Picked {
  return {
    files: given.map((file) => ({
      ...pickedBlob(file, file.name),
      modifiedAt: new Date(file.lastModified).toISOString(),
    })),
    discard: () => undefined,
  };
}

/** It hears of a drag before the photo fields do, and leaves them one that holds only pictures. */
const listenForDrops: Transfer['listenForDrops'] = ({ onFiles, onHover }) => {
  const listening = new AbortController();
  // Entering a child comes before leaving its parent, so the two are counted.
  const depthAfter = { dragenter: 1, dragover: 0, dragleave: -1, drop: -Infinity };
  let depth = 0;

  for (const type of ['dragenter', 'dragover', 'dragleave', 'drop'] as const) {
    const listener = (event: DragEvent): void => {
      const items = [...(event.dataTransfer?.items ?? [])];
      if (!items.some((item) => item.kind === 'file' && IMPORTABLE_TYPE.test(item.type))) return;
      depth = Math.max(0, depth + depthAfter[type]);
      onHover(depth > 0);
      event.preventDefault();
      const dropped = type === 'drop' ? [...(event.dataTransfer?.files ?? [])] : [];
      if (type === 'drop' && dropped.every(({ name }) => PHOTO_NAME.test(name))) return;
      event.stopPropagation();
      if (dropped.length > 0) onFiles(toPicked(dropped));
    };
    addEventListener(type, listener, { capture: true, signal: listening.signal });
  }
  return () => listening.abort();
};

export const files: Transfer = {
  async pick() {
    const { assets } = await getDocumentAsync({ multiple: true, base64: false });
    return toPicked((assets ?? []).flatMap(({ file }) => file ?? []));
  },
  async begin(name) {
    // A page is not told when its download ends, so each export's file stays until the next.
    for (const earlier of await exported.list()) await exported.remove(earlier);
    return {
      sink: await exported.create(name),
      async deliver() {
        const href = URL.createObjectURL(await exported.file(name));
        Object.assign(document.createElement('a'), { href, download: name }).click();
      },
    };
  },
  listenForDrops,
};
