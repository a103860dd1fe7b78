import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { PlanFrame } from '@/components/office/PlanFrame';
import { FindingList } from '@/components/readiness/FindingList';
import { ReadGate } from '@/components/readiness/ReadGate';
import { useFindings } from '@/hooks/api/usePlanCheck';

export default function OfficeCheckScreen({ route }: StaticScreenProps<{ weekendId: string }>): ReactElement {
  const { weekendId } = route.params;
  const check = useFindings(weekendId);
  return (
    <PlanFrame weekendId={weekendId} title="Plan check">
      {(office) => (
        <ReadGate read={check}>{(findings) => <FindingList office={office} findings={findings} />}</ReadGate>
      )}
    </PlanFrame>
  );
}
