import type { FlightStatus } from '@crew-travel/contract/flights/flightStatus';
import { personalPlans, type PersonalPlan } from '@crew-travel/contract/trip/personalPlan';
import type { Plan, PlanItem } from '@crew-travel/contract/plan/plan';
import { partyOf, recordCount } from '@crew-travel/contract/plan/planRecords';
import type { Weekend } from '@crew-travel/contract/plan/weekends';
import type { ItineraryItem } from '@crew-travel/contract/trip/trip';
import { anyTeamWeekend } from '../access/scope';
import type { Viewer } from '../access/viewer';
import { flightStatusByItem } from '../flightData/statusStore';
import { namerOfTeam, nameSorter } from '../people/peopleList';
import { inOneReading, type Db } from '../platform/database';
import { storedEpoch, type Services } from '../platform/services';
import { hasDraft, withDraft } from './drafts';
import { neighbourIdsOf } from './neighbours';
import { loadPlan, type LoadedRecords, type StoredPlan } from './planStore';
import { revisionByPerson } from './revisions';
import { planStampOf, stampedCache, type StampedTeam } from './weekendCache';

/** A weekend as it stood at one moment, with all that is needed to answer any of its readers. Never edit it. */
export interface PlanReading extends StoredPlan {
  records: LoadedRecords;
  epoch: string;
  deleted: boolean;
  party: Set<string>;
  itemById: Map<string, PlanItem>;
  statusByItem: Map<string, FlightStatus>;
  revisions: Map<string, number>;
  /** Each item with nobody's ticket and all of its people, filled in as it is first read. */
  sharedItems: Map<string, ItineraryItem>;
  partOf(userId: string): PersonalPlan;
  nameOf(userId: string): string;
  /** Of some of the party. */
  namesInOrder(userIds: string[]): string[];
}

const MAX_CACHED_RECORDS = 30_000;
const RECORDS_OF_AN_EMPTY_WEEKEND = 100;

async function readPlan(
  db: Db,
  team: Pick<Viewer, 'teamId'>,
  weekendId: string,
  earlier?: PlanReading,
  alter?: (plan: Plan) => Promise<Plan>,
): Promise<PlanReading> {
  const { weekend, deleted } = await anyTeamWeekend(db, team, weekendId);
  // A restore takes records back, and this process may not have heard of it yet.
  const epoch = await storedEpoch(db);
  const kept = earlier?.epoch === epoch ? earlier.records : undefined;
  const { plan: live, stampOf, records } = await loadPlan(db, weekend, kept);
  const plan = alter ? await alter(live) : live;
  const party = partyOf(plan);
  const nameOf = await namerOfTeam(db, weekend.teamId);
  return {
    plan,
    stampOf,
    records,
    epoch,
    deleted,
    party,
    itemById: new Map(plan.items.map((item) => [item.id, item])),
    statusByItem: await flightStatusByItem(db, plan),
    revisions: await revisionByPerson(db, weekendId),
    sharedItems: new Map(),
    partOf: personalPlans(plan),
    nameOf,
    namesInOrder: nameSorter(party, nameOf),
  };
}

const cachedReading = stampedCache<PlanReading>(
  MAX_CACHED_RECORDS,
  ({ plan }) => RECORDS_OF_AN_EMPTY_WEEKEND + recordCount(plan),
);

/** A weekend of the viewer's team, deleted or not, kept until it changes. The caller decides who may see what. */
export async function readingFor(
  services: Services,
  team: StampedTeam,
  weekendId: string,
): Promise<PlanReading> {
  const stamp = await planStampOf(services, team, weekendId);
  return cachedReading(services, `${team.teamId} ${weekendId}`, stamp, (outdated) =>
    inOneReading(services.db, (trx) => readPlan(trx, team, weekendId, outdated)),
  );
}

/** The weekend as it would be with this coordinator's draft published. */
export async function draftReadingFor(
  services: Services,
  viewer: Viewer,
  weekendId: string,
): Promise<PlanReading> {
  const { db } = services;
  const live = await readingFor(services, viewer, weekendId);
  if (!(await hasDraft(db, viewer, weekendId))) return live;
  return inOneReading(db, (trx) =>
    readPlan(trx, viewer, weekendId, live, (plan) => withDraft(trx, viewer, plan)),
  );
}

export async function neighbourReadings(
  services: Services,
  team: StampedTeam,
  weekend: Weekend,
): Promise<PlanReading[]> {
  const ids = await neighbourIdsOf(services.db, weekend);
  return Promise.all(ids.map((id) => readingFor(services, team, id)));
}
