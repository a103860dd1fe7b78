import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { SheetDesk } from '../../testing/sheetDesk';

const { team } = new SheetDesk();
const RUNS = { seed: 16, numRuns: 25 };
const FLIGHTS = {
  out: [
    '1 Jul,BA389,BRU-LHR,09:00,08:55',
    '1 Jul,SN2093,BRU-LHR,09:50,10:00',
    '30 Jun,BA389,BRU-LHR,09:00,08:55',
  ],
  back: ['5 Jul,BA398,LHR-BRU,15:10,17:25', '4 Jul,BA404,LHR-BRU,20:00,22:15'],
};
const oneOf = fc.constantFrom;
const somePeople = fc.subarray([...team.map(({ displayName }) => displayName), 'Mechanics'], {
  minLength: 1,
});

const itemSheets = fc
  .uniqueArray(
    fc.tuple(
      fc.oneof(
        oneOf(...FLIGHTS.out, ...FLIGHTS.back).map((flight) => `${flight},`),
        fc
          .tuple(
            oneOf('2 Jul', '3 Jul'),
            oneOf('01:00', '07:00', '07:30', '19:00'),
            oneOf('Coach', 'Briefing'),
          )
          .map(([day, time, title]) => `${day},,,${time},,${title}`),
      ),
      somePeople.map((names) => names.join('; ')),
      oneOf('', 'Boots', 'Gloves'),
    ),
    { minLength: 1, maxLength: 6, selector: ([what]) => what },
  )
  .map((rows) => ['Date,Flight,Route,Start,End,Title,People,Note', ...rows.map(String)]);

const masterSheets = fc
  .tuple(
    fc.shuffledSubarray(team, { minLength: 1 }),
    fc.array(fc.tuple(oneOf(...FLIGHTS.out), oneOf('AAA111', 'BBB222'), oneOf(...FLIGHTS.back)), {
      minLength: 6,
      maxLength: 6,
    }),
    fc.array(fc.tuple(oneOf('Copse Lodge', 'Copse Lodge', 'Abbey Inn', ''), fc.boolean()), {
      minLength: 3,
      maxLength: 3,
    }),
  )
  .map(([people, trips, pairs]) => [
    'Name,Out date,Out flight,Route,Dep,Arr,PNR,Ret date,Ret flight,Route,Dep,Arr,Hotel,Sharing with',
    ...people.map(({ displayName }, at) => {
      const [hotel, share] = pairs[at >> 1];
      return `${displayName},${trips[at]},${hotel},${(share && people[at ^ 1]?.displayName) || ''}`;
    }),
  ]);

const edits = fc.array(
  fc.record({ kind: oneOf('note', 'reference', 'board', 'swap'), at: fc.nat(), person: oneOf(...team) }),
  { maxLength: 3 },
);

function editInApp(desk, { kind, at, person }) {
  const { items, rooms } = (desk.plan = structuredClone(desk.plan));
  const [item, room] = [items[at % items.length], rooms[at % rooms.length]];
  if (kind === 'note') item.note = 'By hand';
  if (kind === 'board') item.assigneeIds = [...new Set([...item.assigneeIds, person.id])].sort();
  if (kind === 'reference' && item.flightIata)
    item.tickets = item.assigneeIds.map((userId) => ({ userId, seat: '', bookingRef: 'BYHAND' }));
  if (kind === 'swap' && room) [room.occupants, rooms[0].occupants] = [rooms[0].occupants, room.occupants];
}

/** Answers each open question without agreeing to any loss. */
async function sendWarily(desk, sheet, remove = []) {
  const answers = {};
  for (let round = 0; round < 5; round++) {
    const result = await desk.send(sheet, { answers, remove });
    if (result.applied) return result;
    for (const { key, choices, answer } of result.questions)
      answers[key] = answer ?? choices.find(({ value }) => ['app', 'new', 'none'].includes(value))?.value;
  }
  throw new Error(`Still asking: ${Object.keys(answers)}`);
}

async function deskAfter(first, changes) {
  const desk = new SheetDesk();
  await sendWarily(desk, first);
  for (const change of changes) editInApp(desk, change);
  return desk;
}

const aboard = ({ items }) =>
  items.flatMap(({ id, flightIata, start, assigneeIds }) =>
    flightIata ? assigneeIds.map((userId) => `${id} ${flightIata} ${start.wall} ${userId}`) : [],
  );
const byHand = ({ items }) =>
  items.flatMap(({ id, note, tickets }) =>
    [note, ...tickets.map(({ userId, bookingRef }) => userId + bookingRef)]
      .filter((text) => /by ?hand/i.test(text))
      .map((text) => id + text),
  );
const roommates = ({ rooms }) =>
  Object.fromEntries(
    rooms.flatMap(({ id, occupants }) =>
      occupants.map(({ userId }) => [userId, `${id} ${occupants.map((own) => own.userId).sort()}`]),
    ),
  );

describe.each([
  ['a row for each item', itemSheets],
  ['a row for each person', masterSheets],
  ['either shape after the other', fc.oneof(itemSheets, masterSheets)],
])('%s', (_, sheets) => {
  /** A second sheet that keeps some of the first one's rows, as a next version does. */
  const histories = fc.tuple(sheets, edits, sheets, fc.nat(6)).map(([first, changes, other, count]) => {
    const what = (row) => row.split(',', 6).join();
    const kept = first[0] === other[0] && first[0].startsWith('Date') ? first.slice(1, count + 1) : [];
    return {
      first,
      changes,
      next: [other[0], ...kept, ...other.slice(1).filter((row) => !kept.map(what).includes(what(row)))],
    };
  });
  const holds = (check) => fc.assert(fc.asyncProperty(histories, check), RUNS);

  test('with nothing ticked, nobody comes off a flight, changes roommate or loses an edit', () =>
    holds(async ({ first, changes, next }) => {
      const desk = await deskAfter(first, changes);
      const before = desk.plan;
      await sendWarily(desk, next);
      expect(aboard(desk.plan)).toEqual(expect.arrayContaining(aboard(before)));
      expect(byHand(desk.plan)).toEqual(expect.arrayContaining(byHand(before)));
      expect(roommates(desk.plan)).toMatchObject(roommates(before));
    }));

  test('the same file twice changes nothing, with its losses ticked or not', () =>
    holds(async ({ first, changes, next }) => {
      const desk = await deskAfter(first, changes);
      const unchanged = { applied: true, operations: [] };
      expect(await desk.send(first)).toMatchObject(unchanged);
      await sendWarily(desk, next);
      const again = await desk.send(next);
      expect(again.operations).toEqual([]);
      await sendWarily(
        desk,
        next,
        again.losses.flatMap(({ id }) => id ?? []),
      );
      expect((await sendWarily(desk, next)).operations).toEqual([]);
    }));

  test('the order of dated rows never matters', () =>
    holds(async ({ first, changes, next }) => {
      const reversed = ([headings, ...rows]) => [headings, ...rows.reverse()];
      const [one, other] = [await deskAfter(first, changes), await deskAfter(reversed(first), changes)];
      await sendWarily(one, next);
      await sendWarily(other, reversed(next));
      expect([other.items(), other.rooms()]).toEqual([one.items(), one.rooms()]);
    }));
});
