import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { PlanFrame } from '@/components/office/drafts/PlanFrame';
import { SwapForm } from '@/components/office/weekendTools/SwapForm';

export default function OfficeSwapScreen({
  route,
}: StaticScreenProps<{ weekendId: string; personId?: string; substituteId?: string }>): ReactElement {
  const { weekendId, personId: leaverId, substituteId } = route.params;
  return (
    <PlanFrame weekendId={weekendId} title="Swap a person">
      {(office) => <SwapForm office={office} initial={{ leaverId, substituteId }} />}
    </PlanFrame>
  );
}
