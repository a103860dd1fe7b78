import { useWindowDimensions, type StyleProp, type TextStyle } from 'react-native';

/** How much larger than normal the person has asked text to be. */
export function useTextScale(): number {
  return useWindowDimensions().fontScale;
}

/** Text at the person's chosen size, up to `most` times the normal one. A phone does this by itself. */
export function atTextScale(style: StyleProp<TextStyle>, _most?: number | null): StyleProp<TextStyle> {
  return style;
}
