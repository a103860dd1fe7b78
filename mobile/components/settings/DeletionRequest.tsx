import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ListRow, Notice, RowGroup } from '@/components/core';
import { useDeletionRequest } from '@/hooks/api/useAccounts';
import { useIsLastCoordinator } from '@/hooks/api/usePeople';
import { useAccount } from '@/hooks/session/useAccount';
import { errorWords } from '@/lib/api/errors';
import { confirmThen } from '@/lib/feedback/confirmThen';
import { showToast } from '@/lib/feedback/toast';

const WHAT_GOES =
  'Within 30 days your account, papers, documents, messages and claims are removed for good. Only approved and paid amounts stay, without your name. You can withdraw the request until it is carried out.';
const NO_SUCCESSOR =
  'Without you the team has no travel office. Name a successor in People, by making someone a coordinator.';

export function DeletionRequest(): ReactElement {
  const navigation = useNavigation();
  const { user } = useAccount();
  const { request, withdraw } = useDeletionRequest();
  const isLastCoordinator = useIsLastCoordinator(user);

  if (!user.deletionRequestedAt) {
    const question = {
      title: 'Delete your data?',
      message: `${isLastCoordinator ? NO_SUCCESSOR : 'The travel office is told.'} ${WHAT_GOES}`,
      confirmLabel: 'Request deletion',
    };
    return (
      <RowGroup>
        <ListRow
          destructive
          icon="trash"
          title="Request data deletion"
          onPress={() => void confirmThen(question, request)}
        />
      </RowGroup>
    );
  }

  const keepAccount = (): void =>
    void withdraw().then(
      () => showToast('Your request is withdrawn.'),
      (error: unknown) => showToast({ tone: 'error', message: errorWords(error) }),
    );
  return (
    <>
      <Notice
        tone="amber"
        title="Deletion requested"
        message={`Your data is removed within 30 days of your request. ${isLastCoordinator ? NO_SUCCESSOR : 'The travel office has been told.'}`}
      />
      <RowGroup>
        {isLastCoordinator && (
          <ListRow
            icon="people"
            title="Name a successor"
            onPress={() => navigation.navigate('OfficePeople')}
          />
        )}
        <ListRow icon="arrow-undo" title="Withdraw the request" onPress={keepAccount} />
      </RowGroup>
    </>
  );
}
