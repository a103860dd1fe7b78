import type { SheetFormat } from '@crew-travel/contract/imports/sheetLimits';
import { foldText } from '@crew-travel/contract/text/matching';
import { stringify } from 'csv-stringify/sync';
import writeWorkbook, { type CellObject } from 'write-excel-file/node';
import { guardFormula } from './formulaGuard';

const MAX_COLUMN_WIDTH = 48;

export interface OutgoingSheet {
  name: string;
  tab: string;
  /** The first row holds the headings. */
  rows: string[][];
  /** A workbook holds this column as numbers, so that it can be added up. */
  amountColumn?: number;
  /** And this one, of ISO dates, as dates, so that it can be filtered by month. */
  dateColumn?: number;
}

export interface SheetFile {
  fileName: string;
  bytes: Buffer;
}

function csvBytes({ rows }: OutgoingSheet): Buffer {
  const guarded = rows.map((row) => row.map(guardFormula));
  // Excel needs the mark to read UTF-8, and in some countries splits an unquoted cell at a semicolon.
  return Buffer.from(
    stringify(guarded, { bom: true, record_delimiter: 'windows', quoted_match: /[;\t\r\n]/ }),
  );
}

function textCell(text: string): CellObject {
  return {
    // A workbook reads _x0041_ as an escaped letter.
    value: text.replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_'),
    type: String,
    // Empty cells too, so that a hotel's "0712" is still text once it is typed in.
    format: '@',
  };
}

function xlsxBytes({ rows, tab, amountColumn, dateColumn }: OutgoingSheet): Promise<Buffer> {
  const cells = rows.map((row, index) =>
    row.map((text, column): CellObject => {
      if (index === 0) return { ...textCell(text), fontWeight: 'bold' };
      if (column === amountColumn) return { value: Number(text), type: Number, format: '0.00' };
      if (column === dateColumn) return { value: new Date(text), type: Date, format: 'yyyy-mm-dd' };
      return textCell(text);
    }),
  );
  const columns = (rows[0] ?? []).map((_, column) => {
    const longest = rows.reduce((most, row) => Math.max(most, row[column]?.length ?? 0), 0);
    return { width: Math.min(MAX_COLUMN_WIDTH, longest + 3) };
  });
  return writeWorkbook(cells, { sheet: tab, columns, stickyRowsCount: 1 }).toBuffer();
}

export async function writeSheet(sheet: OutgoingSheet, format: SheetFormat): Promise<SheetFile> {
  const name = (foldText(sheet.name).match(/[a-z\d]+/g) ?? []).join('-');
  return {
    fileName: `${name}.${format}`,
    bytes: format === 'csv' ? csvBytes(sheet) : await xlsxBytes(sheet),
  };
}
