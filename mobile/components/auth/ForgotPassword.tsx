import { forgottenPasswordSchema } from '@crew-travel/contract/people/accounts';
import { useState, type ReactElement } from 'react';
import { ActionButton, Drawer, Notice } from '@/components/core';
import { useResetLinkRequest, useServerOffer } from '@/hooks/api/useAccounts';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { EmailField } from './EmailField';

interface Props {
  /** As typed so far. */
  server: string;
  email: string;
}

function ResetLinkDrawer({ server, email, onClose }: Props & { onClose: () => void }): ReactElement {
  const form = useCheckedForm({ email });
  const { mutateAsync, isSuccess, variables } = useResetLinkRequest(server);
  const send = (): Promise<boolean> => form.submit(forgottenPasswordSchema, (body) => mutateAsync(body));
  return (
    <Drawer
      open
      small
      title="Forgot password"
      onClose={onClose}
      footer={
        isSuccess ? (
          <ActionButton label="Done" onPress={onClose} />
        ) : (
          <ActionButton label="Mail me a link" busy={form.busy} onPress={send} />
        )
      }
    >
      {isSuccess ? (
        <Notice
          icon="mail"
          title="Check your mail"
          message={`If ${variables.email} has an account here, it is being sent a link that works for an hour. If none comes, ask your coordinator.`}
        />
      ) : (
        <EmailField
          hint="Your password stays as it is until you use the link."
          onSubmitEditing={send}
          {...form.text('email')}
        />
      )}
      {form.problem && <Notice tone="red" message={form.problem} />}
    </Drawer>
  );
}

/** Offered where the server has mail. An address that is still being typed is not asked, so it gets the offer too. */
export function ForgotPassword({
  knownServer,
  ...typed
}: Props & { knownServer: string | undefined }): ReactElement | null {
  const offer = useServerOffer(knownServer);
  const [asking, setAsking] = useState(false);
  if (knownServer ? !offer?.mail : !typed.server) return null;
  return (
    <>
      <ActionButton kind="quiet" label="Forgot password" onPress={() => setAsking(true)} />
      {asking && <ResetLinkDrawer {...typed} onClose={() => setAsking(false)} />}
    </>
  );
}
