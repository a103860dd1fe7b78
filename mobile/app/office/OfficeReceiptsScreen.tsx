import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { DESK_FRAME } from '@/components/desk/deskFrame';
import { ReadGate } from '@/components/forms/ReadGate';
import { PlanFrame } from '@/components/office/PlanFrame';
import { HolderList } from '@/components/readiness/HolderList';
import { usePlanHolders } from '@/hooks/api/usePlanHolders';

export default function OfficeReceiptsScreen({
  route,
}: StaticScreenProps<{ weekendId: string }>): ReactElement {
  const { weekendId } = route.params;
  const read = usePlanHolders(weekendId);
  return (
    <PlanFrame {...DESK_FRAME} weekendId={weekendId} title="Who has the plan">
      {(office) => (
        <ReadGate read={read}>{(holders) => <HolderList office={office} holders={holders} />}</ReadGate>
      )}
    </PlanFrame>
  );
}
