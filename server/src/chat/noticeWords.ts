import { changeInWords } from '@crew-travel/contract/trip/changeWords';
import { FORMER_MEMBER } from '@crew-travel/contract/common/protocol';
import { counted, countedPeople } from '@crew-travel/contract/text/counts';
import { namesOfTeam } from '../people/peopleList';
import { withChanges } from '../plan/storedChanges';
import type { Db } from '../platform/database';
import type { ThreadReader } from './readers';
import type { MessageRow } from './tables';

const MAX_LINES = 12;

type Words = (row: MessageRow, reader: ThreadReader) => string;

/** Gives each row's body. A plan notice's is the reader's own changes, and for the office what was published. */
export async function noticeWords(db: Db, rows: MessageRow[], onlyPersonId?: string): Promise<Words> {
  const changeSetIds = rows.flatMap(({ changeSetId }) => changeSetId ?? []);
  const weekendId = rows[0]?.weekendId;
  if (!weekendId || changeSetIds.length === 0) return ({ body }) => body;

  const weekend = db.selectFrom('weekends').select('teamId').where('id', '=', weekendId);
  const names = await namesOfTeam(db, (await weekend.executeTakeFirstOrThrow()).teamId);
  const revisions = await db
    .selectFrom('revisions')
    .select(['changeSetId', 'userId', 'changes'])
    .where('weekendId', '=', weekendId)
    .where('changeSetId', 'in', changeSetIds)
    .$if(onlyPersonId !== undefined, (query) => query.where('userId', '=', onlyPersonId ?? ''))
    .execute();
  const changeSets = await db
    .selectFrom('changeSets')
    .select(['id', 'summary', 'affectedCount'])
    .where('weekendId', '=', weekendId)
    .where('id', 'in', changeSetIds)
    .execute();
  const told = await withChanges(db, weekendId, revisions);
  const changesOf = new Map(told.map((row) => [`${row.changeSetId} ${row.userId}`, row.changes]));

  return ({ body, changeSetId }, { personId, isOffice }) => {
    if (changeSetId === null) return body;
    const changes = changesOf.get(`${changeSetId} ${personId}`) ?? [];
    const lines = changes
      .slice(0, MAX_LINES)
      .map((change) => changeInWords(change, (userId) => names.get(userId) ?? FORMER_MEMBER));
    if (changes.length > MAX_LINES)
      lines.push(`${counted(changes.length - MAX_LINES, 'more change')} in your itinerary`);
    const published = isOffice && changeSets.find(({ id }) => id === changeSetId);
    if (published) lines.unshift(`${published.summary} (${countedPeople(published.affectedCount)})`);
    return lines.map((line) => line.replace(/\s+/g, ' ')).join('\n');
  };
}
