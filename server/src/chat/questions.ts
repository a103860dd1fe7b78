import { requireWeekend } from '../access/scope';
import type { Viewer } from '../access/viewer';
import { inSmallTransaction, type Db } from '../platform/database';
import { notFound } from '../platform/refusal';
import type { Services } from '../platform/services';
import { hintOffice } from '../realtime/hints';
import { namedMessages, questionState, requireMessage, type NamedRow } from './messageQueries';
import { readerOf } from './readers';
import { appendEntry, lockThread } from './threadLog';

/** Of each conversation that waits for the office, the message that has waited longest. */
export async function openQuestions(db: Db, teamId: string): Promise<NamedRow[]> {
  const newestFirst = await namedMessages(db)
    .where('officePart', '=', 'question')
    .where('weekendId', 'in', db.selectFrom('weekends').select('id').where('teamId', '=', teamId))
    .where('deleted', '=', 0)
    .where(questionState, '=', 'open')
    .orderBy('seq', 'desc')
    .execute();
  return [...new Map(newestFirst.map((row) => [`${row.weekendId} ${row.conversationSeq}`, row])).values()];
}

/** Closes a question with no reply. It takes a number, so that the sender's phone catches up with it. */
export function markDone(services: Services, viewer: Viewer, weekendId: string, seq: number): Promise<void> {
  return inSmallTransaction(services.db, async (trx) => {
    await requireWeekend(trx, viewer, weekendId);
    await lockThread(trx, weekendId);
    const { question, audienceSeq, conversationSeq } = await requireMessage(
      trx,
      readerOf(viewer),
      weekendId,
      seq,
    );
    if (!question) throw notFound('question');
    if (question !== 'open') return;
    const done = { kind: 'done', officePart: 'answer', senderId: viewer.accountId } as const;
    await appendEntry(services, trx, { ...done, weekendId, audienceSeq, conversationSeq });
    hintOffice(services, trx, viewer.teamId, { topic: 'attention' });
  });
}
