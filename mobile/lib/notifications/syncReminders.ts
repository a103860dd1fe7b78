import { DEFAULT_LEADS, type ReminderLeads } from '@crew-travel/contract/notifications/reminderLeads';
import type { Trip } from '@crew-travel/contract/trip/trip';
import { AppState, Platform } from 'react-native';
import type { Scope } from '@/store/scope';
import { isScopeOpen, selectOwnScope } from '@/store/selectors';
import type { Runtime } from '@/lib/createRuntime';
import { weekendsAhead } from '@/lib/trips/weekendsAhead';
import { travelKeys } from '@/lib/query/travelKeys';
import type { Held } from '@/lib/query/reads';
import { watch } from '@/store';
import { reminderLeadsChosen } from '@/store/slices/choicesSlice';
import type { Notifier } from './notifier.types';
import { remindersToSet } from './reminders';

const LEADS_KEY = 'reminder leads';
const ASKED_KEY = 'asked to notify';
/** Lets a screen draw first, and a run of answers settle. */
const SETTLE_MS = 500;

export function chooseLeads(app: Runtime, leads: ReminderLeads): Promise<void> {
  app.store.dispatch(reminderLeadsChosen(leads));
  return app.vault(selectOwnScope(app.store.getState())).write(LEADS_KEY, leads);
}

async function storedLeads(app: Runtime, scope: Scope): Promise<ReminderLeads> {
  const stored = await app
    .vault(scope)
    .read<ReminderLeads>(LEADS_KEY)
    .catch(() => undefined);
  return { ...DEFAULT_LEADS, ...stored };
}

async function tripsAhead({ reads }: Runtime, scope: Scope): Promise<Held<Trip>[] | undefined> {
  const weekends = await reads.peek(scope, travelKeys.weekends);
  if (!weekends) return undefined;
  const keys = weekendsAhead(weekends, Date.now()).map(({ id }) => travelKeys.trip(id));
  await Promise.all(keys.map((key) => reads.peek(scope, key)));
  return keys.flatMap(
    (key) =>
      reads.client.getQueryData<Held<Trip> | null>(reads.options({ scope, key, stored: true }).queryKey) ??
      [],
  );
}

let resetting: Promise<unknown> = Promise.resolve();

/** Sets the system's reminders from the account's own stored plan. The app and a background task take turns. */
export function resetReminders(app: Runtime, notifier: Notifier): Promise<void> {
  const scope = selectOwnScope(app.store.getState());
  const isSignedIn = (): boolean => isScopeOpen(app.store.getState(), scope);
  const done = resetting.then(async () => {
    const leads = app.store.getState().choices.reminderLeads ?? (await storedLeads(app, scope));
    const trips = await tripsAhead(app, scope);
    if (!trips || !isSignedIn()) return;
    await notifier.schedule(remindersToSet(trips, leads, Date.now()));
    // A sign-out while they were being set must leave none behind.
    if (!isSignedIn()) await notifier.schedule([]);
  });
  resetting = done.catch(() => undefined);
  return done;
}

/** Keeps the system's reminders in step with the account's own stored plan. It needs no connection. */
export function syncReminders(app: Runtime, notifier: Notifier): () => void {
  const scope = selectOwnScope(app.store.getState());
  const vault = app.vault(scope);
  let timer: ReturnType<typeof setTimeout> | undefined;
  let working: Promise<unknown> = Promise.resolve();

  async function sync(): Promise<void> {
    // Asked once there is a trip, when the question makes sense. A browser asks only from a tap.
    if (Platform.OS !== 'web' && (await tripsAhead(app, scope))?.length && !(await vault.has(ASKED_KEY))) {
      await notifier.askPermission();
      await vault.write(ASKED_KEY, true);
    }
    await resetReminders(app, notifier);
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
  // Back from the system's settings, exact alarms may be allowed now.
  const foreground = AppState.addEventListener('change', (state) => state === 'active' && syncSoon());
  void storedLeads(app, scope).then((leads) => app.store.dispatch(reminderLeadsChosen(leads)));
  return () => {
    for (const stop of stops) stop();
    foreground.remove();
    clearTimeout(timer);
  };
}
