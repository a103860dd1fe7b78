import { applyOperations, operationsBetween } from '@crew-travel/contract/plan/planOperations';
import { guest, INN, LODGE, room, weekendOf } from '@crew-travel/contract/rooms/rooming.fixtures';
import { planWithGuestIn, planWithGuestsSwapped } from '@crew-travel/contract/rooms/roomMoves';
import { pairsIn } from '@crew-travel/contract/rooms/sharingRules';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import importRooms from './importRooms.task';
import { readMemory } from '../importer/memory';
import { roomingSheet } from './roomingLists';

const NAMES = ['Ada Holt', 'Ben Ito', 'Cai Jones', 'Dag Kern', 'Eva Lund', 'Fay Moss', 'Gus Nagy', 'Hal Orr'];
const TEAM = NAMES.map((displayName) => ({
  id: displayName[0],
  displayName,
  email: `${displayName[0]}@team.example`,
  groups: [],
  state: 'active',
}));
const nameOf = (id) => NAMES.find((name) => name[0] === id);
const twin = (ids, fields = {}) =>
  room(
    ids,
    [...ids].map((id) => guest(id, 1, 5)),
    fields,
  );
/** "A 101" is a row for Ada Holt in 101. */
const reply = (...rows) => [
  'Guest,Room,Confirmation',
  ...rows.map((row) => `${nameOf(row[0])},${row.slice(2)}`),
];
const isOpen = ({ answer }) => answer === null;

function desk(rooms, hotels = [INN, LODGE]) {
  const at = {
    plan: weekendOf([], rooms, hotels),
    memory: new Map(),
    habits: new Map(),
    history: [],
    sent: new Map(),
  };
  function edit(next) {
    at.history.unshift(JSON.stringify(operationsBetween(at.plan, next)));
    at.plan = next;
  }
  const propose = (rows, answers = {}) =>
    importRooms(
      { bytes: Buffer.from(rows.join('\n')), choices: { answers }, apply: true },
      { ...at, live: at.plan, team: TEAM },
      at,
    );
  const bedOf = (userId) =>
    at.plan.rooms.flatMap(({ id, occupants }) =>
      occupants.filter((own) => own.userId === userId).map((own) => ({ ...own, roomId: id })),
    )[0];
  return {
    ...{ at, edit, bedOf },
    asked: async (rows) => (await propose(rows)).preview.questions.filter(isOpen),
    swap: (a, b) => edit(planWithGuestsSwapped(at.plan, bedOf(a), bedOf(b))),
    list: (onlyChanges = false, team = TEAM) =>
      roomingSheet({ ...at, team }, at.plan.hotels, onlyChanges).rows,
    /** Applies a sheet, answering each question with the first of the wanted choices that it offers, or its first. */
    async apply(rows, ...wanted) {
      const answers = {};
      for (;;) {
        const { preview, operations, news, newHabits } = await propose(rows, answers);
        const open = preview.questions.filter(isOpen);
        for (const { key, choices, message } of open) {
          if (choices.length === 0) throw new Error(message);
          answers[key] =
            wanted.find((want) => choices.some(({ value }) => value === want)) ?? choices[0].value;
        }
        if (open.length > 0) continue;
        for (const [key, prints] of readMemory(news)) at.memory.set(key, prints);
        for (const [key, value] of newHabits) at.habits.set(key, value);
        edit(applyOperations(at.plan, operations).plan);
        return { ...preview, operations };
      }
    },
    rooms: () =>
      at.plan.rooms
        .map(({ occupants, roomNumber, confirmation }) =>
          `${occupants.map(({ userId }) => userId).join('')} ${roomNumber ?? '?'} ${confirmation}`.trim(),
        )
        .sort(),
  };
}

