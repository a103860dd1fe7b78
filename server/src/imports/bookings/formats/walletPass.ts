import { MAX_ATTACHMENTS, MAX_BOOKING_BYTES } from '@crew-travel/contract/imports/bookingLimits';
import { unzipSync } from 'fflate';
import { z } from 'zod';
import { decodePass } from '../passes/passData';
import { passFrom } from '../passes/readPasses';
import { Unreadable, type Symbology } from '../reading/reading';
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
});

/** A label can be only a key into the pass's translations, so the field's own key goes before it. */
function lineOf({ key, label, value }: z.infer<typeof fieldsSchema>[number]): string {
  // A full timestamp may be in any zone, so it is left out.
  const words = `${key} ${label ?? ''}`
    .replace(/(?<=[a-z])(?=[A-Z])|[_-]/g, ' ')
    .toLowerCase()
    .trim();
  return /^\d{4}-\d\d-\d\dT/.test(value) ? '' : `${words}: ${value}`;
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
    const printed = Object.values(wallet.boardingPass).flat().map(lineOf).join('\n');
    if (symbology && data)
      return { passes: [await passFrom({ text, symbology }, data, printed, origin, context)] };
  }
  throw new Unreadable('nothingFound', 'This wallet pass has no boarding barcode.');
}
