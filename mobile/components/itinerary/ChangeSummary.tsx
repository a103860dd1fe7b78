import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/core';
import type { PlanLine } from '@/lib/itinerary/planLines';
import { instantText } from '@/lib/time/formats';
import { DifferenceList } from './DifferenceList';

const PREFIXES = { new: 'New: ', cancelled: 'Cancelled: ', changed: '' };

export function ChangeSummary({ line, lines }: { line: PlanLine; lines?: number }): ReactElement {
  return (
    <View>
      <AppText variant="noteStrong" numberOfLines={lines}>
        {line.mark && PREFIXES[line.mark]}
        {line.title}
        <AppText variant="note">, {instantText(line.dueAt, line.startZone)}</AppText>
      </AppText>
      <DifferenceList differences={line.differences} lines={lines} />
    </View>
  );
}
