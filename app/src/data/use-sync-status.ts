import type { SyncStatus } from '@notesort/core';

import { useLive } from './use-live';

export function useSyncStatus(): SyncStatus | undefined {
  return useLive(['sync-status'], (core) => core.sync.status());
}
