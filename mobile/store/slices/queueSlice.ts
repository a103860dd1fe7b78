import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit';
import type { Scope } from '../scope';
import { sessionClosed } from './sessionSlice';

export interface Refusal {
  code: string;
  message: string;
  fields: Record<string, string>;
}

export interface QueueEntry<Payload = unknown> {
  /** The client id by which the server knows a replay. */
  id: string;
  kind: string;
  scope: Scope;
  payload: Payload;
  /** Order of making. A counter, because a phone's clock can be set back. */
  position: number;
  createdAt: string;
  /** A file in the vault that is uploaded before the entry is sent, and then named by `fileUrl`. */
  photo?: { name: string; mime: string };
  fileUrl?: string;
  /** The entry that must be delivered first, whose answer then arrives in `earlier`. */
  after?: string;
  earlier?: unknown;
  refusal?: Refusal;
}

const initialState: QueueEntry[] = [];

export const queueSlice = createSlice({
  name: 'queue',
  initialState,
  // `current` spares a draft of each entry in a long queue.
  reducers: {
    entriesStored(state, { payload }: PayloadAction<QueueEntry[]>) {
      const ids = new Set(payload.map((entry) => entry.id));
      return [...current(state).filter((entry) => !ids.has(entry.id)), ...payload].sort(
        (a, b) => a.position - b.position,
      );
    },
    entriesRemoved: (state, { payload }: PayloadAction<string[]>) =>
      current(state).filter((entry) => !payload.includes(entry.id)),
  },
  extraReducers: (builder) => builder.addCase(sessionClosed, () => initialState),
});

export const { entriesStored, entriesRemoved } = queueSlice.actions;
