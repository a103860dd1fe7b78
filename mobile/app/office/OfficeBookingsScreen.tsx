import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { BookingFlow } from '@/components/office/bookings/BookingFlow';
import { PlanFrame } from '@/components/office/drafts/PlanFrame';
import { useOfficePlan } from '@/hooks/api/usePlan';
import type { DroppedFile } from '@/lib/imports/droppedFile';

/** A drop goes on to each other weekend for which it has legs. */
export default function OfficeBookingsScreen({
  route,
}: StaticScreenProps<{ weekendId: string }>): ReactElement {
  const navigation = useNavigation();
  const [onward, setOnward] = useState<{ weekendId: string; files: DroppedFile[]; visited: string[] }>();
  const { weekendId, files, visited = [] } = { ...route.params, ...onward };
  const { office } = useOfficePlan(weekendId);
  if (office?.plan.weekend.id !== weekendId)
    return <PlanFrame weekendId={weekendId} title="Add bookings" width="desk" />;
  return (
    <BookingFlow
      key={weekendId}
      office={office}
      brought={files}
      visited={visited}
      onDone={(nextId, dropped) => {
        if (nextId) setOnward({ weekendId: nextId, files: dropped, visited: [...visited, weekendId] });
        else navigation.dispatch(StackActions.popTo('OfficeBoard', { weekendId: route.params.weekendId }));
      }}
    />
  );
}
