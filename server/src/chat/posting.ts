import type { Message, NewMessage } from '@crew-travel/contract/chat/chat';
import { FieldError } from '@crew-travel/contract/common/fieldError';
import { findMentions } from '@crew-travel/contract/chat/mentions';
import { DAY_MS, MINUTE_MS } from '@crew-travel/contract/time/time';
import { randomUUID } from 'node:crypto';
import { requireWeekend, teamWeekend } from '../access/scope';
import { requireWriter, type Viewer } from '../access/viewer';
import { compiledOnce } from '../platform/compiledOnce';
import { inSmallTransaction, inTransaction, type Trx } from '../platform/database';
import type { ServerEvents } from '../platform/events';
import { enforceRateLimit } from '../platform/rateLimits';
import { forbidden, Refusal } from '../platform/refusal';
import type { Services } from '../platform/services';
import { hintOffice } from '../realtime/hints';
import { addressFields } from './addressing';
import { announcementFields } from './announcements';
import { messageOnWire, messagesBetween, messagesOf, requireMessage } from './messageQueries';
import { attachPhoto } from './photos';
import { queuePushes } from './pushes';
import { readerOf, rosterOf } from './readers';
import { appendEntry, emptyMessages, lockThread } from './threadLog';

/** Room for all that was written on a long flight. */
const BURST = { messages: 120, perMs: MINUTE_MS };
const BACKLOGS_A_MINUTE = 60;
const TOO_MANY = 'Too many messages at once. Wait a moment.';
const LONGEST_WAIT_MS = 365 * DAY_MS;

const readRepeated = compiledOnce(
  (db, { weekendId, senderId, clientId }: Record<'weekendId' | 'senderId' | 'clientId', string>) =>
    messagesOf(db, weekendId).where('senderId', '=', senderId).where('clientId', '=', clientId),
);

const readOldestOfBurst = compiledOnce(
  (db, { senderId, after, until }: Record<'senderId' | 'after' | 'until', string>) =>
    db
      .selectFrom('messages')
      .select('sentAt')
      .where('senderId', '=', senderId)
      .where('sentAt', '>', after)
      .where('sentAt', '<=', until)
      .orderBy('sentAt', 'desc')
      .limit(1)
      .offset(BURST.messages - 1),
);

/** Counted from the messages themselves, so it holds across processes, costs no write and spares repeats. */
async function enforcePostingRate({ config, clock }: Services, trx: Trx, senderId: string): Promise<void> {
  if (!config.rateLimits) return;
  const [after, until] = [clock.instant(-BURST.perMs), clock.latestStored()];
  const [oldest] = await readOldestOfBurst(trx, { senderId, after, until });
  if (!oldest) return;
  const retryAfterSeconds = Math.ceil((Date.parse(oldest.sentAt) + BURST.perMs - clock.nowMs()) / 1000);
  throw new Refusal(429, 'tooManyRequests', TOO_MANY, { retryAfterSeconds });
}

function requireCoherent({ announcement, replyToSeq, toOffice, about }: NewMessage): void {
  if (announcement && replyToSeq !== undefined)
    throw new FieldError('replyToSeq', 'An announcement cannot be a reply.');
  if (announcement && toOffice)
    throw new FieldError('toOffice', 'An announcement cannot go to the office alone.');
  if (about && !toOffice)
    throw new FieldError('about', 'Only a message to the office can quote an item or a room.');
}

async function storeMessage(
  services: Services,
  trx: Trx,
  viewer: Viewer,
  message: NewMessage,
): Promise<Message> {
  const { weekendId, clientId, body, waitedMs = 0, announcement, about, photoUrl = null } = message;
  const { accountId: senderId, personId } = viewer;
  await teamWeekend(trx, viewer, weekendId);
  await lockThread(trx, weekendId);
  // Before the party is checked: someone taken off the weekend since must still learn that it arrived.
  const [repeated] = await readRepeated(trx, { weekendId, senderId, clientId });
  if (repeated) return messageOnWire(repeated);

  const weekend = await requireWeekend(trx, viewer, weekendId);
  await enforcePostingRate(services, trx, senderId);
  const address = await (announcement
    ? announcementFields(trx, viewer, weekend, announcement)
    : addressFields(trx, viewer, weekendId, message));
  const mentions = body.includes('@')
    ? findMentions(body, await rosterOf(trx, weekendId, personId, address.onlyFor))
    : [];
  const id = randomUUID();
  // Before the message is stored, or it would itself make the sender a reader of the file.
  if (photoUrl) await attachPhoto(trx, viewer, id, photoUrl);
  const seq = await appendEntry(services, trx, {
    id,
    weekendId,
    kind: 'text',
    senderId,
    forId: personId === senderId ? null : personId,
    clientId,
    body,
    mentions: JSON.stringify(mentions),
    writtenAt: waitedMs >= MINUTE_MS ? services.clock.instant(-Math.min(waitedMs, LONGEST_WAIT_MS)) : null,
    about: about || null,
    photoUrl,
    ...address,
  });
  const stored = (await messagesBetween(trx, { weekendId, from: seq, to: seq }))[0]!;
  if (stored.officePart) hintOffice(services, trx, viewer.teamId, { topic: 'attention' });
  await queuePushes(services, trx, stored);
  return messageOnWire(stored);
}

/** Every way to send ends here. It stores all or none, in order, and answers only once they are stored. */
function postMessages(services: Services, viewer: Viewer, messages: NewMessage[]): Promise<Message[]> {
  requireWriter(viewer);
  messages.forEach(requireCoherent);
  // The plan says who is on an item or in a hotel, so such an announcement waits for a change that is under way.
  const transact = messages.some(({ announcement }) => announcement?.to) ? inTransaction : inSmallTransaction;
  return transact(services.db, async (trx) => {
    const stored: Message[] = [];
    for (const message of messages) stored.push(await storeMessage(services, trx, viewer, message));
    return stored;
  });
}

export async function postMessage(services: Services, viewer: Viewer, message: NewMessage): Promise<Message> {
  const [stored] = await postMessages(services, viewer, [message]);
  return stored!;
}

export async function postBacklog(
  services: Services,
  viewer: Viewer,
  messages: NewMessage[],
): Promise<Message[]> {
  // Repeats do not count as messages, so the requests need a limit of their own.
  await enforceRateLimit(services, {
    name: `backlogs ${viewer.accountId}`,
    times: BACKLOGS_A_MINUTE,
    perMs: MINUTE_MS,
    message: TOO_MANY,
  });
  return postMessages(services, viewer, messages);
}

/** Empties a message. The deletion takes a number of its own, so that phones that were away catch up with it. */
export function deleteMessage(
  services: Services,
  viewer: Viewer,
  weekendId: string,
  seq: number,
): Promise<void> {
  return inSmallTransaction(services.db, async (trx) => {
    await requireWeekend(trx, viewer, weekendId);
    await lockThread(trx, weekendId);
    const { senderId, deleted, audienceSeq, officePart } = await requireMessage(
      trx,
      readerOf(viewer),
      weekendId,
      seq,
    );
    if (!viewer.isOffice && senderId !== viewer.accountId)
      throw forbidden('Only its sender or the travel office can delete a message.');
    if (deleted) return;
    await emptyMessages(services, trx, weekendId, (row) => row('seq', '=', seq));
    if (officePart) hintOffice(services, trx, viewer.teamId, { topic: 'attention' });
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
