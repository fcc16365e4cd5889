import type { Settings } from '@notesort/core';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Rows3 from 'lucide-react-native/icons/rows-3';
import type { ReactNode } from 'react';

import { useCommands } from '../data/use-commands';
import { useSettings } from '../data/use-settings';
import { Segmented, type Segment } from '../ui/segmented';

const LAYOUTS: readonly Segment<Settings['layout']>[] = [
  { value: 'list', label: 'List', glyph: Rows3 },
  { value: 'grid', label: 'Grid', glyph: LayoutGrid },
];

/** The Inbox's toggle and the row in Settings are the same choice, so the Inbox opens as it was left. */
export function LayoutChoice({ iconsOnly = false }: { iconsOnly?: boolean }): ReactNode {
  const settings = useSettings();
  const { run } = useCommands();
  if (!settings) return null;
  return (
    <Segmented
      label="Layout"
      iconsOnly={iconsOnly}
      segments={LAYOUTS}
      value={settings.layout}
      onChange={(layout) => run((core) => core.settings.update({ layout }))}
    />
  );
}
