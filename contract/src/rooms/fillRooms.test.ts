import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fillRooms } from './fillRooms';
import { nightsAway } from '../journey/nightsAway';
import { roomFindings } from '../checks/roomFindings';
import { flight, guest, item, july, room, weekendOf } from './rooming.fixtures';
import { holdsNight, nightCount, nightsIn, runsOf } from '../plan/roomNights';
import { noMarks, sharingRules } from './sharingRules';

const BOTH = new Set(['inn', 'lodge']);
const trip = (userIds, from = 1, to = 5) => [
  flight('BRU-LHR', `${from} 09:00`, `${from} 08:55`, userIds),
  flight('LHR-BRU', `${to} 10:00`, `${to} 12:00`, userIds),
];
const marked = (userId, marks) => ({ ...noMarks(userId), ...marks });
const twins = (count) =>
  Array.from({ length: count }, (_, position) => room(`twin${position}`, [], { position }));
const fill = (plan, request = {}) =>
  fillRooms(plan, { marks: [], pairedBefore: [], hotelIds: BOTH, ...request });
const together = ({ plan }) =>
  plan.rooms
    .map(({ occupants }) => occupants.map(({ userId }) => userId).join('+'))
    .filter(Boolean)
    .sort();

test('nobody is paired on a guess', () => {
  const filling = fill(weekendOf(trip(['a', 'b', 'c']), twins(2)));
  expect(together(filling)).toEqual(['a', 'b']);
  expect(filling.unplaced).toEqual([guest('c', 1, 5)]);
});

test('usual roommates come before past ones, and those before the rest of the group', () => {
  const people = ['a', 'b', 'c', 'd', 'e', 'f'];
  const usual = { a: 'f', f: 'a' };
  const marks = people.map((id) =>
    marked(id, { sharingGroup: 'Garage', usualRoommateId: usual[id] ?? null }),
  );
  const pairedBefore = [
    ['a', 'c'],
    ['b', 'e'],
  ];
  expect(together(fill(weekendOf(trip(people), twins(3)), { marks, pairedBefore }))).toEqual([
    'a+f',
    'b+e',
    'c+d',
  ]);
});

test('a single takes the single room, and leaves the twin for two', () => {
  const marks = ['a', 'b', 'c'].map((id) => marked(id, { sharingGroup: 'Garage', single: id === 'a' }));
  const filling = fill(weekendOf(trip(['a', 'b', 'c']), [...twins(1), room('single', [], { beds: 1 })]), {
    marks,
  });
  expect(together(filling)).toEqual(['a', 'b+c']);
});

test('people with the same nights share, and each keeps their own dates', () => {
  const marks = ['a', 'b', 'c', 'd'].map((id) => marked(id, { sharingGroup: 'Garage' }));
  const filling = fill(weekendOf([...trip(['a', 'c']), ...trip(['b', 'd'], 2, 4)], twins(2)), { marks });
  expect(filling.plan.rooms.map(({ occupants }) => occupants)).toEqual([
    [guest('a', 1, 5), guest('c', 1, 5)],
    [guest('b', 2, 4), guest('d', 2, 4)],
  ]);
});

test('a forgotten night is added to the room that the person is in, beside the same roommate', () => {
  const rooms = [...twins(1), room('theirs', [guest('a', 1, 4), guest('b', 1, 5)], { position: 1 })];
  expect(fill(weekendOf(trip(['a', 'b']), rooms)).plan.rooms[1].occupants).toEqual([
    guest('a', 1, 5),
    guest('b', 1, 5),
  ]);
});

test('a night that the block does not hold goes to another hotel, or is reported', () => {
  const rooms = [
    room('block', [], { checkIn: july(2) }),
    room('airport', [], { hotelId: 'lodge', checkOut: july(2) }),
  ];
  const plan = weekendOf(trip(['a']), rooms);
  expect(fill(plan).placed).toEqual([guest('a', 2, 5), guest('a', 1, 2)]);
  expect(fill(plan, { hotelIds: new Set(['inn']) }).unplaced).toEqual([guest('a', 1, 2)]);
});

test('nobody is given an odd night when there is no bed for the rest', () => {
  const plan = weekendOf(trip(['a']), [room('nearly taken', [guest('b', 2, 5)], { checkOut: july(5) })]);
  expect(fill(plan)).toMatchObject({ placed: [], unplaced: [guest('a', 1, 5)] });
});

test('people with no flight get a bed only when asked, from the night before an early start', () => {
  const plan = weekendOf([item('callTime', 'Lobby call', '2 06:20', undefined, ['a'])], twins(1));
  expect(fill(plan).placed).toEqual([]);
  expect(fill(plan, { includeLocals: true }).placed).toEqual([guest('a', 1, 4)]);
});

