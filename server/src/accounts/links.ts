import type { LinkKind } from '@crew-travel/contract/people/accounts';
import type { IssuedLink } from '@crew-travel/contract/people/people';
import { DAY_MS } from '@crew-travel/contract/time/time';
import { hashOfToken, mintToken } from '../access/tokens';
import { isLocalOnly } from '../platform/config';
import { inBatches, type Db, type Trx } from '../platform/database';
import type { Services } from '../platform/services';
import type { Tables } from '../platform/tables';
import { requireAdmitted } from './afterRestore';
import { deadLink, whyNoSuchLink, type LinkEnding } from './deadLinks';

export const MAIL_LINK_JOB = 'mailLink';

const LIFE_MS: Record<LinkKind, number> = { invite: 7 * DAY_MS, reset: DAY_MS, setup: 7 * DAY_MS };

const LOCAL_ONLY =
  'No phone can open this link: its address works only on the computer that runs the server. ' +
  'Its operator needs to set PUBLIC_URL.';

export function localOnlyWarning({ config }: Services): string | null {
  return isLocalOnly(config) ? LOCAL_ONLY : null;
}

type NewLink = Pick<Tables['links'], 'kind' | 'userId' | 'expiresAt'>;
type MintedLink = NewLink & { token: string; tokenHash: string; url: string };

async function storeLinks({ config }: Services, db: Db, links: NewLink[]): Promise<MintedLink[]> {
  await requireAdmitted(
    db,
    links.flatMap(({ userId }) => userId ?? []),
  );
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

async function endLinks(trx: Trx, userIds: string[], reason: LinkEnding): Promise<void> {
  const ended = await trx
    .deleteFrom('links')
    .where('userId', 'in', userIds)
    .where('usedAt', 'is', null)
    .returning('tokenHash')
    .execute();
  for (const batch of inBatches(ended))
    await trx
      .insertInto('endedLinks')
      .values(batch.map((link) => ({ ...link, reason })))
      .execute();
}

export function revokeLinks(trx: Trx, userId: string): Promise<void> {
  return endLinks(trx, [userId], 'linkRevoked');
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
  const warning = localOnlyWarning(services);
  const issued: IssuedLink[] = [];
  for (const batch of inBatches(userIds)) {
    await endLinks(trx, batch, 'linkReplaced');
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
      ...links.map(({ token, url }, index) => ({
        userId: batch[index]!,
        token,
        url,
        expiresAt,
        mailed,
        warning,
      })),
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
  if (!link) throw deadLink(kind, await whyNoSuchLink(db, token));
  if (link.usedAt) throw deadLink(kind, 'linkUsed');
  if (link.expiresAt <= clock.instant()) throw deadLink(kind, 'linkExpired');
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
  if (!used.some(({ tokenHash }) => tokenHash === link.tokenHash)) throw deadLink(kind, 'linkUsed');
  return link;
}
