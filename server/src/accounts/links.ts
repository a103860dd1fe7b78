import type { LinkKind } from '@crew-travel/contract/people/accounts';
import type { IssuedLink } from '@crew-travel/contract/people/people';
import { DAY_MS } from '@crew-travel/contract/time/time';
import { hashOfToken, mintToken } from '../access/tokens';
import { inBatches, type Db, type Trx } from '../platform/database';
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

type NewLink = Pick<Tables['links'], 'kind' | 'userId' | 'expiresAt'>;
type MintedLink = NewLink & { token: string; tokenHash: string; url: string };

async function storeLinks({ config }: Services, db: Db, links: NewLink[]): Promise<MintedLink[]> {
  const minted = links.map((link) => {
    const { token, hash: tokenHash } = mintToken();
    return { ...link, token, tokenHash, url: `${config.publicUrl}/${link.kind}/${token}` };
  });
  const rows = minted.map(({ kind, userId, expiresAt, tokenHash }) => ({
    kind,
    userId,
    expiresAt,
    tokenHash,
  }));
  await db.insertInto('links').values(rows).execute();
  return minted;
}

export async function storeLink(services: Services, db: Db, link: NewLink): Promise<MintedLink> {
  return (await storeLinks(services, db, [link]))[0]!;
}

export async function revokeLinks(db: Db, ...userIds: string[]): Promise<void> {
  await db.deleteFrom('links').where('userId', 'in', userIds).where('usedAt', 'is', null).execute();
}

interface Issue {
  kind: 'invite' | 'reset';
  mail: boolean;
}

/** Gives each person a single-use link in place of any that they had, and mails it if asked and able. */
export async function issueLinks(
  services: Services,
  trx: Trx,
  { kind, mail }: Issue,
  userIds: string[],
): Promise<IssuedLink[]> {
  const expiresAt = services.clock.instant(LIFE_MS[kind]);
  const mailed = mail && Boolean(services.config.mail);
  const issued: IssuedLink[] = [];
  for (const batch of inBatches(userIds)) {
    await revokeLinks(trx, ...batch);
    const links = await storeLinks(
      services,
      trx,
      batch.map((userId) => ({ kind, userId, expiresAt })),
    );
    if (mailed)
      await services.jobs.add(
        trx,
        ...links.map(({ tokenHash }) => ({ kind: MAIL_LINK_JOB, payload: { tokenHash } })),
      );
    issued.push(
      ...links.map(({ token, url }, index) => ({ userId: batch[index]!, token, url, expiresAt, mailed })),
    );
  }
  return issued;
}

export async function issueLink(
  services: Services,
  trx: Trx,
  issue: Issue & { userId: string },
): Promise<IssuedLink> {
  return (await issueLinks(services, trx, issue, [issue.userId]))[0]!;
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
