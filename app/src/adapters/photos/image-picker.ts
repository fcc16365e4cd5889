import type { ImageSource } from '@notesort/core';

export type ImageOrigin = 'library' | 'camera';

export interface ImagePicker {
  readonly origins: readonly ImageOrigin[];
  /** No images if the user cancelled, and `denied` if the system's settings stand in the way. */
  pick(origin: ImageOrigin, limit: number): Promise<ImageSource[] | 'denied'>;
  /** What was picked while the system had closed the app to make room for the camera. */
  recover(): Promise<ImageSource[]>;
}
