import { applyOperations } from '@crew-travel/contract/plan/planOperations';
import { describe, expect, test } from 'vitest';
import { SheetDesk } from '../../testing/sheetDesk';

const open = ({ questions }) => questions.filter(({ answer }) => answer === null);
const calls = (...rows) => ['Date,Start,Title,People,Note', ...rows];
const PLAN = [
  'Date,Start,End,Title,Flight,From,To,People,Seats,Note',
  '1 Jul,09:00,08:55,Out,BA389,BRU,LHR,Engineers; Ilka Varga,Zoë Ferrán: 12C; Ilka Varga: 12D,Bags',
  '2 Jul,06:20,,Lobby call,,,,Mechanics,,',
  '2 Jul,09:30,,Briefing,,,,Drivers,,',
  '4 Jul,19:00,,Pack down,,,,Mechanics,,',
];
const changed = (from, to) => PLAN.map((line) => line.replace(from, to));

async function deskWith(sheet) {
  const desk = new SheetDesk();
  expect(open(await desk.send(sheet))).toEqual([]);
  return desk;
}

describe('nobody comes off a flight unless that is ticked', () => {
  test.each([
    [['Passenger,Date,Flight,From,To,Dep,Arr,Seat', 'Tom Berg,01/07/2027,BA389,BRU,LHR,09:00,08:55,30A']],
    [[PLAN[0], '1 Jul,09:00,,,BA389,BRU,LHR,Tom Berg,30A,']],
  ])('a late booking joins those aboard, and outlives the first sheet', async (booking) => {
    const desk = await deskWith(PLAN);
    const [, ...rest] = desk.items();
    expect(await desk.send(booking)).toMatchObject({ losses: [], counts: { changed: 1, gone: 0, new: 0 } });
    expect(desk.items()).toEqual(['07-01T09:00 BA389 Ilka:12D Jörg Tom:30A Zoë:12C Bags', ...rest]);
    for (const again of [PLAN, booking])
      expect(await desk.send(again)).toMatchObject({ applied: true, losses: [], operations: [] });
  });

  test('a name gone from the next version is offered until it is ticked', async () => {
    const desk = await deskWith(PLAN);
    const next = changed(/; Ilka Varga(: 12D)?/g, '');
    await desk.send(next);
    const { losses, operations } = await desk.send(next);
    expect(operations).toEqual([]);
    expect(losses).toMatchObject([
      { message: 'Take Ilka Varga off Out · BA389', detail: 'Thu 1 Jul 09:00 · Seat 12D' },
    ]);
    await desk.send(next, { remove: [losses[0].id] });
    expect(desk.items()[0]).toBe('07-01T09:00 BA389 Jörg Zoë:12C Bags');
    await desk.send(PLAN);
    expect(desk.items()[0]).toBe('07-01T09:00 BA389 Ilka:12D Jörg Zoë:12C Bags');
  });

  test('coming off anything else needs no tick, but leads the preview', async () => {
    const desk = await deskWith(PLAN);
    const { losses } = await desk.send(changed('call,,,,Mechanics', 'call,,,,Mechanics except Tom Berg'));
    expect(losses).toMatchObject([{ id: null, message: 'Tom Berg comes off Lobby call' }]);
    expect(desk.items()[1]).toBe('07-02T06:20 Lobby call Ilka Imre');
  });

  test('a flight moves to another day only if the office says so', async () => {
    const desk = await deskWith(PLAN);
    expect(open(await desk.send(changed('1 Jul', '30 Jun')))).toMatchObject([{ topic: 'edited' }]);
  });

  test('a part can be declared the whole', async () => {
    const desk = await deskWith(PLAN);
    expect((await desk.send(PLAN.slice(0, 2))).counts.gone).toBe(0);
    expect((await desk.send(PLAN.slice(0, 2), { answers: { scope: 'whole' } })).counts.gone).toBe(3);
  });
});

