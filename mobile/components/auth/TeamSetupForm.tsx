import { MIN_PASSWORD_LENGTH, teamSetupSchema } from '@crew-travel/contract/people/accounts';
import { getLocales } from 'expo-localization';
import type { ReactElement } from 'react';
import { ActionButton, Notice, SectionHeading, TextField } from '@/components/core';
import { useEntryForm } from '@/hooks/useEntryForm';
import { useHomeWhen } from '@/hooks/useHomeWhen';
import { accountPaths } from '@/lib/api/paths/account';
import { EmailField } from './EmailField';
import { OtherAccountNotice } from './OtherAccountNotice';
import { PasswordField } from './PasswordField';

export function TeamSetupForm({ token, server }: { token: string; server: string }): ReactElement {
  const form = useEntryForm(accountPaths.redeem.setup, teamSetupSchema, {
    token,
    teamName: '',
    homeCurrency: getLocales()[0].currencyCode ?? 'EUR',
    displayName: '',
    email: '',
    password: '',
  });
  useHomeWhen(form.done);
  const submit = () => form.submit(server);

  return (
    <>
      <SectionHeading title="The team" />
      <TextField label="Team name" autoCapitalize="words" {...form.field('teamName')} />
      <TextField
        label="Home currency"
        hint="Three letters, such as EUR or GBP."
        mono
        autoCapitalize="characters"
        autoCorrect={false}
        {...form.field('homeCurrency')}
      />
      <SectionHeading title="You, its first coordinator" />
      <TextField
        label="Your name"
        autoComplete="name"
        autoCapitalize="words"
        {...form.field('displayName')}
      />
      <EmailField {...form.field('email')} />
      <PasswordField
        isNew
        label="Password"
        hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
        onSubmitEditing={submit}
        {...form.field('password')}
      />
      <OtherAccountNotice email={form.values.email} server={server} />
      {form.problem && <Notice tone="red" message={form.problem} />}
      <ActionButton label="Create team" busy={form.busy} onPress={submit} />
    </>
  );
}
