import { instantInWords } from '@crew-travel/contract/time/time';
import { sendMail } from '../mail/sendMail';
import { inTransaction } from '../platform/database';
import type { Services } from '../platform/services';
import { lockTeam } from '../platform/teamLock';
import { storeLink } from './links';

/** The link's own token was never stored, so the mail carries a twin that lives and dies with it. */
export async function mailLink(services: Services, tokenHash: string): Promise<void> {
  const { db, config, clock } = services;
  if (!config.mail) return;
  const letter = await inTransaction(db, async (trx) => {
    const liveLink = trx
      .selectFrom('links')
      .innerJoin('users', 'users.id', 'userId')
      .innerJoin('teams', 'teams.id', 'teamId')
      .select(['kind', 'userId', 'expiresAt', 'teamId', 'teams.name as teamName'])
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
  if (!letter?.userId) return;

  const invited = letter.kind === 'invite';
  await sendMail(services, letter.userId, {
    subject: invited
      ? `${letter.teamName} has invited you to Crew Travel`
      : 'Reset your Crew Travel password',
    paragraphs: [
      invited
        ? `${letter.teamName} keeps its travel in Crew Travel. Open this link to choose a password and see your plan:`
        : 'Open this link to choose a new password:',
      letter.url,
      `It works once, until ${instantInWords(letter.expiresAt, 'UTC')}. In the phone app, paste it on the sign-in screen.`,
    ],
  });
}
