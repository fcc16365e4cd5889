import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { space } from '../../ui/tokens';
import { useReminderAccess } from './use-reminder-access';

/** Why reminders will not ring on time, and the way to put it right. */
export function ReminderNotice(): ReactNode {
  const { trouble, fix } = useReminderAccess();
  if (!trouble) return null;
  return (
    <Notice glyph={BellOff} title={trouble.label} message={trouble.detail}>
      {trouble.remedy && <Button label={trouble.remedy} onPress={fix} style={styles.remedy} />}
    </Notice>
  );
}

const styles = StyleSheet.create({ remedy: { marginTop: space.sm } });
