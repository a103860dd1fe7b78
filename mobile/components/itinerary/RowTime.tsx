import { weekdayInWords } from '@crew-travel/contract/time/dateWords';
import { dateAt } from '@crew-travel/contract/time/time';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/core';
import { startQualifier } from '@/lib/itinerary/clocks';
import type { Edge } from '@/lib/itinerary/edges';
import { isCalledOff, type PlanLine } from '@/lib/itinerary/planLines';
import { space, useTextScale } from '@/theme';
import { textStyles } from './textStyles';

const WIDTH = 48;
/** Larger text leaves the words no room beside the time, which then takes one line above them. */
const MOST_SCALE_IN_A_COLUMN = 1.5;

export function RowTime({
  line,
  start,
  quiet,
}: {
  line: PlanLine;
  start: Edge;
  quiet: boolean;
}): ReactElement {
  const textScale = useTextScale();
  const needsDay = start.isAway || start.date !== dateAt(line.dueAt, line.startZone);
  const above = [startQualifier(line), needsDay && weekdayInWords(start.date)].filter(Boolean).join(' ');
  return (
    <View style={textScale > MOST_SCALE_IN_A_COLUMN ? styles.line : { minWidth: WIDTH * textScale }}>
      {above ? (
        <AppText variant="monoNote" tone="quiet">
          {above}
        </AppText>
      ) : null}
      <AppText variant="mono" tone={quiet ? 'quiet' : 'ink'} style={isCalledOff(line) && textStyles.struck}>
        {start.clock}
      </AppText>
      <AppText variant="monoNote" tone="quiet">
        {start.offset}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.md,
  },
});
