import { listHistory } from '../plan/history';
import { neighbourReadings, readingFor, type PlanReading } from '../plan/planReading';
import type { Services } from '../platform/services';
import type { Edition } from './edition';

export interface Basis {
  edition: Edition;
  /** The weekend, and then its neighbours. */
  readings: [PlanReading, ...PlanReading[]];
}

/** Handouts are made from the published plan: a draft never leaves the office. The caller decides who may see what. */
export async function basisOf(services: Services, teamId: string, weekendId: string): Promise<Basis> {
  const { db, clock } = services;
  // The version is read first, so that a page never claims to be newer than it is.
  const [latest] = await listHistory(db, weekendId, { limit: 1 });
  const { teamName, ...team } = await db
    .selectFrom('teams')
    .select(['id as teamId', 'stamp as teamStamp', 'name as teamName'])
    .where('id', '=', teamId)
    .executeTakeFirstOrThrow();
  const own = await readingFor(services, team, weekendId);
  const { weekend } = own.plan;
  return {
    edition: { teamName, weekend, version: latest?.number ?? 0, madeAt: clock.instant() },
    readings: [own, ...(await neighbourReadings(services, team, weekend))],
  };
}
