import type { Weekend } from '@crew-travel/contract/plan/weekends';
import type { Db } from '../platform/database';
import { forbidden, notFound } from '../platform/refusal';
import { readerIdOf, type Viewer } from './viewer';

/** What decides how much of a weekend of their own team someone sees. */
export interface Membership {
  deleted: boolean;
  inParty: boolean;
  /** Null for someone who has never been in the party. */
  revision: number | null;
  acknowledgedRevision: number;
}

/**
 * From least to most; each allows what those before it do.
 * - `former`: was in the party once, and may still send receipts and claim expenses.
 * - `withdrawn`: was taken off, or the weekend was deleted, and reads the cancellations until they are acknowledged.
 * - `open`: is in the party or the office.
 */
const ACCESS_LEVELS = ['none', 'former', 'withdrawn', 'open'] as const;
export type WeekendAccess = (typeof ACCESS_LEVELS)[number];

/** Who sees a weekend. This is the one place that decides it. */
export function weekendAccess({ isOffice }: Viewer, membership: Membership): WeekendAccess {
  const { deleted, inParty, revision, acknowledgedRevision } = membership;
  if (!deleted && (inParty || isOffice)) return 'open';
  if (revision !== null && revision > acknowledgedRevision) return 'withdrawn';
  return revision !== null || isOffice ? 'former' : 'none';
}

export function requireAccess(viewer: Viewer, membership: Membership, least: WeekendAccess): void {
  if (ACCESS_LEVELS.indexOf(weekendAccess(viewer, membership)) >= ACCESS_LEVELS.indexOf(least)) return;
  if (membership.deleted) throw notFound('weekend');
  throw forbidden('You are not in the travel party of this weekend.');
}

export type WeekendMembership = Membership & { weekend: Weekend };

/** Every weekend of the viewer's team by date, or the one named, whose team the caller must check. */
export async function membershipsOf(
  db: Db,
  viewer: Viewer,
  weekendId?: string,
): Promise<WeekendMembership[]> {
  const rows = await db
    .selectFrom('weekends')
    .leftJoin('travellers', (join) =>
      join.onRef('travellers.weekendId', '=', 'id').on('travellers.userId', '=', viewer.personId),
    )
    .leftJoin('planReceipts', (join) =>
      join
        .onRef('planReceipts.weekendId', '=', 'id')
        .on('planReceipts.userId', '=', viewer.personId)
        .on('readerId', '=', readerIdOf(viewer)),
    )
    .selectAll('weekends')
    .select(['inParty', 'revision', 'acknowledgedRevision'])
    .where((row) => row.and(weekendId === undefined ? { teamId: viewer.teamId } : { id: weekendId }))
    .orderBy('startDate')
    .orderBy('id')
    .execute();
  return rows.map(
    ({ deletedAt, planStamp: _planStamp, inParty, revision, acknowledgedRevision, ...weekend }) => ({
      weekend,
      deleted: deletedAt !== null,
      inParty: inParty === 1,
      revision,
      acknowledgedRevision: acknowledgedRevision ?? 0,
    }),
  );
}
