import { MAX_SHEET_COLUMNS, MAX_UNPACKED_BYTES } from '@crew-travel/contract/imports/sheetLimits';
import { Unzip, UnzipInflate } from 'fflate';
import { badFile, columnIndex, MAX_ROW_NUMBER, tooManyColumns, tooManyRows } from './grid';

// The workbook library has no limits of its own, and leaves out merged cells, error cells and zero padding.

const CHUNK_BYTES = 16 * 1024;
const MAX_CELLS = 5_000_000;
const LAST_EXCEL_ROW = 1_048_576;

export type Parts = Map<string, string>;

/** Counts what really comes out, since the sizes that an archive states can be wrong. */
export function unpack(bytes: Uint8Array): Parts {
  const chunks = new Map<string, Uint8Array[]>();
  let unpacked = 0;
  const archive = new Unzip((file) => {
    if (!/\.(xml|rels)$/.test(file.name)) return;
    chunks.set(file.name, []);
    file.ondata = (error, chunk) => {
      if (error) throw error;
      unpacked += chunk.length;
      if (unpacked > MAX_UNPACKED_BYTES) {
        throw badFile(413, 'This workbook unpacks to more than 50 MB. Copy the table into a new one.');
      }
      chunks.get(file.name)?.push(chunk);
    };
    file.start();
  });
  archive.register(UnzipInflate);
  for (let at = 0; at < bytes.length; at += CHUNK_BYTES) {
    archive.push(bytes.subarray(at, at + CHUNK_BYTES), at + CHUNK_BYTES >= bytes.length);
  }
  return new Map([...chunks].map(([name, pieces]) => [name, Buffer.concat(pieces).toString()]));
}

function tagsOf(xml: string, name: string): string[] {
  return xml.match(new RegExp(`<(?:\\w{1,9}:)?${name}\\s[^<>]*>`, 'g')) ?? [];
}

function attribute(tag: string, name: string): string {
  return new RegExp(`[\\s:]${name}=["']([^"']*)`).exec(tag)?.[1] ?? '';
}

/** Each tab's part, in the workbook's order. */
export function tabsOf(parts: Parts): { part: string; hidden: boolean }[] {
  const links = tagsOf(parts.get('xl/_rels/workbook.xml.rels') ?? '', 'Relationship');
  const targets = new Map(links.map((link) => [attribute(link, 'Id'), attribute(link, 'Target')]));
  return tagsOf(parts.get('xl/workbook.xml') ?? '', 'sheet').map((tag) => ({
    part: `xl/${targets.get(attribute(tag, 'id'))?.replace(/^\/xl\//, '')}`,
    hidden: /hidden/i.test(attribute(tag, 'state')),
  }));
}

/** One far-off cell would otherwise be read as millions of empty ones. */
export function requireBoundedTabs(tabs: string[]): void {
  let area = 0;
  for (const xml of tabs) {
    let [height, width] = [0, 0];
    for (const [tag, name] of xml.matchAll(/<(?:\w{1,9}:)?(c|row)\s[^<>]*>/g)) {
      const [, letters = '', row = 0] = /\sr\s*=\s*["']([A-Z]*)(\d+)/.exec(tag) ?? [];
      if (Number(row) > LAST_EXCEL_ROW) throw tooManyRows();
      if (name === 'row' || tag.endsWith('/>')) continue;
      [height, width] = [Math.max(height, Number(row)), Math.max(width, columnIndex(letters) + 1)];
    }
    area += height * width;
    if (width > MAX_SHEET_COLUMNS) throw tooManyColumns();
    if (height > MAX_ROW_NUMBER || area > MAX_CELLS) throw tooManyRows();
  }
}

/** By style number, the digits of a format such as 0000, which shows 712 as 0712. */
export function paddedStyles(parts: Parts): number[] {
  const xml = parts.get('xl/styles.xml') ?? '';
  const formats = new Map(
    tagsOf(xml, 'numFmt').map((tag) => [attribute(tag, 'numFmtId'), attribute(tag, 'formatCode')]),
  );
  return tagsOf(xml.split('cellXfs')[1] ?? '', 'xf').map(
    (tag) => /^0{2,20}$/.exec(formats.get(attribute(tag, 'numFmtId')) ?? '')?.[0].length ?? 0,
  );
}

/** Turns errors such as #N/A and padded numbers into the text that the spreadsheet shows. */
export function asShown(xml: string, padding: number[]): string {
  const withErrors = xml.replaceAll(' t="e"', ' t="str"');
  if (!padding.some(Boolean)) return withErrors;
  return withErrors.replace(
    /<c (r="\w+") s="(\d+)"(?: t="n")?><v>(\d+)<\/v>/g,
    (cell, place, style, digits) => {
      const length = padding[Number(style)];
      return length ? `<c ${place} t="str"><v>${String(digits).padStart(length, '0')}</v>` : cell;
    },
  );
}

/** A cell merged over several rows speaks for each of them. */
export function fillMergedCells(rows: string[][], xml: string): void {
  let budget = MAX_CELLS;
  for (const tag of tagsOf(xml, 'mergeCell')) {
    const [, letters = 'A', top = 0, bottom = 0] = /([A-Z]+)(\d+):[A-Z]+(\d+)/.exec(tag) ?? [];
    const column = columnIndex(letters);
    const text = rows[Number(top) - 1]?.[column];
    if (!text || budget < 0) continue;
    for (const row of rows.slice(Number(top), Number(bottom))) {
      budget--;
      if (row.some(Boolean)) row[column] = text;
    }
  }
}
