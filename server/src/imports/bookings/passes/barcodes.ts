import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { toBuffer } from 'bwip-js/node';
import { prepareZXingModule, readBarcodes, type ReadResult } from 'zxing-wasm/reader';
import type { Barcode, Symbology } from '../reading/reading';
import { around, decodePicture, overlap, type Box, type Pixels } from './pictures';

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
const DRAWINGS = {
  pdf417: { bcid: 'pdf417', scale: 5, padding: 6, columns: 6 },
  aztec: { bcid: 'azteccode', scale: 7, padding: 6 },
  qr: { bcid: 'qrcode', scale: 7, padding: 8 },
  dataMatrix: { bcid: 'datamatrix', scale: 7, padding: 6 },
};
const MAX_SCANS = 12;

function boxOf({ position }: ReadResult): Box {
  return around(
    Object.values(position).map(({ x, y }) => ({ left: x, top: y, right: x + 1, bottom: y + 1 })),
  );
}

export async function scanOnce({ data, width, height }: Pixels): Promise<Scan> {
  const results = await readBarcodes(
    {
      data: new Uint8ClampedArray(data.buffer, data.byteOffset, data.length),
      width,
      height,
      colorSpace: 'srgb',
    },
    { formats: ['PDF417', 'Aztec', 'QRCode', 'DataMatrix'], tryInvert: false, returnErrors: true },
  );
  const sightings = results.flatMap((result) => {
    const symbology = SYMBOLOGIES[result.symbology];
    return result.isValid && symbology
      ? { text: Buffer.from(result.bytes).toString('latin1'), symbology, box: boxOf(result) }
      : [];
  });
  return { sightings, smudges: results.filter(({ isValid }) => !isValid).map(boxOf) };
}

/** Barcodes side by side can hide each other, so those found are painted out and the rest is scanned again. */
export async function scanAgain(pixels: Pixels, first: Scan): Promise<Scan> {
  const rest = { ...pixels, data: new Uint8Array(pixels.data) };
  const sightings: Sighting[] = [];
  let scan = first;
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
  const png = await toBuffer({ ...DRAWINGS[symbology], text, binarytext: true, backgroundcolor: 'FFFFFF' });
  const [readBack] = (await scanOnce(await decodePicture(png, 2000))).sightings;
  return readBack?.text === text && readBack.symbology === symbology ? png : null;
}
