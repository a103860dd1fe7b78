import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, usePalette } from '@/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Tappable } from './Tappable';

export interface StripFigure {
  label: string;
  value: string | number;
  /** Puts the figure on amber, as something to see to. */
  attention?: boolean;
  onPress?: () => void;
}

/** Figures side by side in one bordered strip, which wraps when the text is large. */
export function FigureStrip({ figures }: { figures: readonly StripFigure[] }): ReactElement {
  const palette = usePalette();
  return (
    <Card flush style={styles.strip}>
      {figures.map(({ label, value, attention, onPress }) => {
        const look = [
          styles.cell,
          { borderColor: palette.rule },
          attention && { backgroundColor: palette.amberWash },
        ];
        const content = (
          <>
            <AppText variant="figure">{value}</AppText>
            <AppText variant="label" style={styles.label}>
              {label}
            </AppText>
          </>
        );
        return onPress ? (
          <Tappable key={label} feedback="wash" onPress={onPress} style={look}>
            {content}
          </Tappable>
        ) : (
          <View key={label} accessible style={look}>
            {content}
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', flexWrap: 'wrap' },
  // Each cell draws its top and left rule; those on the strip's edge are clipped away.
  cell: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    marginLeft: -1,
    marginTop: -1,
    paddingHorizontal: space.sm,
    paddingVertical: space.md,
    borderLeftWidth: 1,
    borderTopWidth: 1,
  },
  label: { letterSpacing: 0.4 },
});
