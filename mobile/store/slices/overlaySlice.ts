import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface Toast {
  message: string;
  tone?: 'plain' | 'error';
  actionLabel?: string;
}

export interface ConfirmQuestion {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  /** Either answer drops something, so Escape and a tap outside give neither. */
  needsAnswer?: boolean;
}

/** What lies over the screens. */
export interface OverlayState {
  toast: Toast | null;
  /** On the web only. Phones use the system's alert. */
  question: ConfirmQuestion | null;
  /** The open drawers and questions, the topmost last. */
  dialogIds: string[];
}

const initialState: OverlayState = { toast: null, question: null, dialogIds: [] };

export const overlaySlice = createSlice({
  name: 'overlay',
  initialState,
  reducers: {
    toastChanged(state, { payload }: PayloadAction<Toast | null>) {
      state.toast = payload;
    },
    questionChanged(state, { payload }: PayloadAction<ConfirmQuestion | null>) {
      state.question = payload;
    },
    dialogOpened(state, { payload }: PayloadAction<string>) {
      state.toast = null;
      state.dialogIds.push(payload);
    },
    dialogClosed(state, { payload }: PayloadAction<string>) {
      state.dialogIds = state.dialogIds.filter((id) => id !== payload);
    },
  },
});

export const { toastChanged, questionChanged, dialogOpened, dialogClosed } = overlaySlice.actions;
