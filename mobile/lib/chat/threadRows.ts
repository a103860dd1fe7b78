import type { Message } from '@crew-travel/contract/chat/chat';
import { isShown } from '@crew-travel/contract/chat/chatRules';
import { dateAt, MINUTE_MS } from '@crew-travel/contract/time/time';
import type { QueueEntry } from '../queue/types';
import type { Outgoing } from './queueKinds';
import { firstSeq, type Thread } from './thread';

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

interface Reading {
  accountId: string;
  zone: string;
  firstNewSeq: number | undefined;
}

/** Runs break on the clock, so that loading an older page regroups nothing that is on screen. */
const slotOf = ({ sentAt }: Message): number => Math.floor(Date.parse(sentAt) / RUN_MS);

const days = new WeakMap<Message, { zone: string; date: string }>();

/** Worked out once for each message: asking the zone is slow, and the rows are made again for each new one. */
function dayOf(message: Message, zone: string): string {
  const known = days.get(message);
  if (known?.zone === zone) return known.date;
  const date = dateAt(message.sentAt, zone);
  days.set(message, { zone, date });
  return date;
}

function continues(earlier: Message, later: Message): boolean {
  return (
    [earlier, later].every(({ kind, writtenAt }) => kind === 'text' && !writtenAt) &&
    earlier.senderId === later.senderId &&
    earlier.forId === later.forId &&
    earlier.audienceName === later.audienceName &&
    slotOf(earlier) === slotOf(later)
  );
}

/** The thread as it is drawn: the server's order, then what still waits, in the order typed. */
export function threadRows(
  thread: Thread | undefined,
  queued: QueueEntry<Outgoing>[],
  { accountId, zone, firstNewSeq }: Reading,
): DrawnRow[] {
  const rows: MessageRow[] = [];
  let previous: Message | undefined;
  let lastDay: string | undefined;
  for (const message of thread?.entries.filter(isShown) ?? []) {
    if (message.deleted && message.kind === 'planNotice') continue;
    const date = dayOf(message, zone);
    const day = date === lastDay ? undefined : date;
    const firstNew = message.seq === firstNewSeq;
    const leads = !previous || day !== undefined || firstNew || !continues(previous, message);
    previous = message;
    lastDay = date;
    const key = `${message.senderId} ${message.clientId}`;
    rows.push({ key, message, own: message.senderId === accountId, day, firstNew, leads });
  }

  // A message can arrive before its acknowledgement does.
  const arrived = new Set(rows.map(({ key }) => key));
  const waiting = queued.map((entry) => ({ key: `${accountId} ${entry.id}`, waiting: entry }));
  // The top row would lose its headings, and so jump, when the page before it loads.
  const holdBack = thread && firstSeq(thread) > 1 && rows.length > ENOUGH_TO_SCROLL && !rows[0]?.firstNew;
  return [...rows.slice(holdBack ? 1 : 0), ...waiting.filter(({ key }) => !arrived.has(key))];
}
