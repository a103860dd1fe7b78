import type {
  Credentials,
  InviteAcceptance,
  PasswordChange,
  SignedIn,
} from '@crew-travel/contract/people/accounts';
import { FieldError } from '@crew-travel/contract/common/fieldError';
import { MINUTE_MS } from '@crew-travel/contract/time/time';
import { hashOfToken } from '../access/tokens';
import type { Viewer } from '../access/viewer';
import { resetRateLimit, enforceRateLimit } from '../platform/rateLimits';
import { inTransaction } from '../platform/database';
import { Refusal } from '../platform/refusal';
import type { Services } from '../platform/services';
import type { Tables } from '../platform/tables';
import { lockTeam } from '../platform/teamLock';
import { hintFellowTravellers, hintOffice } from '../realtime/hints';
import { requireLiveLink, revokeLinks, useUpLink } from './links';
import { hashPassword, passwordMatches } from './passwords';
import { endSessions, sessionIdsOf, startSession } from './sessions';

const ATTEMPT_LIMIT = {
  perMs: 15 * MINUTE_MS,
  message: 'Too many attempts. Wait 15 minutes, then try again.',
};
const ATTEMPTS_PER_ACCOUNT = 10;
/** Generous, because a whole team shares one hotel's address. */
const ATTEMPTS_PER_ADDRESS = 1000;

const attemptsOn = (email: string): string => `account ${hashOfToken(email)}`;

async function accountWithPassword(
  services: Services,
  { email, password }: Credentials,
): Promise<Tables['users'] | undefined> {
  await enforceRateLimit(services, {
    ...ATTEMPT_LIMIT,
    name: attemptsOn(email),
    times: ATTEMPTS_PER_ACCOUNT,
  });
  const user = await services.db
    .selectFrom('users')
    .selectAll()
    .where('email', '=', email)
    .executeTakeFirst();
  if (!(await passwordMatches(user?.passwordHash, password))) return undefined;
  await resetRateLimit(services, attemptsOn(email));
  return user;
}

export async function signIn(
  services: Services,
  credentials: Credentials,
  address: string,
): Promise<SignedIn> {
  await enforceRateLimit(services, {
    ...ATTEMPT_LIMIT,
    name: `address ${hashOfToken(address)}`,
    times: ATTEMPTS_PER_ADDRESS,
  });
  const user = await accountWithPassword(services, credentials);
  return inTransaction(services.db, async (trx) => {
    // Writing the row waits for a reset or a deactivation that is under way, and then sees it.
    const current =
      user &&
      (await trx
        .updateTable('users')
        .set({ passwordHash: user.passwordHash })
        .where('id', '=', user.id)
        .where('passwordHash', '=', user.passwordHash)
        .returning(['id', 'deactivatedAt'])
        .executeTakeFirst());
    if (!current) throw new Refusal(401, 'wrongPassword', 'Wrong email or password.');
    if (current.deactivatedAt) {
      throw new Refusal(401, 'signInClosed', 'This account has been deactivated. Ask your coordinator.');
    }
    return startSession(services, trx, current.id);
  });
}

/** Accepts an invite or a reset link: sets the password, ends older sessions and signs the person in. */
export async function signInByLink(
  services: Services,
  kind: 'invite' | 'reset',
  { token, password, sharedPhone }: InviteAcceptance,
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
    hintOffice(services, trx, teamId, { topic: 'people' });
    return startSession(services, trx, id);
  });
  await resetRateLimit(services, attemptsOn(email));
  return signedIn;
}

export async function changePassword(
  services: Services,
  { accountId, sessionId }: Viewer,
  { currentPassword, password }: PasswordChange,
): Promise<void> {
  const { db } = services;
  const { email } = await db
    .selectFrom('users')
    .select('email')
    .where('id', '=', accountId)
    .executeTakeFirstOrThrow();
  if (!(await accountWithPassword(services, { email, password: currentPassword }))) {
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
