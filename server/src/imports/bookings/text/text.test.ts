import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  confirmations,
  questionsOf,
  read,
  summaryOf,
  WEEKEND,
} from '../../../../testing/bookings/confirmations';
import { NEEDED_FIELDS } from '../reading/segments';
import { cleanText } from './cleanText';
import { readText } from './readText';

const samples = Array.from({ length: 55 }, (_, index) => confirmations(index + 1)).flat();
const booking = (flights: string) => `Booking reference: HT4R8M\nPassenger: Pavel Horak\n\n${flights}`;

describe('confirmations', () => {
  it.each(samples.filter(({ expected }) => !expected.includes('asks')))(
    'reads: $title',
    async ({ text, expected, near }) => {
      const reading = await read(text, { near });
      expect([...summaryOf(reading), ...questionsOf(reading)]).toEqual(expected);
    },
  );

  it.each(samples.filter(({ expected }) => expected.includes('asks')))(
    'asks: $title',
    async ({ text, expected, near }) => {
      const reading = await read(text, { near });
      expect(questionsOf(reading)).not.toEqual([]);
      if (expected.length > 2) expect(summaryOf(reading)).toEqual(expected.toSpliced(1, 1));
    },
  );

  it.each([
    ['BA866 Fri 1 Jul LHR 08:45 BUD 12:15', 'BA866 LHR 07-01 08:45 BUD 07-01 12:15', /weekday/],
    [
      'Please cancel BA866 1 Jul LHR 08:45 BUD 12:15',
      'BA866 LHR 07-01 08:45 BUD 07-01 12:15',
      /may not be a confirmation/,
    ],
    ['BA866 1 Jul LHR 08:45 UTC BUD 12:15 UTC', 'BA866 LHR 07-01 08:45 BUD 07-01 12:15', /in UTC/],
    ['BA866 1 Jul LHR 08:45 BUD 09:55', 'BA866 LHR 07-01 08:45 BUD 07-01 09:55', /too quick/],
    ['BA866 06/07/2027 LHR 08:45 BUD', 'BA866 LHR 07-06 08:45 BUD ? ?', /No arrival time/],
    ['BA866 03/04/2027 LHR 08:45 BUD 12:15', 'BA866 LHR 04-03 08:45 BUD 04-03 12:15', /3 Apr or Thu 4 Mar/],
    [
      'BA866 1 Jul LHR to BUD\nBoarding 08:05\nArrives 12:15',
      'BA866 LHR 07-01 ? BUD ? 12:15',
      /No departure time/,
    ],
    ['1 Jul Heathrow 08:45 Budapest 12:15', '? LHR 07-01 08:45 BUD 07-01 12:15', /No flight number/],
    ['BA866 1 Jul London 08:45 Budapest 12:15', 'BA866 ? 07-01 08:45 BUD 07-01 12:15', /"London" can mean/],
  ])('asks about %s, with the rest filled in', async (flight, line, question) => {
    const reading = await read(booking(flight));
    expect(summaryOf(reading)).toEqual(['Pavel Horak | HT4R8M', line]);
    expect(questionsOf(reading)).toEqual([expect.stringMatching(question)]);
  });

  it('does not take a mail that only greets the office to be hers', async () => {
    const reading = await read('Dear Maren Holt,\nBA866 1 Jul LHR 08:45 BUD 12:15');
    expect(questionsOf(reading)).toEqual(['It is addressed to Maren Holt, and does not say who travels.']);
  });

  it.each(['Copy sent to Nadia Brandt', 'Line manager: Nadia Brandt', 'Uzsakovas\nMaren Holt'])(
    'puts nobody on the flight unasked for "%s" beneath the passengers',
    async (aside) => {
      const reading = await read(booking(`${aside}\nBA866 1 Jul LHR 08:45 BUD 12:15`));
      expect(questionsOf(reading)).toEqual([expect.stringMatching(/away from the passengers/)]);
    },
  );

  it('asks about a reference whose label it does not know', async () => {
    const reading = await read('Uzsakymo kodas: HT4R8M\nMr Pavel Horak\nBA866 1 Jul LHR 08:45 BUD 12:15');
    expect(reading.bookings[0].doubts).toMatchObject([{ field: 'reference', choices: ['HT4R8M'] }]);
  });

  it.each([
    ['Booking reference: ht4r8m', 'HT4R8M'],
    ['Your confirmation code is qplmza.', 'QPLMZA'],
    ['PNR Ht4r8m', 'HT4R8M'],
    ['Booking reference: H T 4 R 8 M', 'HT4R8M'],
    ['Booking reference\nQ P L M Z A', 'QPLMZA'],
    ['Buchungscode: HT4 R8M', 'HT4R8M'],
  ])('asks about the reference in %j, and offers it in the usual form', async (line, code) => {
    const reading = await read(`${line}\nMr Pavel Horak\nBA866 1 Jul LHR 08:45 BUD 12:15`);
    expect(reading.bookings[0].doubts).toContainEqual(
      expect.objectContaining({ field: 'reference', choices: [code] }),
    );
  });

  it('asks whose a nameless booking is, and files it for nobody', async () => {
    const reading = await read('BA866 1 Jul LHR 08:45 BUD 12:15');
    expect(questionsOf(reading)).toEqual(['It does not say whose booking it is.']);
    expect(reading.bookings[0].document).toBeNull();
  });

  it.each([
    booking('BA866 1 Jul LHR 08:45 Passport number: 533380006 BUD 12:15'),
    booking('BA866 1 Jul LHR 08:45 BUD 12:15\nName  Passport  Nationality\nPavel Horak  533380006  Czech'),
    '1.HORAK/PAVEL MR\n2 BA 866 Y 01JUL 4 LHRBUD HK1 0845 1215\n3 SSR DOCS BA HK1 P/CZE/533380006/CZE/02FEB88/M',
    '1.HORAK/PAVEL MR\n2 BA 866 Y 01JUL 4 LHRBUD HK1 0845 1215\n3 SSR DOCS BA HK1 P/CZE/\n     533380006/CZE/02FEB88/M',
  ])('keeps a passport number out of everything: %#', async (text) => {
    const reading = await read(text);
    expect(reading.bookings[0].document.text).toContain('866');
    expect(JSON.stringify(reading)).not.toContain('533380006');
  });
});

