import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { radius, space, usePalette } from '@/theme';
import { Tappable } from './Tappable';

interface Props extends ViewProps {
  /** No padding or gap, for rows that run from edge to edge. */
  flush?: boolean;
  onPress?: () => void;
}

export function Card({ flush = false, onPress, style, ...rest }: Props): ReactElement {
  const palette = usePalette();
  const look = [
    styles.card,
    flush ? styles.flush : styles.padded,
    { backgroundColor: palette.card, borderColor: palette.rule },
    style,
  ];
  if (onPress) return <Tappable {...rest} feedback="wash" onPress={onPress} style={look} />;
  return <View {...rest} style={look} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, borderWidth: 1 },
  padded: { padding: space.lg, gap: space.md },
  flush: { overflow: 'hidden' },
});
