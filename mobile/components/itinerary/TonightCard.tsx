import { durationInWords } from '@crew-travel/contract/time/durations';
import type { Trip } from '@crew-travel/contract/trip/trip';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Icon } from '@/components/core';
import { useJourney } from '@/hooks/itinerary/useItinerary';
import { useNow } from '@/hooks/ui/useNow';
import { tonightOf } from '@/lib/itinerary/tonight';
import { space } from '@/theme';
import { DottedParts } from './DottedParts';

/** In the evening: the room, breakfast, the morning's first start, and how long there is until then. */
export function TonightCard({ trip }: { trip: Trip }): ReactElement | null {
  const nowMs = useNow();
  const tonight = tonightOf(trip.stays, useJourney(trip).journey, nowMs);
  if (!tonight) return null;
  const { stay, morning } = tonight;
  return (
    <Card testID="tonight" style={styles.card}>
      <View style={styles.head}>
        <Icon name="moon" size={14} tone="quiet" />
        <AppText variant="label" style={styles.label}>
          Tonight
        </AppText>
        {morning && <AppText variant="noteStrong">{durationInWords(morning.atMs - nowMs)} to go</AppText>}
      </View>
      <DottedParts variant="strong" parts={morning ? [...stay, morning.text] : stay} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, paddingVertical: space.md },
  head: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  label: { flexGrow: 1 },
});
