import type { PaperFields } from '@crew-travel/contract/papers';
import type { ReactElement } from 'react';
import { AppText, Cluster, ListRow, StatusChip } from '@/components/core';
import { useNow } from '@/hooks/useNow';
import {
  expiryWarning,
  localToday,
  PAPER_TYPES,
  paperDetail,
  STANDINGS,
  type Standing,
} from '@/lib/papers/words';

interface Props {
  paper: PaperFields & { rejectReason?: string | null };
  standing: Standing;
  /** Whose it is, in the office's list. */
  owner?: string;
  fulfilsRequest?: boolean;
  onPress: () => void;
}

export function PaperRow({ paper, standing, owner, fulfilsRequest, onPress }: Props): ReactElement {
  const today = localToday(useNow());
  const { label, icon } = PAPER_TYPES[paper.type];
  const warning = standing !== 'rejected' && paper.expiresOn && expiryWarning(paper.expiresOn, today);
  return (
    <ListRow
      icon={icon}
      title={owner ? `${owner} · ${label}` : label}
      detail={paperDetail(paper)}
      onPress={onPress}
    >
      <Cluster>
        <StatusChip {...STANDINGS[standing]} />
        {fulfilsRequest && <StatusChip tone="green" label="Request fulfilled" />}
        {warning && (
          <StatusChip tone={warning === 'Expired' ? 'red' : 'amber'} icon="warning" label={warning} />
        )}
      </Cluster>
      {paper.rejectReason && (
        <AppText variant="note" tone="red">
          {paper.rejectReason}
        </AppText>
      )}
    </ListRow>
  );
}
