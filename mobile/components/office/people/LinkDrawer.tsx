import type { IssuedLink } from '@crew-travel/contract/people/people';
import type { ReactElement } from 'react';
import { ActionButton, AppText, Notice, Drawer } from '@/components/core';
import { copy } from '@/lib/itinerary/reachOut';
import { instantText } from '@/lib/time/formats';
import { LinkCode } from './LinkCode';

export interface ShownLink extends IssuedLink {
  kind: 'invite' | 'reset-link';
  name: string;
}

export function LinkDrawer({ link, onClose }: { link: ShownLink; onClose: () => void }): ReactElement {
  const { kind, name, url, expiresAt, mailed, warning } = link;
  return (
    <Drawer
      open
      label={kind === 'invite' ? 'Invite' : 'Password reset'}
      title={`Link for ${name}`}
      onClose={onClose}
      footer={<ActionButton icon="copy" label="Copy link" onPress={() => copy(url, 'Link')} />}
    >
      {warning && <Notice tone="amber" message={warning} />}
      {mailed && (
        <Notice icon="mail" message="It is being mailed too. If their mailbox refuses it, People says so." />
      )}
      <LinkCode url={url} />
      <AppText tone="quiet">
        Let them scan it, or send it to them alone: whoever opens it chooses the password. It works once,
        until {instantText(expiresAt, 'UTC')}, and is shown only now.
      </AppText>
    </Drawer>
  );
}
