import { describe, expect, test } from 'vitest';
import { SheetDesk } from '../../../testing/sheetDesk';
import { masterSheet } from './exportMaster';

const open = ({ questions }) => questions.filter(({ answer }) => answer === null);
const [OUT, BACK] = ['01/07/2027,BA389,BRU-LHR,09:00,08:55', '05/07/2027,BA398,LHR-BRU,15:10,17:25'];
const HEADINGS =
  'Name,Dept,Out date,Out flight,Route,Dep,Arr,PNR,Ret date,Ret flight,Route,Dep,Arr,Hotel,Room type,Sharing with,Kit';
const PEOPLE = [
  `Zoë Ferrán,Engineers,${OUT},AAA111,${BACK},Copse Lodge,Twin,Jörg,M`,
  `MUELLER/JOERG PETERMR,Engineers,${OUT},BBB222,${BACK},Copse Lodge,Twin,Zoë Ferrán,L`,
  `Noor Haddad,Drivers,30/06/2027,BA12,SIN-LHR,23:15,05:55,CCC333,${BACK},Abbey Inn,Single,,S`,
  'Imre Varga,Mechanics,29/06/2027,truck,,,,,06/07/2027,truck,,,,Copse Lodge,Single,,L',
];
const FLIGHTS = [
  '06-30T23:15 BA12 Noor:CCC333',
  '07-01T09:00 BA389 Jörg:BBB222 Zoë:AAA111',
  '07-05T15:10 BA398 Jörg:BBB222 Noor:CCC333 Zoë:AAA111',
];
const ROOMS = [
  'Abbey Inn, Single, Noor 01-05',
  'Copse Lodge, Single, Imre 29-06',
  'Copse Lodge, Twin, Jörg 01-05, Zoë 01-05',
];
const MASTER = [HEADINGS, ...PEOPLE];

async function deskWith(sheet, choices?) {
  const desk = new SheetDesk();
  expect(open(await desk.send(sheet, choices))).toEqual([]);
  return desk;
}

describe('a row for each person', () => {
  const leg = 'Date,Flight,Route,Dep,Arr';
  test.each([
    [[HEADINGS]],
    [
      [
        'British round travel',
        ',,Outbound,,,,,,Return,,,,,Hotel,,,',
        `Name,Dept,${leg},Ref,${leg},Name,Type,Sharing with,Kit`,
      ],
    ],
    [['Name,Dept,Outbound,,,,,PNR,Inbound,,,,,Hotel,Room type,Roommate,Kit', `,,${leg},,${leg},,,,`]],
    [
      [
        'Passenger,Dept,Date out,Outbound,Sector,Time,Time,Booking ref,Date back,Return,Sector,Time,Time,Hotel,Room,Shares with,Notes',
      ],
    ],
  ])('gives flights, and rooms with their nights: %j', async (headings) => {
    const desk = await deskWith([...headings, ...PEOPLE]);
    expect([desk.items(), desk.rooms()]).toEqual([FLIGHTS, ROOMS]);
    expect(await desk.send(MASTER)).toMatchObject({ applied: true, operations: [], losses: [] });
  });

  test('its columns may stand in any order', async () => {
    const desk = await deskWith(MASTER.map((line) => line.split(',').reverse().join()));
    expect([desk.items(), desk.rooms()]).toEqual([FLIGHTS, ROOMS]);
  });

  test('with no flight home, check-out is asked once', async () => {
    const desk = new SheetDesk();
    const sheet = [HEADINGS, `Tom Berg,,${OUT},,,own arrangements,,,,Abbey Inn,Single,,`];
    const [question] = open(await desk.send(sheet));
    expect(question.message).toBe('Tom Berg has no flight home. When do they check out?');
    await desk.send(sheet, { answers: { [question.key]: '2027-07-04' } });
    expect([desk.items(), desk.rooms()]).toEqual([
      ['07-01T09:00 BA389 Tom'],
      ['Abbey Inn, Single, Tom 01-04'],
    ]);
    expect(await desk.send(sheet)).toMatchObject({ applied: true, operations: [] });
  });

  test('a landing in the small hours takes the night before, and a flight’s times need stand only once', async () => {
    const desk = await deskWith([
      HEADINGS,
      `Ilka Varga,,1 Jul,TK1987,,,,,${BACK},Abbey Inn,,Tom,`,
      `Tom Berg,,1 Jul,TK1987,IST-LHR,22:30,00:35,,${BACK},Abbey Inn,,,`,
    ]);
    expect([desk.items()[0], desk.rooms()]).toEqual([
      '07-01T22:30 TK1987 Ilka Tom',
      ['Abbey Inn, Ilka 01-05, Tom 01-05'],
    ]);
  });

  test.each([
    [
      `Tom Berg,,${OUT.replace('09:00', '09:05')},,${BACK},,,,`,
      /BA389 leaves at 09:05 here, but at 09:00 in row 2/,
    ],
    [`Tom Berg,,${OUT},,${BACK},Copse Lodge,Twin,Zoë,`, /who shares with someone else in row 2/],
    [`Tom Berg,,${OUT},,${BACK},Copse Lodge,Twin,Noor,`, /who is at Abbey Inn/],
    [`Tom Berg,,${OUT},,${BACK},Abbey Inn,Single,Noor,`, /in one single/],
    [`Tom Berg,,01/07/2027,see email,,,,,${BACK},,,,`, /not a flight number/],
    [`Tom Berg,,,BA389,BRU-LHR,09:00,08:55,,${BACK},,,,`, /no date/],
  ])('%s is a question', async (row, message) => {
    expect(open(await new SheetDesk().send([...MASTER, row]))).toMatchObject([
      { message: expect.stringMatching(message) },
    ]);
  });

  test('the next version moves people between flights and rooms only where ticked', async () => {
    const desk = await deskWith(MASTER);
    const next = [
      HEADINGS,
      `Zoë Ferrán,,01/07/2027,SN2093,BRU-LHR,09:50,10:00,AAA111,${BACK},Copse Lodge,Twin,Noor,`,
      `Jörg Müller,,${OUT},BBB222,${BACK},Abbey Inn,Single,,`,
      PEOPLE[2].replace('Abbey Inn,Single,', 'Copse Lodge,Twin,Zoë'),
    ];
    const { losses } = await desk.send(next);
    expect(losses.map(({ message }) => message)).toEqual([
      'Take Zoë Ferrán off BRU to LHR · BA389',
      'Put Jörg Müller alone at Abbey Inn',
      'Put Noor Haddad and Zoë Ferrán in one room at Copse Lodge',
      'Remove Imre Varga’s stay',
    ]);
    expect([desk.items()[1], desk.rooms()]).toEqual([FLIGHTS[1], ROOMS]);
    await desk.send(next, { remove: losses.map(({ id }) => id) });
    expect(desk.items().slice(1, 3)).toEqual([
      '07-01T09:00 BA389 Jörg:BBB222',
      '07-01T09:50 SN2093 Zoë:AAA111',
    ]);
    expect(desk.rooms()).toEqual([
      'Abbey Inn, Single, Jörg 01-05',
      'Copse Lodge, Single',
      'Copse Lodge, Twin, Noor 01-05, Zoë 01-05',
    ]);
    expect(await desk.send(next)).toMatchObject({ operations: [], losses: [], questions: [] });
  });

  test('one person’s row speaks only for them', async () => {
    const desk = await deskWith([...MASTER, `Tom Berg,,${OUT},DDD444,${BACK},,,,`]);
    const { losses } = await desk.send([
      HEADINGS,
      PEOPLE[0].replace(BACK, '04/07/2027,BA404,LHR-BRU,20:00,22:15'),
    ]);
    expect(losses.map(({ message }) => message)).toEqual([
      'Take Zoë Ferrán off LHR to BRU · BA398',
      'Zoë Ferrán loses the night of Sun 4 Jul',
    ]);
  });

  test('is exported in a shape that reads back, here and in an empty weekend', async () => {
    const desk = await deskWith(MASTER);
    await desk.send([
      'Date,Start,End,Flight,From,To,People,Seat',
      '5 Jul,19:00,20:15,SN2647,BRU,MUC,Jörg Müller,3A',
    ]);
    const sheet = masterSheet(desk.plan, desk.team).rows.map((cells) => cells.join('\t'));
    expect(await desk.send(sheet)).toMatchObject({ applied: true, operations: [], losses: [] });
    const other = await deskWith(sheet);
    expect([other.items(), other.rooms()]).toEqual([desk.items(), ROOMS]);
  });
});