test('a stop on the way is not booked at the venue, and nor is someone who has left', () => {
  const items = [
    flight('SIN-DOH', '0 10:00', '0 13:00'),
    flight('DOH-LHR', '1 07:00', '1 12:00'),
    flight('LHR-SIN', '5 21:35', '6 17:40'),
  ];
  const filling = fill(weekendOf([...items, ...trip(['gone'])], twins(2)), { departed: new Set(['gone']) });
  expect(filling.placed).toEqual([guest('ilka', 1, 5)]);
});

const PEOPLE = [...'abcdefghijkl'];
const someone = fc.constantFrom(...PEOPLE);
const days = fc.tuple(fc.integer({ min: 0, max: 3 }), fc.integer({ min: 4, max: 6 }));
const anyNights = fc
  .tuple(fc.integer({ min: 0, max: 5 }), fc.integer({ min: 1, max: 6 }))
  .map(([from, count]) => [from, from + count]);
const anyWeekend = fc.record({
  people: fc.array(
    fc.record({
      days,
      single: fc.nat(4).map((roll) => roll === 0),
      sharingGroup: fc.constantFrom('', 'Garage', 'garage', 'Office'),
      usualRoommateId: fc.option(someone, { freq: 2 }),
      neverWithIds: fc.array(someone, { maxLength: 3 }),
    }),
    { minLength: PEOPLE.length, maxLength: PEOPLE.length },
  ),
  rooms: fc.array(
    fc.record({
      beds: fc.integer({ min: 1, max: 4 }),
      held: fc.oneof(days, anyNights),
      hotelId: fc.constantFrom(...BOTH),
      present: fc.option(fc.tuple(someone, anyNights), { freq: 2 }),
    }),
    { maxLength: 9 },
  ),
  pairedBefore: fc.array(fc.tuple(someone, someone), { maxLength: 8 }),
});

function build({ people, rooms, pairedBefore }) {
  const plan = weekendOf(
    people.flatMap(({ days }, index) => trip([PEOPLE[index]], ...days)),
    rooms.map(({ held, present, ...fields }, position) =>
      room(`room${position}`, present ? [guest(present[0], ...present[1])] : [], {
        ...fields,
        position,
        checkIn: july(held[0]),
        checkOut: july(held[1]),
      }),
    ),
  );
  return { plan, pairedBefore, marks: people.map((marks, index) => marked(PEOPLE[index], marks)) };
}

const sleeps = ({ rooms }) =>
  rooms.flatMap((place) =>
    place.occupants.flatMap((own) =>
      nightsIn(own).map((night) => ({
        place,
        night,
        userId: own.userId,
        key: `${place.id} ${night} ${own.userId}`,
      })),
    ),
  );

test('a proposal never breaks a bed count or a sharing mark, and moves nobody', () => {
  let sharedNights = 0;
  fc.assert(
    fc.property(anyWeekend.map(build), ({ plan, marks, pairedBefore }) => {
      const untouched = structuredClone(plan);
      const all = sleeps(fill(plan, { marks, pairedBefore }).plan);
      const old = new Set(sleeps(plan).map(({ key }) => key));
      const added = all.filter(({ key }) => !old.has(key));
      const away = nightsAway(plan);
      const marksOf = Object.fromEntries(marks.map((own) => [own.userId, own]));
      expect(plan).toEqual(untouched);
      expect(all.length - added.length).toBe(old.size);

      for (const { place, night, userId } of added) {
        const tonight = all.filter((other) => other.night === night);
        const others = tonight.filter((other) => other.place === place && other.userId !== userId);
        const held = plan.rooms.find(({ id }) => id === place.id);
        expect(others.length).toBeLessThan(held.beds);
        expect(nightsIn(held)).toContain(night);
        expect(away.get(userId).toBook).toContain(night);
        expect(tonight.filter((other) => other.userId === userId)).toHaveLength(1);
        for (const other of others) {
          const [a, b] = [marksOf[userId], marksOf[other.userId]];
          const forbidden =
            a.single || b.single || a.neverWithIds.includes(b.userId) || b.neverWithIds.includes(a.userId);
          const allowed =
            (a.sharingGroup !== '' && a.sharingGroup.toLowerCase() === b.sharingGroup.toLowerCase()) ||
            a.usualRoommateId === b.userId ||
            b.usualRoommateId === a.userId ||
            pairedBefore.some((pair) => pair.includes(a.userId) && pair.includes(b.userId));
          expect({ forbidden, allowed }).toEqual({ forbidden: false, allowed: true });
          sharedNights++;
        }
      }
    }),
    { seed: 5, numRuns: 120 },
  );
  expect(sharedNights).toBeGreaterThan(300);
});

