import type { Message, NewMessage } from '@crew-travel/contract/chat/chat';
import { FieldError } from '@crew-travel/contract/common/fieldError';
import { findMentions } from '@crew-travel/contract/chat/mentions';
import { DAY_MS, MINUTE_MS } from '@crew-travel/contract/time/time';
import { requireWeekend, teamWeekend } from '../access/scope';
import { requireWriter, type Viewer } from '../access/viewer';
import { inTransaction, type Db, type Trx } from '../platform/database';
import type { ServerEvents } from '../platform/events';
import { forbidden, Refusal } from '../platform/refusal';
import type { Services } from '../platform/services';
import { announcementFields } from './announcements';
import { messageOnWire, messagesOf, requireMessage } from './messageQueries';
import { queuePushes } from './pushes';
import { readerOf, rosterOf } from './readers';
import { appendEntry, EMPTIED, lockThread, type NewEntry } from './threadLog';

const BURST = { messages: 60, perMs: 30_000 };
const LONGEST_WAIT_MS = 365 * DAY_MS;

async function storedMessage(db: Db, senderId: string, message: NewMessage): Promise<Message | undefined> {
  const row = await messagesOf(db, message.weekendId)
    .where('senderId', '=', senderId)
    .where('clientId', '=', message.clientId)
    .executeTakeFirst();
  return row && messageOnWire(row);
}

/** Counted from the messages themselves, so it holds across processes, costs no write and spares repeats. */
async function enforcePostingRate({ config, clock }: Services, trx: Trx, senderId: string): Promise<void> {
  if (!config.rateLimits) return;
  const oldest = await trx
    .selectFrom('messages')
    .select('sentAt')
    .where('senderId', '=', senderId)
    .where('sentAt', '>', clock.instant(-BURST.perMs))
    .orderBy('sentAt', 'desc')
    .limit(1)
    .offset(BURST.messages - 1)
    .executeTakeFirst();
  if (!oldest) return;
  const retryAfterSeconds = Math.ceil((Date.parse(oldest.sentAt) + BURST.perMs - clock.nowMs()) / 1000);
  throw new Refusal(429, 'tooManyRequests', 'Too many messages at once. Wait a moment.', {
    retryAfterSeconds,
  });
}

/** A reply goes only to those who could read what it answers. */
async function replyFields(trx: Trx, viewer: Viewer, message: NewMessage): Promise<Partial<NewEntry>> {
  if (message.replyToSeq === undefined) return {};
  if (message.announcement) throw new FieldError('replyToSeq', 'An announcement cannot be a reply.');
  const target = await requireMessage(trx, readerOf(viewer), message.weekendId, message.replyToSeq);
  if (target.kind === 'planNotice') throw new FieldError('replyToSeq', 'A plan notice cannot be answered.');
  return { targetSeq: target.seq, audienceSeq: target.audienceSeq, audienceName: target.audienceName };
}

/** The socket and `POST /messages` both end here. It answers only once the message is stored. */
export async function postMessage(services: Services, viewer: Viewer, message: NewMessage): Promise<Message> {
  const { weekendId, clientId, body, waitedMs = 0, announcement } = message;
  const { accountId: senderId, personId } = viewer;
  requireWriter(viewer);
  return inTransaction(services.db, async (trx) => {
    await teamWeekend(trx, viewer, weekendId);
    await lockThread(trx, weekendId);
    // Before the party is checked: someone taken off the weekend since must still learn that it arrived.
    const repeated = await storedMessage(trx, senderId, message);
    if (repeated) return repeated;

    const weekend = await requireWeekend(trx, viewer, weekendId);
    await enforcePostingRate(services, trx, senderId);
    const mentions = body.includes('@') ? findMentions(body, await rosterOf(trx, weekendId, personId)) : [];
    const seq = await appendEntry(services, trx, {
      weekendId,
      kind: 'text',
      senderId,
      forId: personId === senderId ? null : personId,
      clientId,
      body,
      mentions: JSON.stringify(mentions),
      writtenAt: waitedMs >= MINUTE_MS ? services.clock.instant(-Math.min(waitedMs, LONGEST_WAIT_MS)) : null,
      ...(await replyFields(trx, viewer, message)),
      ...(announcement && (await announcementFields(trx, viewer, weekend, announcement))),
    });
    await queuePushes(services, trx, { weekendId, seq });
    return messageOnWire(await messagesOf(trx, weekendId).where('seq', '=', seq).executeTakeFirstOrThrow());
  });
}

/** Empties a message. The deletion takes a number of its own, so that phones that were away catch up with it. */
export function deleteMessage(
  services: Services,
  viewer: Viewer,
  weekendId: string,
  seq: number,
): Promise<void> {
  return inTransaction(services.db, async (trx) => {
    await requireWeekend(trx, viewer, weekendId);
    await lockThread(trx, weekendId);
    const { senderId, deleted, audienceSeq } = await requireMessage(trx, readerOf(viewer), weekendId, seq);
    if (!viewer.isOffice && senderId !== viewer.accountId)
      throw forbidden('Only its sender or the travel office can delete a message.');
    if (deleted) return;
    await trx
      .updateTable('messages')
      .set(EMPTIED)
      .where('weekendId', '=', weekendId)
      .where('seq', '=', seq)
      .execute();
    const deletion = { kind: 'deletion', senderId: viewer.accountId, targetSeq: seq, audienceSeq } as const;
    await appendEntry(services, trx, { weekendId, ...deletion });
  });
}

/** It sends no push of its own: the plan change has sent one to the same people. */
export async function postPlanNotice(
  services: Services,
  trx: Trx,
  { postToChat, after, authorId, changeSetId, revisions }: ServerEvents['planChanged'],
): Promise<void> {
  if (!postToChat || revisions.size === 0) return;
  await appendEntry(services, trx, {
    weekendId: after.weekend.id,
    kind: 'planNotice',
    senderId: authorId,
    changeSetId,
    onlyFor: revisions.keys(),
  });
}
