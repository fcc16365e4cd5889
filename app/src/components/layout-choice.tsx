import type { Settings } from '@notesort/core';
import Columns3 from 'lucide-react-native/icons/columns-3';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Rows3 from 'lucide-react-native/icons/rows-3';
import type { ReactNode } from 'react';

import { useAccess } from '../data/use-access';
import { Segmented, type Segment } from '../ui/segmented';
import { useChooseAppearance } from './use-choose-appearance';

const LAYOUTS: readonly Segment<Settings['layout']>[] = [
  { value: 'list', label: 'List', glyph: Rows3 },
  { value: 'grid', label: 'Grid', glyph: LayoutGrid },
  { value: 'board', label: 'Board', glyph: Columns3 },
];

/** The Inbox's toggle and the row in Settings are the same choice, so the Inbox opens as it was left. */
export function LayoutChoice({ iconsOnly = false }: { iconsOnly?: boolean }): ReactNode {
  const access = useAccess();
  const choose = useChooseAppearance();
  if (!access) return null;
  return (
    <Segmented
      label="Layout"
      iconsOnly={iconsOnly}
      segments={LAYOUTS.map((one) => ({ ...one, locked: access.locked.includes(one.value) }))}
      value={access.layout}
      onChange={(layout) => choose({ layout })}
    />
  );
}
