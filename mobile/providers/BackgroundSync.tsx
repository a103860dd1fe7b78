import { Fragment, type ReactNode } from 'react';
import { useAppState } from '@/store/hooks';
import { ChatSync } from './ChatSync';
import { DocumentSync } from './DocumentSync';
import { ServerSync } from './ServerSync';
import { NotificationSync } from './NotificationSync';
import { TripSync } from './TripSync';

/** What runs for a signed-in account and draws nothing. It starts afresh for each account. */
export function BackgroundSync(): ReactNode {
  const accountId = useAppState((state) => state.session.account?.user.id);
  if (!accountId) return null;
  return (
    <Fragment key={accountId}>
      <ServerSync />
      <TripSync />
      <NotificationSync />
      <ChatSync />
      <DocumentSync />
    </Fragment>
  );
}
