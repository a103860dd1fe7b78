import type { Weekend } from '@crew-travel/contract/plan/weekends';
import { compiledOnce } from '../platform/compiledOnce';
import type { Db } from '../platform/database';
import { forbidden, notFound } from '../platform/refusal';
import type { Tables } from '../platform/tables';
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

type Sought = Record<'personId' | 'readerId' | 'sought', string>;
type MembershipRow = Tables['weekends'] &
  Record<'inParty' | 'revision' | 'acknowledgedRevision', number | null>;

function membershipsBy(column: 'id' | 'teamId'): (db: Db, sought: Sought) => Promise<MembershipRow[]> {
  return compiledOnce((db, { personId, readerId, sought }: Sought) =>
    db
      .selectFrom('weekends')
      .leftJoin('travellers', (join) =>
        join.onRef('travellers.weekendId', '=', 'id').on('travellers.userId', '=', personId),
      )
      .leftJoin('planReceipts', (join) =>
        join
          .onRef('planReceipts.weekendId', '=', 'id')
          .on('planReceipts.userId', '=', personId)
          .on('readerId', '=', readerId),
      )
      .selectAll('weekends')
      .select(['inParty', 'revision', 'acknowledgedRevision'])
      .where(column, '=', sought)
      .orderBy('startDate')
      .orderBy('id'),
  );
}
const [readOne, readOfTeam] = [membershipsBy('id'), membershipsBy('teamId')];

/** Every weekend of the viewer's team by date, or the one named, whose team the caller must check. */
export async function membershipsOf(
  db: Db,
  viewer: Viewer,
  weekendId?: string,
): Promise<WeekendMembership[]> {
  const reader = { personId: viewer.personId, readerId: readerIdOf(viewer) };
  const rows = await (weekendId === undefined
    ? readOfTeam(db, { ...reader, sought: viewer.teamId })
    : readOne(db, { ...reader, sought: weekendId }));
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
