import { FieldError } from '@crew-travel/contract/common/fieldError';
import type { HistoryEntry, LiveChange, Publication } from '@crew-travel/contract/plan/planChanges';
import { reverseOperations } from '@crew-travel/contract/plan/planOperations';
import type { Viewer } from '../access/viewer';
import type { Trx } from '../platform/database';
import { notFound, Refusal } from '../platform/refusal';
import type { Services } from '../platform/services';
import { changePlan } from './changePlan';
import { findChangeSet, markUndone, recordUndo } from './history';

// A change to two weekends is a change set in each, applied together and undone together. Their ids pair them.

const SECOND_HALF = '--along';
const MAX_PAIRED_ID = 50;

const otherHalfOf = (id: string): string =>
  id.endsWith(SECOND_HALF) ? id.slice(0, -SECOND_HALF.length) : id + SECOND_HALF;

function idForOtherHalf(id: string): string {
  if (id.length <= MAX_PAIRED_ID) return otherHalfOf(id);
  throw new FieldError('id', `A change to two weekends needs an id of at most ${MAX_PAIRED_ID} characters.`);
}

export async function applyChange(
  services: Services,
  trx: Trx,
  author: Viewer,
  weekendId: string,
  { id, postToChat, summary, operations, alongWith }: LiveChange,
): Promise<HistoryEntry> {
  const { entry } = await changePlan(services, trx, { author, weekendId, id, postToChat }, () => ({
    summary,
    operations,
  }));
  if (alongWith) {
    const half = { author, weekendId: alongWith.weekendId, id: idForOtherHalf(id), postToChat };
    await changePlan(services, trx, half, () => ({ summary, operations: alongWith.operations }));
  }
  return entry;
}

export async function undoChange(
  services: Services,
  trx: Trx,
  author: Viewer,
  asked: { weekendId: string; changeId: string },
  publication: Publication,
): Promise<HistoryEntry> {
  async function undo(weekendId: string, changeId: string, id: string): Promise<{ entry: HistoryEntry }> {
    let isFresh = false;
    const asChange = { author, weekendId, ...publication, id, skipLeavers: true };
    const done = await changePlan(services, trx, asChange, async () => {
      const change = await findChangeSet(trx, weekendId, changeId);
      if (!change) throw notFound('change');
      if (change.undone) throw new Refusal(409, 'alreadyUndone', 'This change has already been undone.');
      isFresh = true;
      const first = await markUndone(trx, weekendId, changeId);
      const summary = `${first.undone ? 'Undid' : 'Redid'}: ${first.summary}`;
      const operations = reverseOperations(change.operations);
      return { summary, operations, carriesDocuments: change.operationCount === 0 };
    });
    if (isFresh) await recordUndo(trx, weekendId, { id, undoes: changeId });
    return done;
  }

  const { entry } = await undo(asked.weekendId, asked.changeId, publication.id);
  const half = await trx
    .selectFrom('weekends')
    .innerJoin('changeSets', 'changeSets.weekendId', 'weekends.id')
    .select(['changeSets.weekendId', 'changeSets.id'])
    .where('weekends.teamId', '=', author.teamId)
    .where('weekends.deletedAt', 'is', null)
    .where('changeSets.id', '=', otherHalfOf(asked.changeId))
    .executeTakeFirst();
  if (half) await undo(half.weekendId, half.id, idForOtherHalf(publication.id));
  return entry;
}
