import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import bwip from 'bwip-js/node';
import sharp from 'sharp';
import { prepareZXingModule, readBarcodes, type ReaderOptions, type ReadResult } from 'zxing-wasm/reader';
import type { Barcode, Symbology } from '../reading/reading';
import { around, overlap, type Box, type Pixels } from './pictures';

// Left to itself, the library would fetch this file from a public host.
const wasm = readFileSync(createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm'));
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(wasm).buffer } });

export interface Sighting extends Barcode {
  box: Box;
}

export interface Scan {
  sightings: Sighting[];
  /** Barcodes that were seen and could not be read. */
  smudges: Box[];
}

const SYMBOLOGIES: Record<string, Symbology> = {
  PDF417: 'pdf417',
  Aztec: 'aztec',
  QRCode: 'qr',
  DataMatrix: 'dataMatrix',
};
const SCANNING: ReaderOptions = { formats: ['PDF417', 'Aztec', 'QRCode', 'DataMatrix'], tryInvert: false };
const ENCODINGS = {
  pdf417: 'pdf417',
  aztec: 'azteccode',
  qr: 'qrcode',
  dataMatrix: 'datamatrix',
};
/** The fewer its columns, the wider a PDF417's bars are on a phone. */
const FEWEST_COLUMNS = 4;
const LETTERS_A_COLUMN = 60;
const DRAWN_WIDTH = 720;
const QUIET_MODULES = 4;
const MAX_SCANS = 12;

function textIn({ bytes }: ReadResult): string {
  return Buffer.from(bytes).toString('latin1');
}

function boxOf({ position }: ReadResult): Box {
  return around(
    Object.values(position).map(({ x, y }) => ({ left: x, top: y, right: x + 1, bottom: y + 1 })),
  );
}

export async function scanOnce({ data, width, height }: Pixels): Promise<Scan> {
  const shades = new Uint8ClampedArray(data.buffer as ArrayBuffer, data.byteOffset, data.length);
  const results = await readBarcodes(
    { data: shades, width, height, colorSpace: 'srgb' },
    { ...SCANNING, returnErrors: true },
  );
  const sightings = results.flatMap((result) => {
    const symbology = SYMBOLOGIES[result.symbology];
    return result.isValid && symbology ? { text: textIn(result), symbology, box: boxOf(result) } : [];
  });
  // The corner of any table can look like a spoilt Data Matrix.
  const usesDataMatrix = sightings.some(({ symbology }) => symbology === 'dataMatrix');
  const unread = results.filter(
    ({ isValid, symbology }) => !isValid && (symbology !== 'DataMatrix' || usesDataMatrix),
  );
  return { sightings, smudges: unread.map(boxOf) };
}

/** Barcodes side by side can hide each other, so those found are painted out and the rest is scanned again. */
export async function scanFully(pixels: Pixels): Promise<Scan> {
  const rest = { ...pixels, data: new Uint8Array(pixels.data) };
  const sightings: Sighting[] = [];
  let scan = await scanOnce(rest);
  for (let round = 0; scan.sightings.length > 0 && round < MAX_SCANS; round++) {
    sightings.push(...scan.sightings);
    for (const { left, top, right, bottom } of scan.sightings.map(({ box }) => box)) {
      for (let y = Math.max(0, top); y < bottom; y++) {
        rest.data.fill(
          255,
          4 * (y * rest.width + Math.max(0, left)),
          4 * (y * rest.width + Math.min(rest.width, right)),
        );
      }
    }
    scan = await scanOnce(rest);
  }
  const unread = [...scan.smudges, ...scan.sightings.map(({ box }) => box)];
  return {
    sightings,
    smudges: unread.filter((smudge) => !sightings.some(({ box }) => overlap(box, smudge))),
  };
}

/** A sharp PNG in the same symbology, or null if it does not read back as the same text. */
export async function redraw({ text, symbology }: Barcode): Promise<Uint8Array | null> {
  const columns = Math.max(FEWEST_COLUMNS, Math.ceil(text.length / LETTERS_A_COLUMN));
  const shape = symbology === 'pdf417' && { columns };
  const [symbol] = bwip.raw({ bcid: ENCODINGS[symbology], ...shape, text, binarytext: true });
  if (!symbol || !('pixs' in symbol)) return null;
  const { pixs, pixx: width, pixy: height } = symbol;
  const scale = Math.ceil(DRAWN_WIDTH / width);
  const margin = QUIET_MODULES * scale;
  const modules = Uint8Array.from(pixs, (isDark) => (isDark ? 0 : 255));
  const png = await sharp(modules, { raw: { width, height: modules.length / width, channels: 1 } })
    .resize({ width: width * scale, height: height * scale, fit: 'fill', kernel: 'nearest' })
    .extend({ top: margin, bottom: margin, left: margin, right: margin, background: 'white' })
    .toColourspace('b-w')
    .png()
    .toBuffer();
  const [readBack] = await readBarcodes(png, {
    ...SCANNING,
    tryRotate: false,
    tryDownscale: false,
    maxNumberOfSymbols: 1,
  });
  return readBack && textIn(readBack) === text && SYMBOLOGIES[readBack.symbology] === symbology ? png : null;
}
