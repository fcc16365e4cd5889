import type { Access } from '@notesort/core';

import { useLive } from './use-live';

/** What is unlocked, and the theme and layout that follow from it. */
export function useAccess(): Access | undefined {
  return useLive(['access'], (core) => core.subscription.access());
}
