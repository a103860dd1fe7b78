import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { PlanFrame } from '@/components/office/drafts/PlanFrame';
import { WeekendEditor } from '@/components/office/home/WeekendEditor';
import { useOfficePlan } from '@/hooks/api/usePlan';

export default function OfficeWeekendScreen({
  route,
}: StaticScreenProps<{ weekendId: string }>): ReactElement {
  const { weekendId } = route.params;
  const { office } = useOfficePlan(weekendId);
  if (office) return <WeekendEditor office={office} />;
  return <PlanFrame weekendId={weekendId} title="Edit weekend" />;
}