describe('a hotel’s reply', () => {
  test.each(['On arrival', 'Twin', 'from 15:00', '2 pax', '0'])('“%s” is no room number', async (word) => {
    const { apply, asked, rooms } = desk([twin('AB', { roomNumber: '0712' }), twin('CD')]);
    const sheet = reply(`A ${word},A1`, `B ${word},A1`, `C ${word},A2`, `D ${word},A2`);
    expect(await asked(sheet)).toEqual([]);
    await apply(sheet);
    expect(rooms()).toEqual(['AB 0712 A1', 'CD ? A2']);
  });

  test.each([
    [
      'Guest Full Name;Price per room;Rm No.;Res. date',
      'Holt,Ada,Ms;120;305;2027-06-01',
      'Jones,Cai;120;306;2027-06-01',
    ],
    ['Ada Holt - 305', 'Cai Jones 306'],
    ['Room 305: Ada Holt & Ben Ito', '306 Cai Jones'],
  ])('is read as hotels write it: %s', async (...sheet) => {
    const { apply, asked, rooms } = desk([twin('AB'), twin('CD')]);
    expect(await asked(sheet)).toEqual([]);
    await apply(sheet);
    expect(rooms()).toEqual(['AB 305', 'CD 306']);
  });

  test('about a few guests does not offer the rest as gone, as the list’s next version does', async () => {
    const { apply } = desk([]);
    const list = (ids) => [
      'Hotel,Guest,Check-in,Check-out',
      ...[...ids].map((id) => `${INN.name},${nameOf(id)},2027-07-01,2027-07-05`),
    ];
    await apply(list('ABCD'));
    expect([(await apply(list('A'))).counts.gone, (await apply(list('ABC'))).counts.gone]).toEqual([0, 1]);
  });

  test('a number typed twice is asked about, and the corrected reply goes through', async () => {
    const { apply, asked, rooms } = desk([twin('AB'), twin('CD')]);
    const sheet = reply('A 0701', 'B 0701', 'C 0701', 'D 0701');
    expect(await asked(sheet)).toMatchObject([
      { message: expect.stringMatching(/Dag Kern in 0701/), remedy: 'text' },
    ]);
    await apply(sheet, 'app');
    expect([rooms(), await asked(sheet)]).toEqual([['AB ?', 'CD ?'], []]);
    await apply(reply('A 0701', 'C Room 0702'));
    expect(rooms()).toEqual(['AB 0701', 'CD 0702']);
  });

  test('one guest corrected to a taken number moves only if the office says so', async () => {
    const { apply, asked, rooms } = desk([twin('AB'), twin('CD')]);
    await apply(reply('A 1', 'C 2'));
    expect(await asked(reply('C 1'))).toHaveLength(1);
    const { losses } = await apply(reply('C 1'), 'sheet');
    expect([rooms(), losses.length]).toEqual([['ABC 1', 'D 2'], 1]);
  });

  test('our own list cannot give a room the number that another keeps', async () => {
    const { asked, list } = desk([twin('AB', { roomNumber: '1' }), twin('C', { position: 1 })]);
    const [headings, , , row] = list();
    expect(await asked([headings, row.with(2, '1')])).toMatchObject([
      { message: '1 is already the number of the room of Ada Holt and Ben Ito.' },
    ]);
  });

  test.each([
    [['A 101', 'B 101', 'C 102', 'D 102']],
    [['B 101', 'C 102', 'A 101', 'D 102']],
    [['D 102', 'C 102', 'B 101', 'A 101']],
  ])('a swap stands against %j, though no list was marked as sent', async (rows) => {
    const { apply, asked, swap, rooms } = desk([twin('AB'), twin('CD')]);
    swap('B', 'C');
    expect(await asked(reply(...rows))).toEqual([]);
    await apply(reply(...rows));
    expect(rooms()).toEqual(['AC 101', 'BD 102']);
  });

  test('one hotel’s number never lands on another’s room', async () => {
    const { apply, asked, swap, rooms } = desk([twin('A'), twin('B', { hotelId: 'lodge' })]);
    swap('A', 'B');
    expect(await asked(reply('A 101'))).toMatchObject([{ message: expect.stringMatching(/changed hotels/) }]);
    await apply(reply('A 101'), 'inn');
    await apply(['Hotel,Guest,Room', 'Lodge,Ben Ito,7']);
    expect(rooms()).toEqual(['A 7', 'B 101']);
  });

  test.each([
    ['Danubius Hotel Arena', 'Cai Jones'],
    ['DHA Budapest', 'Ada Holt'],
  ])('“%s” is asked about once, and makes no second hotel', async (name, who) => {
    const { at, apply, asked } = desk([twin('A')], [{ ...INN, name: 'Hotel Danubius Arena' }]);
    const sheet = ['Hotel,Guest,Room,Check-in,Check-out', `${name},${who},12,1 Jul,5 Jul`];
    expect(await asked(sheet)).toMatchObject([{ message: expect.stringMatching(/^Which hotel is this\?/) }]);
    await apply(sheet, 'inn');
    expect([at.plan.hotels.length, await asked(sheet)]).toEqual([1, []]);
  });

  test.each([
    [['Ada Holt\t0701\tX12345', 'JONES/CAI MR\t0702\tX12346']],
    [['0701\tHolt, Ada\tX12345', '0702\tJones, Cai\tX12346']],
  ])('%j needs no headings', async (rows) => {
    const { apply, rooms } = desk([twin('AB'), twin('CD')]);
    await apply(rows);
    expect(rooms()).toEqual(['AB 0701 X12345', 'CD 0702 X12346']);
  });

  test('numbers that start with a letter need no headings either', async () => {
    const { apply, rooms } = desk([twin('AB'), twin('CD')]);
    await apply(['Ada Holt\tB12', 'Cai Jones\tB14']);
    expect(rooms()).toEqual(['AB B12', 'CD B14']);
  });

  test('a guest’s number that it confirms becomes the office’s', async () => {
    const { at, apply } = desk([twin('AB', { roomNumber: '12', numberFromGuest: true })]);
    expect((await apply(reply('A 12'))).counts.changed).toBe(1);
    expect(at.plan.rooms[0]).toMatchObject({ roomNumber: '12', numberFromGuest: false });
  });
});

