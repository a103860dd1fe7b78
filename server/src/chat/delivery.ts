import type { Arrival, ThreadEntry } from '@crew-travel/contract/chat/chat';
import { CHAT_EVENTS } from '@crew-travel/contract/chat/chatRules';
import { HINT_EVENT, type Hint } from '@crew-travel/contract/common/hints';
import { appendTo } from '@crew-travel/contract/trip/personalPlan';
import type { Reader } from '../access/scope';
import type { Services } from '../platform/services';
import { accountRoom } from '../realtime/rooms';
import { messageOnWire, messagesBetween, placeholderFor } from './messageQueries';
import { noticeWords } from './noticeWords';
import { audienceOf, mayRead, threadReaders, type ThreadReader } from './readers';

// Processes tell each other only a number. Each reads the entry and its readers from the database and serves
// its own sockets, so joining a room grants nothing, and whoever has lost the thread gets no more of it.

const STORED_EVENT = 'chat:stored';
const BATCH = 200;

interface Stored {
  weekendId: string;
  seq: number;
}

/** The numbers from `first` to `last` have gone out from this process. */
interface Progress {
  first: number;
  last: number;
  turn: Promise<void>;
}

const progressOf = new WeakMap<Services, Map<string, Progress>>();

export function readerRoom(weekendId: string, { accountId, personId }: Reader): string {
  return `thread:${weekendId}:${accountId}:${personId}`;
}

function emitTo({ io }: Services, readers: ThreadReader[], entry: ThreadEntry): void {
  const ownRooms: string[] = [];
  for (const reader of readers) {
    const room = readerRoom(entry.weekendId, reader);
    if (reader.accountId === reader.personId) ownRooms.push(room);
    else
      io.local.to(room).emit(CHAT_EVENTS.arrived, { ...entry, actingAs: reader.personId } satisfies Arrival);
  }
  // An empty list of rooms would mean every socket.
  if (ownRooms.length > 0) io.local.to(ownRooms).emit(CHAT_EVENTS.arrived, entry);
}

/** Phones that have not joined this thread still keep its unread count. */
function hintUnjoined({ io }: Services, weekendId: string, readers: Iterable<ThreadReader>): void {
  const { rooms } = io.of('/').adapter;
  for (const reader of readers) {
    const [account, joined] = [accountRoom(reader.accountId), readerRoom(weekendId, reader)];
    if ((rooms.get(account)?.size ?? 0) <= (rooms.get(joined)?.size ?? 0)) continue;
    const hint: Hint = { topic: 'chat', weekendId, personId: reader.personId };
    io.local.to(account).except(joined).emit(HINT_EVENT, hint);
  }
}

/** Sends the entries in a range of numbers, and gives the last that exists. */
async function deliver(services: Services, weekendId: string, from: number, to: number): Promise<number> {
  const { db, io } = services;
  const rows = await messagesBetween(db, { weekendId, from, to });
  const readers = await threadReaders(db, weekendId);
  const wordsFor = await noticeWords(db, rows);
  const { rooms } = io.of('/').adapter;
  const connected = readers.filter(({ accountId }) => rooms.has(accountRoom(accountId)));
  const concerned = new Set<ThreadReader>();
  for (const row of rows) {
    const audience = await audienceOf(db, row);
    const readersByBody = new Map<string | null, ThreadReader[]>();
    for (const reader of connected) {
      const body = mayRead(reader, audience) ? wordsFor(row, reader) : null;
      appendTo(readersByBody, body, reader);
      if (body !== null) concerned.add(reader);
    }
    for (const [body, alike] of readersByBody)
      emitTo(services, alike, body === null ? placeholderFor(row) : { ...messageOnWire(row), body });
  }
  hintUnjoined(services, weekendId, concerned);
  return rows.at(-1)?.seq ?? to;
}

/** One delivery at a time for each thread, so that sockets get entries in order and a burst shares its reads. */
function deliverInOrder(services: Services, { weekendId, seq }: Stored): void {
  const threads = progressOf.get(services) ?? new Map<string, Progress>();
  const key = `${services.epoch} ${weekendId}`;
  const progress = threads.get(key) ?? { first: seq, last: seq - 1, turn: Promise.resolve() };
  progressOf.set(services, threads.set(key, progress));
  progress.turn = progress.turn
    .then(async () => {
      if (seq < progress.first) await deliver(services, weekendId, seq, progress.first - 1);
      progress.first = Math.min(progress.first, seq);
      while (progress.last < seq)
        progress.last = await deliver(services, weekendId, progress.last + 1, progress.last + BATCH);
    })
    .catch((err: unknown) => services.log.warn({ err }, 'messages could not be relayed'));
}

export function announceEntry(services: Services, stored: Stored): void {
  if (services.config.databaseUrl) services.io.serverSideEmit(STORED_EVENT, stored);
  deliverInOrder(services, stored);
}

export function deliverFromOtherProcesses(services: Services): void {
  services.io.on(STORED_EVENT, (stored: Stored) => deliverInOrder(services, stored));
}
