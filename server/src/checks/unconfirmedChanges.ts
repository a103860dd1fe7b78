import { compareText } from '@crew-travel/contract/plan/planRecords';
import { nextToBite } from '@crew-travel/contract/trip/changeUrgency';
import { netChanges } from '@crew-travel/contract/trip/entryChanges';
import { appendTo } from '@crew-travel/contract/trip/personalPlan';
import type { EntryChange, Revision } from '@crew-travel/contract/trip/trip';
import { LRUCache } from 'lru-cache';
import { selectRevisions, wholeRevisions } from '../plan/revisions';
import { inBatches, type Db } from '../platform/database';
import type { Services } from '../platform/services';
import { mapYielding } from '../platform/yieldToRequests';

interface Traveller {
  userId: string;
  revision: number;
  acknowledgedRevision: number | null;
}

/** How many changes someone has yet to confirm, and the first of them to matter. */
interface Unconfirmed {
  count: number;
  first: { change: EntryChange; at: string } | undefined;
  asOf: string;
}

const MAX_CACHED_PEOPLE = 10_000;
const caches = new WeakMap<Services, LRUCache<string, Unconfirmed>>();

/** What is still to come is first, soonest on top, then what is already past, and then what has no time. */
export function soonestFirst(now: string): (a?: { at: string } | null, b?: { at: string } | null) => number {
  const rank = (one?: { at: string } | null): number => (one ? Number(one.at < now) : 2);
  return (a, b) => rank(a) - rank(b) || compareText(a?.at ?? '', b?.at ?? '');
}

/** What `use` makes of each person's unconfirmed changes. People are read together, since they share most of them. */
export async function mapUnconfirmed<Result>(
  db: Db,
  weekendId: string,
  userIds: string[],
  use: (changes: EntryChange[]) => Result,
): Promise<Map<string, Result>> {
  const results = new Map<string, Result>();
  for (const batch of inBatches(userIds)) {
    const rows = await selectRevisions(db, weekendId)
      .leftJoin('planReceipts as own', (join) =>
        join
          .onRef('own.weekendId', '=', 'revisions.weekendId')
          .onRef('own.userId', '=', 'revisions.userId')
          .onRef('own.readerId', '=', 'revisions.userId'),
      )
      .where('revisions.userId', 'in', batch)
      .where((row) => row('revisions.revision', '>', row.fn.coalesce('own.acknowledgedRevision', row.lit(0))))
      .execute();
    const logs = new Map<string, Revision[]>();
    for (const [index, revision] of (await wholeRevisions(db, weekendId, rows)).entries())
      appendTo(logs, rows[index]!.userId, revision);
    await mapYielding(batch, (userId) => results.set(userId, use(netChanges(logs.get(userId) ?? []))));
  }
  return results;
}

function summaryOf(changes: EntryChange[], now: string): Unconfirmed {
  const [first] = changes
    .map((change) => ({
      change,
      at: (nextToBite(change, now) ?? change.after ?? change.before)?.dueAt ?? now,
    }))
    .sort(soonestFirst(now));
  return { count: changes.length, first, asOf: now };
}

const holdsAt = (now: string, { first, asOf }: Unconfirmed): boolean =>
  !first || (asOf <= now && (first.at >= now || first.at < asOf));

/** By user id. Someone's is worked out again only once they get, see or confirm a revision, or its first is past. */
export async function unconfirmedOf(
  services: Services,
  weekendId: string,
  people: Traveller[],
  now: string,
): Promise<Map<string, Unconfirmed>> {
  const { db, epoch } = services;
  const shownRows = await db
    .selectFrom('shownRevisions')
    .select(['userId', 'revision', 'shown'])
    .where('weekendId', '=', weekendId)
    .whereRef('readerId', '=', 'userId')
    .orderBy('revision')
    .execute();
  const shownTo = new Map<string, string[]>();
  for (const { userId, revision, shown } of shownRows) appendTo(shownTo, userId, `${revision}${shown}`);

  const cache = caches.get(services) ?? new LRUCache<string, Unconfirmed>({ max: MAX_CACHED_PEOPLE });
  caches.set(services, cache);
  const [found, missingKeys] = [new Map<string, Unconfirmed>(), new Map<string, string>()];
  for (const { userId, revision, acknowledgedRevision } of people) {
    if ((acknowledgedRevision ?? 0) >= revision) continue;
    const key = [epoch, weekendId, userId, acknowledgedRevision, revision, shownTo.get(userId)].join(' ');
    const kept = cache.get(key);
    if (kept && holdsAt(now, kept)) found.set(userId, kept);
    else missingKeys.set(userId, key);
  }
  const fresh = await mapUnconfirmed(db, weekendId, [...missingKeys.keys()], (changes) =>
    summaryOf(changes, now),
  );
  for (const [userId, key] of missingKeys) cache.set(key, fresh.get(userId));
  return new Map([...found, ...fresh]);
}
