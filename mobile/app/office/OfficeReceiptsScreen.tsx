import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { PlanFrame } from '@/components/office/PlanFrame';
import { HolderList } from '@/components/readiness/HolderList';
import { ReadGate } from '@/components/readiness/ReadGate';
import { usePlanHolders } from '@/hooks/api/usePlanHolders';

export default function OfficeReceiptsScreen({
  route,
}: StaticScreenProps<{ weekendId: string }>): ReactElement {
  const { weekendId } = route.params;
  const read = usePlanHolders(weekendId);
  return (
    <PlanFrame weekendId={weekendId} title="Who has the plan" width="desk" scroll={false} padded={false}>
      {() => (
        <ReadGate read={read}>{(holders) => <HolderList weekendId={weekendId} holders={holders} />}</ReadGate>
      )}
    </PlanFrame>
  );
}
