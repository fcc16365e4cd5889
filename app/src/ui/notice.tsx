import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Icon, type Glyph } from './icon';
import { Text } from './text';
import type { Ink } from './themes';
import { radius, space } from './tokens';

interface Props {
  glyph: Glyph;
  title: string;
  message: string;
  color?: Ink;
  /** A button that puts the matter right. */
  children?: ReactNode;
}

export function Notice({ glyph, title, message, color = 'amber', children }: Props): ReactNode {
  return (
    <View style={styles.notice(color)}>
      <Icon glyph={glyph} color={color} />
      <View style={styles.words}>
        <Text variant="label">{title}</Text>
        <Text variant="secondary" color="pencil">
          {message}
        </Text>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  notice: (color: Ink) => ({
    flexDirection: 'row',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.slip,
    borderWidth: 1,
    borderColor: theme.colors.rule,
    backgroundColor: theme.washes[color],
  }),
  words: { flex: 1, gap: 2, alignItems: 'flex-start' },
}));
