import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { usePalette, type Tone } from '@/theme';

type Outlined<Glyph> = Glyph extends `${infer Name}-outline` ? Name : never;

/** An Ionicons name without its "-outline" ending. */
export type IconName = Outlined<keyof typeof Ionicons.glyphMap>;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Always decoration: the words beside it, or its button's label, carry the meaning. */
export function Icon({ name, size = 18, tone = 'ink' }: Props): ReactElement {
  const palette = usePalette();
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Ionicons name={`${name}-outline`} size={size} color={palette[tone]} style={{ lineHeight: size }} />
    </View>
  );
}
