import { weekdayInWords } from '@crew-travel/contract/time/dateWords';
import { dotted } from '@crew-travel/contract/text/dotted';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/core';
import { startQualifier } from '@/lib/itinerary/clocks';
import { edgesOf } from '@/lib/itinerary/edges';
import { flightBadge } from '@/lib/itinerary/flightBadge';
import { isCalledOff, type PlanLine } from '@/lib/itinerary/planLines';
import { dateText } from '@/lib/time/formats';
import { isDistant } from './countdownText';

interface Figure {
  value: string | null | undefined;
  caption: string;
}

function timeOf(line: PlanLine, nowMs: number): Figure {
  const { clock, date, offset } = edgesOf(line).start;
  return {
    value: [startQualifier(line), clock].filter(Boolean).join(' '),
    caption: dotted((isDistant(line, nowMs) ? dateText : weekdayInWords)(date), offset),
  };
}

interface Props {
  line: PlanLine;
  nowMs: number;
  showsTime: boolean;
}

/** The time, then the gate, seat or room. A flight's times are on its ticket. */
export function HeroFigures({ line, nowMs, showsTime }: Props): ReactElement[] {
  if (isCalledOff(line)) return [];
  const figures: Figure[] = [
    line.type === 'flight' ? { value: flightBadge(line, nowMs).gate, caption: 'Gate' } : timeOf(line, nowMs),
    { value: line.seat, caption: 'Seat' },
    { value: line.stay?.roomNumber, caption: 'Room' },
  ];
  return figures
    .slice(showsTime ? 0 : 1)
    .filter(({ value }) => value)
    .map(({ value, caption }) => (
      <View key={caption} accessible style={styles.figure}>
        <AppText variant="figure" tone="onHero">
          {value}
        </AppText>
        <AppText variant="note" tone="onHeroQuiet">
          {caption}
        </AppText>
      </View>
    ));
}

const styles = StyleSheet.create({
  figure: { maxWidth: '100%' },
});
