import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { ColorName } from './themes';
import { typeScale, type TypeVariant } from './tokens';

interface Props extends TextProps {
  variant?: TypeVariant;
  color?: ColorName;
}

export function Text({ variant = 'body', color = 'ink', style, ...props }: Props): ReactNode {
  return <NativeText {...props} style={[styles.text(variant, color), style]} />;
}

const styles = StyleSheet.create((theme) => ({
  text: (variant: TypeVariant, color: ColorName) => ({
    ...typeScale[variant],
    color: theme.colors[color],
  }),
}));
