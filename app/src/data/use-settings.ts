import type { Settings } from '@notesort/core';

import { useLive } from './use-live';

export function useSettings(): Settings | undefined {
  return useLive(['settings'], (core) => core.settings.get());
}
