import { useUnistyles } from 'react-native-unistyles';

/** How many times its usual size the user has asked text to be. */
export function useTextScale(): number {
  return useUnistyles().rt.fontScale;
}
