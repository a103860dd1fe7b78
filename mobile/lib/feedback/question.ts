import { createSlot } from './slot';

export interface ConfirmQuestion {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

/** The question that the web build's dialog is showing. Phones use the system's alert. */
export const questionSlot = createSlot<(ConfirmQuestion & { answer: (confirmed: boolean) => void }) | null>(
  null,
);
