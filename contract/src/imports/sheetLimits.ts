export const MAX_SHEET_BYTES = 5 * 1024 * 1024;
export const MAX_SHEET_ROWS = 20_000;
export const MAX_SHEET_COLUMNS = 200;
export const MAX_UNPACKED_BYTES = 50 * 1024 * 1024;

export const SHEET_TOO_LARGE =
  'A sheet can be at most 5 MB. Remove pictures and unused tabs, or split it into several files.';

export const SHEET_TYPES = {
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  csv: 'text/csv',
} as const;
export type SheetFormat = keyof typeof SHEET_TYPES;
