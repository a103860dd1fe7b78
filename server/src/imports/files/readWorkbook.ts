import { MAX_SHEET_COLUMNS } from '@crew-travel/contract/imports/sheetLimits';
import { read, SSF, utils, type CellObject, type WorkSheet } from '@e965/xlsx';
import { Refusal } from '../../platform/refusal';
import {
  badFile,
  MAX_ROW_NUMBER,
  tidyText,
  tooManyColumns,
  tooManyRows,
  UNCALCULATED,
  type Grid,
  type GridRow,
} from './grid';
import { STRIKE, trimWorkbook } from './workbookParts';

const SAVE_AS = 'In your spreadsheet, choose Save As, then .xlsx or "CSV UTF-8".';
const LEGACY_SIGNATURE = 0xd0cf11e0;
const ZIP_SIGNATURE = 0x504b0304;
const WEB_PAGE = /^\s*(<(!doctype|!--|\?xml|html|head|body|meta|style|div|table)|mime-version:)/i;
const SECONDS_A_DAY = 86_400;
/** The end of the year 9999. */
const LAST_DAY = 2_958_466;
/** Formats that would round a code or a phone number, or write room 1204 as 1,204.00. */
const ARITHMETIC_FORMAT = /^(General|@|[#,]*0(\.0+)?(E\+0+)?)$/i;

/** Refuses, with its cause, what is neither a workbook nor plain text. */
export function isWorkbook(bytes: Buffer): boolean {
  const signature = bytes.length >= 4 ? bytes.readUInt32BE() : 0;
  if (signature === LEGACY_SIGNATURE) {
    throw bytes.includes('EncryptedPackage', 0, 'utf16le')
      ? badFile(415, 'This workbook has a password. Save a copy without one.')
      : badFile(415, `This is an old .xls workbook. ${SAVE_AS}`);
  }
  if (WEB_PAGE.test(bytes.toString('utf8', 0, 500))) {
    throw badFile(415, `This file is a web page or XML, whatever its name says. ${SAVE_AS}`);
  }
  return signature === ZIP_SIGNATURE;
}

function dateText(days: number, format: string, firstDay: number): string {
  // Times are stored as fractions of a day, so 06:20 can arrive as 06:19:59.999.
  const seconds = Math.round(days * SECONDS_A_DAY);
  const [date = '', time = ''] = new Date(firstDay + seconds * 1000).toISOString().split(/[T.]/);
  const clock = time.replace(/:00$/, '');
  if (seconds < SECONDS_A_DAY) return clock;
  if (seconds < 2 * SECONDS_A_DAY && !/y/i.test(format)) return `${clock} +1`;
  return clock !== '00:00' || /h/i.test(format) ? `${date} ${clock}` : date;
}

/** As the spreadsheet shows it, except that dates are written in the one way that cannot be misread. */
function textOf({ t, v, w, f, z }: CellObject, firstDay: number): string {
  if (t === 'z' || (v ?? w) === undefined) return f ? UNCALCULATED : '';
  if (t !== 'n') return tidyText(String(t === 's' ? v : (w ?? v)));
  const [value, format] = [Number(v), String(z ?? '')];
  // [h]:mm counts hours, and is no date.
  const limit = /\[[hms]+\]/i.test(format) ? 2 : LAST_DAY;
  if (SSF.is_date(format) && value >= 0 && value < limit) return dateText(value, format, firstDay);
  if (Number.isInteger(value) && ARITHMETIC_FORMAT.test(format)) return String(value);
  return w === undefined || format === 'General' ? String(Number(value.toPrecision(15))) : tidyText(w);
}

function rowsOf(sheet: WorkSheet, firstDay: number, struckCells: Set<string>): GridRow[] {
  const rows = new Map<number, Required<GridRow>>();
  for (const [address, cell] of Object.entries<CellObject>(sheet)) {
    const text = address.startsWith('!') ? '' : textOf(cell, firstDay);
    if (!text) continue;
    const { r, c } = utils.decode_cell(address);
    if (c >= MAX_SHEET_COLUMNS) throw tooManyColumns();
    if (rows.size > MAX_ROW_NUMBER) throw tooManyRows();
    const { hidden = false, hpt: height } = sheet['!rows']?.[r] ?? {};
    const row = rows.get(r) ?? {
      number: r + 1,
      cells: [],
      hidden: hidden || height === 0,
      struck: [],
      mergedFrom: [],
    };
    rows.set(r, row);
    row.cells[c] = text;
    if (struckCells.has(address) || STRIKE.test(cell.r ?? '')) row.struck.push(c);
  }
  // A cell merged over several rows speaks for each of them.
  for (const { s: top, e: bottom } of sheet['!merges'] ?? []) {
    const text = rows.get(top.r)?.cells[top.c];
    for (let r = top.r; text && r <= Math.min(bottom.r, MAX_ROW_NUMBER); r++) {
      const row = rows.get(r);
      if (!row) continue;
      row.cells[top.c] = text;
      for (let c = top.c + Number(r === top.r); c <= Math.min(bottom.c, MAX_SHEET_COLUMNS); c++)
        row.mergedFrom[c] = top.c;
    }
  }
  return [...rows.values()]
    .sort((a, b) => a.number - b.number)
    .map((row) => ({ ...row, cells: Array.from(row.cells, (text = '') => text) }));
}

/** The visible tabs, with every cell as text. */
export function readWorkbook(bytes: Buffer): Grid[] {
  try {
    const parts = trimWorkbook(bytes);
    if (!parts) throw badFile(415, `This file is not an .xlsx workbook. ${SAVE_AS}`);
    // Only with cellStyles does it tell which rows are hidden.
    const options = { cellNF: true, cellStyles: true, cellHTML: false };
    const { SheetNames, Sheets, Workbook } = read(Buffer.from(parts.trimmed), options);
    const firstDay = Date.parse(Workbook?.WBProps?.date1904 ? '1904-01-01' : '1899-12-30');
    return SheetNames.flatMap((tab, index) => {
      if (Workbook?.Sheets?.[index]?.Hidden || !parts.tabs[index]?.isOfCells) return [];
      const sheet = Sheets[tab];
      if (!sheet) throw badFile(400, `The tab "${tab}" is damaged. ${SAVE_AS}`);
      return [{ tab, rows: rowsOf(sheet, firstDay, parts.tabs[index].struck) }];
    });
  } catch (error) {
    throw error instanceof Refusal ? error : badFile(400, `This workbook is damaged. ${SAVE_AS}`);
  }
}
