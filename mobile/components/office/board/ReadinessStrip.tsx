import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FigureStrip, type StripFigure } from '@/components/core';
import { useOpenFindings, usePlanHolders } from '@/hooks/api/useChecks';
import type { BoardActions } from '@/hooks/board/useBoardState';
import { useIsWide } from '@/hooks/ui/useIsWide';
import { readinessOf } from '@/lib/board/boardRows';
import type { OfficeView } from '@/lib/office/officeView';

/** A count that should be zero. A dash stands for one that is not known yet. */
function toSeeTo(label: string, count: number | undefined, onPress: () => void): StripFigure {
  return { label, value: count ?? '–', attention: Boolean(count), onPress };
}

export function ReadinessStrip({
  office,
  actions,
}: {
  office: OfficeView;
  actions: BoardActions;
}): ReactElement {
  const wide = useIsWide();
  const navigation = useNavigation();
  const weekendId = office.plan.weekend.id;
  const { party, withNoItem, withBed } = readinessOf(office.plan);
  const findings = useOpenFindings(weekendId);
  const unconfirmed = usePlanHolders(weekendId).data?.filter(({ state }) => state !== 'acknowledged');

  const onDesk = [
    toSeeTo('No items', withNoItem, () => actions.show('people', { gapsOnly: true })),
    { label: 'With a bed', value: withBed, onPress: () => navigation.navigate('OfficeRooms', { weekendId }) },
  ];
  return (
    <FigureStrip
      figures={[
        { label: 'Party', value: party, onPress: () => actions.show('people', {}) },
        ...(wide ? onDesk : []),
        toSeeTo('To check', findings?.length, () => navigation.navigate('OfficeCheck', { weekendId })),
        toSeeTo('Unconfirmed', unconfirmed?.length, () =>
          navigation.navigate('OfficeReceipts', { weekendId }),
        ),
      ]}
    />
  );
}
