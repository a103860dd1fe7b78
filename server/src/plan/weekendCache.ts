import { LRUCache } from 'lru-cache';
import type { Viewer } from '../access/viewer';
import { preparedRead } from '../platform/database';
import type { Services } from '../platform/services';

export type StampedTeam = Pick<Viewer, 'teamId' | 'teamStamp'>;

type StampedCache<Value> = (
  services: Services,
  key: string,
  stamp: number,
  load: (outdated?: Value) => Promise<Value>,
) => Promise<Value>;

/** A bounded cache that loads a key again once it is asked for with a higher stamp. Failures are not kept. */
export function stampedCache<Value>(maxSize: number, sizeOf: (value: Value) => number): StampedCache<Value> {
  const caches = new WeakMap<Services, LRUCache<string, { stamp: number; value: Promise<Value> }>>();

  return (services, name, stamp, load) => {
    const cache = caches.get(services) ?? new LRUCache({ maxSize });
    const key = `${services.epoch} ${name}`;
    const kept = cache.get(key);
    if (kept && kept.stamp >= stamp) return kept.value;

    // The promise is kept, so that ninety phones answering one hint share one load.
    const loading = { stamp, value: kept ? kept.value.then(load, () => load()) : load() };
    caches.set(services, cache.set(key, loading, { size: 1 }));
    const isLatest = (): boolean => cache.peek(key) === loading;
    loading.value.then(
      // One that is larger than the whole cache is kept alone, where loading it for each reader would stall them all.
      (value) => isLatest() && cache.set(key, { ...loading }, { size: Math.min(maxSize, sizeOf(value)) }),
      () => isLatest() && cache.delete(key),
    );
    return loading.value;
  };
}

const MAX_CACHED_STAMPS = 10_000;

const cachedStamp = stampedCache<number>(MAX_CACHED_STAMPS, () => 1);
const readPlanStamp = preparedRead((db) =>
  db.selectFrom('weekends').select('planStamp').where('id', '=', ''),
);

/**
 * Rises with each `stampPlans` of the weekend. Every request reads its team's stamp anew, so a change shows on the
 * very next one, and the weekend's own stamp is read only once the team's has moved.
 */
export function planStampOf(services: Services, team: StampedTeam, weekendId: string): Promise<number> {
  const read = async (): Promise<number> => (await readPlanStamp(services, weekendId))[0]?.planStamp ?? 0;
  return cachedStamp(services, `${team.teamId} ${weekendId}`, team.teamStamp, read);
}
