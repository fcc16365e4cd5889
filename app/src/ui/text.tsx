import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { ColorName } from './themes';
import { browserType, typeScale, type TypeVariant } from './tokens';

interface Props extends TextProps {
  variant?: TypeVariant;
  color?: ColorName;
}

export function Text({ variant = 'body', color = 'ink', style, ...props }: Props): ReactNode {
  const most = props.maxFontSizeMultiplier ?? undefined;
  return <NativeText {...props} style={[styles.text(variant, color, most), style]} />;
}

const styles = StyleSheet.create((theme) => ({
  text: (variant: TypeVariant, color: ColorName, most: number | undefined) => ({
    ...typeScale[variant],
    color: theme.colors[color],
    // A phone breaks a word that is longer than its line, where a browser would let it run out.
    _web: { ...browserType(variant, most), overflowWrap: 'anywhere' },
  }),
}));
