import type { Trip } from '@crew-travel/contract/trip/trip';
import { dotted } from '@crew-travel/contract/text/dotted';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, FigureStrip } from '@/components/core';
import { ItemBadges } from '@/components/itinerary/ItemBadges';
import { Ticket } from '@/components/itinerary/Ticket';
import { useItinerary } from '@/hooks/itinerary/useItinerary';
import { useNow } from '@/hooks/ui/useNow';
import { flightBadge } from '@/lib/itinerary/flightBadge';
import { space } from '@/theme';

interface Props {
  trip: Trip;
  itemId: string;
  /** One line, which leaves a small phone room for the whole barcode. */
  brief?: boolean;
}

/** The flight as it stands now, which a pass printed yesterday does not know. */
export function PassFlight({ trip, itemId, brief = false }: Props): ReactElement | null {
  const nowMs = useNow();
  const line = useItinerary(trip).lines.find(({ id }) => id === itemId);
  if (line?.type !== 'flight') return null;
  const { gate } = flightBadge(line, nowMs);
  if (brief) {
    const words = dotted(line.flightIata, gate && `Gate ${gate}`, line.seat && `Seat ${line.seat}`);
    return words ? <AppText variant="card">{words}</AppText> : null;
  }
  const figures = [
    { label: 'Flight', value: line.flightIata ?? '–' },
    { label: 'Gate', value: gate ?? '–' },
    { label: 'Seat', value: line.seat || '–' },
  ];
  return (
    <View style={styles.flight}>
      <Ticket line={line} />
      <ItemBadges line={line} nowMs={nowMs} gateShown />
      <FigureStrip figures={figures} />
    </View>
  );
}

const styles = StyleSheet.create({
  flight: { gap: space.sm },
});
