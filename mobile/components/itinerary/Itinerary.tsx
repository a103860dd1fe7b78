import type { Trip } from '@crew-travel/contract/trip';
import { lazy, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { OnDemand } from '@/components/core';
import { useNextUp, usePlan } from '@/hooks/usePlan';
import { space } from '@/theme';
import { ChangesNotice } from './ChangesNotice';
import { EmptyItinerary } from './EmptyItinerary';
import { NextUpCard } from './NextUpCard';
import { SavedLine } from './SavedLine';
import { useOpenLine } from './useOpenLine';

// Next up is on screen before the list's code has even been read.
const Timeline = lazy(() => import('./Timeline'));
const ItemSheet = lazy(() => import('./ItemSheet'));

/** With less height than this, counted in text of normal size, pinning would crowd the timeline out. */
const ROOM_TO_PIN = 620;

interface Props {
  trip: Trip;
  openItemId: string | undefined;
  onOpenItem(itemId: string | undefined): void;
}

export function Itinerary({ trip, openItemId, onOpenItem }: Props): ReactElement {
  const { lines, acknowledge } = usePlan(trip);
  const nextUp = useNextUp(trip);
  const openElsewhere = useOpenLine();
  const opened = lines.find(({ id }) => id === openItemId);
  const weekendId = trip.weekend.id;

  const { height, fontScale } = useWindowDimensions();
  const isPinned = height / fontScale >= ROOM_TO_PIN || lines.length === 0;

  const head = (
    <View style={styles.head}>
      {nextUp && (
        <NextUpCard
          nextUp={nextUp}
          weekendId={weekendId}
          onOpen={(line) => (line.weekendId === weekendId ? onOpenItem(line.id) : openElsewhere(line))}
        />
      )}
      <ChangesNotice lines={lines} onAcknowledge={acknowledge} />
      {lines.length > 0 && <SavedLine trip={trip} />}
    </View>
  );

  return (
    <>
      {isPinned && (
        <ScrollView style={styles.pinned} alwaysBounceVertical={false}>
          {head}
        </ScrollView>
      )}
      <View style={styles.timeline}>
        {lines.length === 0 ? (
          <EmptyItinerary weekendId={weekendId} inParty={trip.inParty} />
        ) : (
          <OnDemand fallback={isPinned ? null : head}>
            <Timeline
              key={String(isPinned)}
              lines={lines}
              head={isPinned ? undefined : head}
              onOpen={({ id }) => onOpenItem(id)}
            />
          </OnDemand>
        )}
      </View>
      {opened && (
        <OnDemand fallback={null}>
          <ItemSheet line={opened} trip={trip} onClose={() => onOpenItem(undefined)} />
        </OnDemand>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pinned: { flexGrow: 0, flexShrink: 0, maxHeight: '70%' },
  head: { gap: space.sm, paddingHorizontal: space.gutter },
  timeline: { flex: 1 },
});
