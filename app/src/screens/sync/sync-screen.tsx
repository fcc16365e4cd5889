import type { ReactNode } from 'react';

import { useSyncStatus } from '../../data/use-sync-status';
import { ScrollColumn, StackScreen } from '../../ui/screen';
import { SyncDetails } from './sync-details';
import { SyncSetup } from './sync-setup';

export function SyncScreen(): ReactNode {
  const status = useSyncStatus();
  return (
    <StackScreen title="Sync">
      {status && (
        // The key starts each of the two at its top.
        <ScrollColumn key={String(status.on)}>
          {status.on && status.target ? (
            <SyncDetails status={status} target={status.target} />
          ) : (
            <SyncSetup last={status.target} />
          )}
        </ScrollColumn>
      )}
    </StackScreen>
  );
}
