import { chatKinds } from '@/lib/chat/queueKinds';
import { paperKinds } from '@/lib/paperwork/queueKinds';
import { roomNumberKind } from '@/lib/rooms/queueKinds';
import { receiptKind } from '@/lib/trips/receipts';
import type { QueueKind } from '@/lib/queue/types';

export const queueKinds: QueueKind[] = [receiptKind, roomNumberKind, ...chatKinds, ...paperKinds];
