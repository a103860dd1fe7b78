import type { PlanItem } from '@crew-travel/contract/plan/plan';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Chip, type IconName } from '@/components/core';
import { ChipStrip } from '@/components/office/tables/ChipStrip';
import type { Board } from '@/hooks/board/useBoard';
import { useIsWide } from '@/hooks/ui/useIsWide';

interface Props {
  item: PlanItem;
  board: Board;
  mayLeave: () => Promise<boolean>;
}

/** What else the editor offers for an item that is already in the plan. */
export function ItemTools({
  item,
  board: { office, actions, remove, close },
  mayLeave,
}: Props): ReactElement {
  const navigation = useNavigation();
  const wide = useIsWide();
  const iconFor = (icon: IconName): IconName | undefined => (wide ? icon : undefined);
  const leaveFor = (next: () => void) => async () => (await mayLeave()) && next();
  const isLiveFlight = office.live.items.some(({ id, type }) => id === item.id && type === 'flight');
  const open = (screen: 'OfficeFlightStatus' | 'OfficeRebook') =>
    leaveFor(() => {
      close();
      navigation.navigate(screen, { weekendId: office.plan.weekend.id, itemId: item.id });
    });
  return (
    <ChipStrip>
      {isLiveFlight && (
        <Chip icon={iconFor('pulse')} label="Flight status" onPress={open('OfficeFlightStatus')} />
      )}
      {item.type === 'flight' && item.assigneeIds.length > 0 && (
        <Chip icon={iconFor('git-branch')} label="Rebook" onPress={open('OfficeRebook')} />
      )}
      <Chip icon={iconFor('copy')} label="Duplicate" onPress={leaveFor(() => actions.duplicate(item))} />
      <Chip
        icon={iconFor('repeat')}
        label="Repeat"
        onPress={leaveFor(() => actions.open({ kind: 'repeat', items: [item] }))}
      />
      <Chip icon={iconFor('trash')} label="Delete" onPress={() => remove([item])} />
    </ChipStrip>
  );
}