describe('edits made in the app', () => {
  test('people and seats merge one by one', async () => {
    const desk = await deskWith(PLAN);
    desk.edit('Out', {
      assigneeIds: ['Ilka', 'Noor', 'Zoë'],
      tickets: [
        { userId: 'Ilka', seat: '12D', bookingRef: '' },
        { userId: 'Zoë', seat: '1A', bookingRef: '' },
      ],
    });
    await desk.send(
      changed('Varga,Zoë Ferrán: 12C; Ilka Varga: 12D', 'Varga; Tom Berg,Zoë Ferrán: 12C; Ilka Varga: 14F'),
    );
    expect(desk.items()[0]).toBe('07-01T09:00 BA389 Ilka:14F Noor Tom Zoë:1A Bags');
  });

  test('are kept over an import that version 0.2 remembered, with one fingerprint for a whole list', async () => {
    const desk = await deskWith(PLAN);
    for (const prints of desk['memory'].values())
      for (const key of Object.keys(prints)) if (/^\$(listed|sheet|what|day)| /.test(key)) delete prints[key];
    desk.edit('Out', { assigneeIds: ['Zoë'], tickets: [{ userId: 'Zoë', seat: '1A', bookingRef: '' }] });
    const { counts } = await desk.send(changed('Drivers', 'Tom Berg').slice(0, -1));
    expect(counts).toMatchObject({ changed: 1, gone: 1 });
    expect([desk.items()[0], desk.items()[2]]).toEqual([
      '07-01T09:00 BA389 Zoë:1A Bags',
      '07-02T09:30 Briefing Tom',
    ]);
  });

  test('a group edit after an import that version 0.2 remembered is asked about once', async () => {
    const desk = await deskWith(PLAN);
    for (const prints of desk['memory'].values())
      for (const key of Object.keys(prints)) if (/^\$(listed|sheet|what|day)| /.test(key)) delete prints[key];
    desk.team.find(({ id }) => id === 'Tom').groups = ['Engineers'];
    const [question, ...others] = open(await desk.send(PLAN));
    expect(others).toEqual([]);
    for (const answers of [{ [question.key]: 'app' }, {}])
      expect(await desk.send(PLAN, { answers })).toMatchObject({ applied: true, losses: [], operations: [] });
  });

  test('a part that rebooks someone offers to take them off their old flight', async () => {
    const desk = await deskWith(PLAN);
    const part = ['Passenger,Date,Flight,From,To,Dep', 'Ilka Varga,1 Jul,SN2093,BRU,LHR,09:50'];
    const { losses } = await desk.send(part);
    expect([losses.map(({ message }) => message), desk.items()[0]]).toEqual([
      ['Take Ilka Varga off Out · BA389'],
      expect.stringContaining('Ilka'),
    ]);
    await desk.send(part, { remove: [losses[0].id] });
    expect(desk.items()[0]).not.toContain('Ilka');
  });

  test('a value that no sheet has said is not replaced unasked', async () => {
    const desk = await deskWith(['Date,Start,Title', '2 Jul,06:20,Lobby']);
    desk.edit('Lobby', { note: 'Boots' });
    expect((await desk.send(calls('2 Jul,06:20,Lobby,,'))).operations).toEqual([]);
    expect(open(await desk.send(calls('2 Jul,06:20,Lobby,,Gloves')))).toMatchObject([{ cell: 'E2' }]);
  });

  test('the same plan after a group is edited changes nothing, unless the office wants it to', async () => {
    const desk = await deskWith(PLAN);
    desk.team.find(({ id }) => id === 'Tom').groups = ['Engineers'];
    expect(await desk.send(PLAN)).toMatchObject({ applied: true, losses: [], operations: [] });
    await desk.send(PLAN, { answers: { regrouped: 'sheet' } });
    expect(desk.items().map((item) => item.includes('Tom'))).toEqual([true, false, false, false]);
  });
});

describe('which item a row is', () => {
  test.each(['Mechanics', 'Mechanics; Drivers'])(
    'two coaches that slip keep their people: %s',
    async (first) => {
      const desk = await deskWith(calls('2 Jul,07:00,Coach,Mechanics', '2 Jul,07:30,Coach,Engineers'));
      const { rows, losses } = await desk.send(
        calls(`2 Jul,07:30,Coach,${first}`, '2 Jul,08:00,Coach,Engineers'),
      );
      expect(losses).toEqual([]);
      expect(rows.map(({ changes: [{ from, to }] }) => `${from.slice(-5)} ${to.slice(-5)}`)).toEqual([
        '07:00 07:30',
        '07:30 08:00',
      ]);
    },
  );

  test.each([
    ['Briefing', 'Drivers meet', '07-02T09:30 Drivers meet Noor'],
    ['2 Jul,09:30', '3 Jul,09:30', '07-03T09:30 Briefing Noor'],
  ])('an edit of %s is proposed as the same item', async (from, to, item) => {
    const desk = await deskWith(PLAN);
    expect(await desk.send(changed(from, to))).toMatchObject({
      counts: { new: 0, changed: 1, gone: 0 },
      questions: [{ topic: 'edited', answer: 'same' }],
    });
    expect(desk.items()[2]).toBe(item);
  });

  test('another day’s tab does not move this day’s items', async () => {
    const desk = await deskWith(PLAN);
    const { counts, applied } = await desk.send(
      calls('3 Jul,06:20,Lobby call,Mechanics', '3 Jul,09:30,Briefing,Drivers'),
    );
    expect([applied, counts]).toMatchObject([true, { new: 2, changed: 0, gone: 0 }]);
  });

  test('the same title at another time for other people is a question', async () => {
    const desk = await deskWith(PLAN);
    expect(open(await desk.send(calls('2 Jul,08:00,Lobby call,Drivers')))).toMatchObject([{ key: 'tie 2' }]);
  });

  test('one sheet in two drafts gives each item once', async () => {
    const desk = await deskWith(PLAN);
    const { operations } = await new SheetDesk().send([PLAN[0], ...PLAN.slice(1).reverse()]);
    expect(applyOperations(desk.plan, operations)).toEqual({ plan: desk.plan, conflicts: [] });
  });
});

