import { counted } from '@crew-travel/contract/text/counts';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { NotificationsRow } from '@/components/notifications/NotificationsRow';
import { Initials, ListRow, RowGroup, ScreenFrame } from '@/components/core';
import { DeletionRequest } from '@/components/settings/DeletionRequest';
import { PasswordForm } from '@/components/settings/PasswordForm';
import { SharedNumberRow } from '@/components/settings/SharedNumberRow';
import { ConnectionNotice } from '@/components/shell/ConnectionNotice';
import { useAccount } from '@/hooks/session/useAccount';
import { useSignOut } from '@/hooks/session/useSignOut';
import { confirmThen } from '@/lib/feedback/confirmThen';

function signOutQuestion(unsent: number) {
  if (unsent === 0)
    return {
      title: 'Sign out?',
      message: 'Your plans and documents are removed from this device.',
      confirmLabel: 'Sign out',
    };
  return {
    title: `${counted(unsent, 'item has', 'items have')} not been sent`,
    message:
      'Signing out loses unsent claims, papers and messages, and any unsent “Got it”. Connect first to send them.',
    confirmLabel: 'Sign out and lose them',
    cancelLabel: 'Stay signed in',
  };
}

export default function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  const { user, team } = useAccount();
  const { unsent, signOut } = useSignOut();
  const [changingPassword, setChangingPassword] = useState(false);

  return (
    <ScreenFrame label={team.name} title="Settings" banner={<ConnectionNotice />}>
      <RowGroup>
        <ListRow
          leading={<Initials strong name={user.displayName} size={40} />}
          title={user.displayName}
          detail={user.email}
        />
        <SharedNumberRow />
      </RowGroup>
      <RowGroup>
        <NotificationsRow />
        <ListRow
          icon="calendar"
          title="Reminders and calendar"
          onPress={() => navigation.navigate('Alerts')}
        />
      </RowGroup>
      <RowGroup>
        <ListRow icon="key" title="Change password" onPress={() => setChangingPassword(true)} />
        <ListRow
          icon="log-out"
          title="Sign out"
          onPress={() => void confirmThen(signOutQuestion(unsent), signOut)}
        />
      </RowGroup>
      <DeletionRequest />
      {changingPassword && <PasswordForm onClose={() => setChangingPassword(false)} />}
    </ScreenFrame>
  );
}
