import type { SyncTarget } from '@notesort/core';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Confirmation } from '../../ui/confirmation';
import { FieldError } from '../../ui/field-error';
import { Group } from '../../ui/group';
import { useOverlays } from '../../ui/overlays';
import { Row } from '../../ui/row';
import { useAttempt } from './use-attempt';

export function RemoveFromCloud({ target }: { target: SyncTarget }): ReactNode {
  const { openSheet, showToast } = useOverlays();
  const { running, outcome, attempt } = useAttempt<'remove'>();
  const what =
    target.kind === 'icloud'
      ? 'every note, tag and photo from iCloud'
      : `the whole database at ${target.url}`;

  const remove = (): void =>
    attempt('remove', async ({ sync }) => {
      await sync.removeFromCloud();
      showToast({ message: 'Removed from the cloud. Your notes are still on this device.' });
    });
  const ask = (): void =>
    openSheet(
      'Remove from cloud?',
      <Confirmation
        message={`This deletes ${what} and turns sync off. Each device keeps the notes that it has, and asks before it uploads them again.`}
        confirmLabel="Remove"
        onConfirm={remove}
      />,
    );

  return (
    <View>
      <Group>
        <Row
          glyph={CloudOff}
          glyphColor="danger"
          label={running ? 'Removing…' : 'Remove from cloud'}
          detail="Notes on your devices stay"
          onPress={ask}
        />
      </Group>
      <FieldError message={outcome?.problem?.message} />
    </View>
  );
}
