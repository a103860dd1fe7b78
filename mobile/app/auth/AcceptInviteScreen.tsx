import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { EntryFrame } from '@/components/auth/EntryFrame';
import { LinkGate } from '@/components/auth/LinkGate';
import { NewPasswordForm } from '@/components/auth/NewPasswordForm';

export default function AcceptInviteScreen({
  route,
}: StaticScreenProps<{ token: string; server?: string }>): ReactElement {
  const { token, server: named } = route.params;
  return (
    <EntryFrame title="Join your team">
      <LinkGate kind="invite" token={token} server={named}>
        {(server, holder) => <NewPasswordForm kind="invite" token={token} server={server} holder={holder} />}
      </LinkGate>
    </EntryFrame>
  );
}
