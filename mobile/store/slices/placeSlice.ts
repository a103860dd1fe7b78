import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { sessionClosed } from './sessionSlice';

export interface PlaceState {
  /** The weekend on which the app reopens. */
  weekendId: string | null;
}

const initialState: PlaceState = { weekendId: null };

export const placeSlice = createSlice({
  name: 'place',
  initialState,
  reducers: {
    weekendViewed(state, { payload }: PayloadAction<string | null>) {
      state.weekendId = payload;
    },
  },
  extraReducers: (builder) => builder.addCase(sessionClosed, () => initialState),
});

export const { weekendViewed } = placeSlice.actions;
