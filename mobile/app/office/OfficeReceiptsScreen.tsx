import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { DESK_FRAME } from '@/components/office/tables/deskFrame';
import { ReadGate } from '@/components/loading/ReadGate';
import { PlanFrame } from '@/components/office/drafts/PlanFrame';
import { HolderList } from '@/components/office/planHolders/HolderList';
import { usePlanHolders } from '@/hooks/api/useChecks';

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
