import type { ComponentProps, ReactNode } from 'react';
import { Platform } from 'react-native';

import { Text } from './text';
import { useAnnouncement } from './use-announcement';

type Props = Omit<ComponentProps<typeof Text>, 'children'> & { children: string };

/** Words that a screen reader says whenever they change. */
export function LiveText(props: Props): ReactNode {
  // iOS has no live regions.
  useAnnouncement(Platform.OS === 'ios' ? props.children : undefined);
  return <Text aria-live="polite" {...props} />;
}
