import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ErrorState, LoadingState } from '@/components/core';
import { PlanFrame } from '@/components/office/PlanFrame';
import { RoomingBoardView } from '@/components/rooming/RoomingBoardView';
import { useOfficePlan } from '@/hooks/api/useOfficePlan';
import { useSharingMarks } from '@/hooks/api/useRooming';
import type { RoomingLink } from '@/hooks/rooming/useRoomingLink';
import { errorWords } from '@/lib/api/errors';

export default function OfficeRoomsScreen({
  route,
}: StaticScreenProps<{ weekendId: string } & RoomingLink>): ReactElement {
  const { weekendId, ...link } = route.params;
  const { office } = useOfficePlan(weekendId);
  const { data: marks, error, refetch } = useSharingMarks();
  if (office && marks) return <RoomingBoardView key={weekendId} office={office} marks={marks} link={link} />;
  return (
    <PlanFrame weekendId={weekendId} width="desk" title="Rooms">
      {() => (error ? <ErrorState message={errorWords(error)} onRetry={refetch} /> : <LoadingState />)}
    </PlanFrame>
  );
}
