import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/core';
import { moveText } from '@/lib/itinerary/changeNews';
import { isCalledOff, type PlanLine } from '@/lib/itinerary/planLines';
import { instantText } from '@/lib/time/formats';
import { DifferenceList } from './DifferenceList';

/** One change in full, led by what it means: "45 min earlier: Lobby call". */
export function ChangeSummary({ line }: { line: PlanLine }): ReactElement {
  const move = moveText(line);
  const meaning = isCalledOff(line) ? 'Cancelled' : move;
  return (
    <View accessible testID="plan-change">
      <AppText variant="strong">{meaning ? `${meaning}: ${line.title}` : line.title}</AppText>
      {!move && <AppText variant="note">{instantText(line.dueAt, line.startZone)}</AppText>}
      <DifferenceList differences={line.differences} dated />
    </View>
  );
}
