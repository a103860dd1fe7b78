import { randomUUID } from 'node:crypto';
import type { NewTeam, SignedIn, TeamSetup } from '@crew-travel/contract/accounts';
import type { IssuedLink, NewPerson } from '@crew-travel/contract/people';
import { inTransaction, type Trx } from '../platform/database';
import { Refusal } from '../platform/refusal';
import type { Services } from '../platform/services';
import { issueLink, requireLiveLink, useUpLink } from './links';
import { hashPassword } from './passwords';
import { startSession } from './sessions';

export function emailInUse(email: string): Refusal {
  const message = `${email} already has an account on this server.`;
  return new Refusal(409, 'emailInUse', message, { fields: { email: message } });
}

/** A person exists from here on, and can be assigned, though they have no password yet. */
export async function insertAccount(
  { clock }: Services,
  trx: Trx,
  teamId: string,
  { email, displayName, role }: NewPerson,
): Promise<string> {
  const inserted = await trx
    .insertInto('users')
    .values({
      id: randomUUID(),
      teamId,
      email,
      displayName,
      role,
      phone: '',
      groups: '[]',
      createdAt: clock.instant(),
    })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!inserted) throw emailInUse(email);
  return inserted.id;
}

async function insertTeam(services: Services, trx: Trx, team: NewTeam): Promise<string> {
  const { teamName: name, homeCurrency, email, displayName } = team;
  const id = randomUUID();
  await trx.insertInto('teams').values({ id, name, homeCurrency, stamp: 0 }).execute();
  await trx.deleteFrom('links').where('kind', '=', 'setup').where('usedAt', 'is', null).execute();
  return insertAccount(services, trx, id, { email, displayName, role: 'coordinator' });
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
    return issueLink(services, trx, {
      kind: user.passwordHash ? 'reset' : 'invite',
      userId: user.id,
      mail: false,
    });
  });
}
