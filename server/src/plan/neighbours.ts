import { neighbourhoodOf } from '@crew-travel/contract/journey/planJourneys';
import type { Weekend } from '@crew-travel/contract/plan/weekends';
import type { Services } from '../platform/services';
import { readingFor, type PlanReading } from './planReading';
import type { StampedTeam } from './weekendCache';

/** The weekends through which a journey to or from this one may lead. */
export async function neighbourReadings(
  services: Services,
  team: StampedTeam,
  weekend: Weekend,
): Promise<PlanReading[]> {
  const { from, to } = neighbourhoodOf(weekend);
  const nearby = await services.db
    .selectFrom('weekends')
    .select('id')
    .where('teamId', '=', team.teamId)
    .where('id', '!=', weekend.id)
    .where('endDate', '>=', from)
    .where('startDate', '<=', to)
    .execute();
  return Promise.all(nearby.map(({ id }) => readingFor(services, team, id)));
}
