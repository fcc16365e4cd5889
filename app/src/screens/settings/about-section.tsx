import Constants from 'expo-constants';
import type { ReactNode } from 'react';

import { Group } from '../../ui/group';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';

export function AboutSection(): ReactNode {
  return (
    <Group title="About">
      <Row label="Notesort" detail="Works offline, with no account">
        <Text variant="annotation" color="pencil">
          {Constants.expoConfig?.version}
        </Text>
      </Row>
    </Group>
  );
}
