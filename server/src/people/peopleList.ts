import { inNameOrder } from '@crew-travel/contract/people/names';
import type { Person } from '@crew-travel/contract/people/people';
import { appendTo } from '@crew-travel/contract/trip/personalPlan';
import { FORMER_MEMBER } from '@crew-travel/contract/common/protocol';
import type { Db } from '../platform/database';
import { notFound } from '../platform/refusal';
import type { Services } from '../platform/services';
import type { Tables } from '../platform/tables';
import { mapYielding } from '../platform/yieldToRequests';

function stateOf(user: Tables['users'], inviteExpiresAt: string | null, now: string): Person['state'] {
  if (user.deactivatedAt) return 'deactivated';
  if (user.passwordHash) return 'active';
  if (!inviteExpiresAt) return 'notInvited';
  return inviteExpiresAt > now ? 'invited' : 'inviteExpired';
}

/** The team by name, with those who have left but without those who were erased. */
export async function listPeople(
  { clock }: Services,
  db: Db,
  teamId: string,
  onlyId?: string,
): Promise<Person[]> {
  const team = db.selectFrom('users').where('teamId', '=', teamId).where('erasedAt', 'is', null);
  const wanted = onlyId ? team.where('id', '=', onlyId) : team;
  const invites = await wanted
    .innerJoin('links', 'userId', 'id')
    .select(['id', 'expiresAt'])
    .where('kind', '=', 'invite')
    .where('usedAt', 'is', null)
    .execute();
  const inviteExpiry = new Map(invites.map(({ id, expiresAt }) => [id, expiresAt]));
  const driversOf = new Map<string, string[]>();
  const representations = wanted.innerJoin('representations', 'managerId', 'id').select(['id', 'driverId']);
  for (const { id, driverId } of await representations.execute()) appendTo(driversOf, id, driverId);

  const now = clock.instant();
  return mapYielding(inNameOrder(await wanted.selectAll().execute()), (user) => {
    const { id, email, displayName, role, phone, deletionRequestedAt, mailRefusedAt } = user;
    const inviteExpiresAt = inviteExpiry.get(id) ?? null;
    return {
      id,
      email,
      displayName,
      role,
      phone,
      groups: JSON.parse(user.groups) as string[],
      representedUserIds: (driversOf.get(id) ?? []).sort(),
      state: stateOf(user, inviteExpiresAt, now),
      inviteExpiresAt,
      deletionRequestedAt,
      mailRefusedAt,
    };
  });
}

export async function personOf(services: Services, db: Db, teamId: string, userId: string): Promise<Person> {
  const [person] = await listPeople(services, db, teamId, userId);
  if (!person) throw notFound('person');
  return person;
}

/** Display names by id, of everyone who has ever been in the team. */
export async function namesOfTeam(db: Db, teamId: string): Promise<Map<string, string>> {
  const users = await db
    .selectFrom('users')
    .select(['id', 'displayName'])
    .where('teamId', '=', teamId)
    .execute();
  return new Map(users.map(({ id, displayName }) => [id, displayName]));
}

export async function namerOfTeam(db: Db, teamId: string): Promise<(userId: string) => string> {
  const names = await namesOfTeam(db, teamId);
  return (userId) => names.get(userId) ?? FORMER_MEMBER;
}

/** Sorts these people once, and then lists any of them by name. */
export function nameSorter(
  everyone: Iterable<string>,
  nameOf: (userId: string) => string,
): (userIds: string[]) => string[] {
  const people = inNameOrder([...everyone].map((id) => ({ id, displayName: nameOf(id) })));
  const placeOf = new Map(people.map(({ id }, place) => [id, place]));
  return (userIds) =>
    userIds
      .map((id) => placeOf.get(id)!)
      .sort((a, b) => a - b)
      .map((place) => people[place]!.displayName);
}

export async function departedFrom(db: Db, teamId: string): Promise<Set<string>> {
  const team = db.selectFrom('users').select('id').where('teamId', '=', teamId);
  return new Set((await team.where('deactivatedAt', 'is not', null).execute()).map(({ id }) => id));
}
