import { describe, expect, test } from 'vitest';
import { SheetDesk } from '../../../testing/sheetDesk';

async function imported(sheet, answer?) {
  const [desk, lines] = [new SheetDesk(), sheet.map((line) => line.replaceAll('|', '\t'))];
  const { questions, notices } = await desk.send(lines);
  const open = questions.filter((question) => question.answer === null);
  if (answer)
    await desk.send(lines, { answers: Object.fromEntries(open.map((one) => [one.key, answer(one)])) });
  const flights = desk.plan.items.map(({ flightIata, from, start, to, end, tickets }) =>
    [flightIata, from, start.wall.slice(5), to, end?.wall.slice(5), tickets[0]?.bookingRef]
      .filter(Boolean)
      .join(' '),
  );
  return { desk, lines, open, notices, flights: flights.sort() };
}
const firstChoice = ({ choices }) => choices[0].value;

describe('a row for each person', () => {
  test.each([
    ['Name|Outbound|Return', '1 Jul BA389 BRU-LHR 09:00-08:55|Mon 5 Jul BA 398 LHR 15:10 - BRU 17:25'],
    [
      'Name|Out|Back',
      '01/07/2027 09:00 08:55 BA389 Zaventem to Heathrow|5 Jul British Airways BA398 LHR-BRU 15.10 17.25',
    ],
    ['Name|Flight out|Flight home', 'BA389 01JUL BRULHR 0900 0855|05/07 BA398 LHR/BRU dep 3:10pm arr 5:25pm'],
    [
      '|Date|Flight|Route|Times|Date|Flight|Route|Times',
      'Thu 1st|BA389|BRU/LHR|09:00-08:55|Mon 5th|BAW398|LHR/BRU|1510/1725',
    ],
    [
      'Staff name|Day|Date|Flight|Departs|Arrives|Day|Date|Flight|Departs|Arrives',
      'Thu|1 Jul|BA389|BRU 09:00|LHR T5 08:55|Mon|5 Jul|BA398|15:10 LHR|17:25 BRU',
    ],
    [
      'Name|Arrival date|Arrival flight|From|To|Dep|Arr|Departure date|Departure flight|From|To|Dep|Arr',
      '1 Jul|BA389|BRU|Heathrow|09:00|08:55|5 Jul|BA398|LHR T5|BRU|15:10|17:25',
    ],
    [
      'Name|Date|Airline|Flight|Dep airport|Dep time|Arr airport|Arr time|Date|Airline|Flight|Dep|Arr|Old flight',
      '1 Jul|BA|389|BRU|0900|LHR|855|5 Jul|British Airways|398|15:10+01:00|17:25|BA404',
    ],
  ])('%s', async (headings, cells) => {
    expect(await imported([headings, `Tom Berg|${cells}`])).toMatchObject({
      open: [],
      flights: ['BA389 BRU 07-01T09:00 LHR 07-01T08:55', 'BA398 LHR 07-05T15:10 BRU 07-05T17:25'],
    });
  });

  test.each([
    [
      'Name|Arrival date|Arrival flight',
      '1 Jul|BA12 SIN-LHR 23:15 05:55+1',
      'BA12 SIN 06-30T23:15 LHR 07-01T05:55',
    ],
    ['Name|Date|Flight|Dep|Arr', '1 Jul|BA389 BRU-LHR QW4T8Z|09:00|TBC', 'BA389 BRU 07-01T09:00 LHR QW4T8Z'],
    ['People|Date|Flight|To', '1 Jul|BA389 BRU 09:00|TBC', 'BA389 BRU 07-01T09:00'],
  ])('%s over %s', async (headings, cells, flight) => {
    expect((await imported([headings, `Tom Berg|${cells}`])).flights).toEqual([flight]);
  });

  test.each(['Name', 'Passenger'])(
    'under %s, a late booking needs only its flight and day',
    async (heading) => {
      const { desk } = await imported(['Name|Out', 'Tom Berg|1 Jul BA389 BRU-LHR 09:00-08:55']);
      await desk.send([`${heading},Date,Flight,PNR`, 'Noor Haddad,1 Jul,BA 389,QW4T8Z']);
      expect([desk.items(), desk.plan.items[0].end.wall]).toEqual([
        ['07-01T09:00 BA389 Noor:QW4T8Z Tom'],
        '2027-07-01T08:55',
      ]);
    },
  );

  test.each([
    [{ cells: { C2: 'BA389 BRU 09:00' } }, '2027-07-01T07:00:00.000Z'],
    [{ answers: { 'leaves from BA389': 'venue' } }, '2027-07-01T08:00:00.000Z'],
  ])('a flight out with no airport asks once whose clock it is on: %j', async (choices, at) => {
    const { desk, lines, open } = await imported([
      'Name|Out date|Outbound',
      'Tom Berg|1 Jul|BA389 09:00',
      'Noor Haddad|1 Jul|BA389 09:00',
    ]);
    expect([desk.plan.items, open]).toMatchObject([
      [],
      [{ cell: 'C2', message: expect.stringMatching(/where BA389 leaves from/) }],
    ]);
    await desk.send(lines, choices);
    expect(desk.plan.items).toMatchObject([{ start: { at } }]);
    expect((await desk.send(lines)).questions).toEqual([]);
    expect(desk.plan.items).toMatchObject([{ start: { at } }]);
  });

  test.each([
    [
      'Arrival date|Arrival flight|Arrival time',
      '1 Jul|BA389|08:55',
      /does not say when BA389 leaves/,
      'BA389',
    ],
    ['Date|Arrival flight', '1 Jul|BA389 08:55', /is 08:55 when BA389 leaves/, 'BA389 08:55'],
    ['Date|Flight|Dep', '1 Jul|BA389 09:00|09:30', /says 09:00, but cell D2 says 09:30/, 'BA389 09:00'],
    ['Date|Flight|Dep', '1 Jul|LH1677/LH2472|06:00', /more than one flight/, 'LH1677/LH2472'],
    ['Date|Flight|Dep', '1 Jul|BA389 BRU|09:00 JST', /is not a time/, '09:00 JST'],
    ['Date|Time|Journey', '1 Jul|09:00|Early plane', /No column is headed “Title” or “Flight”/, ''],
    ['Day|Flight|Dep', 'Sat|BA389 BRU|09:00', /Which day/, 'Sat'],
    ['Date|Flight|Dep|From', '1 Jul|FR12|09:00|London', /Which airport/, 'London'],
    ['Date|Flight|Dep|Status', '1 Jul|BA389|09:00|Cancelled', /says “Cancelled”/, 'Cancelled'],
  ])('%s over %s is a question', async (headings, cells, message, value) => {
    const { open } = await imported([`Name|${headings}`, `Tom Berg|${cells}`]);
    expect(open).toMatchObject([{ message: expect.stringMatching(message), value }]);
  });

  test.each([
    ['Hotel|Room', 'Abbey Inn|Twin with Imre', 'ditto|Twin (Tom)', '05'],
    ['Hotel|Single/Twin|Sharing room with', 'Abbey Inn|Twin|w/ Imre', '|Twin|T. Berg', '05'],
    [
      'Hotel|In|Out|Type|Rm no.|Conf #',
      'Abbey Inn|1 Jul|4 Jul|Twin|Rm 12|H77',
      'Abbey Inn|1 Jul|4 Jul|Twin|12|H77',
      '04',
    ],
  ])('rooms under %s', async (headings, first, second, checkOut) => {
    const { desk } = await imported(
      [
        `Name|Out|Back|${headings}`,
        `Tom Berg|1 Jul BA389 09:00|5 Jul BA398 15:10|${first}`,
        `Imre Varga|as above|〃|${second}`,
        'Total|||1 room',
      ],
      firstChoice,
    );
    expect([...desk.items(), ...desk.rooms()]).toEqual([
      '07-01T09:00 BA389 Imre Tom',
      '07-05T15:10 BA398 Imre Tom',
      `Abbey Inn, Twin, Imre 01-${checkOut}, Tom 01-${checkOut}`,
    ]);
  });
});

