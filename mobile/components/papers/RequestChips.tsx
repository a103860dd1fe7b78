import type { PaperRequest } from '@crew-travel/contract/paperwork/papers';
import type { ReactElement } from 'react';
import { Cluster, StatusChip } from '@/components/core';
import { useNow } from '@/hooks/ui/useNow';
import { STANDINGS } from '@/lib/paperwork/words';
import { dateText, localToday } from '@/lib/time/formats';

export function RequestChips({ request: { state, dueDate } }: { request: PaperRequest }): ReactElement {
  const today = localToday(useNow());
  return (
    <Cluster>
      <StatusChip {...STANDINGS[state]} />
      {state === 'open' && dueDate && (
        <StatusChip
          tone={dueDate < today ? 'red' : 'neutral'}
          label={`${dueDate < today ? 'Was due' : 'Due'} ${dateText(dueDate)}`}
        />
      )}
    </Cluster>
  );
}
