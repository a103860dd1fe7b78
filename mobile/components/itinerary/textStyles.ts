import { StyleSheet } from 'react-native';

export const textStyles = StyleSheet.create({
  /** Every clock in the timeline is this size, so that none is read as the lesser one. */
  clock: { fontSize: 17, lineHeight: 22, letterSpacing: -0.5 },
  struck: { textDecorationLine: 'line-through' },
});
