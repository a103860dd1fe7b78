import { FieldError } from '@crew-travel/contract/common/fieldError';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ActionButton, Drawer, TextField } from '@/components/core';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { presetServer } from '@/lib/api/presetServer';
import { findAccountLink, type AccountLink } from '@/lib/session/accountLink';

const SCREENS = { invite: 'AcceptInvite', reset: 'ResetPassword', setup: 'Setup' } as const;

function readLink({ pasted }: { pasted: string }): AccountLink {
  const link = findAccountLink(pasted);
  if (!link)
    throw new FieldError('pasted', 'Paste the whole link from your coordinator. It starts with https.');
  if (presetServer.isFixed && link.server && link.server !== presetServer.address) {
    throw new FieldError(
      'pasted',
      'This link is for another server. Paste it into the browser’s address bar.',
    );
  }
  return link;
}

export function PasteLinkDrawer({ onClose }: { onClose: () => void }): ReactElement {
  const navigation = useNavigation();
  const form = useCheckedForm({ pasted: '' });

  function follow(link: AccountLink): void {
    onClose();
    navigation.navigate(SCREENS[link.kind], {
      token: link.token,
      ...(!presetServer.isFixed && { server: link.server }),
    });
  }
  const open = (): Promise<boolean> => form.submit(readLink, follow);

  return (
    <Drawer
      open
      small
      title="Paste your link"
      onClose={onClose}
      footer={<ActionButton label="Continue" onPress={open} />}
    >
      <TextField
        label="Link"
        hint="An invite or a reset link."
        {...form.text('pasted')}
        onSubmitEditing={open}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </Drawer>
  );
}
