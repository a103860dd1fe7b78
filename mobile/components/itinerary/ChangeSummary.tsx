import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/core';
import type { PlanLine } from '@/lib/itinerary/planLines';
import { instantText } from '@/lib/time/formats';
import { DifferenceList } from './DifferenceList';
import { useLineLimit } from './useLineLimit';

const MOST_LINES = 2;
const PREFIXES = { new: 'New: ', cancelled: 'Cancelled: ', changed: '' };

export function ChangeSummary({ line }: { line: PlanLine }): ReactElement {
  const lineLimit = useLineLimit(MOST_LINES);
  return (
    <View>
      <AppText variant="noteStrong" numberOfLines={lineLimit}>
        {line.mark && PREFIXES[line.mark]}
        {line.title}
        <AppText variant="note">, {instantText(line.dueAt, line.startZone)}</AppText>
      </AppText>
      <DifferenceList differences={line.differences} lines={MOST_LINES} />
    </View>
  );
}
