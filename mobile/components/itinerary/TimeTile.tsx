import { offsetLabel } from '@crew-travel/contract/time/time';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/core';
import { startQualifier } from '@/lib/itinerary/clocks';
import { isCalledOff, type PlanLine } from '@/lib/itinerary/planLines';
import { clockText } from '@/lib/time/formats';
import { radius, space, usePalette } from '@/theme';
import { textStyles } from './textStyles';

export function TimeTile({ line, quiet }: { line: PlanLine; quiet: boolean }): ReactElement {
  const palette = usePalette();
  const qualifier = startQualifier(line);
  return (
    <View style={[styles.tile, { backgroundColor: palette.well }]}>
      {qualifier && <AppText variant="label">{qualifier}</AppText>}
      <AppText
        variant="mono"
        tone={quiet ? 'quiet' : 'ink'}
        style={[textStyles.clock, isCalledOff(line) && textStyles.struck]}
      >
        {clockText(line.dueAt, line.startZone)}
      </AppText>
      <AppText variant="monoNote" tone="quiet">
        {offsetLabel(line.dueAt, line.startZone)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { minWidth: 72, alignItems: 'center', padding: space.sm, borderRadius: radius.tile },
});
