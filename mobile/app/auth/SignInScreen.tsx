import { useState, type ReactElement } from 'react';
import { EntryFrame } from '@/components/auth/EntryFrame';
import { PasteLinkDrawer } from '@/components/auth/PasteLinkDrawer';
import { SignInForm } from '@/components/auth/SignInForm';
import { ListRow, Notice, RowGroup } from '@/components/core';
import { useAppState } from '@/store/hooks';

export default function SignInScreen(): ReactElement {
  const { account, deactivated } = useAppState((state) => state.session);
  const [pasting, setPasting] = useState(false);
  return (
    <EntryFrame
      title={account ? 'Welcome back' : 'Your race weekend'}
      lead={
        account
          ? 'Your session has ended. Your plan, and anything not yet sent, is still here.'
          : 'Flights, transfers, rooms and call times from your team’s travel office, with or without a connection.'
      }
    >
      {deactivated && (
        <Notice
          tone="amber"
          message="Your team has closed your account, so its data was removed from this device."
        />
      )}
      <SignInForm />
      <RowGroup>
        <ListRow
          icon="link"
          title="I have a link"
          detail="New to the team, or locked out? Your coordinator sends you a link."
          onPress={() => setPasting(true)}
        />
      </RowGroup>
      {pasting && <PasteLinkDrawer onClose={() => setPasting(false)} />}
    </EntryFrame>
  );
}
