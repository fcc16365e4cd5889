import type { PressableProps } from 'react-native';

/** The phones move between controls, and press them, by themselves. */
export const controlKeyProps: (props: PressableProps) => object = () => ({});
