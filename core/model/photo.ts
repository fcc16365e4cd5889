import type { Instant } from './time';

export interface Photo {
  readonly id: string;
  /** Relative to the app's media folder, which moves when the app is updated or restored. */
  readonly localPath: string;
  readonly width: number;
  readonly height: number;
  readonly createdAt: Instant;
}
