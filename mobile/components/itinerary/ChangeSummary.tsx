import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/core';
import type { PlanLine } from '@/lib/itinerary/planLines';
import { instantText } from '@/lib/time/formats';
import { DifferenceList } from './DifferenceList';
import { useLineLimit } from './useLineLimit';

const PREFIXES = { new: 'New: ', cancelled: 'Cancelled: ', changed: '' };

export function ChangeSummary({ line, lines }: { line: PlanLine; lines?: number }): ReactElement {
  const lineLimit = useLineLimit(lines);
  return (
    <View>
      <AppText variant="noteStrong" numberOfLines={lineLimit}>
        {line.mark && PREFIXES[line.mark]}
        {line.title}
        <AppText variant="note">, {instantText(line.dueAt, line.startZone)}</AppText>
      </AppText>
      <DifferenceList differences={line.differences} lines={lines} />
    </View>
  );
}
