import { DELETION_AFTER_DAYS } from '@crew-travel/contract/people/deletion';
import { DAY_MS } from '@crew-travel/contract/time/time';
import { blankInChanges } from '../plan/storedChanges';
import { afterCommit, inTransaction, type Trx } from '../platform/database';
import type { Services } from '../platform/services';
import { stampPlans } from '../platform/teamLock';
import { emptyWriteAheadLog } from '../platform/writeAheadLog';

const OFFICE_TABLES = [
  'draftSteps',
  'changeSets',
  'sheetImports',
  'sentRoomingLists',
  'dismissedFindings',
  'storedChecks',
] as const;
const CANCELLATION_TABLES = [
  'revisions',
  'sharedEntries',
  'shownRevisions',
  'toldFlights',
  'planReceipts',
  'planNews',
  'planBursts',
  'planChases',
  'personalLinks',
] as const;
const TRAVEL_AFTER_END_MS = 7 * DAY_MS;

/** Leaves of a deleted weekend only what tells its people that their plans are cancelled. */
export async function clearDeletedWeekend(services: Services, trx: Trx, weekendId: string): Promise<void> {
  for (const table of OFFICE_TABLES) await trx.deleteFrom(table).where('weekendId', '=', weekendId).execute();
  await trx.deleteFrom('firstAnswers').where('action', '=', `add document ${weekendId}`).execute();
  await blankInChanges(trx, weekendId, ['seat', 'bookingRef', 'note']);
  afterCommit(trx, () => emptyWriteAheadLog(services));
}

/** The cancellations go too, but never while someone who has not read them could still set out. */
export async function forgetOldCancellations(services: Services): Promise<void> {
  const { db, clock } = services;
  const old = await db
    .selectFrom('weekends')
    .select(['id', 'teamId'])
    .where('deletedAt', '<=', clock.instant(-DELETION_AFTER_DAYS * DAY_MS))
    .where('endDate', '<', clock.instant(-TRAVEL_AFTER_END_MS).slice(0, 10))
    .where(({ exists, selectFrom }) =>
      exists(selectFrom('revisions').select('revision').whereRef('weekendId', '=', 'weekends.id')),
    )
    .execute();
  for (const { id, teamId } of old) {
    await inTransaction(db, async (trx) => {
      await stampPlans(trx, teamId, id);
      for (const table of CANCELLATION_TABLES)
        await trx.deleteFrom(table).where('weekendId', '=', id).execute();
      await trx.updateTable('travellers').set({ revision: 0 }).where('weekendId', '=', id).execute();
      await clearDeletedWeekend(services, trx, id);
    });
  }
}
