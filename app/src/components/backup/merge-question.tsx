import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Button } from '../../ui/button';
import { useOverlays } from '../../ui/overlays';
import { Text } from '../../ui/text';
import { space } from '../../ui/tokens';
import { SheetBody } from './sheet-body';

interface Props {
  /** What is about to be merged. */
  subject: string;
  label: string;
  onConfirm: () => void;
}

/** Asks before a merge that one tap or a stray drop would otherwise start. */
export function MergeQuestion({ subject, label, onConfirm }: Props): ReactNode {
  const { closeSheet } = useOverlays();
  return (
    <SheetBody>
      <View style={styles.close}>
        <Text variant="strong" numberOfLines={3}>
          {subject}
        </Text>
        <Text variant="secondary" color="pencil">
          These notes are merged with yours. Nothing is deleted, your newer changes stay, and any of
          them that you deleted come back.
        </Text>
      </View>
      <View style={styles.close}>
        <Button kind="primary" label={label} onPress={onConfirm} />
        <Button label="Cancel" onPress={closeSheet} />
      </View>
    </SheetBody>
  );
}

const styles = StyleSheet.create({ close: { gap: space.sm } });
