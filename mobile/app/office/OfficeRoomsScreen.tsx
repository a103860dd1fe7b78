import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ReadState } from '@/components/loading/ReadState';
import { PlanFrame } from '@/components/office/drafts/PlanFrame';
import { RoomingBoardView } from '@/components/office/rooms/RoomingBoardView';
import { useOfficePlan } from '@/hooks/api/usePlan';
import { useSharingMarks } from '@/hooks/api/useRooms';
import type { RoomingLink } from '@/hooks/rooms/useRoomingLink';

export default function OfficeRoomsScreen({
  route,
}: StaticScreenProps<{ weekendId: string } & RoomingLink>): ReactElement {
  const { weekendId, ...link } = route.params;
  const { office } = useOfficePlan(weekendId);
  const marks = useSharingMarks();
  if (office && marks.data)
    return <RoomingBoardView key={weekendId} office={office} marks={marks.data} link={link} />;
  return (
    <PlanFrame weekendId={weekendId} width="desk" title="Rooms">
      {() => <ReadState reads={[marks]} />}
    </PlanFrame>
  );
}
