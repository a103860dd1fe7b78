import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { sharedStyle, typefaces, usePalette, type Tone } from '@/theme';

type Outlined<Glyph> = Glyph extends `${infer Name}-outline` ? Name : never;

/** An Ionicons name without its "-outline" ending. */
export type IconName = Outlined<keyof typeof glyphs>;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/**
 * Always decoration: the words beside it, or its button's label, carry the meaning. The library's own
 * component loads its font after mounting and then draws again; this font is there from the first frame.
 */
export function Icon({ name, size = 18, tone = 'ink' }: Props): ReactElement {
  const color = usePalette()[tone];
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[
        styles.glyph,
        sharedStyle({ width: size, height: size, fontSize: size, lineHeight: size, color }),
      ]}
    >
      {String.fromCodePoint(glyphs[`${name}-outline`])}
    </Text>
  );
}

const styles = StyleSheet.create({
  glyph: { fontFamily: typefaces.icons, flexShrink: 0, userSelect: 'none' },
});
