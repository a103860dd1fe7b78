import type { Scope } from '@/store/scope';
import { selectKeptScopes } from '@/store/selectors';
import { travelPaths } from '@/lib/api/travelPaths';
import type { Runtime } from '@/lib/createRuntime';
import { travelKeys } from '@/lib/query/travelKeys';
import { receiptKind } from '@/lib/trips/receipts';
import { isStillAhead, weekendsAhead } from '@/lib/trips/weekendsAhead';
import type { Notifier } from './notifier.types';
import { resetReminders } from './syncReminders';

async function fetchTrip({ reads, api, queue }: Runtime, scope: Scope, weekendId: string): Promise<void> {
  const key = travelKeys.trip(weekendId);
  const [stored, trip] = [await reads.peek(scope, key), await reads.fetch(scope, key)];
  if (!trip || trip.revision === stored?.revision) return;
  const receipt = { revision: trip.revision, acknowledged: false, inBackground: true };
  // The queue runs only while the app is open.
  await api(scope)
    .post(travelPaths.weekends.receipts(weekendId), receipt)
    .catch(() => queue.add(receiptKind, scope, { weekendId, ...receipt }));
}

async function fetchPlans(app: Runtime, scope: Scope): Promise<void> {
  const weekends = (await app.reads.fetch(scope, travelKeys.weekends)) ?? [];
  const ahead = weekendsAhead(weekends, Date.now());
  const wanted = weekends.filter(
    (weekend) =>
      ahead.includes(weekend) ||
      (isStillAhead(weekend, Date.now()) && weekend.revision > weekend.acknowledgedRevision),
  );
  for (const { id } of wanted) await fetchTrip(app, scope, id);
}

/** Fetches the plans and sets the reminders again, with no screen. It fails if anything could not be fetched. */
export async function refreshPlans(app: Runtime, notifier: Notifier): Promise<void> {
  // The account's own comes first, since the system may end the task at any time.
  const scopes = selectKeptScopes(app.store.getState());
  for (const own of scopes.filter(({ actingAs }) => actingAs === null))
    await fetchPlans(app, own).finally(() => resetReminders(app, notifier));
  await Promise.all(
    scopes.filter(({ actingAs }) => actingAs !== null).map((driver) => fetchPlans(app, driver)),
  );
}
