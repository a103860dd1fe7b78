import type { PendingDeletion } from '@crew-travel/contract/people/deletion';
import type { ReactElement } from 'react';
import { ActionButton, AppText, Card, Notice } from '@/components/core';
import { useTeamActions } from '@/hooks/api/usePeople';
import { askToConfirm } from '@/lib/feedback/confirm';
import { showToast } from '@/lib/feedback/toast';
import { dateText } from '@/lib/time/formats';

export function DeletionCard({ deletion }: { deletion: PendingDeletion }): ReactElement {
  const { userId, displayName, requestedAt, dueAt, owed } = deletion;
  const { erase, busy } = useTeamActions();
  const debt =
    owed.length > 0
      ? `The team still owes them ${owed.map(({ amount, currency }) => `${amount} ${currency}`).join(' and ')}.`
      : '';
  const eraseNow = async (): Promise<void> => {
    const sure = await askToConfirm({
      title: `Delete ${displayName}’s data?`,
      message:
        `${debt} Their account, papers, documents, assignments and messages go. This cannot be undone.`.trim(),
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (sure && (await erase(userId))) showToast('Their data is deleted.');
  };
  return (
    <Card>
      <AppText variant="card">{displayName}</AppText>
      <AppText tone="quiet">
        Asked on {dateText(requestedAt.slice(0, 10))}. It happens by itself on {dateText(dueAt.slice(0, 10))}.
      </AppText>
      {debt ? <Notice tone="amber" message={`${debt} Pay first: the claims lose their name.`} /> : null}
      <ActionButton
        kind="danger"
        label="Delete now"
        accessibilityLabel={`Delete ${displayName} now`}
        busy={busy}
        onPress={eraseNow}
      />
    </Card>
  );
}
