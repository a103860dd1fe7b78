import { randomUUID } from 'node:crypto';
import type { NewTeam, SignedIn, TeamSetup } from '@crew-travel/contract/people/accounts';
import type { IssuedLink, NewPerson } from '@crew-travel/contract/people/people';
import { sql } from 'kysely';
import { inBatches, inTransaction, type Trx } from '../platform/database';
import { Refusal } from '../platform/refusal';
import type { Services } from '../platform/services';
import type { Tables } from '../platform/tables';
import { issueLink, requireLiveLink, useUpLink } from './links';
import { nameReviewer } from './nameReviewer';
import { hashPassword } from './passwords';
import { startSession } from './sessions';

export function emailInUse(email: string): Refusal {
  const message = `${email} already has an account on this server.`;
  return new Refusal(409, 'emailInUse', message, { fields: { email: message } });
}

/** People exist from here on, and can be assigned, though they have no password yet. Their order is kept. */
export async function insertAccounts(
  { clock }: Services,
  trx: Trx,
  teamId: string,
  people: NewPerson[],
): Promise<Tables['users'][]> {
  const users: Tables['users'][] = [];
  for (const batch of inBatches(people)) {
    const rows = batch.map(({ email = '', displayName, role, phone = '', groups = [] }) => ({
      id: randomUUID(),
      teamId,
      email,
      displayName,
      role,
      phone,
      groups: JSON.stringify([...new Set(groups)]),
      createdAt: clock.instant(),
      sharedPhone: '',
      receiptStamp: 0,
    }));
    const inserted = await trx
      .insertInto('users')
      .values(rows)
      .onConflict((conflict) => conflict.column('email').where('email', '<>', sql.lit('')).doNothing())
      .returningAll()
      .execute();
    const byId = new Map(inserted.map((user) => [user.id, user]));
    for (const { id, email } of rows) {
      const user = byId.get(id);
      if (!user) throw emailInUse(email);
      users.push(user);
    }
  }
  return users;
}

async function insertTeam(services: Services, trx: Trx, team: NewTeam): Promise<string> {
  const { teamName: name, homeCurrency, email, displayName } = team;
  const id = randomUUID();
  await trx.insertInto('teams').values({ id, name, homeCurrency, stamp: 0 }).execute();
  await trx.deleteFrom('links').where('kind', '=', 'setup').where('usedAt', 'is', null).execute();
  const [coordinator] = await insertAccounts(services, trx, id, [
    { email, displayName, role: 'coordinator' },
  ]);
  return coordinator!.id;
}

/** The operator's way: makes a team and invites its first coordinator. */
export function createTeam(services: Services, team: NewTeam): Promise<IssuedLink> {
  return inTransaction(services.db, async (trx) =>
    issueLink(services, trx, { kind: 'invite', userId: await insertTeam(services, trx, team), mail: true }),
  );
}

/** The first run's way: its one-time link makes the team and signs the coordinator in. */
export async function setUpTeam(
  services: Services,
  { token, password, ...team }: TeamSetup,
): Promise<SignedIn> {
  await requireLiveLink(services, services.db, 'setup', token);
  const passwordHash = await hashPassword(password);
  return inTransaction(services.db, async (trx) => {
    await useUpLink(services, trx, 'setup', token);
    const userId = await insertTeam(services, trx, team);
    await trx.updateTable('users').set({ passwordHash }).where('id', '=', userId).execute();
    return startSession(services, trx, userId);
  });
}

/** The operator's way back in: a reset link, or a fresh invite for someone who never accepted theirs. */
export function issueLinkByEmail(services: Services, email: string): Promise<IssuedLink> {
  return inTransaction(services.db, async (trx) => {
    const user = await trx.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
    if (!user || user.deactivatedAt) throw new Refusal(404, 'notFound', `${email} has no active account.`);
    if (user.role === 'coordinator') await nameReviewer(services, trx, user);
    return issueLink(services, trx, {
      kind: user.passwordHash ? 'reset' : 'invite',
      userId: user.id,
      mail: false,
    });
  });
}