describe('the list of changes', () => {
  const changesIn = (rows) => rows.slice(1).map((row) => `${row[0]} ${row[5]}`);

  test('a vacated room is not new', () => {
    const { at, edit, bedOf, list } = desk([twin('A'), twin('B')]);
    at.sent.set('inn', { sentAt: '', rooms: at.plan.rooms });
    edit(planWithGuestIn(at.plan, bedOf('B'), 'A'));
    expect(changesIn(list(true))).toEqual(['Moved Ben Ito']);
  });

  test('someone who has left the team is cancelled', () => {
    const { at, list } = desk([twin('AB')]);
    at.sent.set('inn', { sentAt: '', rooms: at.plan.rooms });
    const team = TEAM.with(1, { ...TEAM[1], state: 'deactivated' });
    expect(changesIn(list(true, team))).toEqual(['Cancelled Ben Ito']);
    expect(String(list(false, team))).not.toContain('Ben Ito');
  });
});

describe('over generated plans, edits and replies', () => {
  const someone = fc.constantFrom(...'ABCDEFGH');
  const number = fc.constantFrom('1', '2', '3', '4', '5', '9', 'On arrival', '');
  const story = fc.record({
    sizes: fc.constantFrom(['AB', 'CD', 'EF', 'GH'], ['AB', 'C', 'D', 'EFG', 'H']),
    inLodge: fc.nat(2),
    isNumbered: fc.boolean(),
    isSent: fc.boolean(),
    form: fc.constantFrom([4, 2], [0, 4, 2, 8], [0, 4, 2, 5, 6], [0, 1, 2, 3, 4, 5, 6, 7, 8]),
    edits: fc.array(fc.tuple(fc.constantFrom('swap', 'move', 'number', 'shorten'), someone, someone), {
      maxLength: 3,
    }),
    slips: fc.array(fc.tuple(fc.nat(7), number), { maxLength: 2 }),
    order: fc.shuffledSubarray([0, 1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
  });

  /** A list goes to the hotels, the office edits the plan, and part of the list comes back with numbers and slips. */
  async function played({ sizes, inLodge, isNumbered, isSent, form, edits, slips, order }) {
    const office = desk(
      sizes.map((ids, position) =>
        twin(ids, { position, beds: 3, hotelId: position < inLodge ? 'lodge' : 'inn' }),
      ),
    );
    const { at, edit, bedOf } = office;
    if (isNumbered) await office.apply(reply(...sizes.map((ids, index) => `${ids[0]} ${index + 1}`)));
    const [headings, ...rows] = office.list();
    for (const { id } of isSent ? at.plan.hotels : [])
      at.sent.set(id, { sentAt: 'then', rooms: at.plan.rooms.filter(({ hotelId }) => hotelId === id) });
    for (const row of rows) row[2] = String(sizes.findIndex((ids) => ids.includes(row[4][0])) + 1);
    for (const [index, typed] of slips) rows[index][2] = typed;
    edits.forEach(([kind, a, b], index) => {
      const [bed, { roomId }] = [bedOf(a), bedOf(b)];
      const inRoom = (change) =>
        edit({
          ...at.plan,
          rooms: at.plan.rooms.map((own) => (own.id === bed.roomId ? { ...own, ...change(own) } : own)),
        });
      if (kind === 'swap') office.swap(a, b);
      if (kind === 'move') edit(planWithGuestIn(at.plan, bed, roomId));
      if (kind === 'number') inRoom(() => ({ roomNumber: `70${index}` }));
      if (kind === 'shorten')
        inRoom(({ occupants }) => ({
          occupants: occupants.map((own) => (own.userId === a ? guest(a, 1, 4) : own)),
        }));
    });
    const sheet = [headings, ...order.map((index) => rows[index])].map((row) =>
      form.map((column) => row[column]),
    );
    return { ...office, sheet };
  }
  const holds = (check) =>
    fc.assert(fc.asyncProperty(story, fc.constantFrom('app', 'numbers', 'sheet'), check), {
      seed: 16,
      numRuns: 150,
    });

  test('who shares, and every edit made in the app, stands unless the office chooses the sheet', () =>
    holds(async (told, answer) => {
      const { at, apply, sheet } = await played(told);
      const facts = () =>
        [
          pairsIn(at.plan.rooms),
          at.plan.rooms
            .filter(({ roomNumber }) => roomNumber?.startsWith('70'))
            .map(({ id, roomNumber }) => [id, roomNumber]),
          at.plan.rooms.flatMap(({ occupants }) => occupants.map((own) => own.userId + own.checkOut)),
        ].map((list) => list.sort());
      const before = facts();
      await apply(sheet, answer === 'sheet' ? 'app' : answer, 'app');
      expect(facts()).toEqual(before);
      const numbers = at.plan.rooms.flatMap(({ hotelId, roomNumber }) =>
        roomNumber ? hotelId + roomNumber : [],
      );
      expect(new Set(numbers).size).toBe(numbers.length);
    }));

  test('the same file twice changes nothing', () =>
    holds(async (told, answer) => {
      const { apply, sheet } = await played(told);
      await apply(sheet, answer, 'app');
      expect((await apply(sheet, 'app')).operations).toEqual([]);
    }));

  test('the order of the rows never matters', () =>
    holds(async (told, answer) => {
      const outcomes = [];
      for (const order of [told.order, told.order.toSorted()]) {
        const { at, apply, sheet } = await played({ ...told, order });
        await apply(sheet, answer, 'app');
        outcomes.push(Object.fromEntries(at.plan.rooms.map((own) => [own.id, { ...own, position: 0 }])));
      }
      expect(outcomes[0]).toEqual(outcomes[1]);
    }));
});
