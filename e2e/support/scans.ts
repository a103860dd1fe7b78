import sharp from 'sharp';
import { pdfOfObjects } from '../../server/testing/testFiles';

interface PdfImage {
  width: number;
  height: number;
  /** The rest of its dictionary. */
  coding: string;
  bytes: Buffer;
}

/** A PDF with one image on each page, as a scanner makes it. */
function pdfOf(images: PdfImage[]): Buffer {
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Count ${images.length} /Kids [${images.map((_, page) => `${4 + 2 * page} 0 R`).join(' ')}] >>`,
    '<< /Length 26 >>\nstream\n595 0 0 842 0 0 cm /Im1 Do\nendstream',
    ...images.flatMap(({ width, height, coding, bytes }, page) => [
      `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents 3 0 R /Resources << /XObject << /Im1 ${5 + 2 * page} 0 R >> >> >>`,
      `<< /Subtype /Image /Width ${width} /Height ${height} ${coding} /Length ${bytes.length} >>\nstream\n${bytes.toString('latin1')}\nendstream`,
    ]),
  ];
  return pdfOfObjects(objects);
}

/** Grain makes it as costly to decode and encode as a real photo, which a drawing is not. */
export function grainyPhoto(width: number, height: number): Promise<Buffer> {
  const noise = { type: 'gaussian', mean: 150, sigma: 12 } as const;
  return sharp({ create: { width, height, channels: 3, background: 'white', noise } })
    .jpeg({ quality: 85 })
    .toBuffer();
}

/** A4 pages scanned at 150 dpi, as many as stay within the size. */
export async function scannedPdf(mostBytes: number): Promise<Buffer> {
  const [width, height] = [1240, 1754];
  const bytes = await grainyPhoto(width, height);
  const page = {
    width,
    height,
    bytes,
    coding: '/ColorSpace /DeviceRGB /BitsPerComponent 8 /Filter /DCTDecode',
  };
  return pdfOf(Array.from({ length: Math.floor(mostBytes / (bytes.length + 500)) }, () => page));
}

// Group 4 code for 16 by 16 pixels: a first row of 8 black and 8 white, then 15 that repeat it.
const HALF_BLACK_FAX = '001 00110101 000101 1'.replaceAll(' ', '') + '111'.repeat(15);
const fax = Buffer.from(
  HALF_BLACK_FAX.padEnd(64, '0')
    .match(/.{8}/g)!
    .map((bits) => parseInt(bits, 2)),
);

/** Three pages whose left half is black: in fax coding, JBIG2 and JPEG 2000. */
export function halfBlackScans(): Buffer {
  const size = '00000010 00000010 00000000 00000000';
  const pageSegment = `00000000 30 00 01 00000013 ${size} 00 0000`;
  const regionSegment = `00000001 26 00 01 0000001a ${size} 00 01`;
  const jbig2 = Buffer.from((pageSegment + regionSegment).replaceAll(' ', '') + fax.toString('hex'), 'hex');
  const jpeg2000 = Buffer.from(
    'AAAADGpQICANCocKAAAAFGZ0eXBqcDIgAAAAAGpwMiAAAAAtanAyaAAAABZpaGRyAAAAEAAAABAAAQcHAAAAAAAPY29scgEAAAAAABEAAAEAanAyY/9P/1EAKQAAAAAAEAAAABAAAAAAAAAAAAAAABAAAAAQAAAAAAAAAAAAAQcBAf9SAAwAAAABAAAEBAAB/1wABEBA/2QABQABeP+QAAoAAAAAAK4AAf+T34U6EVBTGQqurnoKvqX2H4AAAAMJCX4fGAAAAADCNYfY/RThH3KaI+5TRH3KaI+5TRH3KaI+5TRH3KaI+5TRH3KaI+5TRH3KaI+5TRH3KaI+5TRH3KaI+5TRH3KaI+5TRH3KaI+5TRH3KaI+5TRH3KaI+5TRH3KaI+5TRH3KaI+5TRH3KaI+5TRH3KaI+5TRH3KaI+5TRH3KaI+5TRH/f//Z',
    'base64',
  );
  const oneBit = '/ColorSpace /DeviceGray /BitsPerComponent 1';
  return pdfOf(
    [
      {
        bytes: fax,
        coding: `${oneBit} /Filter /CCITTFaxDecode /DecodeParms << /K -1 /Columns 16 /Rows 16 >>`,
      },
      { bytes: jbig2, coding: `${oneBit} /Filter /JBIG2Decode` },
      { bytes: jpeg2000, coding: '/ColorSpace /DeviceGray /BitsPerComponent 8 /Filter /JPXDecode' },
    ].map((image) => ({ ...image, width: 16, height: 16 })),
  );
}
