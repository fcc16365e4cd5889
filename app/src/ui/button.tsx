import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { Icon, type Glyph } from './icon';
import { Text } from './text';
import type { ColorName } from './themes';
import { radius, size, space } from './tokens';
import { Touchable, type TouchableProps } from './touchable';

const LABEL_COLORS = { primary: 'slip', outline: 'ink', plain: 'accent' } as const;

interface ButtonProps extends TouchableProps {
  label: string;
  glyph?: Glyph;
  kind?: keyof typeof LABEL_COLORS;
}

export function Button({
  label,
  glyph,
  kind = 'outline',
  style,
  ...props
}: ButtonProps): ReactNode {
  const color = LABEL_COLORS[kind];
  return (
    <Touchable {...props} style={[styles.button, styles[kind], style]}>
      {glyph && <Icon glyph={glyph} color={color} size={18} />}
      <Text variant="strong" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends TouchableProps {
  /** Read out, since only the glyph shows. */
  label: string;
  glyph: Glyph;
  color?: ColorName;
}

export function IconButton({ label, glyph, color, style, ...props }: IconButtonProps): ReactNode {
  return (
    <Touchable {...props} aria-label={label} feedback="fill" style={[styles.square, style]}>
      <Icon glyph={glyph} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: {
    minHeight: size.touch,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.slip,
  },
  label: { flexShrink: 1, textAlign: 'center' },
  // A focus ring would be faint on the accent.
  primary: {
    backgroundColor: theme.colors.accent,
    _web: { '_focus-visible': { outlineOffset: 2 } },
  },
  outline: { backgroundColor: theme.colors.slip, borderWidth: 1, borderColor: theme.colors.rule },
  plain: { paddingHorizontal: space.sm },
  square: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.slip,
  },
}));