describe("agents' displays", () => {
  it.each([
    [
      `RP/PRGXX2100/PRGXX2100   AA/SU  20JUN27/0900Z   HT4R8M
        1.HORAK/PAVEL MR   2.MOELLER/JUERGEN MR(ADT)
        3  BA 866 Y 01JUL 4 LHRBUD HX2  0845 1215  01JUL  E  BA/HT4R8M
        4  W62202 Y 01JUL 4*LTNBUD HK2  0810 1135  01JUL  E 0 321  W6/NE5K2V
        5  QR 202 N 05JUL 1 BUDDOH HL2  2210 2B 2310 0535+1 *1A/E*
        6 SSR RQST W6 HK2 LTNBUD/12CN,P1/12DN,P2/S4`,
      [
        'Pavel Horak; Jürgen Möller | HT4R8M NE5K2V',
        'BA866 LHR 07-01 08:45 BUD 07-01 12:15 cancelled',
        'W62202 LTN 07-01 08:10 BUD 07-01 11:35 12C 12D',
        'QR202 BUD 07-05 23:10 DOH 07-06 05:35 waitlisted',
      ],
    ],
    [
      `QPLMZA
       1.2MARSH/OLIVIA MS/OWEN MR
       1 AA  78Y 30JUN W DFWLHR*HK2   340P  650A  01JUL Q /DCAA*JK3M7P /E
       2  ARNK
       3 AA  21Y 05JUL M LHRDFW NN2  1200N  410P /E`,
      [
        'Olivia Marsh; MARSH/OWEN | JK3M7P QPLMZA',
        'AA78 DFW 06-30 15:40 LHR 07-01 06:50',
        'AA21 LHR 07-05 12:00 DFW 07-05 16:10 requested',
      ],
    ],
    [
      `7XK2PQ/WS LONOU 6TP2GWS AG 99999992 14JUN
       1.1BRANDT/NADIAMS
       1. SQ  317 Y  28JUN LHRSIN HK1  1125  #0730  O*       E MO
       VLOC-SQ*W2XC6H/14JUN 1012`,
      ['Nadia Brandt | W2XC6H', 'SQ317 LHR 06-28 11:25 SIN 06-29 07:30'],
    ],
  ])('reads display %#', async (text, expected) => {
    const reading = await read(text);
    expect([...summaryOf(reading), ...questionsOf(reading)]).toEqual(expected);
  });

  it('keeps two pasted displays apart, and files neither', async () => {
    const { bookings } = await read(
      `1.HORAK/PAVEL MR\n2 BA 866 Y 01JUL 4 LHRBUD HK1 0845 1215\n\n1.BRANDT/NADIA MS\n2 LH1678 Y 01JUL 4 MUCBUD HK1 1115 1230`,
    );
    expect(bookings).toMatchObject([
      { travellers: ['HORAK/PAVEL'], segments: [{ flightNumber: 'BA866' }], document: null },
      { travellers: ['BRANDT/NADIA'], segments: [{ flightNumber: 'LH1678' }], document: null },
    ]);
  });

  it('takes the year from the weekend, across New Year', async () => {
    const { bookings } = await read('1.HORAK/PAVEL MR\n2 EK 004 Y 31DEC 5 LHRDXB HK1 2040 0735 01JAN', {
      near: '2028-01-03',
    });
    expect(bookings[0].segments).toMatchObject([
      { departureDate: '2027-12-31', arrivalDate: '2028-01-01', doubts: [] },
    ]);
  });

  it.each([
    ['2 BA 866 Y 01JUL 3 LHRBUD HK1 0845 1215', /weekday/],
    ['2 BA 866 Y 01JUL 4 LHRBUD ZZ1 0845 1215', /status ZZ/],
    ['2 BA 866 Y 01JUL 4 LHRBUD HK2 0845 1215', /booked for 2/],
    ['2 BA 866 Y 01JUL 4 LHRBUD HK1 0845 1215\n3 BAOPEN Y BUDLHR', /not understood/],
  ])('asks about %s', async (lines, question) => {
    expect(questionsOf(await read(`1.HORAK/PAVEL MR\n${lines}`))).toEqual([expect.stringMatching(question)]);
  });
});

