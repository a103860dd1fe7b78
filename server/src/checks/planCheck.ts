import { createHash } from 'node:crypto';
import { itemFindings } from '@crew-travel/contract/checks/itemFindings';
import { compareText } from '@crew-travel/contract/plan/planRecords';
import type { ListedFinding } from '@crew-travel/contract/checks/readiness';
import { roomFindings } from '@crew-travel/contract/checks/roomFindings';
import { addDays } from '@crew-travel/contract/time/time';
import { teamWeekend } from '../access/scope';
import type { Viewer } from '../access/viewer';
import { draftReadingFor, readingFor } from '../plan/planReading';
import { inTransaction } from '../platform/database';
import type { Services } from '../platform/services';
import { giveWay } from '../platform/turns';
import { hintOffice } from '../realtime/hints';

/** Weekends this close are checked together: people go from one to the next without going home. */
const NEIGHBOUR_DAYS = 14;

export async function listFindings(
  services: Services,
  viewer: Viewer,
  weekendId: string,
): Promise<ListedFinding[]> {
  const { db } = services;
  const { startDate, endDate } = await teamWeekend(db, viewer, weekendId);
  const nearby = await db
    .selectFrom('weekends')
    .select('id')
    .where('teamId', '=', viewer.teamId)
    .where('id', '!=', weekendId)
    .where('endDate', '>=', addDays(startDate, -NEIGHBOUR_DAYS))
    .where('startDate', '<=', addDays(endDate, NEIGHBOUR_DAYS))
    .execute();
  const neighbours = await Promise.all(nearby.map(({ id }) => readingFor(services, viewer, id)));
  const reading = await draftReadingFor(services, viewer, weekendId);
  const dismissals = await db
    .selectFrom('dismissedFindings')
    .select('findingKey')
    .where('weekendId', '=', weekendId)
    .execute();
  const dismissed = new Set(dismissals.map(({ findingKey }) => findingKey));

  const ofItems = itemFindings(reading, neighbours, reading.nameOf);
  await giveWay();
  const ofRooms = roomFindings(reading.plan, reading.nameOf);
  await giveWay();
  return [...ofItems, ...ofRooms]
    .sort((a, b) => compareText(a.at, b.at) || compareText(a.message, b.message))
    .map(({ key, at: _at, ...finding }) => {
      const id = createHash('sha256').update(key).digest('hex').slice(0, 32);
      return { ...finding, id, dismissed: dismissed.has(id) };
    });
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
