import type { Photo, Size } from '@notesort/core';

export interface PagerProps {
  photos: readonly Photo[];
  index: number;
  onIndex: (index: number) => void;
  /** The room for a photo. */
  stage: Size;
  onClose: () => void;
}

/** The size at which all of a photo shows. A small one is not stretched. */
export function shownSize(photo: Size, stage: Size): Size {
  const scale = Math.min(1, stage.width / photo.width, stage.height / photo.height);
  return { width: photo.width * scale, height: photo.height * scale };
}
