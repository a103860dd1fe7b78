import type { Trip } from '@crew-travel/contract/trip/trip';
import type { ListedWeekend } from '@crew-travel/contract/plan/weekends';
import { AppState } from 'react-native';
import { scopeId, type Scope } from '@/store/scope';
import type { Runtime } from '@/lib/createRuntime';
import { travelKeys } from '@/lib/query/travelKeys';
import { receiptKind } from './receipts';
import { isStillAhead, weekendsAhead } from './weekendsAhead';

/** A plan that is replaced sooner than this after the app opens was not read. */
const READ_AFTER_MS = 5000;

const isInBackground = (): boolean => AppState.currentState === 'background';

/**
 * Keeps the stored weekends in step with the server's list, and tells the server which revision of each
 * is stored, so that the office can see who has the plan.
 */
export function syncTrips({ reads, queue, store }: Pick<Runtime, 'reads' | 'queue' | 'store'>): () => void {
  const reported = new Set<string>();
  const unseen = new Map<string, [Scope, Trip]>();
  // A failure here is made good by the next answer.
  const ignore = () => undefined;

  async function followList(scope: Scope, weekends: ListedWeekend[]): Promise<void> {
    const weekendIds = weekends.map(({ id }) => id);
    await reads.keepOnlyWeekends(scope, weekendIds);

    const ahead = weekendsAhead(weekends, Date.now());
    const unsynced = weekends.filter((weekend) => !ahead.includes(weekend));
    await reads.unstore(
      scope,
      unsynced.map(({ id }) => travelKeys.party(id)),
    );
    for (const weekend of weekends.filter((listedOne) => isStillAhead(listedOne, Date.now()))) {
      const key = travelKeys.trip(weekend.id);
      const stored = await reads.peek(scope, key);
      const isWanted = stored
        ? stored.revision !== weekend.revision
        : ahead.includes(weekend) || weekend.revision > weekend.acknowledgedRevision;
      if (isWanted) await reads.fetch(scope, key);
    }
  }

  async function report(scope: Scope, trip: Trip): Promise<void> {
    const { weekend, revision, acknowledgedRevision } = trip;
    const [place, inBackground] = [`${scopeId(scope)} ${weekend.id}`, isInBackground()];
    if (inBackground) unseen.set(place, [scope, trip]);
    else unseen.delete(place);
    const mark = `${store.getState().connection.epoch} ${place} ${revision} ${inBackground}`;
    if (revision <= acknowledgedRevision || reported.has(mark)) return;
    reported.add(mark);
    await queue.add(receiptKind, scope, {
      weekendId: weekend.id,
      revision,
      acknowledged: false,
      ...(inBackground && { inBackground }),
    });
  }

  let reading: ReturnType<typeof setTimeout> | undefined;
  const foreground = AppState.addEventListener('change', (state) => {
    clearTimeout(reading);
    if (state === 'active' && unseen.size > 0)
      reading = setTimeout(
        () => [...unseen.values()].forEach((held) => void report(...held).catch(ignore)),
        READ_AFTER_MS,
      );
  });
  const stopAnswers = reads.onAnswer(({ scope, key }, { value, saved }) => {
    if (!saved) return;
    if (key.resource === 'weekends') followList(scope, value as ListedWeekend[]).catch(ignore);
    if (key.resource === 'trip') report(scope, value as Trip).catch(ignore);
  });
  return () => {
    clearTimeout(reading);
    foreground.remove();
    stopAnswers();
  };
}
