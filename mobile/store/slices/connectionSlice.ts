import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface ConnectionState {
  /** Whether our own server answered last time, whatever the phone thinks of its network. */
  online: boolean;
  /** Changes when the server is restored from a backup. Null until the first answer. */
  epoch: string | null;
}

const initialState: ConnectionState = { online: true, epoch: null };

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    serverAnswered(state, { payload }: PayloadAction<string>) {
      state.online = true;
      state.epoch = payload;
    },
    serverLost(state) {
      state.online = false;
    },
  },
});

export const { serverAnswered, serverLost } = connectionSlice.actions;
