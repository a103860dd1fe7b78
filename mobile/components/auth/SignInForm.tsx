import { credentialsSchema } from '@crew-travel/contract/people/accounts';
import { useRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { ActionButton, Notice, TextField } from '@/components/core';
import { useEntry, useServerOffer } from '@/hooks/api/useAccounts';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { useHomeWhen } from '@/hooks/navigation/useHomeWhen';
import { isOffline } from '@/lib/api/errors';
import { travelPaths } from '@/lib/api/travelPaths';
import { presetServer } from '@/lib/api/presetServer';
import { serverName } from '@/lib/api/serverAddress';
import { useAppState } from '@/store/hooks';
import { EmailField } from './EmailField';
import { ForgotPassword } from './ForgotPassword';
import { OtherAccountNotice } from './OtherAccountNotice';
import { PasswordField } from './PasswordField';

const NO_ANSWER = 'The server did not answer. Check its address and your connection.';

export function SignInForm(): ReactElement {
  const { server, account } = useAppState((state) => state.session);
  const passwordInput = useRef<TextInput>(null);
  const entry = useEntry();
  const form = useCheckedForm({
    server: serverName(server),
    email: account?.user.email ?? '',
    password: '',
  });
  useHomeWhen(entry.isSuccess);
  const asksForServer = !presetServer.isFixed && !account;
  const knownServer = server && form.values.server === serverName(server) ? server : undefined;
  const notice = useServerOffer(knownServer)?.notice;
  const submit = () =>
    form.submit(credentialsSchema, (body) =>
      entry.mutateAsync({ server: form.values.server, path: travelPaths.account.login, body }),
    );

  return (
    <>
      {asksForServer && (
        <TextField
          label="Server"
          hint="The first part of your invite link."
          placeholder="travel.example.com"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          {...form.text('server')}
        />
      )}
      <EmailField
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordInput.current?.focus()}
        {...form.text('email')}
      />
      <PasswordField
        label="Password"
        ref={passwordInput}
        onSubmitEditing={submit}
        {...form.text('password')}
      />
      <OtherAccountNotice email={form.values.email} server={server} />
      {form.problem && (
        <Notice tone="red" message={asksForServer && isOffline(entry.error) ? NO_ANSWER : form.problem} />
      )}
      {notice && !form.problem && <Notice tone="amber" message={notice} />}
      <ActionButton label="Sign in" busy={form.busy} onPress={submit} />
      <ForgotPassword server={form.values.server} email={form.values.email} knownServer={knownServer} />
    </>
  );
}
