import Keyboard from 'lucide-react-native/icons/keyboard';
import type { ReactNode } from 'react';

import { LinkRow } from '../../ui/link-row';
import { useShortcutsSheet } from './shortcuts-sheet';

export function ShortcutsRow(): ReactNode {
  return <LinkRow label="Keyboard shortcuts" glyph={Keyboard} onPress={useShortcutsSheet()} />;
}
