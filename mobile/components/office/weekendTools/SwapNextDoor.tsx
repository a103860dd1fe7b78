import type { Weekend } from '@crew-travel/contract/plan/weekends';
import { addDays } from '@crew-travel/contract/time/time';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Notice } from '@/components/core';
import { useHoldings } from '@/hooks/api/usePeople';
import { useOfficeWeekends } from '@/hooks/api/useWeekends';

const SAME_TRIP_WITHIN_DAYS = 7;

interface Props {
  weekend: Weekend;
  leaverId: string;
  leaverName: string;
  substituteId: string | undefined;
}

/** A swap covers one weekend, so this leads on to the other half of a double-header. */
export function SwapNextDoor({ weekend, leaverId, leaverName, substituteId }: Props): ReactElement[] {
  const navigation = useNavigation();
  const holdings = useHoldings(leaverId).data ?? [];
  return (useOfficeWeekends().data ?? [])
    .filter(
      ({ id, startDate, endDate }) =>
        id !== weekend.id &&
        startDate <= addDays(weekend.endDate, SAME_TRIP_WITHIN_DAYS) &&
        endDate >= addDays(weekend.startDate, -SAME_TRIP_WITHIN_DAYS) &&
        holdings.some(({ weekendId }) => weekendId === id),
    )
    .map(({ id: weekendId, name }) => (
      <Notice
        key={weekendId}
        tone="amber"
        message={`${leaverName} is still in the live plan of ${name}.`}
        action={{
          label: 'Swap there too',
          onPress: () =>
            navigation.dispatch(
              StackActions.push('OfficeSwap', { weekendId, personId: leaverId, substituteId }),
            ),
        }}
      />
    ));
}
