import { MAX_ATTACHMENTS, MAX_BOOKING_BYTES } from '@crew-travel/contract/imports/bookingLimits';
import { toInstant, wallTimeAt } from '@crew-travel/contract/time/time';
import { unzipSync } from 'fflate';
import { z } from 'zod';
import { findAirport } from '../../../flightData/airports';
import { decodePass } from '../passes/passData';
import { passFrom } from '../passes/readPasses';
import { Unreadable, type Segment, type Symbology } from '../reading/reading';
import type { Contents, Source } from './contents';

const SYMBOLOGIES: Record<string, Symbology> = {
  PKBarcodeFormatPDF417: 'pdf417',
  PKBarcodeFormatAztec: 'aztec',
  PKBarcodeFormatQR: 'qr',
};

const barcodeSchema = z.object({ format: z.string(), message: z.string() });
const fieldsSchema = z
  .array(z.object({ key: z.string(), label: z.string().nullish(), value: z.coerce.string() }))
  .catch([]);
const walletSchema = z.object({
  voided: z.boolean().catch(false),
  barcode: barcodeSchema.nullish(),
  barcodes: z.array(barcodeSchema).catch([]),
  boardingPass: z.record(z.string(), fieldsSchema).catch({}),
  semantics: z
    .object({ originalDepartureDate: z.string(), originalArrivalDate: z.string() })
    .partial()
    .catch({}),
});

/** A timestamp may be in any zone, so it counts only where its offset is that of its airport. */
function clockOf(timestamp: string, airport: string | null | undefined): string {
  const [zone, epochMs] = [findAirport(airport ?? '')?.zone, Date.parse(timestamp)];
  const isLocal =
    zone &&
    /(?:Z|[+-]\d\d:\d\d)$/.test(timestamp) &&
    epochMs > 0 &&
    timestamp.startsWith(wallTimeAt(toInstant(epochMs), zone));
  return isLocal ? timestamp.slice(11, 16) : '';
}

/** A label can be only a key into the pass's translations, so the field's own key goes before it. */
function lineOf(
  { key, label, value }: z.infer<typeof fieldsSchema>[number],
  leg: Segment | undefined,
): string {
  const words = `${key} ${label ?? ''}`
    .replace(/(?<=[a-z])(?=[A-Z])|[_-]/g, ' ')
    .toLowerCase()
    .trim();
  const shown = /^20\d\d-\d\d-\d\dT/.test(value)
    ? clockOf(value, words.includes('arriv') ? leg?.to : leg?.from)
    : value;
  return shown && `${words}: ${shown}`;
}

function printedOn(
  { boardingPass, semantics }: z.infer<typeof walletSchema>,
  leg: Segment | undefined,
): string {
  const tagged = Object.entries({
    departure: semantics.originalDepartureDate,
    arrival: semantics.originalArrivalDate,
  });
  const fields = [
    ...Object.values(boardingPass).flat(),
    ...tagged.map(([key, value = '']) => ({ key, value })),
  ];
  return fields.map((field) => lineOf(field, leg)).join('\n');
}

/** A .pkpass, or a .pkpasses bundle of them. */
export async function readWalletPass({ bytes, origin, context }: Source): Promise<Contents> {
  let [unpacked, entries] = [0, 0];
  // The library unpacks no more of an entry than the size that it states.
  const { 'pass.json': json, ...bundled } = unzipSync(bytes, {
    filter({ name, originalSize, size }) {
      if (name !== 'pass.json' && !/^[^/]+\.pkpass$/.test(name)) return false;
      unpacked += Math.max(originalSize, size);
      if (unpacked > MAX_BOOKING_BYTES || ++entries > MAX_ATTACHMENTS)
        throw new Unreadable('tooLarge', 'This unpacks to more than a wallet pass can hold.');
      return true;
    },
  });
  if (!json) {
    if (entries === 0)
      throw new Unreadable(
        'unsupported',
        'Archives and Office documents are not read here. Unpack it, or save it as a PDF.',
      );
    return { attachments: Object.entries(bundled).map(([name, inner]) => ({ name, bytes: inner })) };
  }
  const wallet = walletSchema.parse(JSON.parse(new TextDecoder().decode(json)));
  if (wallet.voided) throw new Unreadable('unreadPass', 'The airline has marked this pass as void.');
  for (const { format, message: text } of [...wallet.barcodes, ...(wallet.barcode ? [wallet.barcode] : [])]) {
    const [symbology, data] = [SYMBOLOGIES[format], decodePass(text, context.near)];
    const printed = printedOn(wallet, data?.legs[0]);
    if (symbology && data)
      return { passes: [await passFrom({ text, symbology }, data, printed, origin, context)] };
  }
  throw new Unreadable('nothingFound', 'This wallet pass has no boarding barcode.');
}
