import { View } from 'react-native';

/** The box around each row of a FlashList. A phone needs nothing special of it. */
export const ListCell = View;
