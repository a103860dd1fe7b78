import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { DESK_FRAME } from '@/components/office/tables/deskFrame';
import { ReadGate } from '@/components/loading/ReadGate';
import { PlanFrame } from '@/components/office/drafts/PlanFrame';
import { FindingList } from '@/components/office/checks/FindingList';
import { useFindings } from '@/hooks/api/useChecks';

export default function OfficeCheckScreen({ route }: StaticScreenProps<{ weekendId: string }>): ReactElement {
  const { weekendId } = route.params;
  const check = useFindings(weekendId);
  return (
    <PlanFrame {...DESK_FRAME} weekendId={weekendId} title="Plan check">
      {(office) => (
        <ReadGate read={check}>{(findings) => <FindingList office={office} findings={findings} />}</ReadGate>
      )}
    </PlanFrame>
  );
}
