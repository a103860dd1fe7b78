import { nightCount } from '@crew-travel/contract/plan/roomNights';
import type { Stay } from '@crew-travel/contract/trip/trip';
import { counted, plural } from '@crew-travel/contract/text/counts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FigureStrip, RowGroup } from '@/components/core';
import { AskOfficeButton } from '@/components/party/AskOfficeButton';
import { TravellerRow } from '@/components/party/TravellerRow';
import { useParty } from '@/hooks/api/useParty';
import type { Standing } from '@/lib/rooms/stayOrder';
import { space } from '@/theme';
import { HotelAddress } from './HotelAddress';
import { KeyCard } from './KeyCard';
import { StayFacts } from './StayFacts';
import { shortDateText } from '@/lib/time/formats';

interface Props {
  weekendId: string;
  stay: Stay;
  standing: Standing;
  /** The stay that matters now, which gets the dark card. */
  leading: boolean;
}

function sharingText(stay: Stay, { from, to }: Stay['roommates'][number]): string {
  const throughout = from === stay.checkIn && to === stay.checkOut;
  if (throughout) return 'Roommate for the whole stay';
  const shared = nightCount({ checkIn: from, checkOut: to });
  return `Roommate for ${counted(shared, 'night')}, ${shortDateText(from)} – ${shortDateText(to)}`;
}

export function StayDetails(props: Props): ReactElement {
  const { stay, leading } = props;
  const party = useParty(props.weekendId).data;
  const nights = nightCount(stay);
  return (
    <View testID="stay" style={[styles.stay, !leading && styles.later]}>
      <KeyCard {...props} />
      <FigureStrip
        figures={[
          { label: 'Check-in', value: shortDateText(stay.checkIn) },
          { label: 'Check-out', value: shortDateText(stay.checkOut) },
          { label: plural(nights, 'Night'), value: nights },
        ]}
      />
      {stay.roommates.length > 0 && (
        <RowGroup>
          {stay.roommates.map((roommate) => (
            <TravellerRow
              key={`${roommate.userId} ${roommate.from}`}
              name={roommate.displayName}
              phone={party?.find(({ id }) => id === roommate.userId)?.phone}
              detail={sharingText(stay, roommate)}
            />
          ))}
        </RowGroup>
      )}
      <HotelAddress stay={stay} />
      <StayFacts stay={stay} />
      <AskOfficeButton about={stay.roomId} />
    </View>
  );
}

const styles = StyleSheet.create({
  stay: { gap: space.md },
  later: { marginTop: space.lg },
});
