import { connectionInWords, troubleInWords } from '@crew-travel/contract/journey/troubleWords';
import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { AppText, Cluster, StatusChip } from '@/components/core';
import { delayText } from '@/lib/itinerary/changeNews';
import { flightBadge } from '@/lib/itinerary/flightBadge';
import type { PlanLine } from '@/lib/itinerary/planLines';
import { clockText } from '@/lib/time/formats';

interface Props {
  line: PlanLine;
  nowMs: number;
  /** On the Next up card. */
  onHero?: boolean;
  /** The gate has a figure of its own nearby. */
  gateShown?: boolean;
  /** The flight is over, so "Scheduled" would say nothing. */
  past?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** What is broken about an item and, for a flight, its status with the time that it dates from. */
export function ItemBadges({
  line,
  nowMs,
  onHero = false,
  gateShown = false,
  past = false,
  style,
}: Props): ReactElement | null {
  const { step } = line;
  const trouble = troubleInWords(step, clockText);
  const badge = line.type === 'flight' && line.mark !== 'cancelled' ? flightBadge(line, nowMs) : null;
  const flight = badge && (badge.tone !== 'neutral' || badge.asOf || !(past || gateShown)) ? badge : null;
  const isMissed = step.trouble?.kind === 'missed';
  const connection = onHero && connectionInWords(step);
  if (!flight && !trouble && !connection) return null;
  return (
    <Cluster style={[styles.badges, style]}>
      {trouble ? (
        <StatusChip label={trouble} tone={step.replacedBy ? 'neutral' : isMissed ? 'red' : 'amber'} />
      ) : null}
      {flight && <StatusChip label={delayText(line) || flight.label} tone={flight.tone} />}
      {flight?.gate && !gateShown ? (
        <StatusChip label={`Gate ${flight.gate}`} tone={past ? 'neutral' : 'ink'} />
      ) : null}
      {flight?.asOf ? (
        <AppText variant="note" tone={onHero ? 'onHeroQuiet' : 'quiet'}>
          {flight.asOf}
        </AppText>
      ) : null}
      {connection ? (
        <AppText variant="strong" tone="onHero">
          {connection}
        </AppText>
      ) : null}
    </Cluster>
  );
}

const styles = StyleSheet.create({
  badges: { columnGap: 6, rowGap: 4 },
});
