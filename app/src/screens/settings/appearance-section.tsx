import type { ReactNode } from 'react';

import { LayoutChoice } from '../../components/layout-choice';
import { Group } from '../../ui/group';
import { Row } from '../../ui/row';

export function AppearanceSection(): ReactNode {
  return (
    <Group title="Appearance">
      <Row label="Default layout">
        <LayoutChoice />
      </Row>
    </Group>
  );
}
