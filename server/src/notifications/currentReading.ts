import { readingFor, type PlanReading } from '../plan/planReading';
import type { Services } from '../platform/services';

/** A weekend as it stands, for work that has no request. Ninety pushes share one load of it. */
export async function currentReading(services: Services, weekendId: string): Promise<PlanReading> {
  const team = await services.db
    .selectFrom('weekends')
    .innerJoin('teams', 'teams.id', 'teamId')
    .select(['teamId', 'stamp as teamStamp'])
    .where('weekends.id', '=', weekendId)
    .executeTakeFirstOrThrow();
  return readingFor(services, team, weekendId);
}
