import { use, type ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { HoldContext } from './hold';
import { spaceKeyProps } from './space-key';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** Small controls fade when pressed; rows fill. */
  feedback?: 'fade' | 'fill';
}

/** The base of everything that can be tapped: a button unless given another role. */
export function Touchable({ style, feedback = 'fade', ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      onLongPress={use(HoldContext)}
      {...props}
      {...spaceKeyProps(props)}
      style={({ pressed, hovered }) => [
        style,
        feedback === 'fill' && (pressed || hovered) && styles.filled,
        feedback === 'fade' && hovered && styles.hovered,
        pressed && (feedback === 'fade' ? styles.faded : styles.hovered),
      ]}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  filled: { backgroundColor: theme.colors.pressed },
  hovered: { opacity: 0.9 },
  faded: { opacity: 0.55 },
}));
