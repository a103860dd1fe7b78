import { instantInWords } from '@crew-travel/contract/time/time';
import { inTransaction } from '../platform/database';
import type { Services } from '../platform/services';
import { lockTeam } from '../platform/teamLock';
import { storeLink } from './links';

const SMTP_TIMEOUT_MS = 10_000;

/** The link's own token was never stored, so the mail carries a twin that lives and dies with it. */
export async function mailLink(services: Services, tokenHash: string): Promise<void> {
  const { db, config, clock } = services;
  if (!config.mail) return;
  const letter = await inTransaction(db, async (trx) => {
    const liveLink = trx
      .selectFrom('links')
      .innerJoin('users', 'users.id', 'userId')
      .innerJoin('teams', 'teams.id', 'teamId')
      .select(['kind', 'userId', 'expiresAt', 'email', 'displayName', 'teamId', 'teams.name as teamName'])
      .where('tokenHash', '=', tokenHash)
      .where('usedAt', 'is', null)
      .where('expiresAt', '>', clock.instant());
    const found = await liveLink.executeTakeFirst();
    if (found) await lockTeam(trx, found.teamId);
    // Read again under the lock, so that a link revoked this instant gets no twin.
    const link = await liveLink.executeTakeFirst();
    if (!link) return undefined;
    const { kind, userId, expiresAt } = link;
    return { ...(await storeLink(services, trx, { kind, userId, expiresAt })), ...link };
  });
  if (!letter) return;

  const invited = letter.kind === 'invite';
  const { createTransport } = await import('nodemailer');
  await createTransport({
    url: config.mail.smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  }).sendMail({
    from: config.mail.from,
    to: { name: letter.displayName, address: letter.email },
    subject: invited
      ? `${letter.teamName} has invited you to Crew Travel`
      : 'Reset your Crew Travel password',
    text: [
      `Hello ${letter.displayName},`,
      invited
        ? `${letter.teamName} keeps its travel in Crew Travel. Open this link to choose a password and see your plan:`
        : 'Open this link to choose a new password:',
      letter.url,
      `It works once, until ${instantInWords(letter.expiresAt, 'UTC')}. In the phone app, paste it on the sign-in screen.`,
    ].join('\n\n'),
  });
}
