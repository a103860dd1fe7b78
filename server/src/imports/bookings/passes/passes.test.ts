import { zipSync } from 'fflate';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { flightLine, read } from '../../../../testing/bookings/confirmations';
import { barcodePng, barcodeText, pdfOf, printedPass, textPage } from '../../../../testing/bookings/files';
import { redraw, scanFully } from './barcodes';
import { decodePass } from './passData';
import { decodePicture } from './pictures';

const crew = [
  { name: 'HORAK/PAVEL', seat: '12C' },
  { name: 'HORAK/PETRA', seat: '12D' },
  { name: 'BRANDT/NADIA', seat: '14A' },
  { name: 'EKBERG/TOMAS', seat: '15F' },
];
const [pavel, petra] = crew;

async function barcodesIn(picture: Uint8Array) {
  const pixels = await decodePicture(picture, 2000);
  return (await scanFully(pixels)).sightings.map(({ text }) => text);
}

describe('a pass', () => {
  it.each([
    ['pdf417', 'pdf417'],
    ['azteccode', 'aztec'],
    ['qrcode', 'qr'],
    ['datamatrix', 'dataMatrix'],
  ])('is read from %s, and redrawn as the same', async (bcid, symbology) => {
    const { passes, bookings, problems } = await read(
      await pdfOf([await printedPass({ ...pavel, bcid }, 40, 50), textPage('Conditions of carriage')]),
    );
    expect([bookings, problems]).toEqual([[], []]);
    expect(passes).toMatchObject([{ name: pavel.name, barcode: { symbology, text: barcodeText(pavel) } }]);
    expect(passes[0].legs.map(flightLine)).toEqual(['BA866 LHR 07-01 08:45 BUD ? ? 12C']);
    expect(await barcodesIn(passes[0].barcode.png)).toEqual([barcodeText(pavel)]);
  });

  it('is redrawn with four legs and a signature too', async () => {
    const text = barcodeText(pavel).repeat(8) + '^1aZ9+/q'.repeat(25);
    expect(await barcodesIn(await redraw({ text, symbology: 'pdf417' }))).toEqual([text]);
  });

  it('takes its year from the weekend, and two letters for three', () => {
    const { name, legs } = decodePass(
      barcodeText({ name: 'BRANDT/NADIAMS', seat: '1A', flight: 'EZY 8211', date: '2027-12-31' }),
      '2028-01-02',
    );
    expect([name, legs[0].flightNumber, legs[0].departureDate]).toEqual([
      'BRANDT/NADIA',
      'U28211',
      '2027-12-31',
    ]);
  });

  it.each([
    [
      'only the mandatory fields',
      'M1HORAK/PAVEL MR      EHT4R8M LHRBUDBA 0866 182Y012C0001 100',
      ['BA866 LHR 07-01 ? BUD ? ? 12C'],
    ],
    [
      'numbers without noughts',
      'M1HORAK/PAVEL          HT4R8M LHRBUDBA 866  182Y12C 1    100',
      ['BA866 LHR 07-01 ? BUD ? ? 12C'],
    ],
    [
      'no seat yet',
      'M1HORAK/PAVEL         EK8LM2QPLTNBUDEZY2301 182 GATE0045 100',
      ['U22301 LTN 07-01 ? BUD ? ?'],
    ],
    [
      'its end trimmed',
      'M1HORAK/PAVEL         EHT4R8M LHRBUDBA 0866 182Y012C0001',
      ['BA866 LHR 07-01 ? BUD ? ? 12C'],
    ],
    [
      'a blank day of issue, and a signature',
      'M1HORAK/PAVEL         EHT4R8M LHRBUDBA 0866 182Y012C0001 10F>50B0WW    BBA ^108GIWVC5EH',
      ['BA866 LHR 07-01 ? BUD ? ? 12C'],
    ],
    [
      'two legs and conditional fields',
      'M2HORAK/PAVEL         E2XK7PQ PRGFRALH 1393 182Y014A0025 14D>6181WW7181BLH 0220123456002292201234567890 1LH LH 1234567890123    20KYLX58Z2XK7PQ FRAHNDLH 0716 183Y044K0102 12E2A2201234567890 1LH LH 1234567890123    2PCNWQ^108GIWVC5EH',
      ['LH1393 PRG 07-01 ? FRA ? ? 14A', 'LH716 FRA 07-02 ? HND ? ? 44K'],
    ],
    [
      'three bare legs',
      'M3HORAK/PAVEL         E2XK7PQ PRGFRALH 1393 182Y014A0025 1002XK7PQ FRAHNDLH 0716 182Y044K0102 1002XK7PQ HNDNGONH 0085 183Y007A0012 100',
      ['LH1393 PRG 07-01 ? FRA ? ? 14A', 'LH716 FRA 07-01 ? HND ? ? 44K', 'NH85 HND 07-02 ? NGO ? ? 7A'],
    ],
  ])('is decoded with %s', (_, text, lines) => {
    const { name, legs } = decodePass(text, '2027-07-02');
    expect([name, ...legs.map(flightLine)]).toEqual(['HORAK/PAVEL', ...lines]);
    expect(legs.flatMap(({ doubts }) => doubts).filter(({ kind }) => kind === 'unclear')).toEqual([]);
  });

  it.each([
    [
      { boardingPass: { auxiliaryFields: [{ key: 'departs', value: '2027-07-01T08:45+01:00' }] } },
      '08:45 BUD ? ?',
    ],
    [{ boardingPass: { auxiliaryFields: [{ key: 'departs', value: '2027-07-01T08:45:00Z' }] } }, '? BUD ? ?'],
    [
      {
        boardingPass: {
          backFields: [
            { key: 'gateCloses', value: '8:25 AM' },
            { key: 'x1', label: 'Departure', value: '8:45 AM' },
          ],
        },
      },
      '08:45 BUD ? ?',
    ],
    [
      {
        semantics: {
          originalDepartureDate: '2027-07-01T08:45:00+01:00',
          originalArrivalDate: '2027-07-01T12:15:00+02:00',
        },
      },
      '08:45 BUD 07-01 12:15',
    ],
  ])('takes from a wallet only the times that are sure: %#', async (fields, times) => {
    const json = JSON.stringify({
      barcode: { format: 'PKBarcodeFormatQR', message: barcodeText(pavel) },
      ...fields,
    });
    const { passes } = await read(zipSync({ 'pass.json': Buffer.from(`\ufeff${json}`) }));
    expect(passes[0].legs.map(flightLine)).toEqual([`BA866 LHR 07-01 ${times} 12C`]);
  });

  it("is doubted when it is last year's", () => {
    const { legs } = decodePass(
      barcodeText({ ...pavel, date: '2026-07-01', issuedOn: '2026-06-30' }),
      '2027-07-02',
    );
    expect(legs[0].doubts[0].message).toBe('This pass was issued in another year.');
  });

  it('is read from a tilted photo', async () => {
    const photo = await sharp(await barcodePng(pavel))
      .resize(1100)
      .rotate(9, { background: '#c8c0b0' })
      .blur(0.8)
      .jpeg({ quality: 60 })
      .toBuffer();
    expect((await read(photo)).passes).toMatchObject([{ name: pavel.name }]);
  });

  it('is read from a wallet, where boarding is not departure', async () => {
    const wallet = (pass) =>
      zipSync({
        'pass.json': Buffer.from(
          JSON.stringify({
            barcodes: [{ format: 'PKBarcodeFormatAztec', message: barcodeText(pass) }],
            boardingPass: {
              transitType: 'PKTransitTypeAir',
              auxiliaryFields: [{ key: 'boardingTime', label: 'BOARDING', value: '08:05' }],
            },
          }),
        ),
      });
    const { passes } = await read(zipSync({ 'a.pkpass': wallet(pavel), 'b.pkpass': wallet(petra) }));
    expect(passes.flatMap(({ legs }) => legs.map(flightLine))).toEqual([
      'BA866 LHR 07-01 ? BUD ? ? 12C',
      'BA866 LHR 07-01 ? BUD ? ? 12D',
    ]);
  });
});