describe('any text', () => {
  const pieces = [...new Set(samples.flatMap(({ text }) => text.split(/(?<=\s)/)))];
  const edit = fc.tuple(
    fc.nat(),
    fc.nat(4),
    fc.oneof(fc.constantFrom(...pieces), fc.string({ unit: 'binary', maxLength: 4 })),
  );

  it('never crashes, and never leaves a field empty without a doubt', () => {
    const property = fc.property(
      fc.constantFrom(...samples),
      fc.array(edit, { maxLength: 12 }),
      ({ text }, edits) => {
        const words = text.split(/(?<=\s)/);
        for (const [at, removed, added] of edits) words.splice(at % words.length, removed, added);
        for (const segment of readText(cleanText(words.join('')), WEEKEND).flatMap(
          ({ segments }) => segments,
        )) {
          const doubted = segment.doubts.map(({ field }) => field);
          expect(NEEDED_FIELDS.filter((field) => !segment[field] && !doubted.includes(field))).toEqual([]);
        }
      },
    );
    fc.assert(property, { seed: 17, numRuns: 300 });
  });

  // At this length, work that grew with the square would outlast the test's time limit many times over.
  it.each([
    ' ',
    'A',
    '1',
    'A/',
    '1.A',
    'Mr ',
    'London ',
    '1 Jul ',
    'Seat 1A ',
    'Passenger: ',
    'Departure ',
    'ref ',
    'cancelled ',
    'passport ',
    'a@',
    'not booked ',
    'Tomas will go on Friday ',
    'LGW - MXP ',
    'duration 1:10 ',
    '>',
    'we have, but ',
    'Your booking to. ',
    'Nadia ',
    'Nadia Brandt 14A ',
    'Hotel\nx\n\n',
    'From: a@b\n',
    'Check-in Departs\n',
  ])('gets through a flood of "%s"', (piece) => {
    const text = booking(`BA866 1 Jul LHR 08:45 BUD 12:15\n\n${piece.repeat(100_000 / piece.length)}`);
    expect(readText(cleanText(text), WEEKEND)[0].segments[0].flightNumber).toBe('BA866');
  });
});
