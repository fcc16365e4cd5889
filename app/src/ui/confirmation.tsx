import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Button } from './button';
import { useOverlays } from './overlays';
import { Text } from './text';
import { space } from './tokens';

interface Props {
  message: string;
  cancelLabel?: string;
  confirmLabel: string;
  onConfirm: () => void;
}

/** The content of a sheet that asks before something is lost for good. */
export function Confirmation(props: Props): ReactNode {
  const { message, cancelLabel = 'Cancel', confirmLabel, onConfirm } = props;
  const { closeSheet } = useOverlays();
  return (
    <View style={styles.body}>
      <Text color="pencil" style={styles.message}>
        {message}
      </Text>
      <Button kind="primary" label={cancelLabel} onPress={closeSheet} />
      <Button
        label={confirmLabel}
        onPress={() => {
          closeSheet();
          onConfirm();
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  body: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.lg },
  message: { marginBottom: space.sm },
});
