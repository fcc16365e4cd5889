import type { SyncStatus } from '@notesort/core';
import { router } from 'expo-router';
import Cloud from 'lucide-react-native/icons/cloud';
import type { ReactNode } from 'react';

import { useCommands } from '../../data/use-commands';
import { useOverlays } from '../../ui/overlays';
import { SwitchRow } from '../../ui/row';

/** Turning it on only leads to the screen that says what will be uploaded, and asks where. */
export function SyncSwitch({ status }: { status: SyncStatus | undefined }): ReactNode {
  const { run } = useCommands();
  const { showToast } = useOverlays();
  const turnOff = (): void =>
    run(async ({ sync }) => {
      await sync.turnOff();
      showToast({ message: 'Sync is off. Your notes stay here and in the cloud.' });
    });
  return (
    <SwitchRow
      label="Sync between devices"
      glyph={Cloud}
      value={status?.on ?? false}
      onChange={(on) => (on ? router.navigate('/sync') : turnOff())}
    />
  );
}
