import { changeInWords } from '@crew-travel/contract/trip/changeWords';
import { inNameOrder } from '@crew-travel/contract/people/names';
import type { Reach, ReachedHolder } from '@crew-travel/contract/notifications/reach';
import type { Weekend } from '@crew-travel/contract/plan/weekends';
import { liveLinks } from '../handouts/personalLinks';
import { reachOf } from '../notifications/reach';
import { namerOfTeam } from '../people/peopleList';
import type { Services } from '../platform/services';
import { mapYielding } from '../platform/yieldToRequests';
import { soonestFirst, unconfirmedOf } from './unconfirmedChanges';

/** How far the plan has got with each person. Only their own phone counts, never a manager's. */
export async function listPlanHolders(
  services: Services,
  { id: weekendId, teamId }: Weekend,
): Promise<ReachedHolder[]> {
  const { db, clock } = services;
  const now = clock.instant();
  const people = await db
    .selectFrom('travellers')
    .leftJoin('planReceipts', (join) =>
      join
        .onRef('planReceipts.weekendId', '=', 'travellers.weekendId')
        .onRef('planReceipts.userId', '=', 'travellers.userId')
        .onRef('readerId', '=', 'travellers.userId'),
    )
    .where('travellers.weekendId', '=', weekendId)
    .innerJoin('users', 'users.id', 'travellers.userId')
    .select([
      'users.id as userId',
      'displayName',
      'phone',
      'passwordHash',
      'inParty',
      'revision',
      'heldRevision',
      'acknowledgedRevision',
    ])
    .where('deactivatedAt', 'is', null)
    .execute();
  const unconfirmed = await unconfirmedOf(services, weekendId, people, now);
  const nameOf = await namerOfTeam(db, teamId);
  const reach = await reachOf(
    services,
    db,
    people.map(({ userId }) => userId),
  );
  const linked = await liveLinks(services, teamId, weekendId);
  const reachWithLink = (userId: string): Reach => {
    const { ways, obstacle } = reach(userId);
    return { ways: linked.has(userId) ? [...ways, 'link'] : ways, obstacle };
  };

  const holders = await mapYielding(
    inNameOrder(people),
    ({ userId, displayName, phone, passwordHash, inParty, revision, heldRevision }): ReachedHolder[] => {
      const { count = 0, first } = unconfirmed.get(userId) ?? {};
      if (!inParty && count === 0) return [];
      const held = heldRevision ?? 0;
      let state: ReachedHolder['state'] = 'acknowledged';
      if (!passwordHash && !linked.has(userId) && held === 0) state = 'notSignedIn';
      // A phone may hold a change that was since undone, though nothing is left to acknowledge.
      else if (held < revision) state = 'notOnPhone';
      else if (first) state = 'onPhone';
      const soonest = first && {
        at: first.at,
        words: changeInWords(first.change, nameOf),
      };
      const person = { userId, displayName, phone, reach: reachWithLink(userId) };
      return [{ ...person, state, changeCount: count, soonest: soonest ?? null }];
    },
  );
  return holders
    .flat()
    .sort(
      (a, b) =>
        Number(a.state === 'acknowledged') - Number(b.state === 'acknowledged') ||
        soonestFirst(now)(a.soonest, b.soonest),
    );
}
