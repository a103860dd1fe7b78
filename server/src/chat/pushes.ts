import type { Mention } from '@crew-travel/contract/chat/chat';
import { excerptOf, gistOf, senderLabel } from '@crew-travel/contract/chat/chatRules';
import { isMentioned } from '@crew-travel/contract/chat/mentions';
import { instantInWords, MINUTE_MS } from '@crew-travel/contract/time/time';
import type { Reminded } from '@crew-travel/contract/notifications/reach';
import type { Reader } from '../access/scope';
import type { Viewer } from '../access/viewer';
import { definePush, notify, type Push } from '../notifications/notify';
import { reachOf, remindedOf } from '../notifications/reach';
import { readingFor } from '../plan/planReading';
import type { StampedTeam } from '../plan/weekendCache';
import { enforceRateLimit } from '../platform/rateLimits';
import { inTransaction, type Db, type Trx } from '../platform/database';
import { notFound } from '../platform/refusal';
import type { Services } from '../platform/services';
import { hintPeople } from '../realtime/hints';
import { receiptsOf, requireAnnouncement } from './announcements';
import { messagesOf, readableBy, type NamedRow } from './messageQueries';
import { audienceOf, mayRead, threadMembers, threadReaders, type ThreadReader } from './readers';
import { readSeqOf } from './readState';
import { waitForWriters } from './threadLog';

const FAN_OUT_JOB = 'chatPushes';
const LINES_IN_A_BATCH = 4;
const CHATTER_WAITS_MS = 250;

interface Posted {
  weekendId: string;
  seq: number;
}

interface FanOut extends Posted {
  /** The job also stands for all the ordinary chat that follows while it waits, which has the same readers. */
  isChatter?: boolean;
}

type Reason = 'chat' | 'mention' | 'announcement' | 'reminder' | 'question' | 'answer';

/** The sockets that have a thread on screen. */
export function watchingRoom(weekendId: string): string {
  return `watching:${weekendId}`;
}

function standingMessage(db: Db, { weekendId, seq }: Posted): Promise<NamedRow | undefined> {
  return messagesOf(db, weekendId).where('seq', '=', seq).where('deleted', '=', 0).executeTakeFirst();
}

const CHATTER = { kind: 'text', mentions: '[]', audienceSeq: null } as const;

/** The first ordinary message that stands, from a number on. */
function standingChatter(db: Db, { weekendId, seq }: Posted, notFrom = ''): Promise<NamedRow | undefined> {
  return messagesOf(db, weekendId)
    .where('seq', '>=', seq)
    .where((row) => row.and({ ...CHATTER, deleted: 0 }))
    .where('senderId', '!=', notFrom)
    .orderBy('seq')
    .limit(1)
    .executeTakeFirst();
}

function standingWeekend(db: Db, weekendId: string): Promise<(StampedTeam & { name: string }) | undefined> {
  return db
    .selectFrom('weekends')
    .innerJoin('teams', 'teams.id', 'teamId')
    .select(['weekends.name', 'teamId', 'stamp as teamStamp'])
    .where('weekends.id', '=', weekendId)
    .where('deletedAt', 'is', null)
    .executeTakeFirst();
}

/** Ordinary chat shares one notification: the latest that is unread, newest first. */
const chatterPush = definePush<string>('chatter', async ({ db }, weekendId, { accountId }) => {
  const weekend = await standingWeekend(db, weekendId);
  const mute = db
    .selectFrom('threadMutes')
    .selectAll()
    .where((row) => row.and({ weekendId, readerId: accountId }));
  if (!weekend || (await mute.executeTakeFirst())) return undefined;
  let latest: { reader: ThreadReader; unread: NamedRow[] } | undefined;
  for (const reader of await threadReaders(db, weekendId, accountId)) {
    const unread = await messagesOf(db, weekendId)
      .where('seq', '>', await readSeqOf(db, reader, weekendId))
      .where('kind', 'in', ['text', 'announcement'])
      .where('deleted', '=', 0)
      .where('senderId', '!=', accountId)
      .where(readableBy(reader))
      .orderBy('seq', 'desc')
      .limit(LINES_IN_A_BATCH)
      .execute();
    if ((unread[0]?.seq ?? 0) > (latest?.unread[0]?.seq ?? 0)) latest = { reader, unread };
  }
  if (!latest) return undefined;
  const lines = latest.unread.map(
    (one, age) => `${senderLabel(one)}: ${age === 0 ? gistOf(one) : excerptOf(gistOf(one))}`,
  );
  return {
    title: weekend.name,
    body: lines.join('\n'),
    target: { opens: 'chat', weekendId, personId: latest.reader.personId },
    collapseKey: weekendId,
  };
});

