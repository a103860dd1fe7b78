import { createSlot } from '@/lib/feedback/slot';

/** The ids of the open drawers and questions, the topmost last. */
export const openDialogs = createSlot<readonly string[]>([]);
