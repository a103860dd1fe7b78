import { chatKinds } from '../chat/queueKinds';
import { paperKinds } from '@/lib/paperwork/queueKinds';
import { roomNumberKind } from '../rooms/queueKinds';
import { receiptKind } from '../trips/receipts';
import type { QueueKind } from './types';

export const queueKinds: QueueKind[] = [receiptKind, roomNumberKind, ...chatKinds, ...paperKinds];
