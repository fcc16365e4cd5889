import { router } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';

import { useAccess } from '../../data/use-access';
import { Group } from '../../ui/group';
import { LinkRow } from '../../ui/link-row';
import { Row } from '../../ui/row';
import { useRestore } from '../paywall/use-restore';
import { useStatusWords } from '../paywall/use-status-words';

export function SubscriptionSection(): ReactNode {
  const access = useAccess();
  const status = useStatusWords(access);
  const restore = useRestore();
  return (
    <Group title="Subscription" footer="Purchases are tests, and charge nothing.">
      <LinkRow
        label="Notesort Pro"
        detail={status}
        glyph={BadgeCheck}
        glyphColor={access?.status === 'active' ? 'accent' : 'pencil'}
        onPress={() => router.navigate('/paywall')}
      />
      <Row label="Restore purchases" glyph={RotateCcw} onPress={restore} />
    </Group>
  );
}
