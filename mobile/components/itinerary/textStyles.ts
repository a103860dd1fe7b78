import { StyleSheet } from 'react-native';

export const textStyles = StyleSheet.create({
  struck: { textDecorationLine: 'line-through' },
});
