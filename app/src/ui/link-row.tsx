import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ComponentProps, ReactNode } from 'react';

import { Icon } from './icon';
import { Row } from './row';
import { Text } from './text';

interface Props extends Omit<ComponentProps<typeof Row>, 'children'> {
  count?: number;
}

/** A row that leads to another screen or sheet. */
export function LinkRow({ count, ...row }: Props): ReactNode {
  return (
    <Row {...row} smallEnd>
      {count !== undefined && (
        <Text variant="annotation" color="pencil">
          {count.toLocaleString()}
        </Text>
      )}
      <Icon glyph={ChevronRight} size={16} />
    </Row>
  );
}
