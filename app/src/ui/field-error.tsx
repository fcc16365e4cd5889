import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Icon } from './icon';
import { Text } from './text';
import { space } from './tokens';
import { useAnnouncement } from './use-announcement';

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View accessible role="alert" style={styles.error}>
      <View style={styles.icon}>
        <Icon glyph={CircleAlert} size={16} color="danger" />
      </View>
      <Text variant="secondary" color="danger" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', gap: space.sm, paddingVertical: space.sm },
  icon: { paddingTop: 2 },
  message: { flex: 1 },
});
