import { ITEM_FIELDS } from '@crew-travel/contract/plan/itemFields';
import { weekdayInWords } from '@crew-travel/contract/time/dateWords';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/core';
import { useNow } from '@/hooks/ui/useNow';
import { delayText, detailsBesideTicket, meaningOf, moveText } from '@/lib/itinerary/changeNews';
import { edgesOf } from '@/lib/itinerary/edges';
import type { PlanLine } from '@/lib/itinerary/planLines';
import { dateText, instantText } from '@/lib/time/formats';
import { isDistant } from './countdownText';
import { DifferenceList } from './DifferenceList';

interface Props {
  line: PlanLine;
  /** Next up, just above, gives its time, and its row what that was. */
  isLead?: boolean;
}

/** One change in full, led by what it means: "45 min earlier: Lobby call". */
export function ChangeSummary({ line, isLead = false }: Props): ReactElement {
  const nowMs = useNow();
  const { meaning, details: all } = meaningOf(line);
  const isTimeSaid = isLead && meaning !== '' && [moveText(line), delayText(line)].includes(meaning);
  const isSaid = (label: string): boolean => label === ITEM_FIELDS.start.label && meaning === moveText(line);
  const details = isTimeSaid ? detailsBesideTicket(line).filter(({ label }) => !isSaid(label)) : all;
  const { instant, zone, date, offset } = edgesOf(line).start;
  const day = (isDistant(line, nowMs) ? dateText : weekdayInWords)(date);
  const isDated = details.some(({ when, now }) => when !== undefined || now.startsWith(dateText(date)));
  return (
    <View accessible testID="plan-change">
      <AppText variant="strong">{meaning ? `${meaning}: ${line.title}` : line.title}</AppText>
      {!isDated && !isTimeSaid && (
        <AppText variant="note">{line.car ? line.vehicle : instantText(instant, zone)}</AppText>
      )}
      <DifferenceList
        differences={details}
        dayOf={(when) => when.replace(`${dateText(date)}, ${offset}`, `${day}, ${offset}`)}
      />
    </View>
  );
}
