import { LRUCache } from 'lru-cache';
import type { Viewer } from '../access/viewer';
import { preparedRead } from '../platform/database';
import type { Services } from '../platform/services';

export type StampedTeam = Pick<Viewer, 'teamId' | 'teamStamp'>;
type ReadWeekend<Value> = (services: Services, team: StampedTeam, weekendId: string) => Promise<Value>;

interface Kept<Value> {
  /** It holds every change up to this stamp of its team. */
  stamp: number;
  value: Promise<Value>;
}

const readPlanStamp = preparedRead((db) =>
  db.selectFrom('weekends').select('planStamp').where('id', '=', ''),
);

/**
 * Keeps what `load` makes of a weekend until `stampPlans` voids it. Each request reads its team's stamp anew, so
 * a change shows on the very next one. The weekend's own stamp is read only once the team's has moved.
 */
export function cachedByWeekend<Value>(
  load: ReadWeekend<Value>,
  { maxSize, sizeOf }: { maxSize: number; sizeOf(value: Value): number },
): ReadWeekend<Value> {
  const caches = new WeakMap<Services, LRUCache<string, Kept<Value>>>();

  return async (services, team, weekendId) => {
    let cache = caches.get(services);
    if (!cache) caches.set(services, (cache = new LRUCache({ maxSize })));
    const key = `${services.epoch} ${team.teamId} ${weekendId}`;
    let kept = cache.get(key);
    if (kept && kept.stamp >= team.teamStamp) return kept.value;
    if (kept) {
      const weekend = await readPlanStamp(services, weekendId);
      kept = cache.get(key);
      if (kept && weekend && kept.stamp >= Math.min(weekend.planStamp, team.teamStamp)) {
        kept.stamp = Math.max(kept.stamp, team.teamStamp);
        return kept.value;
      }
    }

    // The promise is kept, so that ninety phones answering one hint share one load.
    const loading = { stamp: team.teamStamp, value: load(services, team, weekendId) };
    cache.set(key, loading, { size: 1 });
    try {
      const value = await loading.value;
      // One that is larger than the whole cache is kept alone, where loading it for each reader would stall them all.
      const size = Math.min(maxSize, sizeOf(value));
      if (cache.peek(key) === loading) cache.set(key, { ...loading }, { size });
      return value;
    } catch (error) {
      if (cache.peek(key) === loading) cache.delete(key);
      throw error;
    }
  };
}
