import type { ReactElement } from 'react';
import { Conversation } from '@/components/chat/Conversation';
import { LoadingState } from '@/components/core';
import { TabFrame } from '@/components/shell/TabFrame';
import { useOwnTrip } from '@/hooks/api/useTrips';
import { useWeekends } from '@/hooks/api/useWeekends';
import { useScope } from '@/hooks/useScope';
import { useWeekendId } from '@/hooks/useWeekendId';
import { scopeId } from '@/store/scope';

export default function ChatScreen(): ReactElement {
  const weekendId = useWeekendId();
  const scope = useScope();
  const trip = useOwnTrip(weekendId);
  const listed = useWeekends().data?.find(({ id }) => id === weekendId);
  const zone = (trip.data?.weekend ?? listed)?.timezone;
  if (!zone && trip.isPending) {
    return (
      <TabFrame title="Chat">
        <LoadingState />
      </TabFrame>
    );
  }
  return <Conversation key={`${scopeId(scope)} ${weekendId}`} weekendId={weekendId} zone={zone ?? 'UTC'} />;
}
