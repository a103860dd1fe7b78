import { MAX_BOOKING_BYTES } from '@crew-travel/contract/imports/bookingLimits';
import { burn } from '@kenjiuno/msgreader/lib/Burner';
import fc from 'fast-check';
import { zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import { questionsOf, read, summaryOf, WEEKEND } from '../../../testing/bookings/confirmations';
import { mailOf, pdfOf, printedPass, textPage } from '../../../testing/bookings/files';
import { readDroppedFile } from './readDroppedFile';

const TEXT =
  'Booking reference: HT4R8M\nPassenger: Pavel Horak\nBA866 1 Jul 2027 Heathrow 08:45 Budapest 12:15';
const READ = ['Pavel Horak | HT4R8M', 'BA866 LHR 07-01 08:45 BUD 07-01 12:15'];

const all = (reading) => [...summaryOf(reading), ...questionsOf(reading)];
const jsonLd = (data, words = '') =>
  `<html><script type="application/ld+json">${JSON.stringify(data)}</script><pre>${words}</pre></html>`;
const reservation = (name: string, changes = {}, flightChanges = {}) => ({
  '@type': 'FlightReservation',
  reservationNumber: 'HT4R8M',
  underName: { name },
  reservationFor: {
    flightNumber: '866',
    airline: { iataCode: 'BA' },
    departureAirport: { iataCode: 'LHR' },
    arrivalAirport: { iataCode: 'BUD' },
    departureTime: '2027-07-01T08:45:00+01:00',
    arrivalTime: '2027-07-01T10:15:00Z',
    ...flightChanges,
  },
  ...changes,
});
const calendar = (...lines: string[]) =>
  [
    'BEGIN:VCALENDAR',
    'BEGIN:VEVENT',
    'SUMMARY:Flight BA866 LHR to BUD',
    'DESCRIPTION:Booking reference: HT4R8M\\nPassenger: Pavel Horak',
    ...lines,
    'END:VEVENT',
    'END:VCALENDAR',
  ].join('\r\n');
const IN_UTC = ['DTSTART:20270701T074500Z', 'DTEND:20270701T101500Z'];

function outlookMail(body: string | Buffer, attachment: Uint8Array) {
  const file = (name: string, bytes: Uint8Array) => ({
    name: `__substg1.0_${name}`,
    type: 2,
    length: bytes.length,
    binaryProvider: () => new Uint8Array(bytes),
  });
  return burn([
    { name: 'Root Entry', type: 5, length: 0, children: [1, 2] },
    typeof body === 'string' ? file('1000001F', Buffer.from(body, 'utf16le')) : file('10090102', body),
    { name: '__attach_version1.0_#00000000', type: 1, length: 0, children: [3, 4] },
    file('3707001F', Buffer.from('ticket', 'utf16le')),
    file('37010102', attachment),
  ]);
}

describe('a hotel confirmation', () => {
  const item = (property, type, inner) =>
    `<div ${property && `itemprop="${property}"`} itemscope itemtype="https://schema.org/${type}">${inner}</div>`;
  const meta = (values) =>
    Object.entries(values)
      .map(([name, value]) => `<meta itemprop="${name}" content="${value}">`)
      .join('');
  const times = { checkinTime: '2027-07-01T15:00:00+02:00', checkoutTime: '2027-07-05T11:00:00+02:00' };
  const graph = [
    { '@id': '#hotel', '@type': 'Hotel', name: 'Hotel Duna' },
    {
      '@type': 'LodgingReservation',
      reservationId: 4410,
      underName: [{ name: 'Nadia Brandt' }],
      reservationFor: { '@id': '#hotel' },
      ...times,
    },
  ];

  it.each([
    `<script type="application/ld+json">${JSON.stringify({ '@graph': graph })}</script>`,
    item(
      '',
      'LodgingReservation',
      meta({ reservationNumber: 4410, ...times }) +
        item('underName', 'Person', meta({ name: 'Nadia Brandt' })) +
        item('reservationFor', 'LodgingBusiness', meta({ name: 'Hotel Duna' })),
    ),
  ])('is read from a graph and from microdata: %#', async (html) => {
    expect((await read(html)).bookings[0].stays).toMatchObject([
      {
        hotel: 'Hotel Duna',
        guests: ['Nadia Brandt'],
        reference: '4410',
        checkIn: '2027-07-01',
        checkOut: '2027-07-05',
        doubts: [],
      },
    ]);
  });
});

describe('schema.org', () => {
  it('makes one flight of its passengers, each with their own seat', async () => {
    const reading = await read(
      jsonLd({
        '@graph': [
          reservation('Pavel Horak', { airplaneSeat: '12C' }),
          reservation('Nadia Brandt', { airplaneSeat: '12D' }),
        ],
      }),
    );
    expect(all(reading)).toEqual(['Pavel Horak; Nadia Brandt | HT4R8M', `${READ[1]} 12C 12D`]);
    expect(reading.bookings[0].document).toBeNull();
  });

  it('keeps a cancellation', async () => {
    const reading = await read(
      jsonLd(reservation('Pavel Horak', { reservationStatus: 'https://schema.org/ReservationCancelled' })),
    );
    expect(all(reading)).toEqual([READ[0], `${READ[1]} cancelled`]);
  });

  it('lets the words settle a local time that is marked as UTC', async () => {
    expect(
      all(
        await read(jsonLd(reservation('Pavel Horak', {}, { departureTime: '2027-07-01T08:45:00Z' }), TEXT)),
      ),
    ).toEqual(READ);
  });

  it('asks when the words name a traveller whom the data leaves out', async () => {
    const reading = await read(jsonLd(reservation('Pavel Horak'), 'Passengers: Pavel Horak, Nadia Brandt'));
    expect(questionsOf(reading)).toEqual(['It also names Nadia Brandt.']);
    expect(reading.bookings[0].document).toBeNull();
  });

  it('reads a hotel from microdata', async () => {
    const { bookings } = await read(`<div itemscope itemtype="http://schema.org/LodgingReservation">
      <meta itemprop="reservationNumber" content="88213"><meta itemprop="checkinDate" content="2027-07-01T23:30:00-05:00"><meta itemprop="checkoutDate" content="2027-07-05">
      <p itemprop="underName" itemscope itemtype="http://schema.org/Person"><span itemprop="name">Pavel Horak</span></p>
      <p itemprop="reservationFor" itemscope itemtype="http://schema.org/Hotel"><span itemprop="name">Hotel Duna</span> <span itemprop="address">Fő utca 1</span></p></div>`);
    expect(bookings[0].stays).toMatchObject([
      {
        hotel: 'Hotel Duna',
        address: 'Fő utca 1',
        checkIn: '2027-07-01',
        checkOut: '2027-07-05',
        guests: ['Pavel Horak'],
        reference: '88213',
        doubts: [],
      },
    ]);
  });
});

describe('a calendar file', () => {
  it.each([
    [IN_UTC],
    [['DTSTART;TZID=Europe/London:20270701T084500', 'DTEND;TZID=Europe/London:20270701T111500']],
    [['DTSTART;TZID=Europe/London:20270701T084500', 'DURATION:PT2H30M']],
    [['DTSTART:20270701T084500', 'DTEND:20270701T121500']],
  ])("gives the airports' own times from %s", async (lines) => {
    expect(all(await read(calendar(...lines)))).toEqual(READ);
  });

  it('keeps a cancellation', async () => {
    expect(all(await read(calendar(...IN_UTC, 'STATUS:CANCELLED')))).toEqual([
      READ[0],
      `${READ[1]} cancelled`,
    ]);
  });
});

describe('mail', () => {
  it('gives a flight once, with its PDF, however many parts tell of it', async () => {
    const pdf = await pdfOf([textPage(TEXT)]);
    const reading = await read(
      mailOf('Your flight BA866', 'Your ticket is attached.', {
        'ticket.pdf': pdf,
        'trip.ics': calendar(...IN_UTC),
      }),
    );
    expect(all(reading)).toEqual(READ);
    expect(Buffer.from(reading.bookings[0].document.pdf)).toEqual(pdf);
  });

  it('reads a mail inside a mail, and names the attachment that is damaged', async () => {
    const reading = await read(
      mailOf('Fwd', '', { 'inner.eml': mailOf('Booked', TEXT), 'terms.pdf': '%PDF-1.4 cut off' }),
    );
    expect(summaryOf(reading)).toEqual(READ);
    expect(reading.problems).toMatchObject([{ origin: 'dropped › terms.pdf', kind: 'damaged' }]);
  });

  it("reads Outlook's format, with its attachments", async () => {
    const reading = await read(outlookMail(TEXT, Buffer.from(TEXT.replace('Pavel Horak', 'Nadia Brandt'))));
    expect(all(reading)).toEqual(['Pavel Horak; Nadia Brandt | HT4R8M', READ[1], READ[1]]);
  });

  it('reads an Outlook mail whose HTML is held only inside RTF', async () => {
    const words = TEXT.replace('Pavel Horak', "J\\'fcrgen M\\'f6ller").replaceAll(
      '\n',
      '{\\*\\htmltag0 <br>}',
    );
    const rtf = Buffer.from(`{\\rtf1\\ansi\\ansicpg1252\\fromhtml1 {\\*\\htmltag0 <html>}${words}}`);
    const header = Buffer.from(new Uint32Array([rtf.length + 12, rtf.length, 0x414c454d, 0]).buffer);
    const reading = await read(outlookMail(Buffer.concat([header, rtf]), Buffer.from('Terms')));
    expect(all(reading)).toEqual(['Jürgen Möller | HT4R8M', READ[1]]);
  });

  it('passes over what is struck out', async () => {
    expect(all(await read(`<pre>${TEXT.replace('08:45', '<s>07:10</s> 08:45')}</pre>`))).toEqual(READ);
  });
});

describe('a PDF', () => {
  it('is read as it looks, in whatever order it was drawn', async () => {
    const cells = ['BA866', '1 Jul 2027', 'Heathrow', '08:45', 'Budapest', '12:15'].map((text, column) => ({
      x: 40 + 80 * column,
      y: 200,
      text,
    }));
    expect(
      all(
        await read(
          await pdfOf([
            [...cells.reverse(), ...textPage('Booking reference: HT4R8M\nPassenger: Pavel Horak')],
          ]),
        ),
      ),
    ).toEqual(READ);
  });

  it('is not kept when it holds a passport number', async () => {
    const { bookings } = await read(await pdfOf([textPage(`${TEXT}\nPassport: 533380006`)]));
    expect(bookings[0].document).toEqual({ pdf: null, text: `${TEXT}\nPassport: [withheld]` });
  });

  it("keeps each person's ticket apart, and files none of them", async () => {
    const hers =
      'Booking reference: PL4X8A\nPassenger: Nadia Brandt\nLH1678 1 Jul 2027 Munich 11:15 Budapest 12:30';
    const reading = await read(await pdfOf([TEXT, 'This is not a boarding pass', hers].map(textPage)));
    expect(questionsOf(reading)).toEqual([]);
    expect(reading.bookings).toMatchObject([
      { travellers: ['Pavel Horak'], segments: [{ flightNumber: 'BA866' }], document: null },
      { travellers: ['Nadia Brandt'], segments: [{ flightNumber: 'LH1678' }], document: null },
    ]);
  });

  it('is read in a worker', async () => {
    const bytes = await pdfOf([await printedPass({ name: 'HORAK/PAVEL', seat: '12C' }, 40, 50)]);
    expect(await readDroppedFile({ name: 'pass.txt', bytes }, WEEKEND)).toMatchObject({
      passes: [{ name: 'HORAK/PAVEL' }],
      problems: [],
    });
  });
});

describe('a bad file', () => {
  const LOCK = `/Encrypt<</Filter/Standard/V 1/R 2/P -4/O<${'ab'.repeat(32)}>/U<${'cd'.repeat(32)}>>>/ID[<01><01>]`;

  it.each([
    ['locked', /password/, () => pdfOf([textPage(TEXT)], LOCK)],
    ['damaged', /PDF is damaged/, () => '%PDF-1.7\n1 0 obj'],
    ['damaged', /damaged/, () => zipSync({ 'pass.json': Buffer.from('{') })],
    ['tooLarge', /20 MB/, () => Buffer.alloc(MAX_BOOKING_BYTES + 1)],
    ['tooLarge', /300 pages/, () => pdfOf(Array(301).fill([]))],
    [
      'tooLarge',
      /5 mails deep/,
      () =>
        Array(6)
          .fill(0)
          .reduce((inner) => mailOf('Fwd', '', { inner }), TEXT),
    ],
    ['tooLarge', /nested/, () => '<div>'.repeat(600)],
    ['tooLarge', /200 flights/, () => `${TEXT}\n`.repeat(201)],
    ['unsupported', /Archives/, () => zipSync({ 'word/document.xml': Buffer.from(TEXT) })],
    ['unsupported', /HEIC/, () => '\0\0\0\x18ftypheic\0\0\0\0mif1heic'],
    ['nothingFound', /No flight/, () => ''],
  ])('is called %s: %s', async (kind, message, make) => {
    expect(await read(await make())).toMatchObject({
      bookings: [],
      passes: [],
      problems: [{ kind, message: expect.stringMatching(message) }],
    });
  });

  it('always gets an answer, however it is spoilt', async () => {
    const files = [
      mailOf('Booked', TEXT),
      calendar(...IN_UTC),
      jsonLd(reservation('Pavel Horak')),
      zipSync({ 'pass.json': Buffer.from('{}') }, { mtime: '2027-01-01' }),
    ];
    const property = fc.asyncProperty(
      fc.constantFrom(...files),
      fc.array(fc.tuple(fc.nat(), fc.nat(255))),
      async (file, edits) => {
        const bytes = Buffer.from(file);
        for (const [at, byte] of edits) bytes[at % bytes.length] = byte;
        const { bookings, problems } = await read(bytes);
        expect(bookings.length + problems.length).toBeGreaterThan(0);
      },
    );
    await fc.assert(property, { seed: 17, numRuns: 200 });
  });
});
