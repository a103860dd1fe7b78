import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { sessionClosed } from './sessionSlice';

/** Minutes before each type of item, where 0 is no reminder. */
export type ReminderLeads = Record<'flight' | 'transfer' | 'callTime', number>;

/** What the account has chosen on this device alone. */
export interface ChoicesState {
  /** By weekend. A draft with edits in it needs no switch. */
  drafting: Record<string, boolean>;
  /** Null until they have been read from the vault. */
  reminderLeads: ReminderLeads | null;
}

const initialState: ChoicesState = { drafting: {}, reminderLeads: null };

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
  },
  extraReducers: (builder) => builder.addCase(sessionClosed, () => initialState),
});

export const { draftingSwitched, reminderLeadsChosen } = choicesSlice.actions;
