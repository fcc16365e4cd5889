import Constants from 'expo-constants';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';

import { Group } from '../../ui/group';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { ShortcutsRow } from '../shortcuts/shortcuts-row';

export function AboutSection(): ReactNode {
  return (
    <Group title="About">
      <ShortcutsRow />
      <Row label="Notesort" glyph={Info} detail="Works offline, with no account">
        <Text variant="annotation" color="pencil">
          {Constants.expoConfig?.version}
        </Text>
      </Row>
    </Group>
  );
}
