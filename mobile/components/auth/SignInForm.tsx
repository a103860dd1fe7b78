import { credentialsSchema } from '@crew-travel/contract/people/accounts';
import { useRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { ActionButton, Notice, TextField } from '@/components/core';
import { useEntryForm } from '@/hooks/useEntryForm';
import { useHomeWhen } from '@/hooks/useHomeWhen';
import { isOffline } from '@/lib/api/errors';
import { accountPaths } from '@/lib/api/paths/account';
import { presetServer } from '@/lib/api/presetServer';
import { serverName } from '@/lib/api/serverAddress';
import { useAppState } from '@/store/hooks';
import { EmailField } from './EmailField';
import { OtherAccountNotice } from './OtherAccountNotice';
import { PasswordField } from './PasswordField';

const NO_ANSWER = 'The server did not answer. Check its address and your connection.';

export function SignInForm(): ReactElement {
  const { server, account } = useAppState((state) => state.session);
  const passwordInput = useRef<TextInput>(null);
  const form = useEntryForm(accountPaths.login, credentialsSchema, {
    server: serverName(server),
    email: account?.user.email ?? '',
    password: '',
  });
  useHomeWhen(form.done);
  const asksForServer = !presetServer.isFixed && !account;
  const submit = () => form.submit(form.values.server);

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
          {...form.field('server')}
        />
      )}
      <EmailField
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordInput.current?.focus()}
        {...form.field('email')}
      />
      <PasswordField
        label="Password"
        ref={passwordInput}
        onSubmitEditing={submit}
        {...form.field('password')}
      />
      <OtherAccountNotice email={form.values.email} server={server} />
      {form.problem && (
        <Notice tone="red" message={asksForServer && isOffline(form.error) ? NO_ANSWER : form.problem} />
      )}
      <ActionButton label="Sign in" busy={form.busy} onPress={submit} />
    </>
  );
}
