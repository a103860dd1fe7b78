import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { WeekendBoard } from '@/components/office/board/WeekendBoard';
import { PlanFrame } from '@/components/office/drafts/PlanFrame';
import { useOfficePlan } from '@/hooks/api/usePlan';
import type { BoardLink } from '@/hooks/board/useBoardLink';

export default function OfficeBoardScreen({
  route,
}: StaticScreenProps<{ weekendId: string } & BoardLink>): ReactElement {
  const { weekendId, ...link } = route.params;
  const { office } = useOfficePlan(weekendId);
  if (office) return <WeekendBoard key={weekendId} office={office} link={link} />;
  return <PlanFrame weekendId={weekendId} width="desk" title="Weekend board" />;
}
