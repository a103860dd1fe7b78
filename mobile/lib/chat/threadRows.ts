import type { Message } from '@crew-travel/contract/chat/chat';
import { isShown } from '@crew-travel/contract/chat/chatRules';
import { dateAt, MINUTE_MS } from '@crew-travel/contract/time/time';
import type { QueueEntry } from '../queue/types';
import type { Outgoing } from './queueKinds';
import { withCurrentQuote, type Thread } from './thread';

const RUN_MS = 5 * MINUTE_MS;
const ENOUGH_TO_SCROLL = 20;

export interface MessageRow {
  key: string;
  message: Message;
  own: boolean;
  /** The date, in the weekend's zone, on the first message of each day. */
  day: string | undefined;
  firstNew: boolean;
  /** The first of a run from one sender, which carries the name and the time. */
  leads: boolean;
}

export interface WaitingRow {
  key: string;
  waiting: QueueEntry<Outgoing>;
}

export type DrawnRow = MessageRow | WaitingRow;

type Held = Pick<Thread, 'entries'>;

interface Reading {
  accountId: string;
  zone: string;
  firstNewSeq: number | undefined;
}

/** Runs break on the clock, so that loading an older page regroups nothing that is on screen. */
const slotOf = ({ sentAt }: Message): number => Math.floor(Date.parse(sentAt) / RUN_MS);

function continues(earlier: Message, later: Message): boolean {
  return (
    [earlier, later].every(({ kind, writtenAt }) => kind === 'text' && !writtenAt) &&
    earlier.senderId === later.senderId &&
    earlier.forId === later.forId &&
    earlier.audienceName === later.audienceName &&
    earlier.conversationSeq === later.conversationSeq &&
    slotOf(earlier) === slotOf(later)
  );
}

const days = new Map<string, string>();

/** Asking the zone is slow, and no day starts within a run's five minutes. */
function dayOf(message: Message, zone: string): string {
  const slot = `${zone} ${slotOf(message)}`;
  const date = days.get(slot) ?? dateAt(message.sentAt, zone);
  days.set(slot, date);
  return date;
}

const made = new WeakMap<Message, { row: MessageRow; previous: Message | undefined; zone: string }>();

/** The same row for as long as nothing about it changes, so that a new message draws only itself. */
function rowOf(message: Message, previous: Message | undefined, reading: Reading): MessageRow {
  const { accountId, zone, firstNewSeq } = reading;
  const firstNew = message.seq === firstNewSeq;
  const known = made.get(message);
  if (known && known.previous === previous && known.zone === zone && known.row.firstNew === firstNew)
    return known.row;

  const date = dayOf(message, zone);
  const day = previous && dayOf(previous, zone) === date ? undefined : date;
  const leads = !previous || day !== undefined || firstNew || !continues(previous, message);
  const key = `${message.senderId} ${message.clientId}`;
  const row = { key, message, own: message.senderId === accountId, day, firstNew, leads };
  made.set(message, { row, previous, zone });
  return row;
}

const madeWaiting = new WeakMap<QueueEntry<Outgoing>, WaitingRow>();

function waitingRowOf(entry: QueueEntry<Outgoing>, thread: Held | undefined): WaitingRow {
  const row = madeWaiting.get(entry) ?? { key: `${entry.scope.accountId} ${entry.id}`, waiting: entry };
  madeWaiting.set(entry, row);
  const payload = withCurrentQuote(entry.payload, thread);
  return payload === entry.payload ? row : { ...row, waiting: { ...entry, payload } };
}

/** The thread as it is drawn: the server's order, then what still waits, in the order typed. */
export function threadRows(
  thread: Held | undefined,
  queued: QueueEntry<Outgoing>[],
  reading: Reading,
): DrawnRow[] {
  const rows = (thread?.entries ?? [])
    .filter(isShown)
    .filter(({ deleted, kind }) => !deleted || kind !== 'planNotice')
    .map((message, index, shown) => rowOf(message, shown[index - 1], reading));

  // A message can arrive before its acknowledgement does.
  const arrived = new Set(queued.length > 0 ? rows.filter(({ own }) => own).map(({ key }) => key) : []);
  const waiting = queued.map((entry) => waitingRowOf(entry, thread));
  // The top row would lose its headings, and so jump, when the page before it loads.
  const holdBack = (thread?.entries[0]?.seq ?? 1) > 1 && rows.length > ENOUGH_TO_SCROLL && !rows[0]?.firstNew;
  return [...rows.slice(holdBack ? 1 : 0), ...waiting.filter(({ key }) => !arrived.has(key))];
}
