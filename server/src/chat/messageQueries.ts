import type { Mention, Message, ThreadEntry } from '@crew-travel/contract/chat/chat';
import { excerptOf, gistOf, isShown } from '@crew-travel/contract/chat/chatRules';
import { foldForSearch } from '@crew-travel/contract/text/matching';
import { sql, type RawBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { compiledOnce } from '../platform/compiledOnce';
import type { Db } from '../platform/database';
import { notFound } from '../platform/refusal';
import type { Tables } from '../platform/tables';
import { noticeWords } from './noticeWords';
import type { ThreadReader } from './readers';
import type { MessageRow } from './tables';

const MAX_SEARCH_WORDS = 10;

export interface NamedRow extends MessageRow {
  senderName: string;
  forName: string | null;
  quotedName: string | null;
  quotedBody: string | null;
  quotedPhotoUrl: string | null;
  question: Message['question'];
}

export type MessageQuery = SelectQueryBuilder<Tables, 'messages', NamedRow>;

const nameOf = (userId: string): RawBuilder<string> =>
  sql`(select "displayName" from users where users.id = ${sql.ref(userId)})`;

const ofTarget = (value: RawBuilder<unknown>): RawBuilder<string | null> =>
  sql`(select ${value} from messages target
    where target."weekendId" = messages."weekendId" and target.seq = messages."targetSeq")`;

/** The office's next word in the conversation decides it, so a question whose answer is deleted is open again. */
export const questionState: RawBuilder<Message['question']> =
  sql`case when messages."officePart" = 'question' then coalesce(
  (select case when answer.kind = 'done' then 'done' else 'answered' end from messages answer
    where answer."officePart" = 'answer' and answer."weekendId" = messages."weekendId"
    and answer."conversationSeq" = messages."conversationSeq" and answer.seq > messages.seq and answer.deleted = 0
    order by answer.seq limit 1), 'open') end`;

/** Names and quotes are looked up on each read, so that a deletion or an erasure leaves no copy. */
const LOOKED_UP = [
  nameOf('messages.senderId').as('senderName'),
  nameOf('messages.forId').$castTo<string | null>().as('forName'),
  ofTarget(nameOf('target.senderId')).as('quotedName'),
  ofTarget(sql`target.body`).as('quotedBody'),
  ofTarget(sql`target."photoUrl"`).as('quotedPhotoUrl'),
  questionState.as('question'),
] as const;

export function namedMessages(db: Db): MessageQuery {
  return db.selectFrom('messages').selectAll().select(LOOKED_UP);
}

export function messagesOf(db: Db, weekendId: string): MessageQuery {
  return namedMessages(db).where('weekendId', '=', weekendId);
}

export const messagesBetween = compiledOnce(
  (db, { weekendId, from, to }: { weekendId: string; from: number; to: number }) =>
    messagesOf(db, weekendId).where('seq', '>=', from).where('seq', '<=', to).orderBy('seq'),
);

/** With `still`, not what they keep from before they were taken off its item or hotel. */
export function addressedTo(personId: string, { still = false } = {}): RawBuilder<SqlBool> {
  return sql`(messages."audienceSeq" is null or exists (select 1 from "messageAudiences" audience
    where audience."weekendId" = messages."weekendId" and audience.seq = messages."audienceSeq"
    and audience."userId" = ${personId} ${still ? sql`and audience."takenOff" = 0` : sql``}))`;
}

export function readableBy({ isOffice, personId }: ThreadReader): RawBuilder<SqlBool> {
  return isOffice ? sql`1 = 1` : addressedTo(personId);
}

export function messageOnWire(row: NamedRow): Message {
  const { id, weekendId, seq, kind, clientId, senderId, senderName, forId, forName, targetSeq } = row;
  const isReply = kind === 'text' && targetSeq !== null && !row.deleted;
  const quoted = gistOf({ body: row.quotedBody ?? '', photoUrl: row.quotedPhotoUrl });
  return {
    id,
    weekendId,
    seq,
    kind,
    clientId,
    senderId,
    senderName,
    forId,
    forName,
    body: row.body,
    sentAt: row.sentAt,
    writtenAt: row.writtenAt,
    deleted: row.deleted === 1,
    targetSeq: kind === 'deletion' ? targetSeq : null,
    replyTo: isReply
      ? { seq: targetSeq, senderName: row.quotedName ?? '', excerpt: excerptOf(quoted) }
      : null,
    mentions: JSON.parse(row.mentions) as Mention[],
    audienceName: row.audienceName,
    itemId: row.itemId,
    conversationSeq: row.conversationSeq,
    toOffice: row.officePart !== null,
    question: row.question,
    about: row.about,
    photoUrl: row.photoUrl,
  };
}

export function placeholderFor({ weekendId, seq }: MessageRow): ThreadEntry {
  return { weekendId, seq, kind: 'hidden', body: '' };
}

/** Runs the query, and gives each row as this reader may see it. */
async function entriesFor(db: Db, reader: ThreadReader, query: MessageQuery): Promise<ThreadEntry[]> {
  const rows = await query.select(readableBy(reader).as('readable')).execute();
  const wordsFor = await noticeWords(db, rows, reader.personId);
  return rows.map((row) =>
    row.readable ? { ...messageOnWire(row), body: wordsFor(row, reader) } : placeholderFor(row),
  );
}

export async function pageOf(
  db: Db,
  reader: ThreadReader,
  weekendId: string,
  { after = 0, before, limit }: { after?: number | undefined; before?: number | undefined; limit: number },
): Promise<ThreadEntry[]> {
  // Numbers have no gaps, so a page is a range however long the thread is.
  const end = before === undefined ? undefined : Math.min(before - 1, await lastSeqOf(db, weekendId));
  const start = end === undefined ? after : Math.max(after, end - limit);
  const page = messagesOf(db, weekendId).where('seq', '>', start).orderBy('seq');
  return entriesFor(db, reader, end === undefined ? page.limit(limit) : page.where('seq', '<=', end));
}

export async function lastSeqOf(db: Db, weekendId: string): Promise<number> {
  const thread = db.selectFrom('threads').select('lastSeq').where('weekendId', '=', weekendId);
  return (await thread.executeTakeFirst())?.lastSeq ?? 0;
}

/** One that is addressed to others gets the same answer as one that does not exist. */
export async function requireMessage(
  db: Db,
  reader: ThreadReader,
  weekendId: string,
  seq: number,
): Promise<NamedRow> {
  const row = await messagesOf(db, weekendId)
    .where('seq', '=', seq)
    .where(readableBy(reader))
    .executeTakeFirst();
  if (!row || !isShown(messageOnWire(row))) throw notFound('message');
  return row;
}

/** The newest messages that hold every word, whatever their case, accents and apostrophes. */
export async function searchThread(
  db: Db,
  reader: ThreadReader,
  weekendId: string,
  { text, before, limit }: { text: string; before?: number | undefined; limit: number },
): Promise<Message[]> {
  let query = messagesOf(db, weekendId).where('searchText', '!=', '');
  if (before !== undefined) query = query.where('seq', '<', before);
  for (const word of foldForSearch(text).split(/\s+/).slice(0, MAX_SEARCH_WORDS)) {
    const pattern = `%${word.replace(/[!%_]/g, '!$&')}%`;
    query = query.where(sql<SqlBool>`replace("searchText", '''', '') like ${pattern} escape '!'`);
  }
  const rows = await query.where(readableBy(reader)).orderBy('seq', 'desc').limit(limit).execute();
  return rows.map(messageOnWire);
}
