import { connectionInWords, troubleInWords } from '@crew-travel/contract/journey/troubleWords';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Cluster, StatusChip } from '@/components/core';
import { expectedLanding, flightBadge } from '@/lib/itinerary/flightBadge';
import type { PlanLine } from '@/lib/itinerary/planLines';
import { clockText } from '@/lib/time/formats';
import { MARK_CHIPS } from './markChips';

interface Props {
  line: PlanLine;
  nowMs: number;
  /** On the Next up card, which gives the gate a figure of its own. */
  onHero?: boolean;
  /** The flight is over, so "Scheduled" would say nothing. */
  past?: boolean;
}

/** The item's mark, what is broken about it and, for a flight, its status with the time that it dates from. */
export function ItemBadges({ line, nowMs, onHero = false, past = false }: Props): ReactElement | null {
  const isFlight = line.type === 'flight' && line.mark !== 'cancelled';
  const badge = isFlight ? flightBadge(line, nowMs) : null;
  const flight = badge && (badge.tone !== 'neutral' || badge.asOf || !(past || onHero)) ? badge : null;
  const mark = onHero && line.mark === 'new' ? null : line.mark;
  const landing = isFlight && !onHero && expectedLanding(line);
  const { step } = line;
  const trouble = troubleInWords(step, clockText);
  const isMissed = step.trouble?.kind === 'missed';
  const connection = onHero && connectionInWords(step);
  if (!mark && !flight && !trouble && !connection) return null;
  return (
    <Cluster style={styles.badges}>
      {mark && <StatusChip {...MARK_CHIPS[mark]} />}
      {flight && <StatusChip label={flight.label} tone={flight.tone} />}
      {trouble ? (
        <StatusChip label={trouble} tone={step.replacedBy ? 'neutral' : isMissed ? 'red' : 'amber'} />
      ) : null}
      {connection ? (
        <AppText variant="note" tone="onHero">
          {connection}
        </AppText>
      ) : null}
      {landing && <StatusChip label={`Lands ${landing}`} tone={flight?.tone} />}
      {flight?.gate && !onHero ? (
        <StatusChip label={`Gate ${flight.gate}`} tone={past ? 'neutral' : 'ink'} />
      ) : null}
      {flight?.asOf ? (
        <AppText variant="note" tone={onHero ? 'onHeroQuiet' : 'quiet'}>
          {flight.asOf}
        </AppText>
      ) : null}
    </Cluster>
  );
}

const styles = StyleSheet.create({
  badges: { columnGap: 6, rowGap: 4 },
});
