import type { PersonalLink } from '@crew-travel/contract/trip/handouts';
import { useState, type ReactElement } from 'react';
import { ActionButton, AppText, Cluster, Note, Notice } from '@/components/core';
import { LinkCode } from '@/components/office/people/LinkCode';
import { usePersonalLink } from '@/hooks/api/useHandouts';
import { askToConfirm } from '@/lib/feedback/confirm';
import { copy, sendText } from '@/lib/itinerary/reachOut';

interface Props {
  weekend: { id: string; name: string };
  userId: string;
  phone: string;
  linkMadeAt: string | null;
  /** False while `linkMadeAt` could not be read again. */
  isCurrent: boolean;
}

function mayEnd(verb: 'Replace' | 'Revoke'): Promise<boolean> {
  const message = 'The link that they have stops working at once.';
  return askToConfirm({
    title: `${verb} the link?`,
    confirmLabel: `${verb} link`,
    message,
    destructive: true,
  });
}

function whyEnded({ madeAt, expiresAt, warning }: PersonalLink): string {
  return warning && expiresAt <= madeAt
    ? warning
    : 'The link that you made has since been replaced or revoked.';
}

export function PersonalLinkPanel({ weekend, userId, phone, linkMadeAt, isCurrent }: Props): ReactElement {
  const { make, revoke, busy } = usePersonalLink(weekend.id, userId);
  const [made, setMade] = useState<PersonalLink>();
  const hasLink = linkMadeAt !== null;
  const button = { compact: true, kind: 'secondary', disabled: busy } as const;
  const show = async (): Promise<void> => setMade((await make())?.result);
  const end = async (): Promise<void> => {
    if ((await mayEnd('Revoke')) && (await revoke())) setMade(undefined);
  };
  const revokeButton = <ActionButton {...button} kind="danger" label="Revoke" onPress={end} />;

  if (made && (made.madeAt === linkMadeAt || !isCurrent)) {
    const { url, warning } = made;
    return (
      <>
        {warning && <Notice tone="amber" message={warning} />}
        <LinkCode url={url} />
        <Note>
          It is shown only now. Whoever has it reads their plan, until a week after their last item.
        </Note>
        <Cluster>
          <ActionButton compact icon="copy" label="Copy link" onPress={() => copy(url, 'Link')} />
          {phone ? (
            <ActionButton
              {...button}
              icon="chatbubble"
              label="Text link"
              onPress={() => sendText(phone, `Your plan for ${weekend.name}: ${url}`)}
            />
          ) : null}
          {revokeButton}
        </Cluster>
      </>
    );
  }
  return (
    <>
      {made && !busy && <Notice tone="amber" message={whyEnded(made)} />}
      <AppText tone="quiet">
        {hasLink
          ? 'They have a link. It cannot be shown again: replace it if they have lost it.'
          : 'A page that is always current, with Got it. It leaves out notes, files, fellow travellers, and the plan’s references and room numbers.'}
      </AppText>
      <Cluster>
        {hasLink ? (
          <ActionButton
            {...button}
            label="Replace"
            onPress={async () => (await mayEnd('Replace')) && show()}
          />
        ) : (
          <ActionButton compact icon="link" label="Create link" busy={busy} onPress={show} />
        )}
        {hasLink && revokeButton}
      </Cluster>
    </>
  );
}
