import { MAX_SHEET_COLUMNS, MAX_SHEET_ROWS } from '@crew-travel/contract/imports/sheetLimits';
import { CsvError, parse } from 'csv-parse/sync';
import { unguardFormula } from './formulaGuard';
import {
  badFile,
  MAX_ROW_NUMBER,
  tidyText,
  tooManyColumns,
  tooManyRows,
  type Grid,
  type GridRow,
} from './grid';

const SEPARATORS = ['\t', ';', ','];
const ROOM_FOR_HEADINGS = 50;
const SAMPLE_LENGTH = 20_000;
const LENIENT = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  skip_empty_lines: true,
};

function decode(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw badFile(
      415,
      'This file is not UTF-8 text. In your spreadsheet, choose Save As, then "CSV UTF-8" or .xlsx.',
    );
  }
}

/** Excel can write a million rows of bare separators below the data. */
function withoutEmptyTail(text: string): string {
  let end = text.length;
  while (end > 0 && ',;\t\r\n '.includes(text.charAt(end - 1))) end--;
  return text.slice(0, end);
}

function rowsOf(text: string, delimiter: string, isSample: boolean): GridRow[] {
  const rows: GridRow[] = [];
  parse(text, {
    ...LENIENT,
    delimiter,
    ltrim: delimiter !== '\t',
    ignore_last_delimiters: MAX_SHEET_COLUMNS + 1,
    skip_records_with_error: isSample,
    on_record(record: string[], { records, empty_lines }) {
      const number = records + empty_lines;
      const cells = record.slice(0, MAX_SHEET_COLUMNS).map((cell) => unguardFormula(tidyText(cell)));
      if (cells.some(Boolean)) rows.push({ number, cells });
      if (isSample) return record;
      if (/[^,;\s]/.test(record[MAX_SHEET_COLUMNS] ?? '')) throw tooManyColumns();
      if (number > MAX_ROW_NUMBER || rows.length > MAX_SHEET_ROWS + ROOM_FOR_HEADINGS) throw tooManyRows();
      return record;
    },
  });
  return rows;
}

/** Splits at whichever separator `rate` likes best, which is the one that reveals the headings. */
export function readText(bytes: Uint8Array, rate: (rows: GridRow[]) => number): Grid {
  const text = withoutEmptyTail(decode(bytes));
  const ratings = SEPARATORS.map((separator) => rate(rowsOf(text.slice(0, SAMPLE_LENGTH), separator, true)));
  try {
    return { tab: null, rows: rowsOf(text, SEPARATORS[ratings.indexOf(Math.max(...ratings))] ?? ',', false) };
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const row = Number(error.records) + Number(error.empty_lines) + 1;
    throw badFile(400, `Row ${row} has a quotation mark out of place. Mend it, or save the sheet as .xlsx.`);
  }
}
