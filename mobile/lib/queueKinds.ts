import { gotItKind, messageKind } from './chat/queueKinds';
import { claimKind, paperKind } from './paperwork/queueKinds';
import type { QueueEntry, QueueKind } from './queue/types';
import { roomNumberKind } from './rooms/queueKinds';
import { receiptKind, type Receipt } from './trips/receipts';

/** Every write that can wait for a connection. The queue itself knows none of them. */
export const queueKinds: QueueKind[] = [
  receiptKind,
  roomNumberKind,
  messageKind,
  gotItKind,
  claimKind,
  paperKind,
];

/** Something that a person wrote or photographed, and would miss. An acknowledgement is not. */
export function isOwnWork({ kind }: QueueEntry): boolean {
  return kind !== receiptKind.name && kind !== gotItKind.name;
}

/** Their own work, or a "Got it", without which the office goes on chasing them. */
export function isLostBySignOut({ kind, payload }: QueueEntry): boolean {
  return kind !== receiptKind.name || (payload as Receipt).acknowledged;
}
