import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { NotOnWeekend } from '@/components/acting/NotOnWeekend';
import { EmptyState } from '@/components/core';
import { useIsCoordinator } from '@/hooks/session/useAccount';
import { useActing } from '@/hooks/session/useActing';

export function EmptyItinerary({
  weekendId,
  inParty,
}: {
  weekendId: string;
  inParty: boolean;
}): ReactElement {
  const navigation = useNavigation();
  const { actingAs } = useActing();
  const isOffice = useIsCoordinator() && !actingAs;
  const toBoard = {
    label: 'Open the board',
    onPress: () => navigation.navigate('OfficeBoard', { weekendId }),
  };
  return (
    <ScrollView tabIndex={0}>
      {inParty || isOffice ? (
        <EmptyState
          icon="calendar-clear"
          title={inParty ? 'Nothing planned yet' : 'You are not on this weekend'}
          message={
            isOffice
              ? 'This shows your own travel. Everyone’s is on the board.'
              : 'Flights, transfers and call times appear here as soon as the travel office adds them.'
          }
          action={isOffice ? toBoard : undefined}
        />
      ) : (
        <NotOnWeekend />
      )}
    </ScrollView>
  );
}
