import { DEFAULT_LEADS, type ReminderLeads } from '@crew-travel/contract/notifications/reminderLeads';
import type { Trip } from '@crew-travel/contract/trip/trip';
import { Platform } from 'react-native';
import type { Scope } from '@/store/scope';
import { isScopeOpen, selectOwnScope } from '@/store/selectors';
import type { Runtime } from '@/lib/createRuntime';
import { weekendsAhead } from '@/lib/trips/weekendsAhead';
import { queryKeys } from '@/lib/query/queryKeys';
import { watch } from '@/store';
import { reminderLeadsChosen } from '@/store/slices/choicesSlice';
import type { Notifier } from './notifier.types';
import { remindersFor } from './reminders';

const LEADS_KEY = 'reminder leads';
const ASKED_KEY = 'asked to notify';
/** Lets a screen draw first, and a run of answers settle. */
const SETTLE_MS = 500;

export function chooseLeads(app: Runtime, leads: ReminderLeads): Promise<void> {
  app.store.dispatch(reminderLeadsChosen(leads));
  return app.vault(selectOwnScope(app.store.getState())).write(LEADS_KEY, leads);
}

async function tripsAhead({ reads }: Runtime, scope: Scope): Promise<Trip[] | undefined> {
  const weekends = await reads.peek(scope, queryKeys.weekends);
  if (!weekends) return undefined;
  const ahead = weekendsAhead(weekends, Date.now());
  const trips = await Promise.all(ahead.map(({ id }) => reads.peek(scope, queryKeys.trip(id))));
  return trips.flatMap((trip) => trip ?? []);
}

/** Keeps the system's reminders in step with the account's own stored plan. It needs no connection. */
export function syncReminders(app: Runtime, notifier: Notifier): () => void {
  const scope = selectOwnScope(app.store.getState());
  const vault = app.vault(scope);
  let timer: ReturnType<typeof setTimeout> | undefined;
  let working: Promise<unknown> = Promise.resolve();
  let scheduled = '';

  async function sync(): Promise<void> {
    const [leads, trips] = [app.store.getState().choices.reminderLeads, await tripsAhead(app, scope)];
    if (!leads || !trips) return;
    // Asked once there is a trip, when the question makes sense. A browser asks only from a tap.
    if (Platform.OS !== 'web' && trips.length > 0 && !(await vault.has(ASKED_KEY))) {
      await notifier.askPermission();
      await vault.write(ASKED_KEY, true);
    }
    const reminders = remindersFor(trips, leads, Date.now()).map(({ item: _item, ...reminder }) => reminder);
    const wanted = JSON.stringify([await notifier.permission(), reminders]);
    if (wanted === scheduled || !isScopeOpen(app.store.getState(), scope)) return;
    scheduled = '';
    await notifier.schedule(reminders);
    scheduled = wanted;
    // A sign-out while they were being set must leave none behind.
    if (!isScopeOpen(app.store.getState(), scope)) await notifier.schedule([]);
  }

  function syncSoon(): void {
    // A failure is made good by the next answer.
    timer ??= setTimeout(() => {
      timer = undefined;
      working = working.then(sync).catch(() => undefined);
    }, SETTLE_MS);
  }

  const stops = [
    watch(app.store, ({ choices }) => choices.reminderLeads, syncSoon),
    app.reads.onAnswer(({ scope: { actingAs }, key: { resource } }) => {
      const isPlan = resource === 'weekends' || resource === 'trip';
      if (isPlan && actingAs === null) syncSoon();
    }),
  ];
  void vault
    .read<ReminderLeads>(LEADS_KEY)
    .catch(() => undefined)
    .then((stored) => app.store.dispatch(reminderLeadsChosen({ ...DEFAULT_LEADS, ...stored })));
  return () => {
    for (const stop of stops) stop();
    clearTimeout(timer);
  };
}
