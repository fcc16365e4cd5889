import Compass from 'lucide-react-native/icons/compass';
import type { ReactNode } from 'react';

import { EmptyState } from '../../ui/empty-state';
import { StackScreen } from '../../ui/screen';

export function NotFoundScreen(): ReactNode {
  return (
    <StackScreen title="Not found">
      <EmptyState
        glyph={Compass}
        title="No screen has this address"
        message="Go back to your notes."
      />
    </StackScreen>
  );
}
