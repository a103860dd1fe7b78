import { toInstant } from '@crew-travel/contract/time/time';
import { zipSync } from 'fflate';
import { Refusal } from '../../platform/refusal';
import { badFile, tidyText, type Grid } from './grid';
import { asShown, fillMergedCells, paddedStyles, requireBoundedTabs, tabsOf, unpack } from './workbookParts';

const SAVE_AS = 'In your spreadsheet, choose Save As, then .xlsx or "CSV UTF-8".';
const LEGACY_SIGNATURE = 0xd0cf11e0;
const ZIP_SIGNATURE = 0x504b0304;

export function isWorkbook(bytes: Buffer): boolean {
  const signature = bytes.length >= 4 ? bytes.readUInt32BE() : 0;
  if (signature === LEGACY_SIGNATURE) {
    throw badFile(415, `This is an old .xls workbook, or one with a password. ${SAVE_AS}`);
  }
  return signature === ZIP_SIGNATURE;
}

/** Times are stored as fractions of a day, so 06:20 can arrive as 06:19:59.999. */
function wallTimeOf(cell: Date): string {
  return toInstant(Math.round(cell.getTime() / 1000) * 1000).slice(0, 16);
}

function textsOf(rows: unknown[][]): string[][] {
  const timedColumns = new Set<number>();
  for (const row of rows) {
    row.forEach((cell, column) => {
      if (cell instanceof Date && !wallTimeOf(cell).endsWith('00:00')) timedColumns.add(column);
    });
  }
  const textOf = (cell: unknown, column: number): string => {
    if (!(cell instanceof Date)) return tidyText(String(cell ?? ''));
    const [date = '', clock = ''] = wallTimeOf(cell).split('T');
    if (date === '1899-12-31' || date === '1904-01-02') return `${clock} +1`;
    if (date < '1905') return clock;
    return timedColumns.has(column) ? `${date} ${clock}` : date;
  };
  return rows.map((row) => row.map(textOf));
}

async function gridsOf(bytes: Buffer): Promise<Grid[]> {
  const parts = unpack(bytes);
  const tabs = tabsOf(parts);
  if (tabs.length === 0) throw badFile(415, `This file is not an .xlsx workbook. ${SAVE_AS}`);
  const xmlOf = (part = ''): string => parts.get(part) ?? '';
  requireBoundedTabs(tabs.map(({ part }) => xmlOf(part)));
  const padding = paddedStyles(parts);
  for (const { part } of tabs) parts.set(part, asShown(xmlOf(part), padding));

  const { default: readTabs } = await import('read-excel-file/universal');
  const files = Object.fromEntries([...parts].map(([name, xml]) => [name, Buffer.from(xml)]));
  const read = await readTabs(new Blob([Buffer.from(zipSync(files, { level: 0 }))]), { parseNumber: String });
  const worksheets = tabs.filter(({ part }) => !part.includes('chartsheets/'));
  return read.flatMap(({ sheet, data }, index) => {
    if (worksheets[index]?.hidden) return [];
    const texts = textsOf(data);
    fillMergedCells(texts, xmlOf(worksheets[index]?.part));
    const rows = texts.map((cells, row) => ({ number: row + 1, cells }));
    return [{ tab: sheet, rows: rows.filter(({ cells }) => cells.some(Boolean)) }];
  });
}

/** The visible tabs, with every cell as text. */
export async function readWorkbook(bytes: Buffer): Promise<Grid[]> {
  try {
    return await gridsOf(bytes);
  } catch (error) {
    throw error instanceof Refusal ? error : badFile(400, `This workbook is damaged. ${SAVE_AS}`);
  }
}
