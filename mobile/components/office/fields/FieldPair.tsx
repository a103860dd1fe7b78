import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space, useTextScale } from '@/theme';

const LEAST_WIDTH = 360;

interface Props {
  children: ReactNode;
  /** How many times wider the first field is than the second. */
  ratio?: number;
}

/** Two fields side by side, or one over the other on a small phone or with large text. */
export function FieldPair({ children, ratio = 1 }: Props): ReactElement {
  const { width } = useWindowDimensions();
  const fontScale = useTextScale();
  const stacked = width / fontScale < LEAST_WIDTH;
  return (
    <View style={[styles.pair, !stacked && styles.row]}>
      {Children.toArray(children).map((field, index) => (
        <View key={index} style={!stacked && { flex: index === 0 ? ratio : 1 }}>
          {field}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { gap: space.md },
  row: { flexDirection: 'row' },
});