test('whoever is left without a bed is reported, and never while a room stands empty for half of their nights', () => {
  fc.assert(
    fc.property(anyWeekend.map(build), ({ plan, marks, pairedBefore }) => {
      const { plan: filled, unplaced } = fill(plan, { marks, pairedBefore });
      const reported = unplaced.flatMap((own) => nightsIn(own).map((night) => `${own.userId} ${night}`));
      const lacking = [...nightsAway(filled)].flatMap(([userId, { toBook }]) =>
        toBook.map((night) => `${userId} ${night}`),
      );
      expect(reported.sort()).toEqual(lacking.sort());
      const inUse = new Set(sleeps(filled).map(({ place, night }) => `${place.id} ${night}`));
      for (const want of unplaced) {
        for (const place of filled.rooms) {
          const spare = nightsIn(place).filter(
            (night) => holdsNight(want, night) && !inUse.has(`${place.id} ${night}`),
          );
          for (const run of runsOf(spare)) expect(2 * nightCount(run)).toBeLessThan(nightCount(want));
        }
      }
    }),
    { seed: 5, numRuns: 120 },
  );
});

test('with a room for each, the plan check is left with nothing to say', () => {
  fc.assert(
    fc.property(anyWeekend.map(build), ({ plan, marks, pairedBefore }) => {
      const filling = fill({ ...plan, rooms: twins(PEOPLE.length) }, { marks, pairedBefore });
      expect(roomFindings(filling.plan, String)).toEqual([]);
    }),
    { seed: 5, numRuns: 100 },
  );
});

test('four people fit two twins, whichever two of them are never to share', () => {
  const people = [...'abcd'];
  for (const [one, other] of ['ab', 'ac', 'ad', 'bc', 'bd', 'cd']) {
    const marks = people.map((id) =>
      marked(id, { sharingGroup: 'Garage', neverWithIds: id === one ? [other] : [] }),
    );
    const filling = fill(weekendOf(trip(people), twins(2)), { marks });
    expect(filling.unplaced).toEqual([]);
    expect(together(filling)).not.toContain(`${one}+${other}`);
  }
});

test('a full hotel of 300 takes the last two, who are never to share, and parts no usual roommates', () => {
  const people = Array.from({ length: 300 }, (_, index) => `p${100 + index}`);
  const special = { p100: { usualRoommateId: 'p101' }, p398: { neverWithIds: ['p399'] } };
  const marks = people.map((id) => marked(id, { sharingGroup: 'Garage', ...special[id] }));
  const filling = fill(weekendOf(trip(people), twins(150)), { marks });
  expect(filling.unplaced).toEqual([]);
  expect(together(filling)).toContain('p100+p101');
});

test('everyone gets a bed whenever trying every arrangement finds one', () => {
  const six = PEOPLE.slice(0, 6);
  const person = fc.record({
    days,
    single: fc.nat(9).map((roll) => roll === 0),
    sharingGroup: fc.constantFrom('Garage', 'Garage', 'Garage', 'Office'),
    neverWithIds: fc.subarray(six, { maxLength: 1 }),
  });
  const tight = fc.tuple(
    fc.array(person, { minLength: 6, maxLength: 6 }),
    fc.constantFrom([2, 2, 2], [1, 2, 3], [3, 3], [1, 1, 2, 2], [2, 2, 2, 1]),
  );
  let solvable = 0;
  fc.assert(
    fc.property(tight, ([people, sizes]) => {
      const marks = people.map((own, index) => marked(six[index], own));
      const { mayPair } = sharingRules(marks);
      const fits = ([next, ...rest], rooms) =>
        !next ||
        rooms.some(
          (guests, at) =>
            guests.length < sizes[at] &&
            guests.every((other) => mayPair(next, other)) &&
            fits(rest, rooms.with(at, [...guests, next])),
        );
      if (
        !fits(
          six,
          sizes.map(() => []),
        )
      )
        return;
      solvable++;
      const plan = weekendOf(
        people.flatMap((own, index) => trip([six[index]], ...own.days)),
        sizes.map((beds, position) => room(`room${position}`, [], { beds, position })),
      );
      expect(fill(plan, { marks }).unplaced).toEqual([]);
    }),
    { seed: 5, numRuns: 200 },
  );
  expect(solvable).toBeGreaterThan(40);
});
