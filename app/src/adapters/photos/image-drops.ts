import type { ImageSource } from '@notesort/core';

interface DropListener {
  onImages(images: ImageSource[]): void;
  /** Files are being held over the window, or no longer are. */
  onHover(hovering: boolean): void;
}

/** Only a browser hands over pasted and dropped files. Returns the way to stop listening. */
export const listenForImages: (listener: DropListener) => () => void = () => () => undefined;
