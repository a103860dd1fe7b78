import { encode } from 'bcbp';
import { toBuffer } from 'bwip-js/node';
import { zlibSync } from 'fflate';
import sharp from 'sharp';

export interface SamplePass {
  name: string;
  seat: string;
  reference?: string;
  flight?: string;
  route?: string;
  date?: string;
  issuedOn?: string;
  bcid?: 'pdf417' | 'azteccode' | 'qrcode' | 'datamatrix';
}

/** In points from the top left of an A4 page. */
export type Mark = { x: number; y: number } & ({ text: string } | { png: Buffer; width: number });

export function barcodeText({
  name,
  seat,
  reference = 'HT4R8M',
  flight = 'BA 866',
  route = 'LHR BUD',
  date = '2027-07-01',
  issuedOn,
}: SamplePass): string {
  const [[airline, number], [from, to]] = [flight.split(' '), route.split(' ')];
  const leg = {
    operatingCarrierPNR: reference,
    departureAirport: from,
    arrivalAirport: to,
    operatingCarrierDesignator: airline,
    flightNumber: number?.padStart(4, '0'),
    flightDate: new Date(date),
    compartmentCode: 'Y',
    seatNumber: seat.padStart(4, '0'),
    checkInSequenceNumber: '0001',
    passengerStatus: '1',
  };
  return encode({
    data: { passengerName: name, legs: [leg], issuanceDate: issuedOn ? new Date(issuedOn) : undefined },
  });
}

export function barcodePng(pass: SamplePass): Promise<Buffer> {
  return toBuffer({
    bcid: pass.bcid ?? 'pdf417',
    text: barcodeText(pass),
    scale: 3,
    padding: 4,
    backgroundcolor: 'FFFFFF',
  });
}

export async function printedPass(pass: SamplePass, x: number, y: number, barcodeAt = 90): Promise<Mark[]> {
  const lines = [
    'BOARDING PASS',
    `Passenger: ${pass.name}`,
    `Flight ${pass.flight ?? 'BA 866'} Seat ${pass.seat}`,
    'Boarding 08:05 Departure 08:45',
  ];
  return [
    ...lines.map((text, line) => ({ x, y: y + 16 * line, text })),
    {
      x,
      y: y + barcodeAt,
      png: await barcodePng(pass),
      width: (pass.bcid ?? 'pdf417') === 'pdf417' ? 200 : 90,
    },
  ];
}

export function textPage(text: string): Mark[] {
  return text.split('\n').map((line, index) => ({ x: 40, y: 50 + 16 * index, text: line }));
}

export async function pdfOf(pages: Mark[][], trailer = ''): Promise<Buffer> {
  const objects = ['<</Type/Catalog/Pages 2 0 R>>', '', '<</Type/Font/Subtype/Type1/BaseFont/Helvetica>>'];
  const stream = (content: string, keys = ''): number =>
    objects.push(`<<${keys}/Length ${content.length}>>stream\n${content}\nendstream`);
  const kids: string[] = [];
  for (const marks of pages) {
    let [content, images] = ['', ''];
    for (const mark of marks) {
      if ('text' in mark) {
        content += `BT/F 10 Tf ${mark.x} ${842 - mark.y} Td(${mark.text})Tj ET\n`;
        continue;
      }
      const { data, info } = await sharp(mark.png)
        .flatten()
        .greyscale()
        .raw()
        .toBuffer({ resolveWithObject: true });
      const keys = `/Subtype/Image/Width ${info.width}/Height ${info.height}/ColorSpace/DeviceGray/BitsPerComponent 8/Filter/FlateDecode`;
      const [id, height] = [
        stream(Buffer.from(zlibSync(data)).toString('latin1'), keys),
        (mark.width * info.height) / info.width,
      ];
      images += `/I${id} ${id} 0 R`;
      content += `q ${mark.width} 0 0 ${height} ${mark.x} ${842 - mark.y - height} cm/I${id} Do Q\n`;
    }
    const page = `<</Type/Page/Parent 2 0 R/MediaBox[0 0 595 842]/Resources<</Font<</F 3 0 R>>/XObject<<${images}>>>>/Contents ${stream(content)} 0 R>>`;
    kids.push(`${objects.push(page)} 0 R`);
  }
  objects[1] = `<</Type/Pages/Count ${kids.length}/Kids[${kids.join(' ')}]>>`;
  let [file, index] = ['%PDF-1.4\n', '0000000000 65535 f \n'];
  objects.forEach((object, at) => {
    index += `${String(file.length).padStart(10, '0')} 00000 n \n`;
    file += `${at + 1} 0 obj\n${object}\nendobj\n`;
  });
  const size = objects.length + 1;
  return Buffer.from(
    `${file}xref\n0 ${size}\n${index}trailer<</Size ${size}/Root 1 0 R${trailer}>>\nstartxref\n${file.length}\n%%EOF`,
    'latin1',
  );
}

export function mailOf(
  subject: string,
  text: string,
  attachments: Record<string, string | Uint8Array> = {},
): string {
  const parts = Object.entries(attachments).map(
    ([name, content]) =>
      `Content-Type: application/octet-stream\nContent-Disposition: attachment; filename="${name}"\nContent-Transfer-Encoding: base64\n\n${Buffer.from(content).toString('base64')}`,
  );
  const body = [`Content-Type: text/plain; charset=utf-8\n\n${text}`, ...parts]
    .map((part) => `--part\n${part}\n`)
    .join('');
  return `From: agent@agency.example\nSubject: ${subject}\nMIME-Version: 1.0\nContent-Type: multipart/mixed; boundary=part\n\n${body}--part--\n`;
}