/** One message that asks for attention, which nothing replaces. */
const chatPush = definePush<Posted & { reason: Reason }>('chat', async (services, subject, { accountId }) => {
  const { db } = services;
  const { weekendId, seq, reason } = subject;
  const message = await standingMessage(db, subject);
  const weekend = await standingWeekend(db, weekendId);
  if (!message || !weekend) return undefined;
  const audience = await audienceOf(db, message);
  const reader = (await threadReaders(db, weekendId, accountId)).find((view) => mayRead(view, audience));
  if (!reader || (reason !== 'reminder' && (await readSeqOf(db, reader, weekendId)) >= seq)) return undefined;

  const item =
    message.itemId && (await readingFor(services, weekend, weekendId)).itemById.get(message.itemId);
  const card =
    item && item.assigneeIds.includes(reader.personId)
      ? `${item.title}, ${instantInWords(item.start.at, item.start.zone)}\n`
      : '';
  const titles: Record<Reason, string> = {
    chat: weekend.name,
    mention: `Mentioned in ${weekend.name}`,
    announcement: `Announcement · ${weekend.name}`,
    reminder: `Please confirm · ${weekend.name}`,
    question: `Question for the office · ${weekend.name}`,
    answer: `The office answered · ${weekend.name}`,
  };
  return {
    title: titles[reason],
    body: `${card}${senderLabel(message)}: ${gistOf(message)}${message.about ? `\nAbout ${message.about}` : ''}`,
    target: { opens: 'chat', weekendId, personId: reader.personId },
    collapseKey: `${weekendId} ${seq}`,
    timeSensitive: reason === 'announcement' || reason === 'reminder',
  } satisfies Push;
});

/** For someone who asked and was then taken off the weekend: the answer's words, and no way into the thread. */
const answerPush = definePush<Posted>('answer', async ({ db }, posted) => {
  const message = await standingMessage(db, posted);
  const weekend = await standingWeekend(db, posted.weekendId);
  if (!message || !weekend) return undefined;
  return {
    title: `The office answered · ${weekend.name}`,
    body: `${senderLabel(message)}: ${gistOf(message)}`,
    target: { opens: 'chat' },
  };
});

async function accountsWatching({ io }: Services, weekendId: string): Promise<Set<string>> {
  const room = watchingRoom(weekendId);
  // When another process does not answer, a push too many is better than one too few.
  const sockets = await io
    .in(room)
    .fetchSockets()
    .catch(() => io.local.in(room).fetchSockets());
  return new Set(sockets.map(({ data }) => (data as Viewer).accountId));
}

async function mentionedIn(db: Db, message: NamedRow): Promise<Set<string>> {
  const mentions = JSON.parse(message.mentions) as Mention[];
  const members = mentions.length > 0 ? await threadMembers(db, message.weekendId) : [];
  return new Set(members.filter(({ id, groups }) => isMentioned(mentions, id, groups)).map(({ id }) => id));
}

