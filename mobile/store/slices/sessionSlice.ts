import type { Identity } from '@crew-travel/contract/people/accounts';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface HeldSession {
  /** `locked`: the phone's key could not be read yet, which is not a sign-out. */
  phase: 'restoring' | 'locked' | 'ready';
  /** The server's origin. It outlives a sign-out. */
  server: string;
  account: Identity | null;
  /** Null with an account means that the session has expired. */
  token: string | null;
  /** The server ended the last account on this phone, which the sign-in screen explains. */
  deactivated: boolean;
}

type Credentials = Pick<HeldSession, 'server' | 'account' | 'token'>;

const initialState: HeldSession = {
  phase: 'restoring',
  server: '',
  account: null,
  token: null,
  deactivated: false,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionOpened: (_, { payload }: PayloadAction<Credentials>) => ({
      ...payload,
      phase: 'ready' as const,
      deactivated: false,
    }),
    vaultLocked(state) {
      state.phase = 'locked';
    },
    accountRefreshed(state, { payload }: PayloadAction<Identity>) {
      state.account = payload;
    },
    sessionExpired(state) {
      state.token = null;
    },
    sessionClosed(state, { payload }: PayloadAction<{ deactivated: boolean }>) {
      state.account = null;
      state.token = null;
      state.deactivated = payload.deactivated;
    },
  },
});

export const { sessionOpened, vaultLocked, accountRefreshed, sessionExpired, sessionClosed } =
  sessionSlice.actions;
