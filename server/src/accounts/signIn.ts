import type {
  Credentials,
  InviteAcceptance,
  PasswordChange,
  SignedIn,
} from '@crew-travel/contract/people/accounts';
import { FieldError } from '@crew-travel/contract/common/fieldError';
import type { Viewer } from '../access/viewer';
import { inTransaction } from '../platform/database';
import { Refusal } from '../platform/refusal';
import type { Services } from '../platform/services';
import type { Tables } from '../platform/tables';
import { lockTeam } from '../platform/teamLock';
import { hintFellowTravellers, hintOffice } from '../realtime/hints';
import { restoreNotice } from './afterRestore';
import { checkPassword, recogniseOwner, type Caller } from './guessing';
import { requireLiveLink, revokeLinks, useUpLink } from './links';
import { hashPassword } from './passwords';
import { endSessions, sessionIdsOf, startSession } from './sessions';

async function accountWithPassword(
  services: Services,
  { email, password }: Credentials,
  caller: Caller,
): Promise<Tables['users'] | undefined> {
  const user = await services.db
    .selectFrom('users')
    .selectAll()
    .where('email', '=', email)
    .executeTakeFirst();
  const isRight = await checkPassword(services, { email, password, storedHash: user?.passwordHash }, caller);
  return isRight ? user : undefined;
}

const wrongPassword = (notice = ''): Refusal =>
  new Refusal(401, 'wrongPassword', `Wrong email or password. ${notice}`.trim());

export async function signIn(
  services: Services,
  credentials: Credentials,
  caller: Caller,
): Promise<SignedIn> {
  const user = await accountWithPassword(services, credentials, caller);
  if (!user) throw wrongPassword(await restoreNotice(services));
  return inTransaction(services.db, async (trx) => {
    // Writing the row waits for a reset or a deactivation that is under way, and then sees it.
    const current = await trx
      .updateTable('users')
      .set({ passwordHash: user.passwordHash })
      .where('id', '=', user.id)
      .where('passwordHash', '=', user.passwordHash)
      .returning(['id', 'deactivatedAt'])
      .executeTakeFirst();
    if (!current) throw wrongPassword();
    if (current.deactivatedAt) {
      throw new Refusal(401, 'signInClosed', 'This account has been deactivated. Ask your coordinator.');
    }
    return startSession(services, trx, current.id);
  });
}

/** Accepts an invite or a reset link: sets the password, ends older sessions and the calendar link, and signs the person in. */
export async function signInByLink(
  services: Services,
  kind: 'invite' | 'reset',
  { token, password, sharedPhone }: InviteAcceptance,
  caller: Caller,
): Promise<SignedIn> {
  const { db } = services;
  const { userId } = await requireLiveLink(services, db, kind, token);
  const { id, teamId, email } = await db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const passwordHash = await hashPassword(password);
  const signedIn = await inTransaction(db, async (trx) => {
    await lockTeam(trx, teamId);
    await useUpLink(services, trx, kind, token);
    await trx.updateTable('users').set({ passwordHash, sharedPhone }).where('id', '=', id).execute();
    if (sharedPhone) await hintFellowTravellers(services, trx, [id]);
    await endSessions(services, trx, await sessionIdsOf(trx, id));
    await services.events.announce(trx, 'passwordReset', { userId: id });
    hintOffice(services, trx, teamId, { topic: 'people' });
    return startSession(services, trx, id);
  });
  await recogniseOwner(services, email, caller);
  return signedIn;
}

export async function changePassword(
  services: Services,
  { accountId, sessionId }: Viewer,
  { currentPassword, password }: PasswordChange,
  caller: Caller,
): Promise<void> {
  const { db } = services;
  const { email } = await db
    .selectFrom('users')
    .select('email')
    .where('id', '=', accountId)
    .executeTakeFirstOrThrow();
  if (!(await accountWithPassword(services, { email, password: currentPassword }, caller))) {
    throw new FieldError('currentPassword', 'This is not your current password.');
  }
  const passwordHash = await hashPassword(password);
  await inTransaction(db, async (trx) => {
    await trx.updateTable('users').set({ passwordHash }).where('id', '=', accountId).execute();
    await revokeLinks(trx, accountId);
    await endSessions(
      services,
      trx,
      (await sessionIdsOf(trx, accountId)).filter((id) => id !== sessionId),
    );
  });
}
