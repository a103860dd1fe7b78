import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/core';
import { startQualifier, type ItemClocks } from '@/lib/itinerary/clocks';
import { EDGE_NAMES } from '@/lib/itinerary/itemWords';
import { isCalledOff, type PlanLine } from '@/lib/itinerary/planLines';
import { dayClockText } from '@/lib/time/formats';
import { radius, space, usePalette } from '@/theme';
import { textStyles } from './textStyles';

interface Props {
  line: PlanLine;
  clocks: ItemClocks;
  quiet?: boolean;
}

/** Start and end side by side, each on the place's clock and the weekend's, and each with its weekday. */
export function ClockPanel({ line, clocks, quiet = false }: Props): ReactElement {
  const palette = usePalette();
  const names = EDGE_NAMES[line.type];
  const edges = [
    { name: startQualifier(line) ?? names.start, readings: clocks.start },
    { name: names.end, readings: clocks.end },
  ].filter(({ readings }) => readings.length > 0);

  return (
    <View style={[styles.panel, { backgroundColor: palette.well }]}>
      {edges.map(({ name, readings }) => (
        <View key={name} style={styles.edge}>
          <AppText variant="label">{name}</AppText>
          {readings.map(({ instant, zone, caption, dayShift }) => (
            <View key={zone}>
              <AppText
                variant="mono"
                tone={quiet ? 'quiet' : 'ink'}
                style={[textStyles.clock, isCalledOff(line) && textStyles.struck]}
              >
                {dayClockText(instant, zone)}
                {dayShift && ` ${dayShift}`}
              </AppText>
              <AppText variant="note" tone="quiet">
                {caption}
              </AppText>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.tile,
  },
  edge: { flexGrow: 1, minWidth: '45%', maxWidth: '100%', gap: space.xs },
});
