import { MIN_PASSWORD_LENGTH, teamSetupSchema } from '@crew-travel/contract/people/accounts';
import { getLocales } from 'expo-localization';
import type { ReactElement } from 'react';
import { ActionButton, CodeField, Notice, SectionHeading, TextField } from '@/components/core';
import { useEntry } from '@/hooks/api/useAccounts';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { useHomeWhen } from '@/hooks/navigation/useHomeWhen';
import { travelPaths } from '@/lib/api/travelPaths';
import { EmailField } from './EmailField';
import { OtherAccountNotice } from './OtherAccountNotice';
import { PasswordField } from './PasswordField';

export function TeamSetupForm({ token, server }: { token: string; server: string }): ReactElement {
  const entry = useEntry();
  const form = useCheckedForm({
    teamName: '',
    homeCurrency: getLocales()[0].currencyCode ?? 'EUR',
    displayName: '',
    email: '',
    password: '',
  });
  useHomeWhen(entry.isSuccess);
  const submit = () =>
    form.submit(
      (values) => teamSetupSchema.parse({ ...values, token }),
      (body) => entry.mutateAsync({ server, path: travelPaths.account.redeem.setup, body }),
    );

  return (
    <>
      <SectionHeading title="The team" />
      <TextField label="Team name" autoCapitalize="words" {...form.text('teamName')} />
      <CodeField
        label="Home currency"
        hint="Three letters, such as EUR or GBP."
        {...form.text('homeCurrency')}
      />
      <SectionHeading title="You, its first coordinator" />
      <TextField label="Your name" autoComplete="name" autoCapitalize="words" {...form.text('displayName')} />
      <EmailField {...form.text('email')} />
      <PasswordField
        isNew
        label="Password"
        hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
        onSubmitEditing={submit}
        {...form.text('password')}
      />
      <OtherAccountNotice email={form.values.email} server={server} />
      {form.problem && <Notice tone="red" message={form.problem} />}
      <ActionButton label="Create team" busy={form.busy} onPress={submit} />
    </>
  );
}
