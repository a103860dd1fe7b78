import type { Paper, PaperRequest } from '@crew-travel/contract/paperwork/papers';
import type { ReactElement } from 'react';
import { ActionButton } from '@/components/core';
import { usePaperRemoval } from '@/hooks/api/usePapers';
import { confirmThen } from '@/lib/feedback/confirmThen';

interface Props {
  paper: Paper;
  requests: PaperRequest[] | undefined;
  onRemoved: () => void;
}

export function RemovePaperButton({ paper, requests, onRemoved }: Props): ReactElement {
  const remove = usePaperRemoval();
  const reopens = requests?.some(({ paperId }) => paperId === paper.id);
  const question = {
    title: 'Remove this paper?',
    message: `Its file is deleted for good${reopens ? ', and its request opens again' : ''}.`,
    confirmLabel: 'Remove paper',
  };
  return (
    <ActionButton
      compact
      kind="quiet"
      icon="trash"
      label="Remove"
      onPress={() => confirmThen(question, () => remove(paper.id).then(onRemoved))}
    />
  );
}
