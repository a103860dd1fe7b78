import {
  linkPasswordSchema,
  MIN_PASSWORD_LENGTH,
  type LinkHolder,
} from '@crew-travel/contract/people/accounts';
import type { ReactElement } from 'react';
import { ActionButton, Initials, ListRow, Note, Notice, RowGroup } from '@/components/core';
import { ShareNumberFields } from '@/components/party/ShareNumberFields';
import { useEntry } from '@/hooks/api/useAccounts';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { useHomeWhen } from '@/hooks/navigation/useHomeWhen';
import { travelPaths } from '@/lib/api/travelPaths';
import { presetServer } from '@/lib/api/presetServer';
import { serverName } from '@/lib/api/serverAddress';
import { homeScreen } from '@/lib/homeScreen/homeScreen';
import { readNumberChoice } from '@/lib/party/numberChoice';
import { KeepOnPhone } from './KeepOnPhone';
import { OtherAccountNotice } from './OtherAccountNotice';
import { PasswordField } from './PasswordField';

interface Props {
  kind: 'invite' | 'reset';
  token: string;
  server: string;
  holder: LinkHolder;
}

export function NewPasswordForm({ kind, token, server, holder }: Props): ReactElement {
  const entry = useEntry();
  const form = useCheckedForm({ password: '', shares: false, sharedPhone: '' });
  useHomeWhen(entry.isSuccess);
  const phone = homeScreen.tabOn();
  const submit = () =>
    form.submit(
      (values) => ({
        ...linkPasswordSchema.parse({ ...values, token }),
        ...(kind === 'invite' && readNumberChoice(values)),
      }),
      (body) => entry.mutateAsync({ server, path: travelPaths.account.redeem[kind], body }),
    );
  const name = holder.displayName ?? '';

  return (
    <>
      <RowGroup>
        <ListRow leading={<Initials name={name} />} title={name} detail={holder.email ?? undefined}>
          <Note>{presetServer.isFixed ? holder.teamName : `${holder.teamName} · ${serverName(server)}`}</Note>
        </ListRow>
      </RowGroup>
      <PasswordField
        isNew
        label={kind === 'invite' ? 'Password' : 'New password'}
        hint={`At least ${MIN_PASSWORD_LENGTH} characters. A few words are easy to type on a phone.`}
        onSubmitEditing={submit}
        {...form.text('password')}
      />
      {kind === 'invite' && (
        <ShareNumberFields
          shares={form.values.shares}
          onSwitch={(shares) => form.change({ shares })}
          number={form.text('sharedPhone')}
        />
      )}
      {kind === 'reset' && (
        <Note>This signs out your other devices and ends your calendar link, if you have one.</Note>
      )}
      <OtherAccountNotice email={holder.email ?? ''} server={server} />
      {form.problem && <Notice tone="red" message={form.problem} />}
      <ActionButton
        label={kind === 'invite' ? 'Accept invite' : 'Save password'}
        busy={form.busy}
        onPress={submit}
      />
      {phone && <KeepOnPhone phone={phone} link={{ kind, token, server }} />}
    </>
  );
}
