import type { ReactElement } from 'react';
import { WeekendReadState } from '@/components/acting/WeekendReadState';
import { EmptyState } from '@/components/core';
import { TonightCard } from '@/components/itinerary/TonightCard';
import { RefusedNumbers } from '@/components/myRoom/RefusedNumbers';
import { StayDetails } from '@/components/myRoom/StayDetails';
import { TabFrame } from '@/components/shell/TabFrame';
import { useOwnTrip } from '@/hooks/api/useTrips';
import { useNow } from '@/hooks/ui/useNow';
import { usePullToRefresh } from '@/hooks/ui/usePullToRefresh';
import { useWeekendId } from '@/hooks/navigation/useWeekendId';
import { staysFromTonight } from '@/lib/rooms/stayOrder';

export default function RoomScreen(): ReactElement {
  const weekendId = useWeekendId();
  const read = useOwnTrip(weekendId);
  const trip = read.data;
  const stays = staysFromTonight(trip?.stays ?? [], useNow());
  const pull = usePullToRefresh();

  return (
    <TabFrame title="Room" {...pull}>
      <RefusedNumbers weekendId={weekendId} />
      <WeekendReadState read={read} />
      {trip && <TonightCard trip={trip} />}
      {stays.map(({ stay, standing }, index) => (
        <StayDetails
          key={`${trip?.personId} ${stay.roomId} ${stay.checkIn}`}
          weekendId={weekendId}
          stay={stay}
          standing={standing}
          leading={index === 0}
        />
      ))}
      {trip && stays.length === 0 && (
        <EmptyState
          icon="bed"
          title="Room not yet allocated."
          message="The hotel, the room and any roommate appear here as soon as the travel office adds them."
        />
      )}
    </TabFrame>
  );
}
