import type { ReactElement } from 'react';
import { Conversation } from '@/components/chat/Conversation';
import { useOwnTrip } from '@/hooks/api/useTrips';
import { useWeekends } from '@/hooks/api/useWeekends';
import { useScope } from '@/hooks/session/useScope';
import { useWeekendId } from '@/hooks/navigation/useWeekendId';
import { scopeId } from '@/store/scope';

export default function ChatScreen(): ReactElement {
  const weekendId = useWeekendId();
  const scope = useScope();
  const trip = useOwnTrip(weekendId).data;
  const listed = useWeekends().data?.find(({ id }) => id === weekendId);
  // Every time carries its offset, so it is right in UTC too until the weekend's zone is known.
  const zone = (trip?.weekend ?? listed)?.timezone ?? 'UTC';
  return <Conversation key={`${scopeId(scope)} ${weekendId}`} weekendId={weekendId} zone={zone} />;
}
