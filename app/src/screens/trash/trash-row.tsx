import { router } from 'expo-router';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';

import { useNoteCounts } from '../../data/use-note-counts';
import { LinkRow } from '../../ui/link-row';
import { useOverlays } from '../../ui/overlays';

/** Leads to Recently Deleted, from Settings or from a sheet. */
export function TrashRow(): ReactNode {
  const { closeSheet } = useOverlays();
  return (
    <LinkRow
      label="Recently Deleted"
      glyph={Trash2}
      count={useNoteCounts({ shelf: 'deleted' })?.all}
      onPress={() => {
        closeSheet();
        router.navigate('/deleted');
      }}
    />
  );
}
