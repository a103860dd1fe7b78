import { gotItKind } from '../chat/queueKinds';
import { receiptKind } from '../trips/receipts';
import type { QueueEntry } from './types';

/** Something that a person wrote or photographed, and would miss. An acknowledgement is not. */
export function isOwnWork({ kind }: QueueEntry): boolean {
  return kind !== receiptKind.name && kind !== gotItKind.name;
}
