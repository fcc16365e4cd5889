import type * as OnPhone from './image-drops';
import { imageFromBlob } from './image-from-blob';

/** Office programs copy a picture of the words along with them, and the words are what is meant. */
function isFormattedText({ types }: DataTransfer): boolean {
  return types.includes('text/plain') && types.includes('text/html');
}

export const listenForImages: typeof OnPhone.listenForImages = ({ onImages, onHover }) => {
  const listening = new AbortController();
  const { signal } = listening;
  // Entering a child comes before leaving its parent, so the two are counted.
  let depth = 0;

  function hover(next: number): void {
    depth = Math.max(0, next);
    onHover(depth > 0);
  }

  function take(event: Event, data: DataTransfer | null): void {
    if (!data?.files.length) return;
    event.preventDefault();
    onImages([...data.files].map(imageFromBlob));
  }

  function onFiles(
    type: `drag${'enter' | 'over' | 'leave'}` | 'drop',
    act: (event: DragEvent) => void,
  ): void {
    const listener = (event: DragEvent): void => {
      if (event.dataTransfer?.types.includes('Files')) act(event);
    };
    document.addEventListener(type, listener, { signal });
  }

  onFiles('dragenter', () => hover(depth + 1));
  onFiles('dragleave', () => hover(depth - 1));
  onFiles('dragover', (event) => event.preventDefault());
  onFiles('drop', (event) => {
    hover(0);
    take(event, event.dataTransfer);
  });
  document.addEventListener(
    'paste',
    (event) => {
      const data = event.clipboardData;
      if (data && !isFormattedText(data)) take(event, data);
    },
    { signal },
  );
  return () => listening.abort();
};
