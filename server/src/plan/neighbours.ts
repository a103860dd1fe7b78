import { neighbourhoodOf } from '@crew-travel/contract/journey/planJourneys';
import type { Weekend } from '@crew-travel/contract/plan/weekends';
import type { Db } from '../platform/database';
import type { Services } from '../platform/services';
import { readingFor, type PlanReading } from './planReading';
import type { StampedTeam } from './weekendCache';

/** This weekend, and those through which a journey to or from it may lead. */
export function weekendsAround(db: Db, weekend: Weekend): Promise<{ id: string; planStamp: number }[]> {
  const { from, to } = neighbourhoodOf(weekend);
  return db
    .selectFrom('weekends')
    .select(['id', 'planStamp'])
    .where('teamId', '=', weekend.teamId)
    .where('deletedAt', 'is', null)
    .where('endDate', '>=', from)
    .where('startDate', '<=', to)
    .orderBy('id')
    .execute();
}

export async function neighbourIdsOf(db: Db, weekend: Weekend): Promise<string[]> {
  return (await weekendsAround(db, weekend)).flatMap(({ id }) => (id === weekend.id ? [] : id));
}

export async function neighbourReadings(
  services: Services,
  team: StampedTeam,
  weekend: Weekend,
): Promise<PlanReading[]> {
  const ids = await neighbourIdsOf(services.db, weekend);
  return Promise.all(ids.map((id) => readingFor(services, team, id)));
}
