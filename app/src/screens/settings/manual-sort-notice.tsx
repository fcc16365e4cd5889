import Hand from 'lucide-react-native/icons/hand';
import type { ReactNode } from 'react';

import { useSettings } from '../../data/use-settings';
import { useSortsByHand } from '../../data/use-sorts-by-hand';
import { Notice } from '../../ui/notice';

export function ManualSortNotice(): ReactNode {
  const settings = useSettings();
  if (!useSortsByHand()) return null;
  const reason = settings?.sorting === 'off' ? 'Sorting is off' : 'No model could be loaded here';
  return (
    <Notice
      glyph={Hand}
      title="You are sorting by hand"
      message={`${reason}, so new notes stay unclassified. Tap a note’s badge to choose its category.`}
    />
  );
}
