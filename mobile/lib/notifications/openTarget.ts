import type { PushData } from '@crew-travel/contract/notifications/push';
import { CommonActions } from '@react-navigation/native';
import type { AppStore } from '@/store';
import { driverChosen } from '@/store/slices/actingSlice';
import { askToConfirm } from '@/lib/feedback/confirm';
import { navigationRef } from '@/lib/navigation/navigationRef';
import { openDrawers } from '@/lib/paperwork/openDrawers';

const TABS = { itinerary: 'Itinerary', room: 'Room', documents: 'Documents', chat: 'Chat' } as const;
const SCREENS = { papers: 'Papers', expenses: 'Expenses', officeDeletions: 'OfficeDeletions' } as const;

function routeFor({ opens, weekendId, itemId }: PushData): { name: string; params?: object } {
  if (opens === 'papers' || opens === 'expenses' || opens === 'officeDeletions')
    return { name: SCREENS[opens] };
  if (!weekendId) return { name: 'Weekends' };
  if (opens === 'officeReceipts') return { name: 'OfficeReceipts', params: { weekendId } };
  return {
    name: 'Weekend',
    params: { weekendId, screen: TABS[opens], params: itemId ? { itemId } : undefined },
  };
}

/** Whether it is for whoever is signed in, and about them or a driver whom they still represent. */
export function isForThisAccount(store: AppStore, { accountId, personId = accountId }: PushData): boolean {
  const { account } = store.getState().session;
  if (account?.user.id !== accountId) return false;
  return personId === accountId || account.represented.some(({ id }) => id === personId);
}

export function isChatOnScreen({ opens, weekendId }: PushData): boolean {
  if (opens !== 'chat' || !navigationRef.isReady() || navigationRef.getCurrentRoute()?.name !== TABS.chat)
    return false;
  const params = navigationRef.getRootState()?.routes.at(-1)?.params;
  return params !== undefined && 'weekendId' in params && params.weekendId === weekendId;
}

/** Opens what a notification is about, as the person whom it is about. */
export function openTarget(store: AppStore, data: PushData): void {
  if (!navigationRef.isReady()) {
    const stop = navigationRef.addListener('ready', () => {
      stop();
      openTarget(store, data);
    });
    return;
  }
  if (!isForThisAccount(store, data)) return;
  const driver = store.getState().session.account?.represented.find(({ id }) => id === data.personId);
  const { name, params } = routeFor(data);
  function open(): void {
    store.dispatch(driverChosen(driver ?? null));
    navigationRef.dispatch(CommonActions.navigate(name, params, { pop: true }));
  }

  if (openDrawers.size === 0 || driver?.id === store.getState().acting.person?.id) return open();
  void askToConfirm({
    title: `Switch to ${driver?.displayName ?? 'your own plan'}?`,
    message: 'What is open now closes, and anything not yet submitted in it is lost.',
    confirmLabel: 'Switch',
    cancelLabel: 'Stay here',
  }).then((agreed) => agreed && isForThisAccount(store, data) && open());
}
