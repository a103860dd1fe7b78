import { FieldError } from '@crew-travel/contract/common/fieldError';
import type { NewPerson, PersonEdit } from '@crew-travel/contract/people/people';
import { requireActiveTeammates } from '../access/scope';
import { revokeLinks } from '../accounts/links';
import { emailInUse, insertAccounts } from '../accounts/newAccounts';
import { endSessions, sessionIdsOf } from '../accounts/sessions';
import { afterCommit, inTransaction, type Trx } from '../platform/database';
import { Refusal } from '../platform/refusal';
import type { Services } from '../platform/services';
import type { Tables } from '../platform/tables';
import { lockTeam } from '../platform/teamLock';
import { hintFellowTravellers, hintOffice, hintPeople } from '../realtime/hints';
import { accountRoom, officeRoom } from '../realtime/rooms';
import { stampNames } from './stampNames';

type User = Tables['users'];

/** The transaction in which to call the functions below. */
export function changingPeople<Result>(
  services: Services,
  teamId: string,
  work: (trx: Trx) => Promise<Result>,
): Promise<Result> {
  return inTransaction(services.db, async (trx) => {
    await lockTeam(trx, teamId);
    hintOffice(services, trx, teamId, { topic: 'people' });
    return work(trx);
  });
}

export async function requireAnotherCoordinator(trx: Trx, { id, teamId, role }: User): Promise<void> {
  if (role !== 'coordinator') return;
  const another = await trx
    .selectFrom('users')
    .select('id')
    .where('teamId', '=', teamId)
    .where('id', '!=', id)
    .where('role', '=', 'coordinator')
    .where('deactivatedAt', 'is', null)
    .where('passwordHash', 'is not', null)
    .executeTakeFirst();
  if (!another) {
    throw new Refusal(
      409,
      'lastCoordinator',
      'The team needs a coordinator. Have another one sign in first.',
    );
  }
}

async function endRepresentations(services: Services, trx: Trx, userId: string): Promise<void> {
  const ended = await trx
    .deleteFrom('representations')
    .where((row) => row.or([row('managerId', '=', userId), row('driverId', '=', userId)]))
    .returning('managerId')
    .execute();
  await hintPeople(services, trx, new Set(ended.map(({ managerId }) => managerId)), { topic: 'account' });
}

async function setDrivers(trx: Trx, manager: User, driverIds: string[]): Promise<void> {
  await trx.deleteFrom('representations').where('managerId', '=', manager.id).execute();
  if (driverIds.length === 0) return;
  const field = 'representedUserIds';
  if (manager.role !== 'manager' || manager.deactivatedAt) {
    throw new FieldError(field, 'Only a manager who is in the team can represent people.');
  }
  await requireActiveTeammates(trx, manager.teamId, driverIds, field);
  const drivers = await trx.selectFrom('users').select(['id', 'role']).where('id', 'in', driverIds).execute();
  if (drivers.some(({ role }) => role !== 'crew'))
    throw new FieldError(field, 'Only crew can be represented.');
  await trx
    .insertInto('representations')
    .values(drivers.map(({ id }) => ({ managerId: manager.id, driverId: id })))
    .execute();
}

async function storeEdit(services: Services, trx: Trx, user: User, edit: PersonEdit): Promise<void> {
  const { id, teamId } = user;
  const { email = user.email, displayName = user.displayName, role = user.role, phone = user.phone } = edit;
  if (email !== user.email) {
    if (!email && user.passwordHash)
      throw new FieldError('email', `${user.displayName} signs in with an email, so they need one.`);
    if (email && (await trx.selectFrom('users').select('id').where('email', '=', email).executeTakeFirst()))
      throw emailInUse(email);
    // A link sent to the wrong address must not work any more.
    await revokeLinks(trx, id);
    await trx.updateTable('users').set({ mailRefusedAt: null }).where('id', '=', id).execute();
  }
  if (role !== user.role) {
    await requireAnotherCoordinator(trx, user);
    await endRepresentations(services, trx, id);
    const sockets = services.io.in(accountRoom(id));
    afterCommit(trx, () =>
      sockets[role === 'coordinator' ? 'socketsJoin' : 'socketsLeave'](officeRoom(teamId)),
    );
  }
  const groups = edit.groups ? JSON.stringify([...new Set(edit.groups)]) : user.groups;
  await trx
    .updateTable('users')
    .set({ email, displayName, role, phone, groups })
    .where('id', '=', id)
    .execute();
  if (edit.representedUserIds) await setDrivers(trx, { ...user, role }, edit.representedUserIds);
}

/** The people are of one team. */
export async function editPeople(
  services: Services,
  trx: Trx,
  edits: { user: User; edit: PersonEdit }[],
): Promise<void> {
  for (const { user, edit } of edits) await storeEdit(services, trx, user, edit);
  const renamed = edits.filter(({ user, edit }) => edit.displayName && edit.displayName !== user.displayName);
  const formerNames = renamed.map(({ user }) => user.displayName);
  if (renamed[0]) await stampNames(trx, renamed[0].user.teamId, formerNames);
  const userIds = edits.map(({ user }) => user.id);
  await hintPeople(services, trx, userIds, { topic: 'account' });
  await hintFellowTravellers(services, trx, userIds);
}

export function editPerson(services: Services, trx: Trx, user: User, edit: PersonEdit): Promise<void> {
  return editPeople(services, trx, [{ user, edit }]);
}

/** Adds someone without inviting them, and gives their id. */
export async function addPerson(
  services: Services,
  trx: Trx,
  teamId: string,
  person: NewPerson,
): Promise<string> {
  const [user] = await insertAccounts(services, trx, teamId, [person]);
  await setDrivers(trx, user!, person.representedUserIds ?? []);
  return user!.id;
}

/** Ends sessions, sockets, links and representations at once. What they hold in plans stays until it is moved. */
export async function deactivatePerson(
  services: Services,
  trx: Trx,
  { id, teamId, deactivatedAt }: User,
): Promise<void> {
  if (deactivatedAt) return;
  await trx
    .updateTable('users')
    .set({ deactivatedAt: services.clock.instant(), sharedPhone: '' })
    .where('id', '=', id)
    .execute();
  await revokeLinks(trx, id);
  await endRepresentations(services, trx, id);
  await endSessions(services, trx, await sessionIdsOf(trx, id), { byDeactivation: true });
  await hintFellowTravellers(services, trx, [id]);
  await services.events.announce(trx, 'personDeactivated', { userId: id, teamId });
}
