import type { Access } from '@notesort/core';

import { useCommands } from '../../data/use-commands';
import { useOverlays } from '../../ui/overlays';

const OUTCOMES: Record<Access['status'], string> = {
  never: 'There is no purchase to restore.',
  lapsed: 'Your subscription has ended, so there is nothing to restore.',
  active: 'Your subscription is restored.',
};

/** Restore purchases, which always says how it went. */
export function useRestore(onRestored?: () => Promise<void>): () => void {
  const { run } = useCommands();
  const { showToast } = useOverlays();
  return () =>
    run(async ({ subscription }) => {
      const { status } = await subscription.restore();
      showToast({ message: OUTCOMES[status] });
      if (status === 'active') await onRestored?.();
    });
}
