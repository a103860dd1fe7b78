import type { LinkKind } from '@crew-travel/contract/people/accounts';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { EntryFrame } from '@/components/auth/EntryFrame';
import { LinkGate } from '@/components/auth/LinkGate';
import { NewPasswordForm } from '@/components/auth/NewPasswordForm';
import { TeamSetupForm } from '@/components/auth/TeamSetupForm';

type Props = StaticScreenProps<{ token: string; server?: string }>;

function linkScreen(kind: LinkKind, title: string): (props: Props) => ReactElement {
  return function LinkScreen({ route }) {
    const { token, server: named } = route.params;
    return (
      <EntryFrame title={title}>
        <LinkGate kind={kind} token={token} server={named}>
          {(server, holder) =>
            kind === 'setup' ? (
              <TeamSetupForm token={token} server={server} />
            ) : (
              <NewPasswordForm kind={kind} token={token} server={server} holder={holder} />
            )
          }
        </LinkGate>
      </EntryFrame>
    );
  };
}

export const AcceptInviteScreen = linkScreen('invite', 'Join your team');
export const ResetPasswordScreen = linkScreen('reset', 'Choose a password');
export const SetupScreen = linkScreen('setup', 'Set up your team');
