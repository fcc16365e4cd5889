import type { RefObject } from 'react';
import type { View } from 'react-native';

/** A phone tells its screen reader of a new screen, and moves the focus, by itself. */
export const useArrival: (screen: RefObject<View | null>, title: string) => void = () => {};
