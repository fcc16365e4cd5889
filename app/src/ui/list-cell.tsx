import { View } from 'react-native';

/** FlashList's `CellRendererComponent`. A phone reads rows by where they are on screen. */
export const ListCell = View;
