import type { LinkKind } from '@crew-travel/contract/accounts';
import type { IssuedLink } from '@crew-travel/contract/people';
import { DAY_MS } from '@crew-travel/contract/time';
import { hashOfToken, mintToken } from '../access/tokens';
import type { Db, Trx } from '../platform/database';
import { Refusal } from '../platform/refusal';
import type { Services } from '../platform/services';
import type { Tables } from '../platform/tables';

export const MAIL_LINK_JOB = 'mailLink';

const LIFE_MS: Record<LinkKind, number> = { invite: 7 * DAY_MS, reset: DAY_MS, setup: 7 * DAY_MS };

const WHEN_EXPIRED: Record<LinkKind, string> = {
  invite: 'Invite expired, ask your coordinator',
  reset: 'This reset link has expired. Ask your coordinator for a new one.',
  setup: 'This set-up link has expired. Restart the server to print a new one.',
};

function gone(kind: LinkKind, used: boolean): Refusal {
  return used
    ? new Refusal(410, 'linkUsed', 'This link has already been used. Sign in, or ask your coordinator.')
    : new Refusal(410, 'linkExpired', WHEN_EXPIRED[kind]);
}

export async function storeLink(
  { config }: Services,
  db: Db,
  link: Pick<Tables['links'], 'kind' | 'userId' | 'expiresAt'>,
): Promise<{ token: string; tokenHash: string; url: string }> {
  const { token, hash: tokenHash } = mintToken();
  await db
    .insertInto('links')
    .values({ ...link, tokenHash, usedAt: null })
    .execute();
  return { token, tokenHash, url: `${config.publicUrl}/${link.kind}/${token}` };
}

export async function revokeLinks(db: Db, userId: string): Promise<void> {
  await db.deleteFrom('links').where('userId', '=', userId).where('usedAt', 'is', null).execute();
}

/** Makes a single-use link in place of any that the person had, and mails it if asked and able. */
export async function issueLink(
  services: Services,
  trx: Trx,
  { kind, userId, mail }: { kind: 'invite' | 'reset'; userId: string; mail: boolean },
): Promise<IssuedLink> {
  await revokeLinks(trx, userId);
  const expiresAt = services.clock.instant(LIFE_MS[kind]);
  const { token, tokenHash, url } = await storeLink(services, trx, { kind, userId, expiresAt });
  const mailed = mail && Boolean(services.config.mail);
  if (mailed) await services.jobs.add(trx, { kind: MAIL_LINK_JOB, payload: { tokenHash } });
  return { userId, token, url, expiresAt, mailed };
}

/** The first run's link, or nothing once the server has a team. */
export async function issueSetupLink(services: Services): Promise<string | undefined> {
  const { db, clock } = services;
  if (await db.selectFrom('teams').select('id').executeTakeFirst()) return undefined;
  return (
    await storeLink(services, db, { kind: 'setup', userId: null, expiresAt: clock.instant(LIFE_MS.setup) })
  ).url;
}

/** Looks at a link without using it up. */
export async function requireLiveLink(
  { clock }: Services,
  db: Db,
  kind: LinkKind,
  token: string,
): Promise<Tables['links']> {
  const link = await db
    .selectFrom('links')
    .selectAll()
    .where('tokenHash', '=', hashOfToken(token))
    .where('kind', '=', kind)
    .executeTakeFirst();
  if (!link || link.usedAt || link.expiresAt <= clock.instant()) throw gone(kind, Boolean(link?.usedAt));
  return link;
}

/** Uses up a link together with its mailed twin. Of two requests that race, one gets a 410. */
export async function useUpLink(
  services: Services,
  trx: Trx,
  kind: LinkKind,
  token: string,
): Promise<Tables['links']> {
  const link = await requireLiveLink(services, trx, kind, token);
  const used = await trx
    .updateTable('links')
    .set({ usedAt: services.clock.instant() })
    .where('kind', '=', kind)
    .where('userId', link.userId ? '=' : 'is', link.userId)
    .where('usedAt', 'is', null)
    .returning('tokenHash')
    .execute();
  if (!used.some(({ tokenHash }) => tokenHash === link.tokenHash)) throw gone(kind, true);
  return link;
}
