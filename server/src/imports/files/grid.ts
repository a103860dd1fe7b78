import { stripVTControlCharacters } from 'node:util';
import { MAX_SHEET_COLUMNS, MAX_SHEET_ROWS } from '@crew-travel/contract/imports/sheetLimits';
import { Refusal } from '../../platform/refusal';

/** Titles, headings and empty rows count towards this, but not towards the limit on rows. */
export const MAX_ROW_NUMBER = 3 * MAX_SHEET_ROWS;

/** Stands for a formula that a program wrote without its result. */
export const UNCALCULATED = '#UNCALCULATED';

export interface GridRow {
  /** As a spreadsheet numbers it. */
  number: number;
  cells: string[];
  hidden?: boolean;
  /** The indexes of the cells that are struck through, wholly or in part. */
  struck?: number[];
  /** For each cell that a merged one covers, the index of the column where that one starts. */
  mergedFrom?: number[];
}

/** One tab of a workbook, or a text file, as rows that are not empty. */
export interface Grid {
  tab: string | null;
  rows: GridRow[];
}

export function badFile(status: 400 | 413 | 415, message: string): Refusal {
  const code = { 400: 'unreadableSheet', 413: 'tooLarge', 415: 'unsupportedType' }[status];
  return new Refusal(status, code, message, { fields: { file: message } });
}

export function tooManyRows(): Refusal {
  const most = MAX_SHEET_ROWS.toLocaleString('en-GB');
  return badFile(413, `A sheet can have at most ${most} rows. Split it into several files.`);
}

export function tooManyColumns(): Refusal {
  return badFile(413, `A sheet can have at most ${MAX_SHEET_COLUMNS} columns. Delete those not needed.`);
}

/** Drops the differences that nobody can see in a cell. */
export function tidyText(text: string): string {
  if (/^[ -~]*$/.test(text)) return text.trim();
  return stripVTControlCharacters(text)
    .replace(/\r\n?/g, '\n')
    .replace(/[\u00a0\u2007\u202f]/g, ' ')
    .replace(/(?![\n\t])[\p{Cc}\p{Cs}\u200b\u200e\u202a-\u202e\ufeff\ufffe\uffff]/gu, '')
    .normalize('NFC')
    .trim();
}

export function columnLetter(index: number): string {
  return (
    (index >= 26 ? columnLetter(Math.floor(index / 26) - 1) : '') + String.fromCharCode(65 + (index % 26))
  );
}

export function columnIndex(letters: string): number {
  return [...letters].reduce((index, letter) => index * 26 + letter.charCodeAt(0) - 64, 0) - 1;
}
