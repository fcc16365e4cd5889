import { requireNativeModule } from 'expo';

export interface SharedIntent {
  /** As the other app names it, such as `text/plain` or `image/*`. */
  readonly type: string;
  readonly text: string;
  readonly files: readonly string[];
}

/** What Android last shared to the app, once. The Kotlin is in `app/modules/share-intent`. */
export function takeIntent(): SharedIntent | null {
  return requireNativeModule<{ take(): SharedIntent | null }>('ShareIntent').take();
}