describe('a schedule with marks', () => {
  test('under departments, with the date on the day’s first row', async () => {
    const desk = await deskWith([
      'Date,Time,Activity,Mechanics,Engineers,Driver',
      'Fri 2 July,06:20,Lobby,X,-,',
      ',09:30,Briefing,no,yes,✓',
    ]);
    expect(desk.items()).toEqual(['07-02T06:20 Lobby Ilka Imre Tom', '07-02T09:30 Briefing Jörg Noor Zoë']);
  });

  test.each([
    [['Date,Time,Activity,Tom,Haddad,ZF,IV']],
    [['Date,Time,Activity,Mechanics,Drivers,Engineers,Mechanics', ',,,Tom,Haddad,ZF,IV']],
  ])('under people, asking once about initials that fit two: %j', async (headings) => {
    const desk = new SheetDesk();
    const sheet = [...headings, '2 Jul,06:20,Lobby,1,,x,x', '2 Jul,09:30,Briefing,,x,,x'];
    const { questions, notices } = await desk.send(sheet);
    expect(questions).toMatchObject([{ message: 'Who is “IV”?', answer: null }]);
    expect(notices).toEqual(['In the headings, Tom is Tom Berg; Haddad is Noor Haddad; ZF is Zoë Ferrán.']);
    await desk.send(sheet, { answers: { [questions[0].key]: 'Imre' } });
    expect(desk.items()).toEqual(['07-02T06:20 Lobby Imre Tom Zoë', '07-02T09:30 Briefing Imre Noor']);
    expect(await desk.send(sheet)).toMatchObject({ applied: true, operations: [] });
  });

  test('anything else under a name is a question, and a column of ticks beside names is no one', async () => {
    expect(
      open(
        await new SheetDesk().send([
          'Date,Time,What,Tom',
          '2 Jul,06:20,Lobby,x',
          '2 Jul,09:30,Briefing,maybe',
        ]),
      ),
    ).toMatchObject([{ cell: 'D3' }]);
    const desk = await deskWith(['Date,Time,What,Who,Booked', '2 Jul,06:20,Lobby,Drivers,yes']);
    expect(desk.items()).toEqual(['07-02T06:20 Lobby Noor']);
  });
});
