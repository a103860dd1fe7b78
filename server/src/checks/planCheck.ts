import type { ListedFinding } from '@crew-travel/contract/checks/readiness';
import { neighbourhoodOf } from '@crew-travel/contract/journey/planJourneys';
import { teamWeekend } from '../access/scope';
import type { Viewer } from '../access/viewer';
import { departedFrom, namesOfTeam } from '../people/peopleList';
import { draftReadingFor, readingFor } from '../plan/planReading';
import { inTransaction } from '../platform/database';
import type { Services } from '../platform/services';
import { workerTask } from '../platform/workers/pool';
import { hintOffice } from '../realtime/hints';
import findingsIn from './findings.task';

/** A check this small takes a few milliseconds, and need not queue behind imports. */
const MAX_RECORDS_ON_MAIN_THREAD = 200;

const findingsInWorker = workerTask<typeof findingsIn>('checks/findings');

export async function listFindings(
  services: Services,
  viewer: Viewer,
  weekendId: string,
): Promise<ListedFinding[]> {
  const { db } = services;
  const { from, to } = neighbourhoodOf(await teamWeekend(db, viewer, weekendId));
  const nearby = await db
    .selectFrom('weekends')
    .select('id')
    .where('teamId', '=', viewer.teamId)
    .where('id', '!=', weekendId)
    .where('endDate', '>=', from)
    .where('startDate', '<=', to)
    .execute();
  const neighbours = await Promise.all(nearby.map(({ id }) => readingFor(services, viewer, id)));
  const reading = await draftReadingFor(services, viewer, weekendId);
  const dismissals = await db
    .selectFrom('dismissedFindings')
    .select('findingKey')
    .where('weekendId', '=', weekendId)
    .execute();
  const dismissed = new Set(dismissals.map(({ findingKey }) => findingKey));
  const names = await namesOfTeam(db, viewer.teamId);

  const records = [reading, ...neighbours].reduce(
    (sum, { plan }) => sum + plan.items.length + plan.rooms.length,
    0,
  );
  const check = records > MAX_RECORDS_ON_MAIN_THREAD ? findingsInWorker : findingsIn;
  const dataOf = ({ plan, statusByItem }: typeof reading) => ({ plan, statusByItem });
  return check(
    dataOf(reading),
    neighbours.map(dataOf),
    names,
    dismissed,
    await departedFrom(db, viewer.teamId),
  );
}

export function setDismissed(
  services: Services,
  viewer: Viewer,
  finding: { weekendId: string; findingKey: string },
  dismissed: boolean,
): Promise<void> {
  const { weekendId, findingKey } = finding;
  return inTransaction(services.db, async (trx) => {
    await teamWeekend(trx, viewer, weekendId);
    if (dismissed) {
      await trx
        .insertInto('dismissedFindings')
        .values(finding)
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    } else {
      await trx
        .deleteFrom('dismissedFindings')
        .where('weekendId', '=', weekendId)
        .where('findingKey', '=', findingKey)
        .execute();
    }
    hintOffice(services, trx, viewer.teamId, { topic: 'office', weekendId });
  });
}
