import type { ReactNode, Ref } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { browserType, size, typeScale, type TypeVariant } from './tokens';
import { useColors } from './use-colors';

export interface InputProps extends TextInputProps {
  label: string;
  variant?: TypeVariant;
  ref?: Ref<TextInput>;
}

/** Bare text entry in the theme's colours. The caller draws the frame. */
export function Input({ label, variant = 'body', style, ...props }: InputProps): ReactNode {
  const colors = useColors();
  return (
    <TextInput
      aria-label={label}
      autoComplete="off"
      placeholderTextColor={colors.pencil}
      cursorColor={colors.accent}
      selectionHandleColor={colors.accent}
      // iOS thins this colour for a selection by itself; Android paints it as it is.
      selectionColor={Platform.OS === 'android' ? `${colors.accent}55` : colors.accent}
      {...props}
      style={[styles.input(variant, props.multiline === true), style]}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  input: (variant: TypeVariant, multiline: boolean) => ({
    ...typeScale[variant],
    // iOS sets a single line off centre when it has a line height.
    lineHeight: multiline ? typeScale[variant].lineHeight : undefined,
    minWidth: 0,
    minHeight: size.touch,
    paddingHorizontal: 0,
    color: theme.colors.ink,
    _web: { ...browserType(variant), caretColor: theme.colors.accent },
  }),
}));
