import type { PaperFields } from '@crew-travel/contract/paperwork/papers';
import type { ReactElement } from 'react';
import { Cluster, StatusChip } from '@/components/core';
import { useNow } from '@/hooks/ui/useNow';
import { expiryWarning, STANDINGS, type Standing } from '@/lib/paperwork/words';
import { localToday } from '@/lib/time/formats';

interface Props {
  paper: PaperFields;
  standing: Standing;
  fulfilsRequest?: boolean;
}

export function PaperChips({ paper, standing, fulfilsRequest }: Props): ReactElement {
  const today = localToday(useNow());
  const warning = standing !== 'rejected' && paper.expiresOn && expiryWarning(paper.expiresOn, today);
  return (
    <Cluster>
      <StatusChip {...STANDINGS[standing]} />
      {fulfilsRequest && <StatusChip tone="green" label="Request fulfilled" />}
      {warning && (
        <StatusChip tone={warning === 'Expired' ? 'red' : 'amber'} icon="warning" label={warning} />
      )}
    </Cluster>
  );
}
