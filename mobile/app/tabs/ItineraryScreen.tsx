import { useNavigation, type NavigationProp, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { WeekendReadState } from '@/components/acting/WeekendReadState';
import { AfterFirstFrame } from '@/components/core';
import { DutyPhoneButton } from '@/components/itinerary/DutyPhoneButton';
import { EmptyItinerary } from '@/components/itinerary/EmptyItinerary';
import { Itinerary } from '@/components/itinerary/Itinerary';
import { SavedMark } from '@/components/itinerary/SavedMark';
import { ConnectionNotice } from '@/components/shell/ConnectionNotice';
import { TabFrame } from '@/components/shell/TabFrame';
import { useOwnTrip } from '@/hooks/api/useTrips';
import { useRememberWeekend } from '@/hooks/navigation/useRememberWeekend';
import { useWeekendId } from '@/hooks/navigation/useWeekendId';
import { isRefusal } from '@/lib/api/errors';
import { PINNED_TEXT_SCALE, useTextScale } from '@/theme';

type Params = { itemId?: string } | undefined;

export default function ItineraryScreen({ route }: StaticScreenProps<Params>): ReactElement {
  const navigation = useNavigation<NavigationProp<{ Itinerary: Params }, 'Itinerary'>>();
  const weekendId = useWeekendId();
  const read = useOwnTrip(weekendId);
  const { data: trip, error } = read;
  useRememberWeekend(weekendId, read);
  // Pinned above large text, it would take the room of a row.
  const connection = useTextScale() > PINNED_TEXT_SCALE && trip && (
    <ConnectionNotice updatedAt={read.updatedAt} zone={trip.weekend.timezone} failed={error !== null} />
  );

  return (
    <TabFrame
      title="Itinerary"
      scroll={false}
      padded={false}
      showsConnection={!connection}
      actions={
        <>
          <AfterFirstFrame>{() => trip && <SavedMark trip={trip} />}</AfterFirstFrame>
          <DutyPhoneButton phone={trip?.weekend.dutyPhone} />
        </>
      }
    >
      {trip ? (
        <Itinerary
          key={`${weekendId} ${trip.personId}`}
          trip={trip}
          banner={connection}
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
