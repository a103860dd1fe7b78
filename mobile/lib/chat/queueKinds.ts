import type { QueueKind } from '../queue/types';

export const chatKinds: QueueKind[] = [];
