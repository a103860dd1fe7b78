import type { LinkHolder, LinkKind } from '@crew-travel/contract/people/accounts';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { ActionButton, EmptyState } from '@/components/core';
import { useGoHome } from '@/hooks/navigation/useHomeWhen';
import { useLinkServer } from '@/hooks/session/useLinkServer';
import { serverName } from '@/lib/api/serverAddress';
import { noteLinkUsed } from '@/lib/navigation/launchUrl';
import { runtime } from '@/lib/runtime';
import { watch } from '@/store';
import { LinkCheck } from './LinkCheck';

interface Props {
  kind: LinkKind;
  token: string;
  server: string | undefined;
  children(server: string, holder: LinkHolder): ReactNode;
}

/** Shows its form once the link's server is agreed and the link is known to be good. */
export function LinkGate({ kind, token, server: named, children }: Props): ReactElement {
  const { server, mustAsk, agree } = useLinkServer(token, named);
  const goHome = useGoHome();
  useEffect(
    () =>
      watch(
        runtime.store,
        ({ session }) => session.token,
        (opened) => opened && noteLinkUsed(token),
      ),
    [token],
  );
  if (!mustAsk) {
    return (
      <LinkCheck key={token} server={server} kind={kind} token={token}>
        {(holder) => children(server, holder)}
      </LinkCheck>
    );
  }
  return (
    <EmptyState
      icon="server"
      title={`Connect to ${serverName(server)}?`}
      message="This link is for another server than the one on this phone. Continue only if it came from your team."
      action={{ label: 'Continue', onPress: agree }}
    >
      <ActionButton compact kind="quiet" label="Cancel" onPress={goHome} />
    </EmptyState>
  );
}
