import { Fragment, type ReactNode } from 'react';
import { useAppState } from '@/store/hooks';
import { ChatProvider } from './ChatProvider';
import { DocumentsProvider } from './DocumentsProvider';
import { ContactKeeper } from './ContactKeeper';
import { SignalsProvider } from './SignalsProvider';
import { TripsProvider } from './TripsProvider';

/** What runs for a signed-in account and draws nothing. It starts afresh for each account. */
export function BackgroundWork(): ReactNode {
  const accountId = useAppState((state) => state.session.account?.user.id);
  if (!accountId) return null;
  return (
    <Fragment key={accountId}>
      <ContactKeeper />
      <TripsProvider />
      <SignalsProvider />
      <ChatProvider />
      <DocumentsProvider />
    </Fragment>
  );
}
