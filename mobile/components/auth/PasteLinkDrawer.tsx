import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ActionButton, Drawer, TextField } from '@/components/core';
import { presetServer } from '@/lib/api/presetServer';
import { findAccountLink } from '@/lib/session/accountLink';

const SCREENS = { invite: 'AcceptInvite', reset: 'ResetPassword', setup: 'Setup' } as const;

export function PasteLinkDrawer({ onClose }: { onClose: () => void }): ReactElement {
  const navigation = useNavigation();
  const [pasted, setPasted] = useState('');
  const [error, setError] = useState<string>();

  function open(): void {
    const link = findAccountLink(pasted);
    if (!link) return setError('Paste the whole link from your coordinator. It starts with https.');
    if (presetServer.isFixed && link.server && link.server !== presetServer.address) {
      return setError('This link is for another server. Paste it into the browser’s address bar.');
    }
    onClose();
    navigation.navigate(SCREENS[link.kind], {
      token: link.token,
      ...(!presetServer.isFixed && { server: link.server }),
    });
  }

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
        value={pasted}
        error={error}
        onChangeText={(text) => {
          setPasted(text);
          setError(undefined);
        }}
        onSubmitEditing={open}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </Drawer>
  );
}
