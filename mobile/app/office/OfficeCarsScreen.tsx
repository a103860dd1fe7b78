import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { CarsBoard } from '@/components/office/cars/CarsBoard';
import { PlanFrame } from '@/components/office/drafts/PlanFrame';
import { useOfficePlan } from '@/hooks/api/usePlan';

export default function OfficeCarsScreen({ route }: StaticScreenProps<{ weekendId: string }>): ReactElement {
  const { weekendId } = route.params;
  const { office } = useOfficePlan(weekendId);
  if (office) return <CarsBoard key={weekendId} office={office} />;
  return (
    <PlanFrame weekendId={weekendId} width="desk" title="Cars">
      {() => null}
    </PlanFrame>
  );
}
