import type { Db } from '../../platform/database';
import type { JsonText } from '../../platform/tables';

/** The operations of each change after an export's version, oldest first. The worker thread parses them. */
export async function changesSince(db: Db, weekendId: string, version: number): Promise<JsonText[]> {
  const later = await db
    .selectFrom('changeSets')
    .select('operations')
    .where('weekendId', '=', weekendId)
    .where('number', '>', version)
    .orderBy('number')
    .execute();
  return later.map(({ operations }) => operations);
}
