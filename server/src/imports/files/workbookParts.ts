import { MAX_UNPACKED_BYTES } from '@crew-travel/contract/imports/sheetLimits';
import { Unzip, UnzipInflate, unzipSync, zipSync } from 'fflate';
import { badFile } from './grid';

// What the workbook library lacks: a limit on size, a quick way past empty formatted rows, and cells' fonts.

const CHUNK_BYTES = 16 * 1024;
// Only before a neighbour that has an address: one without takes its place from the one before it.
const EMPTY_CELL = /<c r="[^<>]*\/>(?=<c r=|<\/row>)/g;
const EMPTY_ROW = /<row r="[^<>]*(?:\/>|><\/row>)(?=<row r=|<\/sheetData>)/g;
/** Text whose first words have the cell's own font. The library would drop the rest. */
const PLAIN_FIRST_RUN = /(?<=<(?:si|is)>)\s*<t\b[^<>]*>[^<]*<\/t>(?=\s*<r>)/g;
/** The built-in date and time formats of East Asia and Thailand, which it does not know for dates. */
const ASIAN_DATE_FORMAT = /(?<=<xf [^<>]{0,200}numFmtId=")(?:2[7-9]|3[0-6]|5[0-8]|7[1-9]|8[01])(?=")/g;
/** Words in a number format, where the library would take "_", "*" and "\" for instructions. */
const QUOTED_IN_FORMAT = /&quot;([^"<>]{0,200}?)&quot;/g;
/** A formula for text with no result at all, which it would read as an empty one. */
const TEXT_WITHOUT_RESULT = / t="str"(?=[^<>]{0,100}><f\b[^<>]*>(?:[^<]*<\/f>)?<\/c>)/g;
export const STRIKE = /<(?:\w+:)?strike(?: val="(?:1|true)")? ?\/?>/;

type Parts = Map<string, string>;

interface Tab {
  /** Charts and macros have tabs too. */
  isOfCells: boolean;
  /** The addresses of the cells whose font is struck through. */
  struck: Set<string>;
}

/** Counts what really comes out, since the sizes that an archive states can be wrong. */
function unpack(bytes: Uint8Array): Parts {
  // Throws if the archive's list of contents, at its end, is cut off.
  unzipSync(bytes, { filter: () => false });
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

/** In the workbook's order. */
function tabsOf(parts: Parts, workbook: string): Tab[] {
  const xmlOf = (name: string): string => parts.get(`xl/${name.replace(/^\/xl\//, '')}`) ?? '';
  const styles = xmlOf('styles.xml');
  const fonts = (styles.split(/<\/?(?:\w+:)?fonts\b/)[1] ?? '')
    .split(/<(?:\w+:)?font\b/)
    .slice(1)
    .map((font) => STRIKE.test(font));
  const isStruck = tagsOf(styles.split('cellXfs')[1] ?? '', 'xf').map(
    (tag) => fonts[Number(attribute(tag, 'fontId'))],
  );
  const links = tagsOf(xmlOf('_rels/workbook.xml.rels'), 'Relationship');
  const linksById = new Map(links.map((link) => [attribute(link, 'Id'), link]));
  return tagsOf(workbook, 'sheet').map((tab) => {
    const link = linksById.get(attribute(tab, 'id')) ?? '';
    const cells = isStruck.includes(true) ? tagsOf(xmlOf(attribute(link, 'Target')), 'c') : [];
    const struck = cells.filter((cell) => isStruck[Number(attribute(cell, 's'))]);
    return {
      isOfCells: !/(?:chart|macro|dialog)sheet$/i.test(attribute(link, 'Type')),
      struck: new Set(struck.map((cell) => attribute(cell, 'r'))),
    };
  });
}

function withPlainFormats(styles: string): string {
  return styles
    .replace(ASIAN_DATE_FORMAT, (id) => (styles.includes(`<numFmt numFmtId="${id}"`) ? id : '14'))
    .replace(QUOTED_IN_FORMAT, (words) => words.replace(/[_*\\]/g, '&quot;\\$&&quot;'));
}

/** The workbook without its pictures and empty cells. Null for an archive of another kind. */
export function trimWorkbook(bytes: Uint8Array): { trimmed: Uint8Array; tabs: Tab[] } | null {
  const parts = unpack(bytes);
  const workbook = [...parts.values()].find((xml) => /<(?:\w+:)?sheets[\s>]/.test(xml));
  if (!workbook) return null;
  for (const [name, xml] of parts)
    parts.set(
      name,
      xml
        .replace(EMPTY_CELL, '')
        .replace(EMPTY_ROW, '')
        .replace(PLAIN_FIRST_RUN, '<r>$&</r>')
        .replace(TEXT_WITHOUT_RESULT, ''),
    );
  const styles = parts.get('xl/styles.xml');
  if (styles) parts.set('xl/styles.xml', withPlainFormats(styles));
  const files = Object.fromEntries([...parts].map(([name, xml]) => [name, Buffer.from(xml)]));
  return { trimmed: zipSync(files, { level: 0 }), tabs: tabsOf(parts, workbook) };
}
