import { instantInWords } from '@crew-travel/contract/time/time';
import { sendMail, type Letter } from '../mail/sendMail';
import { inTransaction } from '../platform/database';
import type { Services } from '../platform/services';
import { lockTeam } from '../platform/teamLock';
import { storeLink } from './links';

interface MailedLink {
  kind: string;
  url: string;
  expiresAt: string;
  teamName: string;
  passwordEndedAt: string | null;
}

function letterWith({ kind, url, expiresAt, teamName, passwordEndedAt }: MailedLink): Letter {
  const link = [
    url,
    `It works once, until ${instantInWords(expiresAt, 'UTC')}. In the phone app, paste it on the sign-in screen.`,
  ];
  if (passwordEndedAt)
    return {
      subject: 'Choose a new Crew Travel password',
      paragraphs: [
        `The server of ${teamName} was restored from a backup, which ended everyone's password. Until you choose a new one, your plan is not kept up to date. Open this link:`,
        ...link,
        'There is no need to sign out: your plan, and anything not yet sent, is still on your phone. If you had a calendar link, make a new one.',
      ],
    };
  if (kind === 'invite')
    return {
      subject: `${teamName} has invited you to Crew Travel`,
      paragraphs: [
        `${teamName} keeps its travel in Crew Travel. Open this link to choose a password and see your plan:`,
        ...link,
      ],
    };
  return {
    subject: 'Reset your Crew Travel password',
    paragraphs: ['Open this link to choose a new password:', ...link],
  };
}

/** The link's own token was never stored, so the mail carries a twin that lives and dies with it. */
export async function mailLink(services: Services, tokenHash: string): Promise<void> {
  const { db, config, clock } = services;
  if (!config.mail) return;
  const letter = await inTransaction(db, async (trx) => {
    const liveLink = trx
      .selectFrom('links')
      .innerJoin('users', 'users.id', 'links.userId')
      .innerJoin('teams', 'teams.id', 'teamId')
      .leftJoin('endedPasswords', 'endedPasswords.userId', 'users.id')
      .select([
        'kind',
        'links.userId',
        'expiresAt',
        'endedAt as passwordEndedAt',
        'teamId',
        'teams.name as teamName',
      ])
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
  await sendMail(services, letter.userId, letterWith(letter));
}
