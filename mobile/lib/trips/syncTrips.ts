import type { Trip } from '@crew-travel/contract/trip/trip';
import type { ListedWeekend } from '@crew-travel/contract/plan/weekends';
import { scopeId, type Scope } from '@/store/scope';
import type { Runtime } from '@/lib/createRuntime';
import { queryKeys } from '@/lib/query/queryKeys';
import { receiptKind } from './receipts';
import { isStillAhead, weekendsAhead } from './weekendsAhead';

/**
 * Keeps the stored weekends in step with the server's list, and tells the server which revision of each
 * is stored, so that the office can see who has the plan.
 */
export function syncTrips({ reads, queue, store }: Pick<Runtime, 'reads' | 'queue' | 'store'>): () => void {
  const reported = new Set<string>();

  async function followList(scope: Scope, weekends: ListedWeekend[]): Promise<void> {
    const weekendIds = weekends.map(({ id }) => id);
    await reads.keepOnlyWeekends(scope, weekendIds);

    const ahead = weekendsAhead(weekends, Date.now());
    const unsynced = weekends.filter((weekend) => !ahead.includes(weekend));
    await reads.unstore(
      scope,
      unsynced.map(({ id }) => queryKeys.party(id)),
    );
    for (const weekend of weekends.filter((listedOne) => isStillAhead(listedOne, Date.now()))) {
      const key = queryKeys.trip(weekend.id);
      const stored = await reads.peek(scope, key);
      const isWanted = stored
        ? stored.revision !== weekend.revision
        : ahead.includes(weekend) || weekend.revision > weekend.acknowledgedRevision;
      if (isWanted) await reads.fetch(scope, key);
    }
  }

  async function report(scope: Scope, { weekend, revision, acknowledgedRevision }: Trip): Promise<void> {
    const mark = `${store.getState().connection.epoch} ${scopeId(scope)} ${weekend.id} ${revision}`;
    if (revision <= acknowledgedRevision || reported.has(mark)) return;
    reported.add(mark);
    await queue.add(receiptKind, scope, { weekendId: weekend.id, revision, acknowledged: false });
  }

  return reads.onAnswer(({ scope, key }, { value, saved }) => {
    if (!saved) return;
    // A failure here is made good by the next answer.
    const ignore = () => undefined;
    if (key.resource === 'weekends') followList(scope, value as ListedWeekend[]).catch(ignore);
    if (key.resource === 'trip') report(scope, value as Trip).catch(ignore);
  });
}
