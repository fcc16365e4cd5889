import type { MediaFiles } from '../media';
import type { Context } from '../store/context';
import type { SyncRemote } from './remote';

/** What one sync works with. */
export interface Session extends Context {
  readonly media: MediaFiles;
  readonly remote: SyncRemote;
  /** This device's name in a record's `seen`. */
  readonly device: string;
  /** Rejects unless the cloud is still the one that the user agreed to. */
  readonly checkAccount: () => Promise<void>;
  /** Lets the interface draw and take input. */
  readonly pause: () => Promise<void>;
  /** Why something was passed over, so that the rest could go on. */
  readonly leftOut: Set<'unreadable' | 'refused' | 'photo' | 'typing'>;
}

/** For bookkeeping that no screen or job depends on. */
export const QUIET = { quiet: true };

/** Records in one transaction or push: few enough that a save never waits long for the store. */
export const BATCH = 500;
