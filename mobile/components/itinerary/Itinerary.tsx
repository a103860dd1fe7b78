import type { ItineraryItem, Trip } from '@crew-travel/contract/trip/trip';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useItinerary, useNextUp } from '@/hooks/itinerary/useItinerary';
import { useTonight } from '@/hooks/itinerary/useTonight';
import { changeNews } from '@/lib/itinerary/changeNews';
import { space } from '@/theme';
import { ChangesNotice } from './ChangesNotice';
import { EmptyItinerary } from './EmptyItinerary';
import { ItemDrawer } from './ItemDrawer';
import { NextUpCard } from './NextUpCard';
import { Timeline } from './Timeline';
import { useOpenLine } from './useOpenLine';
import { WeekendSummary } from './WeekendSummary';

interface Props {
  trip: Trip;
  openItemId: string | undefined;
  onOpenItem(itemId: string | undefined): void;
}

export function Itinerary({ trip, openItemId, onOpenItem }: Props): ReactElement {
  const { lines, acknowledged, acknowledge } = useItinerary(trip);
  const nextUp = useNextUp(trip);
  const tonight = useTonight(trip);
  const openElsewhere = useOpenLine();
  const opened = lines.find(({ id }) => id === openItemId);
  const weekendId = trip.weekend.id;
  const news = changeNews(lines, acknowledged);
  const isLater =
    nextUp !== null &&
    nextUp.lead.step.weekend.startDate < trip.weekend.startDate &&
    trip.items.length > 0 &&
    trip.items.every(({ dueAt }) => dueAt > nextUp.lead.dueAt);

  const open = (line: ItineraryItem): void =>
    line.weekendId === weekendId ? onOpenItem(line.id) : openElsewhere(line);
  const card = (isShrunk: boolean): ReactElement | null =>
    isLater ? (
      <WeekendSummary trip={trip} onOpen={open} />
    ) : (
      nextUp && (
        <NextUpCard
          nextUp={nextUp}
          tonight={tonight}
          weekendId={weekendId}
          isShrunk={isShrunk}
          onOpen={open}
        />
      )
    );

  if (lines.length === 0) {
    return (
      <>
        <View style={styles.margins}>{card(false)}</View>
        <EmptyItinerary weekendId={weekendId} inParty={trip.inParty} />
      </>
    );
  }
  return (
    <>
      <Timeline
        lines={lines}
        lead={isLater ? undefined : nextUp?.lead}
        marksNew={!news.isFirstPlan}
        card={card}
        notice={(isClipped) => (
          <ChangesNotice news={news} isClipped={isClipped} onAcknowledge={acknowledge} />
        )}
        onOpen={open}
      />
      {opened && <ItemDrawer line={opened} trip={trip} onClose={() => onOpenItem(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({
  margins: { paddingHorizontal: space.gutter },
});
