import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { sessionClosed } from './sessionSlice';

export interface NamedPerson {
  id: string;
  displayName: string;
}

export interface ActingState {
  person: NamedPerson | null;
  readOnly: boolean;
  /** View as shows the plan as it would be with the coordinator's draft. */
  withDraft: boolean;
}

const asMyself: ActingState = { person: null, readOnly: false, withDraft: false };

export const actingSlice = createSlice({
  name: 'acting',
  initialState: asMyself,
  reducers: {
    driverChosen: (_, { payload }: PayloadAction<NamedPerson | null>) => ({
      ...asMyself,
      person: payload,
    }),
    viewAsStarted: (_, { payload }: PayloadAction<Omit<ActingState, 'readOnly'>>) => ({
      ...payload,
      readOnly: true,
    }),
  },
  extraReducers: (builder) => builder.addCase(sessionClosed, () => asMyself),
});

export const { driverChosen, viewAsStarted } = actingSlice.actions;
