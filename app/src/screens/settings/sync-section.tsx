import type { SyncStatus } from '@notesort/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useCore } from '../../data/core-provider';
import { useSyncStatus } from '../../data/use-sync-status';
import { Group } from '../../ui/group';
import { LinkRow } from '../../ui/link-row';
import { placeOf } from '../sync/places';
import { useStatusRow } from '../sync/status-row';
import { SyncSwitch } from '../sync/sync-switch';

export function SyncSection(): ReactNode {
  const status = useSyncStatus();
  const places = useCore().sync.hasICloud ? 'iCloud or your own CouchDB' : 'your own CouchDB';
  const footer =
    status?.on && status.target
      ? `Your notes, tags and photos are uploaded to ${placeOf(status.target)}.`
      : `Nothing is uploaded. Sync keeps your notes, tags and photos the same on all your devices, through ${places}.`;
  return (
    <Group title="Sync" footer={footer}>
      <SyncSwitch status={status} />
      {status?.on && <StatusLink status={status} />}
    </Group>
  );
}

function StatusLink({ status }: { status: SyncStatus }): ReactNode {
  return <LinkRow {...useStatusRow(status)} onPress={() => router.navigate('/sync')} />;
}
