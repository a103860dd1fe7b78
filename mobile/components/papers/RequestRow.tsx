import type { PaperRequest } from '@crew-travel/contract/papers';
import type { ReactElement, ReactNode } from 'react';
import { AppText, Cluster, ListRow, StatusChip } from '@/components/core';
import { useNow } from '@/hooks/useNow';
import { localToday, PAPER_TYPES, STANDINGS } from '@/lib/papers/words';
import { dateText } from '@/lib/time/formats';

interface Props {
  request: PaperRequest;
  /** Who is asked, in the office's list. */
  owner?: string;
  actions?: ReactNode;
  onPress?: () => void;
}

export function RequestRow({ request, owner, ...row }: Props): ReactElement {
  const { type, description, dueDate, state, rejectReason } = request;
  const today = localToday(useNow());
  const { label, icon } = PAPER_TYPES[type];
  return (
    <ListRow
      {...row}
      icon={icon}
      title={owner ? `${owner} · ${label}` : label}
      detail={description || undefined}
    >
      <Cluster>
        <StatusChip {...STANDINGS[state]} />
        {state === 'open' && dueDate && (
          <StatusChip
            tone={dueDate < today ? 'red' : 'neutral'}
            label={`${dueDate < today ? 'Was due' : 'Due'} ${dateText(dueDate)}`}
          />
        )}
      </Cluster>
      {state === 'open' && rejectReason && (
        <AppText variant="note" tone="red">
          Rejected: {rejectReason}
        </AppText>
      )}
    </ListRow>
  );
}
