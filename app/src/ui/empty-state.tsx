import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Icon, type Glyph } from './icon';
import { Text } from './text';
import type { Ink } from './themes';
import { radius, space } from './tokens';

interface Props {
  glyph?: Glyph;
  color?: Ink;
  title: string;
  /** The heading level: 1 where this is all that the screen holds. */
  level?: 1 | 2;
  /** What to do next. */
  message: string;
  children?: ReactNode;
}

export function EmptyState({
  glyph,
  color,
  title,
  level = 2,
  message,
  children,
}: Props): ReactNode {
  return (
    <View style={styles.empty}>
      {glyph && (
        <View style={styles.tile}>
          <Icon glyph={glyph} size={26} color={color} />
        </View>
      )}
      <Text role="heading" aria-level={level} variant="heading" style={styles.centred}>
        {title}
      </Text>
      <Text variant="secondary" color="pencil" style={styles.centred}>
        {message}
      </Text>
      {children && <View style={styles.extra}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  empty: { alignItems: 'center', gap: space.sm, paddingHorizontal: space.lg, paddingVertical: 56 },
  tile: {
    padding: space.lg,
    marginBottom: space.sm,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: theme.colors.rule,
    backgroundColor: theme.colors.slip,
  },
  centred: { textAlign: 'center', maxWidth: 320 },
  extra: { alignSelf: 'stretch', alignItems: 'center', gap: space.sm, marginTop: space.lg },
}));
