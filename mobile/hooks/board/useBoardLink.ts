import type { PlanItem } from '@crew-travel/contract/plan/plan';
import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { showToast } from '@/lib/feedback/toast';
import type { BoardActions } from './useBoardState';

/** What another screen asks the board to open: an item's editor, or one person's items. */
export type BoardLink = { itemId?: string; personId?: string };

export function useBoardLink(
  { itemId, personId }: BoardLink,
  items: PlanItem[],
  actions: BoardActions,
): void {
  const navigation = useNavigation<NavigationProp<{ OfficeBoard: BoardLink }, 'OfficeBoard'>>();

  const follow = useEffectEvent(() => {
    const item = items.find(({ id }) => id === itemId);
    if (personId) actions.show('days', { personIds: [personId] });
    if (item) {
      actions.moveCursor(item.id);
      actions.edit(item);
    } else if (itemId) {
      showToast('That item is no longer in the plan.');
    }
    navigation.setParams({ itemId: undefined, personId: undefined });
  });

  useEffect(() => {
    if (itemId || personId) follow();
  }, [itemId, personId]);
}
