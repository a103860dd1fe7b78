import type { ItineraryItem, Trip } from '@crew-travel/contract/trip/trip';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MyCars } from '@/components/myCar/MyCars';
import { useNextUp, type OwnItinerary } from '@/hooks/itinerary/useItinerary';
import { useNow } from '@/hooks/ui/useNow';
import { changeNews } from '@/lib/itinerary/changeNews';
import { tonightOf } from '@/lib/itinerary/tonight';
import { space } from '@/theme';
import { ChangesNotice } from './ChangesNotice';
import { EmptyItinerary } from './EmptyItinerary';
import { NextUpCard } from './NextUpCard';
import { OtherLine } from './OtherLine';
import { Timeline } from './Timeline';
import { useOpenLine } from './useOpenLine';
import { WeekendSummary } from './WeekendSummary';

interface Props {
  trip: Trip;
  itinerary: OwnItinerary;
  banner: ReactNode;
  onOpenItem(itemId: string): void;
}

/** Next up, what has changed, and the days. */
export function PlanList({ trip, itinerary, banner, onOpenItem }: Props): ReactElement {
  const { lines, carChanges, travel, acknowledged, acknowledge } = itinerary;
  const nextUp = useNextUp(travel);
  const nowMs = useNow();
  const tonight = tonightOf(trip.stays, travel.journey, nowMs);
  const openElsewhere = useOpenLine();
  const weekendId = trip.weekend.id;
  const news = changeNews([...lines, ...carChanges], acknowledged);
  const hasNews = news.isFirstPlan || news.altered.length + news.added.length > 0;
  const isLater =
    nextUp !== null &&
    nextUp.lead.step.weekend.startDate < trip.weekend.startDate &&
    trip.items.length > 0 &&
    trip.items.every(({ dueAt }) => dueAt > nextUp.lead.dueAt);
  const lead = isLater ? undefined : nextUp?.lead;

  const open = (line: ItineraryItem): void =>
    line.weekendId === weekendId ? onOpenItem(line.id) : openElsewhere(line);
  const card = (isShrunk: boolean): ReactElement | null =>
    isLater ? (
      <WeekendSummary trip={trip} onOpen={open}>
        <OtherLine line={nextUp.lead} isFurther={false} namesWeekend nowMs={nowMs} onOpen={open} />
      </WeekendSummary>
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
  const notice = (isClipped: boolean): ReactElement => (
    <>
      {hasNews && (
        <ChangesNotice news={news} leadId={lead?.id} isClipped={isClipped} onAcknowledge={acknowledge} />
      )}
      {trip.vehicles.length > 0 && <MyCars trip={trip} />}
    </>
  );

  if (lines.length === 0) {
    return (
      <>
        <View style={styles.margins}>
          {banner}
          {card(false)}
          {trip.inParty && notice(false)}
        </View>
        <EmptyItinerary weekendId={weekendId} inParty={trip.inParty} />
      </>
    );
  }
  return (
    <Timeline
      lines={lines}
      lead={lead}
      banner={banner}
      marksNew={!news.isFirstPlan}
      card={card}
      notice={notice}
      onOpen={open}
    />
  );
}

const styles = StyleSheet.create({
  margins: { paddingHorizontal: space.gutter },
});
