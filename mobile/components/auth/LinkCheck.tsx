import type { LinkHolder, LinkKind } from '@crew-travel/contract/people/accounts';
import { useState, type ReactNode } from 'react';
import { EmptyState, ErrorState, LoadingState } from '@/components/core';
import { useLinkHolder } from '@/hooks/api/useAccounts';
import { useIsSignedIn } from '@/hooks/session/useAccount';
import { useGoHome } from '@/hooks/navigation/useHomeWhen';
import { errorWords, isRefusal } from '@/lib/api/errors';

const WAYS_ON: Record<LinkKind, string> = {
  invite: 'An invite works once, for 7 days. If you have already set a password, sign in with it.',
  reset: 'Only the newest link works, and only once.',
  setup: 'If the team is already set up, sign in. Otherwise restart the server for a new link.',
};

interface Props {
  server: string;
  kind: LinkKind;
  token: string;
  children(holder: LinkHolder): ReactNode;
}

export function LinkCheck({ server, kind, token, children }: Props): ReactNode {
  const { data, error, refetch } = useLinkHolder(server, kind, token);
  const goHome = useGoHome();
  const label = useIsSignedIn() ? 'Go to my weekends' : 'Go to sign-in';
  // Signing another account out clears the cache, and by then the link has been used.
  const [holder, setHolder] = useState(data);
  if (data && !holder) setHolder(data);
  if (holder) return children(holder);
  if (!error) return <LoadingState label="Checking the link" />;
  if (!isRefusal(error)) return <ErrorState message={errorWords(error)} onRetry={() => void refetch()} />;
  return (
    <EmptyState
      icon="unlink"
      title={error.message}
      message={WAYS_ON[kind]}
      action={{ label, onPress: goHome }}
    />
  );
}
