import type { PressableProps } from 'react-native';

/** The phones press any focused control with the space bar by themselves. */
export const spaceKeyProps: (props: PressableProps) => object = () => ({});
