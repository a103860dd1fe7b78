import type { Trip } from '@crew-travel/contract/trip/trip';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useItinerary, useNextUp } from '@/hooks/itinerary/useItinerary';
import { useTonight } from '@/hooks/itinerary/useTonight';
import { changeNews } from '@/lib/itinerary/changeNews';
import type { PlanLine } from '@/lib/itinerary/planLines';
import { space } from '@/theme';
import { ChangesNotice } from './ChangesNotice';
import { EmptyItinerary } from './EmptyItinerary';
import { ItemDrawer } from './ItemDrawer';
import { NextUpCard } from './NextUpCard';
import { Timeline } from './Timeline';
import { useOpenLine } from './useOpenLine';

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

  const open = (line: PlanLine): void =>
    line.weekendId === weekendId ? onOpenItem(line.id) : openElsewhere(line);
  const card = (isShrunk: boolean): ReactElement | null =>
    nextUp && (
      <NextUpCard nextUp={nextUp} tonight={tonight} weekendId={weekendId} isShrunk={isShrunk} onOpen={open} />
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
        lead={nextUp?.lead}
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
