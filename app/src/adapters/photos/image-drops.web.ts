import { listenForDrags } from '../browser-drags';
import type * as OnPhone from './image-drops';
import { imageFromBlob } from './image-from-blob';

/** Office programs copy a picture of the words along with them, and the words are what is meant. */
function isFormattedText({ types }: DataTransfer): boolean {
  return types.includes('text/plain') && types.includes('text/html');
}

export const listenForImages: typeof OnPhone.listenForImages = ({ onImages, onHover }) => {
  const listening = new AbortController();
  const { signal } = listening;

  function take(event: Event, files: readonly File[]): void {
    if (files.length === 0) return;
    event.preventDefault();
    onImages(files.map(imageFromBlob));
  }

  listenForDrags(
    { accepts: ({ types }) => types.includes('Files'), onHover, onEvent: take },
    { signal },
  );
  document.addEventListener(
    'paste',
    (event) => {
      const data = event.clipboardData;
      if (data && !isFormattedText(data)) take(event, [...data.files]);
    },
    { signal },
  );
  return () => listening.abort();
};
