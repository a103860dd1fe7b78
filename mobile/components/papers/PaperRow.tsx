import type { PaperFields } from '@crew-travel/contract/paperwork/papers';
import type { ReactElement } from 'react';
import { AppText, ListRow } from '@/components/core';
import { PAPER_TYPES, paperDetail, type Standing } from '@/lib/paperwork/words';
import { PaperChips } from './PaperChips';

interface Props {
  paper: PaperFields & { rejectReason?: string | null };
  standing: Standing;
  /** Whose it is, in the office's list. */
  owner?: string;
  fulfilsRequest?: boolean;
  onPress: () => void;
}

export function PaperRow({ paper, standing, owner, fulfilsRequest, onPress }: Props): ReactElement {
  const { label, icon } = PAPER_TYPES[paper.type];
  return (
    <ListRow
      icon={icon}
      title={owner ? `${owner} · ${label}` : label}
      detail={paperDetail(paper)}
      onPress={onPress}
    >
      <PaperChips paper={paper} standing={standing} fulfilsRequest={fulfilsRequest} />
      {paper.rejectReason && (
        <AppText variant="note" tone="red">
          {paper.rejectReason}
        </AppText>
      )}
    </ListRow>
  );
}
