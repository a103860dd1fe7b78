import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { EntryFrame } from '@/components/auth/EntryFrame';
import { LinkGate } from '@/components/auth/LinkGate';
import { TeamSetupForm } from '@/components/auth/TeamSetupForm';

export default function SetupScreen({
  route,
}: StaticScreenProps<{ token: string; server?: string }>): ReactElement {
  const { token, server: named } = route.params;
  return (
    <EntryFrame title="Set up your team">
      <LinkGate kind="setup" token={token} server={named}>
        {(server) => <TeamSetupForm token={token} server={server} />}
      </LinkGate>
    </EntryFrame>
  );
}
