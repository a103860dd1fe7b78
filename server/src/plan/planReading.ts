import type { FlightStatus } from '@crew-travel/contract/flightStatus';
import { personalPlans, type PersonalPlan } from '@crew-travel/contract/personalPlan';
import type { Plan, PlanItem } from '@crew-travel/contract/plan';
import { partyOf } from '@crew-travel/contract/planRecords';
import { FORMER_MEMBER } from '@crew-travel/contract/protocol';
import { LRUCache } from 'lru-cache';
import { requireSameTeam } from '../access/scope';
import type { Viewer } from '../access/viewer';
import { flightStatusByItem } from '../flights/statusStore';
import { namesOfTeam } from '../people/peopleList';
import { inOneReading, type Db } from '../platform/database';
import { notFound } from '../platform/refusal';
import type { Services } from '../platform/services';
import { withDraft } from './drafts';
import { loadPlan, type StoredPlan } from './planStore';
import { revisionByPerson } from './revisions';

/** A weekend as it stood at one moment, with all that is needed to answer any of its readers. Never edit it. */
export interface PlanReading extends StoredPlan {
  deleted: boolean;
  party: Set<string>;
  itemById: Map<string, PlanItem>;
  statusByItem: Map<string, FlightStatus>;
  revisions: Map<string, number>;
  partOf(userId: string): PersonalPlan;
  nameOf(userId: string): string;
}

const MAX_CACHED_RECORDS = 30_000;
const RECORDS_OF_AN_EMPTY_WEEKEND = 100;

async function readPlan(
  db: Db,
  weekendId: string,
  alter?: (plan: Plan) => Promise<Plan>,
): Promise<PlanReading> {
  const row = await db.selectFrom('weekends').selectAll().where('id', '=', weekendId).executeTakeFirst();
  if (!row) throw notFound('weekend');
  const { deletedAt, ...weekend } = row;
  const { plan: live, stampOf } = await loadPlan(db, weekend);
  const plan = alter ? await alter(live) : live;
  const names = await namesOfTeam(db, weekend.teamId);
  return {
    plan,
    stampOf,
    deleted: deletedAt !== null,
    party: partyOf(plan),
    itemById: new Map(plan.items.map((item) => [item.id, item])),
    statusByItem: await flightStatusByItem(db, plan),
    revisions: await revisionByPerson(db, weekendId),
    partOf: personalPlans(plan),
    nameOf: (userId) => names.get(userId) ?? FORMER_MEMBER,
  };
}

type ReadingCache = LRUCache<string, { stamp: number; reading: Promise<PlanReading> }>;
const caches = new WeakMap<Services, ReadingCache>();

/**
 * A weekend of the viewer's team, deleted or not; the caller decides what the viewer may see of it. It is
 * kept in memory under the team's stamp, which each request reads anew, so a change shows on the very next one.
 */
export async function readingFor(
  services: Services,
  viewer: Pick<Viewer, 'teamId' | 'teamStamp'>,
  weekendId: string,
): Promise<PlanReading> {
  const cache: ReadingCache = caches.get(services) ?? new LRUCache({ maxSize: MAX_CACHED_RECORDS });
  caches.set(services, cache);
  const key = `${services.epoch} ${viewer.teamId} ${weekendId}`;
  const cached = cache.get(key);
  if (cached && cached.stamp >= viewer.teamStamp) return cached.reading;

  // The promise is cached, so that ninety phones answering one hint share one load.
  const loading = inOneReading(services.db, (trx) => readPlan(trx, weekendId)).then((reading) => {
    requireSameTeam(viewer, reading.plan.weekend.teamId);
    return reading;
  });
  const entry = { stamp: viewer.teamStamp, reading: loading };
  cache.set(key, entry, { size: RECORDS_OF_AN_EMPTY_WEEKEND });
  try {
    const reading = await loading;
    const size = RECORDS_OF_AN_EMPTY_WEEKEND + reading.plan.items.length + reading.plan.rooms.length;
    if (cache.peek(key) === entry) cache.set(key, { ...entry }, { size });
    return reading;
  } catch (error) {
    cache.delete(key);
    throw error;
  }
}

/** The weekend as it would be with this coordinator's draft published. */
export async function draftReadingFor(
  { db }: Services,
  viewer: Viewer,
  weekendId: string,
): Promise<PlanReading> {
  return inOneReading(db, (trx) =>
    readPlan(trx, weekendId, (plan) => {
      requireSameTeam(viewer, plan.weekend.teamId);
      return withDraft(trx, viewer, plan);
    }),
  );
}

/** Uncached, for background work and for answering a write from inside its transaction. */
export function freshReading(db: Db, weekendId: string): Promise<PlanReading> {
  return readPlan(db, weekendId);
}
