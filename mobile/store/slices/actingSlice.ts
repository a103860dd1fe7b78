import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { sessionClosed } from './sessionSlice';

export interface NamedPerson {
  id: string;
  displayName: string;
}

export interface ActingState {
  person: NamedPerson | null;
  readOnly: boolean;
}

const asMyself: ActingState = { person: null, readOnly: false };

export const actingSlice = createSlice({
  name: 'acting',
  initialState: asMyself,
  reducers: {
    driverChosen: (_, { payload }: PayloadAction<NamedPerson | null>) => ({
      person: payload,
      readOnly: false,
    }),
    viewAsStarted: (_, { payload }: PayloadAction<NamedPerson>) => ({ person: payload, readOnly: true }),
  },
  extraReducers: (builder) => builder.addCase(sessionClosed, () => asMyself),
});

export const { driverChosen, viewAsStarted } = actingSlice.actions;
