import type { PaperRequest } from '@crew-travel/contract/paperwork/papers';
import type { ReactElement, ReactNode } from 'react';
import { AppText, ListRow } from '@/components/core';
import { PAPER_TYPES } from '@/lib/paperwork/words';
import { RequestChips } from './RequestChips';

interface Props {
  request: PaperRequest;
  /** Who is asked, in the office's list. */
  owner?: string;
  actions?: ReactNode;
  onPress?: () => void;
}

export function RequestRow({ request, owner, ...row }: Props): ReactElement {
  const { type, description, state, rejectReason } = request;
  const { label, icon } = PAPER_TYPES[type];
  return (
    <ListRow
      {...row}
      icon={icon}
      title={owner ? `${owner} · ${label}` : label}
      detail={description || undefined}
    >
      <RequestChips request={request} />
      {state === 'open' && rejectReason && (
        <AppText variant="note" tone="red">
          Rejected: {rejectReason}
        </AppText>
      )}
    </ListRow>
  );
}
