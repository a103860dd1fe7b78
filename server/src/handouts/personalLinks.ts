import { endOf } from '@crew-travel/contract/journey/steps';
import { addDays, DAY_MS, nearestInstant, toInstant } from '@crew-travel/contract/time/time';
import { requireTeammate, teamWeekend } from '../access/scope';
import { hashOfToken, mintToken } from '../access/tokens';
import type { Viewer } from '../access/viewer';
import { requireAdmitted } from '../accounts/afterRestore';
import { inTransaction, type Db, type Trx } from '../platform/database';
import { Refusal } from '../platform/refusal';
import type { Services } from '../platform/services';
import type { Tables } from '../platform/tables';
import { lockTeam } from '../platform/teamLock';
import { yieldToRequests } from '../platform/yieldToRequests';
import { hintOffice } from '../realtime/hints';
import { basisOf, type Basis } from './basis';
import { stepsOf, type Sources } from './itinerary';

declare module '../platform/tables' {
  interface Tables {
    personalLinks: { weekendId: string; userId: string; tokenHash: string; createdAt: string };
  }
}

export type LinkOwner = Pick<Tables['personalLinks'], 'weekendId' | 'userId'>;

const LIFE_AFTER_LAST_ITEM_MS = 7 * DAY_MS;

/** Worked out at each opening, so that it follows the plan. With no item left, the weekend's last day counts. */
export function linkExpiry(sources: Sources, userId: string): string {
  const { endDate, timezone } = sources[0].plan.weekend;
  const ends = stepsOf(sources, userId).map(endOf);
  const lastMs =
    ends.length > 0
      ? Math.max(...ends)
      : Date.parse(nearestInstant(`${addDays(endDate, 1)}T00:00`, timezone));
  return toInstant(lastMs + LIFE_AFTER_LAST_ITEM_MS);
}

export function isLinkOver({ readings, edition }: Basis, userId: string): boolean {
  return linkExpiry(readings, userId) <= edition.madeAt;
}

/** For each person whose link to this weekend still opens, when it was made. */
export async function liveLinks(
  services: Services,
  teamId: string,
  weekendId: string,
): Promise<Map<string, string>> {
  const links = await services.db
    .selectFrom('personalLinks')
    .select(['userId', 'createdAt'])
    .where('weekendId', '=', weekendId)
    .execute();
  const live = new Map<string, string>();
  if (links.length === 0) return live;
  const basis = await basisOf(services, teamId, weekendId);
  for (const { userId, createdAt } of links) {
    if (!isLinkOver(basis, userId)) live.set(userId, createdAt);
    await yieldToRequests();
  }
  return live;
}

export async function deleteLinks(trx: Trx, of: Pick<LinkOwner, 'userId'> | LinkOwner): Promise<void> {
  await trx
    .deleteFrom('personalLinks')
    .where((row) => row.and(of))
    .execute();
}

async function revokeIn(
  services: Services,
  trx: Trx,
  office: Viewer,
  owner: LinkOwner,
): Promise<Tables['users']> {
  await lockTeam(trx, office.teamId);
  await teamWeekend(trx, office, owner.weekendId);
  const person = await requireTeammate(trx, office, owner.userId);
  await deleteLinks(trx, owner);
  hintOffice(services, trx, office.teamId, { topic: 'receipts', weekendId: owner.weekendId });
  return person;
}

export async function revokeLink(services: Services, office: Viewer, owner: LinkOwner): Promise<void> {
  await inTransaction(services.db, (trx) => revokeIn(services, trx, office, owner));
}

/** Gives the token of a new link, which takes the place of any earlier one. */
export function replaceLink(
  services: Services,
  office: Viewer,
  owner: LinkOwner,
): Promise<{ token: string; madeAt: string }> {
  return inTransaction(services.db, async (trx) => {
    const { displayName, deactivatedAt } = await revokeIn(services, trx, office, owner);
    if (deactivatedAt) throw new Refusal(409, 'cannotLink', `${displayName} has left the team.`);
    await requireAdmitted(trx, [owner.userId]);
    const { token, hash: tokenHash } = mintToken();
    const madeAt = services.clock.instant();
    await trx
      .insertInto('personalLinks')
      .values({ ...owner, tokenHash, createdAt: madeAt })
      .execute();
    return { token, madeAt };
  });
}

export interface OpenedLink {
  /** It reads and acknowledges one weekend as plain crew, whatever its person's role, and is no session. */
  reader: Viewer;
  weekendId: string;
  /** Of their plan, when the link was made. */
  firstRevision: number;
}

export async function openLink(db: Db, token: string): Promise<OpenedLink | undefined> {
  const link = await db
    .selectFrom('personalLinks')
    .innerJoin('users', 'users.id', 'userId')
    .innerJoin('teams', 'teams.id', 'teamId')
    .select(['userId', 'weekendId', 'teamId', 'stamp as teamStamp', 'receiptStamp'])
    .select((row) =>
      row
        .selectFrom('revisions')
        .select(({ fn }) => fn.max('revision').as('revision'))
        .whereRef('revisions.weekendId', '=', 'personalLinks.weekendId')
        .whereRef('revisions.userId', '=', 'personalLinks.userId')
        .whereRef('revisions.createdAt', '<=', 'personalLinks.createdAt')
        .as('firstRevision'),
    )
    .where('tokenHash', '=', hashOfToken(token))
    .where('deactivatedAt', 'is', null)
    .executeTakeFirst();
  if (!link) return undefined;
  const { userId, weekendId, firstRevision, ...team } = link;
  return {
    weekendId,
    firstRevision: firstRevision ?? 0,
    reader: {
      ...team,
      accountId: userId,
      personId: userId,
      sessionId: '',
      role: 'crew',
      acting: 'self',
      isOffice: false,
    },
  };
}
