import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Cluster, ListRow, RowGroup, StatusChip } from '@/components/core';
import { usePapers } from '@/hooks/api/usePapers';
import { useQueue } from '@/hooks/api/useWrite';
import { claimKeyOf, claimKind } from '@/lib/paperwork/queueKinds';
import type { QueueEntry } from '@/lib/queue/types';
import { isOwnWork } from '@/lib/queueKinds';
import { useAppState } from '@/store/hooks';

/** Takes one entry for each record that waits on this phone. */
function chips(unsent: QueueEntry[], needed = 0): ReactElement | null {
  if (unsent.length + needed === 0) return null;
  const refused = unsent.filter(({ refusal }) => refusal).length;
  return (
    <Cluster>
      {needed > 0 && <StatusChip tone="amber" label={`${needed} needed`} />}
      {unsent.length > refused && <StatusChip tone="amber" label={`${unsent.length - refused} pending`} />}
      {refused > 0 && <StatusChip tone="red" label={`${refused} not sent`} />}
    </Cluster>
  );
}

/** The ways to Papers and Expenses, with whatever is waiting in each. */
export function PaperworkRows(): ReactElement {
  const navigation = useNavigation();
  const { outstanding, unsent } = usePapers();
  const hasUnsent = useAppState((state) => state.queue.some(isOwnWork));
  const latestFirst = [...useQueue(claimKind).entries].reverse();
  const firstOfEachClaim = new Map(latestFirst.map((entry) => [claimKeyOf(entry), entry]));
  return (
    <RowGroup>
      <ListRow
        icon="id-card"
        title="Papers"
        detail="Passport, visas, licences"
        onPress={() => navigation.navigate('Papers')}
      >
        {chips(unsent, outstanding.length)}
      </ListRow>
      <ListRow
        icon="receipt"
        title="Expenses"
        detail="Receipts and claims"
        onPress={() => navigation.navigate('Expenses')}
      >
        {chips([...firstOfEachClaim.values()])}
      </ListRow>
      {hasUnsent && (
        <ListRow
          icon="cloud-offline"
          title="Unsent"
          detail="All that waits on this device"
          onPress={() => navigation.navigate('Unsent')}
        />
      )}
    </RowGroup>
  );
}
