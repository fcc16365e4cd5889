import { getCountry } from 'react-native-localize';

/** The region in the device's settings, or the one in the browser's language. */
export const region = (): string => getCountry();
