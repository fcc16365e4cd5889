import { router } from 'expo-router';
import Hash from 'lucide-react-native/icons/hash';
import type { ReactNode } from 'react';

import { Group } from '../../ui/group';
import { LinkRow } from '../../ui/link-row';
import { TrashRow } from '../trash/trash-row';

export function NotesSection(): ReactNode {
  return (
    <Group title="Notes">
      <LinkRow label="Tags" glyph={Hash} onPress={() => router.navigate('/tags')} />
      <TrashRow />
    </Group>
  );
}
