import { ListCell } from '@/components/core/ListCell';

/** The settings of every FlashList in the Office. A new first row is shown, never scrolled past. */
export const DESK_LIST = {
  keyboardShouldPersistTaps: 'handled',
  maintainVisibleContentPosition: { disabled: true },
  CellRendererComponent: ListCell,
} as const;
