import type { ReactElement } from 'react';
import { EmptyState, ErrorState, LoadingState } from '@/components/core';
import { RefusedNumbers } from '@/components/room/RefusedNumbers';
import { StayDetails } from '@/components/room/StayDetails';
import { TabFrame } from '@/components/shell/TabFrame';
import { useOwnTrip } from '@/hooks/api/useTrips';
import { useNow } from '@/hooks/useNow';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useWeekendId } from '@/hooks/useWeekendId';
import { errorWords, isOffline, isRefusal } from '@/lib/api/errors';
import { staysFromTonight } from '@/lib/rooms/stayOrder';

const NOT_SAVED = 'This weekend is not on this phone yet. It loads as soon as you have a connection.';

export default function RoomScreen(): ReactElement {
  const weekendId = useWeekendId();
  const { data: trip, error, refetch } = useOwnTrip(weekendId);
  const stays = staysFromTonight(trip?.stays ?? [], useNow());
  const pull = usePullToRefresh();

  return (
    <TabFrame title="Room" {...pull}>
      <RefusedNumbers weekendId={weekendId} />
      {stays.length > 0 ? (
        stays.map(({ stay, standing }, index) => (
          <StayDetails
            key={`${trip?.personId} ${stay.roomId} ${stay.checkIn}`}
            weekendId={weekendId}
            stay={stay}
            standing={standing}
            leading={index === 0}
          />
        ))
      ) : trip || isRefusal(error) ? (
        <EmptyState
          icon="bed"
          title="Room not yet allocated."
          message="The hotel, the room and any roommate appear here as soon as the travel office adds them."
        />
      ) : error ? (
        <ErrorState
          message={isOffline(error) ? NOT_SAVED : errorWords(error)}
          onRetry={() => void refetch()}
        />
      ) : (
        <LoadingState />
      )}
    </TabFrame>
  );
}
