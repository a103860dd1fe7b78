import type { FlightStatus } from '@crew-travel/contract/flights/flightStatus';
import { personalPlans, type PersonalPlan } from '@crew-travel/contract/trip/personalPlan';
import type { Plan, PlanItem } from '@crew-travel/contract/plan/plan';
import { partyOf } from '@crew-travel/contract/plan/planRecords';
import { anyTeamWeekend } from '../access/scope';
import type { Viewer } from '../access/viewer';
import { flightStatusByItem } from '../flightData/statusStore';
import { namerOfTeam } from '../people/peopleList';
import { inOneReading, type Db } from '../platform/database';
import type { Services } from '../platform/services';
import { hasDraft, withDraft } from './drafts';
import { loadPlan, type StoredPlan } from './planStore';
import { revisionByPerson } from './revisions';
import { cachedByWeekend, type StampedTeam } from './weekendCache';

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
  team: Pick<Viewer, 'teamId'>,
  weekendId: string,
  alter?: (plan: Plan) => Promise<Plan>,
): Promise<PlanReading> {
  const { weekend, deleted } = await anyTeamWeekend(db, team, weekendId);
  const { plan: live, stampOf } = await loadPlan(db, weekend);
  const plan = alter ? await alter(live) : live;
  return {
    plan,
    stampOf,
    deleted,
    party: partyOf(plan),
    itemById: new Map(plan.items.map((item) => [item.id, item])),
    statusByItem: await flightStatusByItem(db, plan),
    revisions: await revisionByPerson(db, weekendId),
    partOf: personalPlans(plan),
    nameOf: await namerOfTeam(db, weekend.teamId),
  };
}

/** A weekend of the viewer's team, deleted or not; the caller decides what the viewer may see of it. */
export function loadReading({ db }: Services, team: StampedTeam, weekendId: string): Promise<PlanReading> {
  return inOneReading(db, (trx) => readPlan(trx, team, weekendId));
}

/** The same, kept until the weekend changes. */
export const readingFor = cachedByWeekend(loadReading, {
  maxSize: MAX_CACHED_RECORDS,
  sizeOf: ({ plan }) => RECORDS_OF_AN_EMPTY_WEEKEND + plan.items.length + plan.rooms.length,
});

/** The weekend as it would be with this coordinator's draft published. */
export async function draftReadingFor(
  services: Services,
  viewer: Viewer,
  weekendId: string,
): Promise<PlanReading> {
  const { db } = services;
  if (!(await hasDraft(db, viewer, weekendId))) return readingFor(services, viewer, weekendId);
  return inOneReading(db, (trx) => readPlan(trx, viewer, weekendId, (plan) => withDraft(trx, viewer, plan)));
}
