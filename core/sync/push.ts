import type { SyncedPhoto } from './record';
import type { OutgoingRecord } from './remote';

/** A record on its way to the cloud. */
export interface Push extends OutgoingRecord {
  /** Its id in the outbox. */
  readonly queuedAs: string;
  readonly stamp: number;
  /** What becomes its base once it is saved. */
  readonly sent: string;
  readonly photos: readonly SyncedPhoto[];
}