/** One push for each account, however many of its drivers are in the party. */
async function fanOut(services: Services, { isChatter, ...posted }: FanOut): Promise<void> {
  const { db } = services;
  const { weekendId } = posted;
  // A message that found this job waiting, and so added none, may not be committed yet.
  if (isChatter) await waitForWriters(db, weekendId);
  const message = await (isChatter ? standingChatter : standingMessage)(db, posted);
  if (!message) return;
  const othersWrote = isChatter && (await standingChatter(db, posted, message.senderId));
  const soleSenderId = othersWrote ? undefined : message.senderId;
  const audience = await audienceOf(db, message);
  const mentioned = await mentionedIn(db, message);
  const watching = await accountsWatching(services, weekendId);
  const mutes = await db
    .selectFrom('threadMutes')
    .select('readerId')
    .where('weekendId', '=', weekendId)
    .execute();
  const muted = new Set(mutes.map(({ readerId }) => readerId));

  const readers = await threadReaders(db, weekendId);
  const askers = message.officePart === 'answer' ? [...(audience ?? [])] : [];
  const takenOff = askers.filter((id) => !readers.some(({ personId }) => personId === id));

  const reasons = new Map<string, Reason>();
  for (const reader of readers) {
    const { accountId, personId } = reader;
    if (accountId === soleSenderId || watching.has(accountId) || !mayRead(reader, audience)) continue;
    if (message.kind === 'announcement' && (audience?.has(personId) ?? true))
      reasons.set(accountId, 'announcement');
    else if (message.officePart === 'question' && reader.isOffice) reasons.set(accountId, 'question');
    else if (message.officePart === 'answer' && audience?.has(personId)) reasons.set(accountId, 'answer');
    else if (mentioned.has(personId)) reasons.set(accountId, 'mention');
    else if (!muted.has(accountId) && !reasons.has(accountId)) reasons.set(accountId, 'chat');
  }
  await inTransaction(db, async (trx) => {
    if (takenOff.length > 0)
      await notify(services, trx, answerPush, { people: takenOff }, posted, { orMail: true });
    for (const reason of new Set(reasons.values())) {
      const accounts = [...reasons.keys()].filter((accountId) => reasons.get(accountId) === reason);
      await (reason === 'chat'
        ? notify(services, trx, chatterPush, { accounts }, weekendId, { paced: true, dedupeKey: weekendId })
        : notify(services, trx, chatPush, { accounts }, { ...posted, reason }));
    }
  });
}

/** At most one row in the sender's transaction; who gets a push is worked out after they have their answer. */
export function queuePushes(services: Services, trx: Trx, message: NamedRow): Promise<void> {
  const { weekendId, seq, kind, mentions, audienceSeq } = message;
  const isChatter =
    kind === CHATTER.kind && mentions === CHATTER.mentions && audienceSeq === CHATTER.audienceSeq;
  return services.jobs.add(trx, {
    kind: FAN_OUT_JOB,
    payload: { weekendId, seq, isChatter } satisfies FanOut,
    ...(isChatter && { delayMs: CHATTER_WAITS_MS, dedupeKey: `${FAN_OUT_JOB} ${weekendId}` }),
  });
}

export function sendChatPushes(services: Services): void {
  services.jobs.handle<FanOut>(FAN_OUT_JOB, (job) => fanOut(services, job));
}

/** They may have read past its number already, so it goes as a reminder. */
export async function pushToNewcomers(
  services: Services,
  trx: Trx,
  posted: Posted,
  newcomers: Reader[],
): Promise<void> {
  const accounts = new Set(newcomers.map(({ accountId }) => accountId));
  await notify(services, trx, chatPush, { accounts }, { ...posted, reason: 'reminder' });
}

/** Sends an announcement again to those who have not confirmed it. */
export async function remindWaiting(services: Services, viewer: Viewer, posted: Posted): Promise<Reminded> {
  const { weekendId, seq } = posted;
  const announcement = await requireAnnouncement(services.db, viewer, weekendId, seq);
  if (announcement.deleted) throw notFound('announcement');
  await enforceRateLimit(services, {
    name: `remind ${weekendId} ${seq}`,
    times: 1,
    perMs: MINUTE_MS,
    message: 'They were reminded less than a minute ago.',
  });
  const watching = await accountsWatching(services, weekendId);
  return inTransaction(services.db, async (trx) => {
    const { waiting } = await receiptsOf(trx, announcement);
    const ids = waiting.map(({ id }) => id);
    // Whoever has the thread open sees it pinned there.
    const accounts = new Set(ids.filter((id) => id !== viewer.accountId && !watching.has(id)));
    await notify(services, trx, chatPush, { accounts }, { ...posted, reason: 'reminder' }, { orMail: true });
    await hintPeople(services, trx, ids, { topic: 'chat', weekendId });
    const reach = await reachOf(services, trx, ids);
    return remindedOf(
      waiting.map(({ id, displayName, phone }) => ({
        userId: id,
        displayName,
        phone,
        obstacle: accounts.has(id) ? reach(id).obstacle : null,
        text: `Hello ${displayName}, from the travel office: ${announcement.body}\nPlease reply, so that we know you have it.`,
      })),
    );
  });
}
