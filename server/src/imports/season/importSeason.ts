import { isDeepStrictEqual } from 'node:util';
import type { ImportPreview } from '@crew-travel/contract/imports/sheets';
import type { Viewer } from '../../access/viewer';
import { inTransaction, type Db } from '../../platform/database';
import type { Services } from '../../platform/services';
import { lockTeam } from '../../platform/teamLock';
import { workerTask } from '../../platform/workers/pool';
import { createWeekend, editWeekend } from '../../weekends/weekendStore';
import { habitsOf, keepHabits } from '../importer/habits';
import { untilWritten, type SheetUpload } from '../importer/planImport';
import { requireReady } from '../importer/preview';
import type { default as readSeasonTask, KnownWeekend } from './readSeason.task';

const readSeason = workerTask<typeof readSeasonTask>('imports/season/readSeason');

async function knownWeekends(db: Db, teamId: string): Promise<KnownWeekend[]> {
  const weekends = await db
    .selectFrom('weekends')
    .selectAll()
    .select(({ or, exists, selectFrom }) =>
      or([
        exists(
          selectFrom('planRecords')
            .select('kind')
            .whereRef('weekendId', '=', 'weekends.id')
            .where('fields', 'is not', null),
        ),
        exists(selectFrom('draftSteps').select('position').whereRef('weekendId', '=', 'weekends.id')),
      ]).as('hasPlan'),
    )
    .where('teamId', '=', teamId)
    .where('deletedAt', 'is', null)
    .orderBy('startDate')
    .orderBy('id')
    .execute();
  return weekends.map(({ planStamp: _planStamp, hasPlan, ...weekend }) => ({
    ...weekend,
    hasPlan: Boolean(hasPlan),
  }));
}

/** Adds and updates weekends. It removes none. */
export function importSeason(
  services: Services,
  author: Viewer,
  upload: SheetUpload,
): Promise<ImportPreview> {
  const { db, clock } = services;
  const { teamId } = author;
  return untilWritten(async () => {
    const known = await knownWeekends(db, teamId);
    const today = clock.instant().slice(0, 10);
    const { preview, entries, newHabits } = await readSeason(
      upload,
      known,
      await habitsOf(db, teamId),
      today,
    );
    if (!upload.apply) return preview;
    requireReady(preview, upload.choices);

    return inTransaction(db, async (trx) => {
      await lockTeam(trx, teamId);
      if (!isDeepStrictEqual(known, await knownWeekends(trx, teamId))) return null;
      for (const { id, fields, shown } of entries) {
        if (shown.outcome === 'new') await createWeekend(services, trx, teamId, fields, id);
        if (shown.outcome === 'changed') await editWeekend(services, trx, author, id, fields);
      }
      await keepHabits(trx, teamId, newHabits);
      return { ...preview, applied: true };
    });
  });
}