describe('a schedule with marks', () => {
  test('a department’s short name is suggested once, and a weekday is the weekend’s own', async () => {
    const { desk, lines, open } = await imported(
      ['Day|Time|Session|Mech|Engineering|DRV', 'Fri|06:20|Lobby|x||', 'Sat|09:00|Briefing||Y|ü'],
      firstChoice,
    );
    expect(open.map(({ choices }) => choices[0].label)).toEqual(['Mechanics', 'Engineers', 'Drivers']);
    expect(desk.items()).toEqual(['07-02T06:20 Lobby Ilka Imre Tom', '07-03T09:00 Briefing Jörg Noor Zoë']);
    desk.team[0].groups = ['Drivers'];
    expect(await desk.send(lines)).toMatchObject({ applied: true, operations: [] });
  });

  test('marks count beside a column of names', async () => {
    const { desk } = await imported([
      'Date|Time|What|Who|Drivers|Booked',
      '2 Jul|09:00|Briefing|Tom Berg|x|x',
    ]);
    expect(desk.items()).toEqual(['07-02T09:00 Briefing Noor Tom']);
  });

  test('a day’s heading may say more, and an unknown mark is never passed over', async () => {
    const { desk, open } = await imported(
      ['Time|Activity|Tom|Noor', 'FRIDAY 2 JULY - PRACTICE', '06:20|Lobby|P|x'],
      firstChoice,
    );
    expect(open).toMatchObject([{ message: 'What does “P” mean under “Tom”?' }]);
    expect(desk.items()).toEqual(['07-02T06:20 Lobby Noor Tom']);
  });
});
