import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { PlanFrame } from '@/components/office/drafts/PlanFrame';
import { useOfficePlan, usePlanAction } from '@/hooks/api/usePlan';
import { showToast } from '@/lib/feedback/toast';
import { ImportFlow } from './ImportFlow';

export function WeekendImport({
  kind,
  weekendId,
}: {
  kind: 'itinerary' | 'rooms';
  weekendId: string;
}): ReactElement {
  const navigation = useNavigation();
  const { office } = useOfficePlan(weekendId);
  const { announce } = usePlanAction(weekendId);
  if (!office) return <PlanFrame weekendId={weekendId} title="Import" width="desk" />;
  return (
    <ImportFlow
      kind={kind}
      weekendId={weekendId}
      label={`Import · ${office.plan.weekend.name}`}
      people={office.people}
      drafting={office.drafting}
      onDone={({ change }) => {
        if (change) announce('Imported', change);
        else showToast('Imported into your draft. Nobody sees it until you publish.');
        navigation.goBack();
      }}
    />
  );
}
