import { HOUR_MS } from '@crew-travel/contract/time/time';
import { hashOfToken } from '../access/tokens';
import { sendMail } from '../mail/sendMail';
import { inTransaction, type Db } from '../platform/database';
import { enforceRateLimit } from '../platform/rateLimits';
import { Refusal } from '../platform/refusal';
import type { Services } from '../platform/services';
import { lockTeam } from '../platform/teamLock';
import { isAnyShutOut, requireAnOpenTeam } from './afterRestore';
import { storeLink } from './links';

export const FORGOTTEN_PASSWORD_JOB = 'mailForgottenPassword';

const LIMIT = {
  perMs: HOUR_MS,
  message: 'Too many links have been asked for. Check your mail, or wait an hour.',
};
const ASKS_PER_EMAIL = 3;
const ASKS_PER_ADDRESS = 100;

function activeAccount(
  db: Db,
  column: 'id' | 'email',
  value: string,
): Promise<{ id: string; teamId: string } | undefined> {
  return db
    .selectFrom('users')
    .select(['id', 'teamId'])
    .where(column, '=', value)
    .where((row) =>
      row('passwordHash', 'is not', null).or('id', 'in', row.selectFrom('endedPasswords').select('userId')),
    )
    .where('deactivatedAt', 'is', null)
    .executeTakeFirst();
}

/** Anyone can ask, so it does the same work for an unknown email, and ends no session or link. */
export async function askForResetLink(services: Services, email: string, address: string): Promise<void> {
  if (!services.config.mail)
    throw new Refusal(409, 'mailOff', 'This server sends no mail. Ask your coordinator for a reset link.');
  await requireAnOpenTeam(services.db);
  await enforceRateLimit(services, {
    ...LIMIT,
    name: `forgot at ${hashOfToken(address)}`,
    times: ASKS_PER_ADDRESS,
  });
  await enforceRateLimit(services, { ...LIMIT, name: `forgot ${hashOfToken(email)}`, times: ASKS_PER_EMAIL });
  await inTransaction(services.db, async (trx) => {
    const account = await activeAccount(trx, 'email', email);
    await services.jobs.add(trx, { kind: FORGOTTEN_PASSWORD_JOB, payload: account?.id ?? '' });
  });
}

export async function mailResetLink(services: Services, userId: string): Promise<void> {
  const link = await inTransaction(services.db, async (trx) => {
    const account = await activeAccount(trx, 'id', userId);
    if (account) await lockTeam(trx, account.teamId);
    // Read again under the lock, so that someone deactivated this instant gets no link.
    if (!(await activeAccount(trx, 'id', userId)) || (await isAnyShutOut(trx, [userId]))) return undefined;
    return storeLink(services, trx, { kind: 'reset', userId, expiresAt: services.clock.instant(HOUR_MS) });
  });
  if (!link) return;
  await sendMail(services, userId, {
    subject: 'Reset your Crew Travel password',
    paragraphs: [
      'Open this link to choose a new password. It works once, within an hour:',
      link.url,
      'If you did not ask for it, do nothing. Your password stays as it is.',
    ],
  });
}
