import type { LinkHolder, LinkKind } from '@crew-travel/contract/people/accounts';
import { useState, type ReactNode } from 'react';
import { EmptyState, ErrorState, LoadingState } from '@/components/core';
import { useLinkHolder } from '@/hooks/api/useAccounts';
import { useIsSignedIn } from '@/hooks/session/useAccount';
import { useGoHome } from '@/hooks/navigation/useHomeWhen';
import { errorWords, isRefusal } from '@/lib/api/errors';

const WAYS_ON: Record<LinkKind, string> = {
  invite: 'An invite works once, for 7 days. If you have already set a password, sign in with it.',
  reset: 'A reset link works once. If you have already used it, sign in.',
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
  const label = useIsSignedIn() ? 'Go to my weekends' : 'Sign in';
  // Signing another account out clears the cache, and by then the link has been used.
  const [holder, setHolder] = useState(data);
  if (data && !holder) setHolder(data);
  if (holder) return children(holder);
  if (!error) return <LoadingState label="Checking the link" />;
  if (!isRefusal(error)) return <ErrorState message={errorWords(error)} onRetry={() => void refetch()} />;
  // The server says what happened and then, mostly, what to do.
  const [cause = '', advice = WAYS_ON[kind]] = error.message.split('. ');
  return <EmptyState icon="unlink" title={cause} message={advice} action={{ label, onPress: goHome }} />;
}
