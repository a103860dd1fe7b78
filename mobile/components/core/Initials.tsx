import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, usePalette } from '@/theme';
import { AppText } from './AppText';

interface Props {
  name: string;
  size?: number;
  /** On ink, for the person whose plan is on screen. */
  strong?: boolean;
}

function initialsOf(name: string): string {
  const letters = name.match(/(?<=^|\s)\p{L}/gu) ?? [];
  return (letters.length > 1 ? `${letters[0]}${letters.at(-1)}` : letters.join('')).toUpperCase();
}

export function Initials({ name, size = 36, strong = false }: Props): ReactElement {
  const palette = usePalette();
  const backgroundColor = strong ? palette.ink : palette.rule;
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      <AppText
        variant="noteStrong"
        tone={strong ? 'onInk' : 'ink'}
        allowFontScaling={false}
        style={{ fontSize: Math.max(12, size * 0.36), lineHeight: size }}
      >
        {initialsOf(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
});
