import { plural } from '@crew-travel/contract/text/counts';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FigureStrip, type StripFigure } from '@/components/core';
import { useOpenFindings, usePlanHolders } from '@/hooks/api/useChecks';
import type { BoardActions } from '@/hooks/board/useBoardState';
import { useIsWide } from '@/hooks/ui/useIsWide';
import { readinessOf } from '@/lib/board/boardRows';
import type { OfficeView } from '@/lib/office/officeView';

/** "38/40", on amber while some are missing. A dash stands for a count that is not known, or is of nobody. */
function share(label: string, count: number, of: number, onPress: () => void): StripFigure {
  return { label, value: of > 0 ? `${count}/${of}` : '–', attention: count < of, onPress };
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
  const problems = useOpenFindings(weekendId)?.length;
  const holders = usePlanHolders(weekendId).data ?? [];
  const confirmed = holders.filter(({ state }) => state === 'acknowledged').length;

  const beds = share('Have a bed', withBed, party, () => navigation.navigate('OfficeRooms', { weekendId }));
  const onDesk = [
    share('Have an itinerary', party - withNoItem, party, () => actions.show('people', { gapsOnly: true })),
    // A weekend with no rooms has forgotten none.
    { ...beds, attention: beds.attention && withBed > 0 },
  ];
  return (
    <FigureStrip
      figures={[
        { label: 'Travelling', value: party, onPress: () => actions.show('people', {}) },
        ...(wide ? onDesk : []),
        share(wide ? 'Have confirmed' : 'Confirmed', confirmed, holders.length, () =>
          navigation.navigate('OfficeReceipts', { weekendId }),
        ),
        {
          label: plural(problems ?? 0, 'Problem'),
          value: problems ?? '–',
          attention: Boolean(problems),
          onPress: () => navigation.navigate('OfficeCheck', { weekendId }),
        },
      ]}
    />
  );
}
