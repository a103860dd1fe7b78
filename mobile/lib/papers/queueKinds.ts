import type { QueueKind } from '../queue/types';

export const paperKinds: QueueKind[] = [];
