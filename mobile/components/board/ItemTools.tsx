import type { PlanItem } from '@crew-travel/contract/plan';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Chip, Cluster } from '@/components/core';
import type { BoardActions } from '@/hooks/board/useBoardState';
import type { OfficeView } from '@/lib/office/officeView';

interface Props {
  item: PlanItem;
  office: OfficeView;
  actions: BoardActions;
  mayLeave: () => Promise<boolean>;
  onDelete: () => void;
}

/** What else the editor offers for an item that is already in the plan. */
export function ItemTools({ item, office, actions, mayLeave, onDelete }: Props): ReactElement {
  const navigation = useNavigation();
  const leaveFor = (next: () => void) => async () => (await mayLeave()) && next();
  const isLiveFlight = office.live.items.some(({ id, type }) => id === item.id && type === 'flight');
  const openStatus = (): void => {
    actions.open(null);
    navigation.navigate('OfficeFlightStatus', { weekendId: office.plan.weekend.id, itemId: item.id });
  };
  return (
    <Cluster>
      {isLiveFlight && <Chip icon="pulse" label="Flight status" onPress={leaveFor(openStatus)} />}
      <Chip icon="copy" label="Duplicate" onPress={leaveFor(() => actions.duplicate(item))} />
      <Chip
        icon="repeat"
        label="Repeat"
        onPress={leaveFor(() => actions.open({ kind: 'repeat', items: [item] }))}
      />
      <Chip icon="trash" label="Delete" onPress={onDelete} />
    </Cluster>
  );
}
