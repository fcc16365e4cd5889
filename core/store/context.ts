import type { Clock } from '../time/clock';
import type { Store } from './store';

/** What every capability works with. */
export interface Context {
  readonly store: Store;
  readonly clock: Clock;
  /** A random UUID. */
  readonly newId: () => string;
}