describe('passes that share a page', () => {
  const PIXELS_A_POINT = 1600 / 842;

  it.each([
    [
      'stacked',
      'pdf417',
      [
        [40, 50],
        [40, 300],
        [40, 550],
      ],
    ],
    [
      'side by side',
      'pdf417',
      [
        [30, 50],
        [320, 50],
      ],
    ],
    [
      'in a grid',
      'pdf417',
      [
        [30, 50],
        [320, 50],
        [30, 450],
        [320, 450],
      ],
    ],
    [
      'in a grid',
      'azteccode',
      [
        [30, 50],
        [320, 50],
        [30, 450],
        [320, 450],
      ],
    ],
  ])('each get only their own: %s, %s', async (_, bcid, corners) => {
    const marks = await Promise.all(
      corners.map(([x, y], index) => printedPass({ ...crew[index], bcid }, x, y)),
    );
    const { passes, problems } = await read(await pdfOf([marks.flat()]));
    expect(problems).toEqual([]);
    expect(passes.map(({ name }) => name).sort()).toEqual(
      crew
        .slice(0, corners.length)
        .map(({ name }) => name)
        .sort(),
    );
    for (const { picture, barcode } of passes)
      expect(await barcodesIn(picture.bytes)).toEqual([barcode.text]);
  });

  it('are cut where one ends, and not at the widest gap', async () => {
    const marks = [...(await printedPass(pavel, 40, 50, 220)), ...(await printedPass(petra, 40, 370, 220))];
    const { passes } = await read(await pdfOf([marks]));
    const cutAt = (await sharp(passes[0].picture.bytes).metadata()).height / PIXELS_A_POINT;
    expect(cutAt).toBeGreaterThan(310);
    expect(cutAt).toBeLessThan(362);
  });

  it("give no picture that would show a neighbour whose barcode can't be read", async () => {
    const spoilt = await printedPass(petra, 40, 450);
    spoilt.at(-1).png = await sharp(spoilt.at(-1).png).blur(12).toBuffer();
    const { passes, problems } = await read(
      await pdfOf([[...(await printedPass(pavel, 40, 50)), ...spoilt]]),
    );
    expect(passes).toMatchObject([{ name: pavel.name, picture: null }]);
    expect(problems).toMatchObject([{ kind: 'unreadPass' }]);
  });

  it('give only their barcodes in a picture, where a neighbour could go unseen', async () => {
    const layers = await Promise.all(
      [pavel, petra].map(async (pass, index) => ({
        input: await barcodePng({ ...pass, bcid: 'qrcode' }),
        left: 100,
        top: 100 + 500 * index,
      })),
    );
    const screenshot = await sharp({ create: { width: 600, height: 1100, channels: 3, background: 'white' } })
      .composite(layers)
      .png()
      .toBuffer();
    const { passes } = await read(screenshot);
    expect(passes.map(({ picture }) => picture)).toEqual([null, null]);
    expect(await Promise.all(passes.map(({ barcode }) => barcodesIn(barcode.png)))).toEqual([
      [barcodeText(pavel)],
      [barcodeText(petra)],
    ]);
  });
});