describe('dates and times', () => {
  test('the small hours after an evening row are the next day, unless the row has its own date', async () => {
    const desk = new SheetDesk();
    const { notices } = await desk.send(
      calls(
        '2027-07-02',
        ',23:00,Curfew',
        ',00:45,Bus',
        ',01:30,Last bus',
        '2027-07-03',
        ',03:30,Early van',
        ',18:00,Dinner',
        '2027-07-03,02:00,Freight',
      ),
    );
    expect(desk.items().map((item) => item.slice(3, 11))).toEqual([
      '02T23:00',
      '03T00:45',
      '03T01:30',
      '03T02:00',
      '03T03:30',
      '03T18:00',
    ]);
    expect(notices[0]).toBe('Row 4: 00:45 follows an evening row, so it is read as the next day, Sat 3 Jul.');
  });

  test('a sheet with no date within 14 days of the weekend is a question', async () => {
    const desk = new SheetDesk();
    const sheet = calls('2027-07-19,06:20,Lobby');
    expect(open(await desk.send(sheet))).toMatchObject([{ key: 'far off' }]);
    expect((await desk.send(sheet, { answers: { 'far off': 'yes' } })).applied).toBe(true);
    expect((await desk.send(calls('2027-07-18,07:00,Debrief', '2027-08-30,08:00,Freight'))).applied).toBe(
      true,
    );
  });

  test('BSZ is Bishkek, and a flight that cannot fit its distance is a question', async () => {
    const flight = (row) => ['Date,Start,End,Flight,From,To', row];
    const desk = await deskWith(flight('1 Jul,10:15,13:05,TK 345,BSZ,IST'));
    expect(desk.plan.items).toMatchObject([
      { start: { at: '2027-07-01T04:15:00.000Z' }, end: { at: '2027-07-01T10:05:00.000Z' } },
    ]);
    expect(open(await desk.send(flight('5 Jul,11:55,14:35 +1,LH 458,MUC,SFO')))).toMatchObject([
      { cell: 'C2' },
    ]);
  });
});

describe('columns and names', () => {
  test('cells pasted without headings keep their first row', async () => {
    const desk = await deskWith([
      '02/07/2027\t06:20\tLobby call\tMechanics',
      '02/07/2027\t09:30\tBriefing\tNoor Haddad',
    ]);
    expect(desk.items()).toEqual(['07-02T06:20 Lobby call Ilka Imre Tom', '07-02T09:30 Briefing Noor']);
  });

  test('a column and a likely name are asked once, and can be corrected', async () => {
    const desk = new SheetDesk();
    const sheet = (row) => ['Date,Start,Title,Squad', row];
    const columns = { D: 'people' };
    const [{ key, choices }] = open(await desk.send(sheet('2 Jul,06:20,Lobby,BERG/THOMAS MR'), { columns }));
    expect(choices[0].value).toBe('Tom');
    await desk.send(sheet('2 Jul,06:20,Lobby,BERG/THOMAS MR'), { columns, answers: { [key]: 'Tom' } });

    const { questions } = await desk.send(['Day,Time,What,Squad', '3 Jul,07:00,Van,Thomas Berg']);
    expect(questions).toMatchObject([{ answer: 'Tom', isRemembered: true }]);
    await desk.send(sheet('3 Jul,12:00,Lunch,Thomas Berg'), { answers: { [questions[0].key]: 'Noor' } });
    await desk.send(sheet('4 Jul,18:00,Dinner,Thomas Berg'));
    expect(desk.items().map((item) => item.slice(12))).toEqual([
      'Lobby Tom',
      'Van Tom',
      'Lunch Noor',
      'Dinner Noor',
    ]);
  });
});
