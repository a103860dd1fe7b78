import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { EntryFrame } from '@/components/auth/EntryFrame';
import { LinkGate } from '@/components/auth/LinkGate';
import { NewPasswordForm } from '@/components/auth/NewPasswordForm';

export default function ResetPasswordScreen({
  route,
}: StaticScreenProps<{ token: string; server?: string }>): ReactElement {
  const { token, server: named } = route.params;
  return (
    <EntryFrame title="Choose a password">
      <LinkGate kind="reset" token={token} server={named}>
        {(server, holder) => <NewPasswordForm kind="reset" token={token} server={server} holder={holder} />}
      </LinkGate>
    </EntryFrame>
  );
}
