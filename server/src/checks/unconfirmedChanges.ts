import { netChanges } from '@crew-travel/contract/trip/entryChanges';
import { appendTo } from '@crew-travel/contract/trip/personalPlan';
import type { EntryChange } from '@crew-travel/contract/trip/trip';
import { changeLogOf } from '../plan/revisions';
import { stampedCache } from '../plan/weekendCache';
import type { Services } from '../platform/services';
import { yieldToRequests } from '../platform/yieldToRequests';

const MAX_CACHED_CHANGES = 20_000;

const cachedChanges = stampedCache<EntryChange[]>(MAX_CACHED_CHANGES, (changes) => 1 + changes.length);

/** By user id. A revision never changes, so a person's are folded again only once they get, see or confirm one. */
export async function unconfirmedChangesOf(
  services: Services,
  weekendId: string,
  people: { userId: string; revision: number; acknowledgedRevision: number | null }[],
): Promise<Map<string, EntryChange[]>> {
  const { db } = services;
  const shownRows = await db
    .selectFrom('shownRevisions')
    .select(['userId', 'revision', 'shown'])
    .where('weekendId', '=', weekendId)
    .whereRef('readerId', '=', 'userId')
    .orderBy('revision')
    .execute();
  const shownTo = new Map<string, string[]>();
  for (const { userId, revision, shown } of shownRows) appendTo(shownTo, userId, `${revision}${shown}`);

  const changesOf = new Map<string, EntryChange[]>();
  for (const { userId, revision, acknowledgedRevision } of people) {
    const since = acknowledgedRevision ?? 0;
    if (since >= revision) continue;
    const key = [weekendId, userId, since, shownTo.get(userId)].join(' ');
    const fold = async (): Promise<EntryChange[]> =>
      netChanges(await changeLogOf(db, weekendId, userId, since));
    changesOf.set(userId, await cachedChanges(services, key, revision, fold));
    await yieldToRequests();
  }
  return changesOf;
}
