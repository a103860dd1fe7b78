import { StyleSheet } from 'react-native';
import { typefaces } from './typefaces';

const { regular, medium, mono } = typefaces;

export const typeScale = StyleSheet.create({
  title: { fontFamily: medium, fontSize: 28, lineHeight: 34, letterSpacing: -0.7 },
  section: { fontFamily: medium, fontSize: 20, lineHeight: 26, letterSpacing: -0.4 },
  card: { fontFamily: medium, fontSize: 17, lineHeight: 22, letterSpacing: -0.25 },
  strong: { fontFamily: medium, fontSize: 15, lineHeight: 21, letterSpacing: -0.15 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 21, letterSpacing: -0.1 },
  note: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  noteStrong: { fontFamily: medium, fontSize: 13, lineHeight: 18 },
  label: {
    fontFamily: mono,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
  figure: { fontFamily: mono, fontSize: 22, lineHeight: 28, letterSpacing: -0.6 },
  mono: { fontFamily: mono, fontSize: 15, lineHeight: 21, letterSpacing: -0.2 },
  monoNote: { fontFamily: mono, fontSize: 12, lineHeight: 17 },
});

export type TextVariant = keyof typeof typeScale;
