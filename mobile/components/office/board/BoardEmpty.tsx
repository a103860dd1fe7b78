import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { EmptyState, ToolButton } from '@/components/core';
import type { Board } from '@/hooks/board/useBoard';
import { filterCount, NO_FILTER } from '@/lib/board/boardRows';

export function BoardEmpty({ board }: { board: Board }): ReactElement {
  const { office, view, filter, actions, addItem } = board;
  const navigation = useNavigation();
  const weekendId = office.plan.weekend.id;
  if (filterCount(filter) > 0) {
    return (
      <EmptyState
        icon="search"
        title="Nothing matches"
        action={{ label: 'Show everything', onPress: () => actions.filterBy(NO_FILTER) }}
      />
    );
  }
  if (view === 'people') {
    return (
      <EmptyState
        icon="people"
        title="Nobody is travelling yet"
        message="Anyone given an item or a bed joins the party. You can also add people first."
        action={{ label: 'Add people', onPress: () => actions.open({ kind: 'party' }) }}
      />
    );
  }
  return (
    <EmptyState
      icon="calendar-clear"
      title="Nothing planned yet"
      message="Start with a flight, a transfer or a call time, or bring in the sheet you already have."
      action={{ label: 'Add the first item', onPress: addItem }}
    >
      <ToolButton
        label="Bring in a sheet"
        onPress={() => navigation.navigate('OfficeImport', { kind: 'itinerary', weekendId })}
      />
      <ToolButton
        label="Bring in bookings"
        onPress={() => navigation.navigate('OfficeBookings', { weekendId })}
      />
    </EmptyState>
  );
}
