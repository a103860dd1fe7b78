import type { ReminderLeads } from '@crew-travel/contract/notifications/reminderLeads';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { sessionClosed } from './sessionSlice';

/** What the account has chosen on this device alone. */
export interface ChoicesState {
  /** By weekend. A draft with edits in it needs no switch. */
  drafting: Record<string, boolean>;
  /** Null until they have been read from the vault. */
  reminderLeads: ReminderLeads | null;
  /** Pushes were allowed in this browser, and its push service or the server would not set them up. */
  pushRefused: boolean;
}

const initialState: ChoicesState = { drafting: {}, reminderLeads: null, pushRefused: false };

export const choicesSlice = createSlice({
  name: 'choices',
  initialState,
  reducers: {
    draftingSwitched(state, { payload }: PayloadAction<{ weekendId: string; on: boolean }>) {
      state.drafting[payload.weekendId] = payload.on;
    },
    reminderLeadsChosen(state, { payload }: PayloadAction<ReminderLeads>) {
      state.reminderLeads = payload;
    },
    pushSettled(state, { payload }: PayloadAction<{ refused: boolean }>) {
      state.pushRefused = payload.refused;
    },
  },
  extraReducers: (builder) => builder.addCase(sessionClosed, () => initialState),
});

export const { draftingSwitched, pushSettled, reminderLeadsChosen } = choicesSlice.actions;
