import type { Role } from '@crew-travel/contract/people/accounts';
import { idSchema } from '@crew-travel/contract/common/schemas';
import { ACCOUNT_DEACTIVATED, NOT_REPRESENTED, SESSION_EXPIRED } from '@crew-travel/contract/common/protocol';
import { DAY_MS } from '@crew-travel/contract/time/time';
import { sql } from 'kysely';
import { preparedRead, type Db } from '../platform/database';
import { forbidden, Refusal } from '../platform/refusal';
import type { Services } from '../platform/services';
import { hashOfToken } from './tokens';

/** A session that is used is renewed, so only a phone left alone this long has to sign in again. */
export const SESSION_LIFE_MS = 90 * DAY_MS;

export interface Viewer {
  /** Who is signed in. */
  accountId: string;
  sessionId: string;
  teamId: string;
  role: Role;
  /** Whose data is meant: the account's own, or that of the person acted for. */
  personId: string;
  /** `manager` does what the driver can; `viewAs` is a coordinator looking, read-only. */
  acting: 'self' | 'manager' | 'viewAs';
  /** A coordinator acting as themselves, who reads all of the team. */
  isOffice: boolean;
  /** Rises with each `stampPlans`; what was cached under an older one may be void. */
  teamStamp: number;
  /** The same for the reader's "Got it"s. */
  receiptStamp: number;
}

const readSession = preparedRead((db) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .innerJoin('teams', 'teams.id', 'users.teamId')
    .select(['userId', 'expiresAt', 'endedByDeactivation', 'deactivatedAt', 'teamId', 'role'])
    .select(['stamp', 'receiptStamp'])
    .select(sql<string>`(select value from meta where name = 'epoch')`.as('epoch'))
    .where('sessions.id', '=', ''),
);

async function signedInViewer(services: Services, token: unknown): Promise<Viewer> {
  const { db, clock } = services;
  const sessionId = typeof token === 'string' ? hashOfToken(token) : '';
  const [session] = await readSession(services, sessionId);
  // A backup can be restored under a running server.
  if (session) services.epoch = session.epoch;
  if (session?.endedByDeactivation || session?.deactivatedAt) {
    throw new Refusal(401, ACCOUNT_DEACTIVATED, 'This account has been deactivated. Ask your coordinator.');
  }
  const lifeLeftMs = session ? Date.parse(session.expiresAt) - clock.nowMs() : 0;
  if (!session || lifeLeftMs <= 0) throw new Refusal(401, SESSION_EXPIRED, 'Sign in to continue.');
  if (lifeLeftMs < SESSION_LIFE_MS - DAY_MS) {
    // Reading a plan must still work when the disk is full.
    const renewal = db
      .updateTable('sessions')
      .set({ expiresAt: clock.instant(SESSION_LIFE_MS) })
      .where('id', '=', sessionId)
      .execute()
      .catch(() => undefined);
    // SQLite has one writer, so the day's first read would wait for anyone's long write.
    if (services.config.databaseUrl) await renewal;
  }
  const { userId, teamId, role, stamp, receiptStamp } = session;
  return {
    accountId: userId,
    sessionId,
    teamId,
    role,
    personId: userId,
    acting: 'self',
    isOffice: role === 'coordinator',
    teamStamp: stamp,
    receiptStamp,
  };
}

async function actingFor(db: Db, viewer: Viewer, actingAs: unknown): Promise<Viewer> {
  const personId = idSchema.safeParse(actingAs).data ?? '';
  const teammate = db
    .selectFrom('users')
    .select('receiptStamp')
    .where('id', '=', personId)
    .where('teamId', '=', viewer.teamId);
  if (viewer.role === 'coordinator') {
    const person = await teammate.executeTakeFirst();
    if (!person) throw forbidden('This person is not in your team.');
    return { ...viewer, personId, acting: 'viewAs', isOffice: false, receiptStamp: person.receiptStamp };
  }
  const represented = await teammate
    .innerJoin('representations', 'driverId', 'id')
    .where('managerId', '=', viewer.accountId)
    .executeTakeFirst();
  if (!represented) throw new Refusal(403, NOT_REPRESENTED, 'You do not represent this person.');
  return { ...viewer, personId, acting: 'manager' };
}

/** Resolves a session token, and the person acted for, against the database. Nothing of it is cached. */
export async function resolveViewer(services: Services, token: unknown, actingAs?: unknown): Promise<Viewer> {
  const viewer = await signedInViewer(services, token);
  return actingAs && actingAs !== viewer.accountId ? actingFor(services.db, viewer, actingAs) : viewer;
}

/** Whose receipts and read positions are meant. A manager has their own for each driver; "View as" shows the person's. */
export function readerIdOf({ acting, personId, accountId }: Viewer): string {
  return acting === 'viewAs' ? personId : accountId;
}

export function requireWriter(viewer: Viewer): void {
  if (viewer.acting === 'viewAs') throw forbidden('"View as" is read-only.');
}
