import type { Share } from '@notesort/core';

export interface IncomingShare extends Share {
  /** The same whenever the system hands over this share. */
  readonly key: string;
}

/** Only Android shares straight to the app. On iOS the share extension queues a file. */
export const takeShare: () => Promise<IncomingShare | null> = async () => null;
