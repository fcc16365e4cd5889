import { counted } from '@notesort/core';
import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useLive } from '../../data/use-live';
import { useToday } from '../../data/use-today';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { space } from '../../ui/tokens';
import { useBackupActions } from './use-backup-actions';
import { whenMade } from './when-made';

/** For a browser whose storage is empty while `notesort` holds a backup. */
export function RestoreOffer(): ReactNode {
  const found = useLive(['backup-after-loss'], (core) => core.backup.foundAfterLoss());
  const { restore } = useBackupActions();
  const today = useToday();
  if (!found) return null;
  return (
    <View style={styles.offer}>
      <Notice
        glyph={History}
        color="blue"
        title="This computer has a backup of your notes"
        message={`${whenMade(found.madeAt, today)}\n${counted(found.notes, 'note')}, without photos`}
      >
        <Button label="Restore" onPress={() => restore(found.name)} style={styles.button} />
      </Notice>
    </View>
  );
}

const styles = StyleSheet.create({
  offer: { paddingTop: space.md },
  button: { marginTop: space.sm },
});
