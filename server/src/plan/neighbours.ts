import { neighbourhoodOf } from '@crew-travel/contract/journey/planJourneys';
import type { Weekend } from '@crew-travel/contract/plan/weekends';
import type { Db } from '../platform/database';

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
