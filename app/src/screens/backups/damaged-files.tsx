import Download from 'lucide-react-native/icons/download';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useEffect, useState, type ReactNode } from 'react';

import { useCommands } from '../../data/use-commands';
import { Confirmation } from '../../ui/confirmation';
import { Group } from '../../ui/group';
import { useOverlays } from '../../ui/overlays';
import { Row } from '../../ui/row';
import { recovery, saveDamagedFiles } from '../recovery/recovery';

/** What a recovery has kept aside, if there was one. */
export function DamagedFiles(): ReactNode {
  const [areKept, setAreKept] = useState(false);
  const { run } = useCommands();
  const { openSheet } = useOverlays();
  useEffect(() => run(async () => setAreKept((await recovery.keptFiles()).length > 0)), [run]);
  if (!areKept) return null;

  const remove = (): void => run(() => recovery.removeKeptFiles().then(() => setAreKept(false)));
  const ask = (): void =>
    openSheet(
      'Delete the damaged files?',
      <Confirmation
        message="Whatever could not be recovered from them is then gone for good. Your notes stay as they are."
        confirmLabel="Delete them"
        onConfirm={remove}
      />,
    );
  return (
    <Group
      title="Damaged database"
      footer="Kept as it was when your notes were recovered. A specialist may be able to read more of it."
    >
      <Row
        glyph={Download}
        label="Save the damaged files"
        onPress={() => run(() => saveDamagedFiles('kept'))}
      />
      <Row glyph={Trash2} glyphColor="danger" label="Delete the damaged files" onPress={ask} />
    </Group>
  );
}
