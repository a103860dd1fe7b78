import type { Trip } from '@crew-travel/contract/trip/trip';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { AfterFirstFrame, loadedOnDemand } from '@/components/core';
import { useAccount } from '@/hooks/session/useAccount';
import { useNextUp, useItinerary } from '@/hooks/itinerary/useItinerary';
import { space, typeScale, useTextScale } from '@/theme';
import { ChangesNotice } from './ChangesNotice';
import { EmptyItinerary } from './EmptyItinerary';
import { NextUpCard } from './NextUpCard';
import { SavedLine } from './SavedLine';
import { useOpenLine } from './useOpenLine';

// Next up is on screen before the list's code has even been read.
const Timeline = loadedOnDemand(
  () => import('./Timeline'),
  ({ head }) => head,
);
const ItemDrawer = loadedOnDemand(
  () => import('./ItemDrawer'),
  () => null,
);

/** With less height than this, counted in text of normal size, pinning would crowd the timeline out. */
const ROOM_TO_PIN = 620;
const PERSON_BAR = 52;

interface Props {
  trip: Trip;
  openItemId: string | undefined;
  onOpenItem(itemId: string | undefined): void;
}

export function Itinerary({ trip, openItemId, onOpenItem }: Props): ReactElement {
  const { lines, acknowledged, acknowledge } = useItinerary(trip);
  const nextUp = useNextUp(trip);
  const openElsewhere = useOpenLine();
  const opened = lines.find(({ id }) => id === openItemId);
  const weekendId = trip.weekend.id;

  const textScale = useTextScale();
  const personBar = useAccount().represented.length > 0 ? PERSON_BAR : 0;
  const isPinned = useWindowDimensions().height / textScale >= ROOM_TO_PIN + personBar || lines.length === 0;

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
      {lines.length > 0 && (
        <View style={{ minHeight: typeScale.note.lineHeight * textScale }}>
          <AfterFirstFrame>
            <SavedLine trip={trip} />
          </AfterFirstFrame>
        </View>
      )}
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
          <Timeline
            // "Got it" takes the marks off every row, and the list opens at now again.
            key={`${isPinned} ${acknowledged}`}
            lines={lines}
            head={isPinned ? undefined : head}
            onOpen={({ id }) => onOpenItem(id)}
          />
        )}
      </View>
      {opened && <ItemDrawer line={opened} trip={trip} onClose={() => onOpenItem(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({
  pinned: { flexGrow: 0, flexShrink: 0, maxHeight: '70%' },
  head: { gap: space.sm, paddingHorizontal: space.gutter },
  // A day's heading slides out at the top as the next one arrives.
  timeline: { flex: 1, overflow: 'hidden' },
});
