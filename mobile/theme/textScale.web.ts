import { StyleSheet, type StyleProp, type TextStyle } from 'react-native';

const NORMAL_PX = 16;

// Sizes are in pixels, which the browser's font size setting leaves alone.
const scale = parseFloat(getComputedStyle(document.documentElement).fontSize) / NORMAL_PX || 1;

export function useTextScale(): number {
  return scale;
}

export function atTextScale(style: StyleProp<TextStyle>, most?: number | null): StyleProp<TextStyle> {
  const factor = Math.min(scale, most ?? scale);
  if (factor === 1) return style;
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  return [style, { fontSize: fontSize && fontSize * factor, lineHeight: lineHeight && lineHeight * factor }];
}
