import type { PendingDeletion } from '@crew-travel/contract/people/deletion';
import { claimsWarning } from '@crew-travel/contract/people/deletionWords';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ActionButton, AppText, Card, Notice } from '@/components/core';
import { useTeamActions } from '@/hooks/api/usePeople';
import { askToConfirm } from '@/lib/feedback/confirm';
import { showToast } from '@/lib/feedback/toast';
import { dateText } from '@/lib/time/formats';

export function DeletionCard({ deletion }: { deletion: PendingDeletion }): ReactElement {
  const { userId, displayName, requestedAt, dueAt } = deletion;
  const navigation = useNavigation();
  const { erase, busy } = useTeamActions();
  const warning = claimsWarning(deletion);
  const eraseNow = async (): Promise<void> => {
    const sure = await askToConfirm({
      title: `Delete ${displayName}’s data?`,
      message:
        `${warning} Their account, papers, documents, assignments, booking references and messages go. This cannot be undone.`.trim(),
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (sure && (await erase(userId))) showToast('Their data is deleted.');
  };
  return (
    <Card>
      <AppText variant="card">{displayName}</AppText>
      <AppText tone="quiet">
        {requestedAt && dueAt
          ? `Asked on ${dateText(requestedAt.slice(0, 10))}. It happens by itself on ${dateText(dueAt.slice(0, 10))}.`
          : 'Has left the team. Their papers and other data stay until you delete them.'}
      </AppText>
      {warning ? (
        <>
          <Notice tone="amber" message={warning} />
          <ActionButton
            kind="secondary"
            label="Open expenses"
            onPress={() => navigation.navigate('OfficeExpenses')}
          />
        </>
      ) : null}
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
