import { useNavigation, type NavigationProp, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { WeekendReadState } from '@/components/acting/WeekendReadState';
import { AfterFirstFrame } from '@/components/core';
import { DutyPhoneButton } from '@/components/itinerary/DutyPhoneButton';
import { EmptyItinerary } from '@/components/itinerary/EmptyItinerary';
import { Itinerary } from '@/components/itinerary/Itinerary';
import { SavedMark } from '@/components/itinerary/SavedMark';
import { TabFrame } from '@/components/shell/TabFrame';
import { useOwnTrip } from '@/hooks/api/useTrips';
import { useRememberWeekend } from '@/hooks/navigation/useRememberWeekend';
import { useWeekendId } from '@/hooks/navigation/useWeekendId';
import { isRefusal } from '@/lib/api/errors';

type Params = { itemId?: string } | undefined;

export default function ItineraryScreen({ route }: StaticScreenProps<Params>): ReactElement {
  const navigation = useNavigation<NavigationProp<{ Itinerary: Params }, 'Itinerary'>>();
  const weekendId = useWeekendId();
  const read = useOwnTrip(weekendId);
  const { data: trip, error } = read;
  useRememberWeekend(weekendId, read);

  return (
    <TabFrame
      title="Itinerary"
      scroll={false}
      padded={false}
      actions={
        <>
          <AfterFirstFrame>{trip && <SavedMark trip={trip} />}</AfterFirstFrame>
          <DutyPhoneButton phone={trip?.weekend.dutyPhone} />
        </>
      }
    >
      {trip ? (
        <Itinerary
          key={`${weekendId} ${trip.personId}`}
          trip={trip}
          linkedId={route.params?.itemId}
          onLinkClosed={() => navigation.setParams({ itemId: undefined })}
        />
      ) : isRefusal(error) ? (
        <EmptyItinerary weekendId={weekendId} inParty={false} />
      ) : (
        <WeekendReadState read={read} />
      )}
    </TabFrame>
  );
}
