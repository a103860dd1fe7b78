import { counted } from '@crew-travel/contract/text/counts';
import type { ReactElement } from 'react';
import { Notice } from '@/components/core';
import { useSignOut } from '@/hooks/session/useSignOut';
import { useAppState } from '@/store/hooks';

/** Warns when getting in as `email` would wipe another account from this device. */
export function OtherAccountNotice({
  email,
  server,
}: {
  email: string;
  server: string;
}): ReactElement | null {
  const session = useAppState((state) => state.session);
  const { unsent } = useSignOut();
  const user = session.account?.user;
  if (!user || (user.email === email.trim().toLowerCase() && session.server === server)) return null;

  const loss = `, with ${counted(unsent, 'item that has', 'items that have')} not been sent`;
  return (
    <Notice
      tone={unsent > 0 ? 'red' : 'amber'}
      title={`This signs ${user.displayName} out`}
      message={`Their plans are removed from this device${unsent > 0 ? loss : ''}.`}
    />
  );
}
