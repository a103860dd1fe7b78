import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { EmptyState } from '@/components/core';
import { useIsCoordinator } from '@/hooks/useAccount';
import { useActing } from '@/hooks/useActing';
import { useGoHome } from '@/hooks/useHomeWhen';

export function EmptyItinerary({
  weekendId,
  inParty,
}: {
  weekendId: string;
  inParty: boolean;
}): ReactElement {
  const navigation = useNavigation();
  const goHome = useGoHome();
  const { actingAs } = useActing();
  const isOffice = useIsCoordinator() && !actingAs;
  const who = actingAs ? `${actingAs.displayName} is` : 'You are';
  const toBoard = {
    label: 'Open the board',
    onPress: () => navigation.navigate('OfficeBoard', { weekendId }),
  };
  const toList = { label: 'See all weekends', onPress: goHome };
  return (
    <ScrollView tabIndex={0}>
      <EmptyState
        icon="calendar-clear"
        title={inParty ? 'Nothing planned yet' : `${who} not on this weekend`}
        message={
          isOffice
            ? 'This shows your own travel. Everyone’s is on the board.'
            : 'Flights, transfers and call times appear here as soon as the travel office adds them.'
        }
        action={isOffice ? toBoard : inParty ? undefined : toList}
      />
    </ScrollView>
  );
}
