import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { changesByPerson } from './entryChanges';
import { personalPlans } from './personalPlan';
import { flight, guest, INN, item, july, room, weekendOf } from '../rooms/rooming.fixtures';

const IN = 'Check in at Inn';
const OUT = 'Check out of Inn';
const titles = (plan) => personalPlans(plan)('ilka').entries.map(({ title }) => title);
const staying = (checkIn, checkOut, items) =>
  weekendOf(items, [room('a', [guest('ilka', checkIn, checkOut)])]);
const van = (start, end, title = 'Van') => item('transfer', title, start, end);

describe('a check-in follows the arrival', () => {
  test.each([
    ['a flight that lands after the desk opens', [flight('BRU-LHR', '1 14:30', '1 18:00')], ['BRU-LHR', IN]],
    [
      'a connection, a train and a van',
      [
        flight('SIN-DOH', '1 02:00', '1 05:00'),
        flight('DOH-LHR', '1 09:00', '1 15:30'),
        van('1 16:30', '1 18:00', 'Train'),
        van('1 18:15', '1 19:00'),
      ],
      ['SIN-DOH', 'DOH-LHR', 'Train', 'Van', IN],
    ],
    [
      'a landing after midnight',
      [flight('LIS-LHR', '1 22:00', '2 00:40'), van('2 01:20', '2 02:30')],
      ['LIS-LHR', 'Van', IN],
    ],
    ['a flight that leaves after midnight', [flight('EDI-LHR', '2 00:30', '2 01:50')], ['EDI-LHR', IN]],
    [
      'a red-eye, with the bed held from the night before',
      [flight('JFK-LHR', '1 23:00', '2 11:00')],
      ['JFK-LHR', IN],
    ],
    ['a bed booked a day early', [flight('EDI-LHR', '2 09:00', '2 10:20')], ['EDI-LHR', IN]],
    [
      'a flight with no landing time',
      [flight('BRU-LHR', '1 12:00'), van('1 17:00', '1 18:00')],
      ['BRU-LHR', 'Van', IN],
    ],
    ['a drive', [van('1 13:00', '1 19:00')], ['Van', IN]],
    [
      'not the van to dinner',
      [
        flight('BRU-LHR', '1 15:00', '1 15:10'),
        van('1 16:00', '1 17:30'),
        van('1 19:30', '1 19:45', 'To dinner'),
      ],
      ['BRU-LHR', 'Van', IN, 'To dinner'],
    ],
    [
      'not an evening transfer long after a morning landing',
      [flight('BRU-LHR', '1 09:00', '1 08:55'), van('1 19:30', '1 19:45', 'To dinner')],
      ['BRU-LHR', IN, 'To dinner'],
    ],
  ])('%s', (_, items, order) => {
    expect(titles(staying(1, 5, items))).toEqual([...order, OUT]);
  });

  test('a hotel item typed in by the office does too', () => {
    const items = [item('hotel', 'Hotel check-in', '1 15:00'), flight('BRU-LHR', '1 16:30', '1 18:00')];
    expect(titles(weekendOf(items, []))).toEqual(['BRU-LHR', 'Hotel check-in']);
  });
});

describe('a check-out comes before leaving', () => {
  test.each([
    [
      'an early van',
      [van('5 05:00', '5 06:00'), flight('LHR-BRU', '5 08:00', '5 10:00')],
      [OUT, 'Van', 'LHR-BRU'],
    ],
    [
      'a van before three',
      [van('5 02:30', '5 03:30'), flight('LHR-BRU', '5 06:00', '5 08:00')],
      [OUT, 'Van', 'LHR-BRU'],
    ],
    [
      'a flight at half past one',
      [van('4 22:00', '4 23:00'), flight('LHR-DOH', '5 01:30', '5 10:00')],
      [OUT, 'Van', 'LHR-DOH'],
    ],
    ['not the van back from a late pack-down', [van('5 01:00', '5 01:30')], ['Van', OUT]],
    [
      'not a trip home and back',
      [flight('LHR-BRU', '2 18:00', '2 20:00'), flight('BRU-LHR', '3 18:00', '3 18:10')],
      ['LHR-BRU', 'BRU-LHR', OUT],
    ],
  ])('%s', (_, items, order) => {
    expect(titles(staying(1, 5, items))).toEqual([IN, ...order]);
  });

  test('a night at the airport stands before the dawn flight that it was booked for', () => {
    expect(titles(staying(1, 2, [flight('EDI-LHR', '2 04:30', '2 05:50')]))).toEqual([IN, OUT, 'EDI-LHR']);
  });

  test('a few hours in bed after a dawn landing keep their order', () => {
    const items = [flight('JFK-LHR', '1 17:00', '2 05:00'), van('2 05:40', '2 06:00')];
    expect(titles(staying(1, 2, items))).toEqual(['JFK-LHR', 'Van', IN, OUT]);
  });
});

test('an airport hotel and then the circuit are two stays, in order', () => {
  const rooms = [room('b', [guest('ilka', 2, 5)]), room('a', [guest('ilka', 1, 2)], { hotelId: 'lodge' })];
  const plan = weekendOf([flight('BRU-LHR', '1 22:00', '1 22:10'), van('2 07:00', '2 08:30')], rooms);
  expect(titles(plan)).toEqual(['BRU-LHR', 'Check in at Lodge', 'Check out of Lodge', 'Van', IN, OUT]);
});

test("a hotel's hours are on its own clock", () => {
  const plan = weekendOf([], [room('a', [guest('ilka', 1, 2)])], [{ ...INN, zone: 'Asia/Qatar' }]);
  expect(personalPlans(plan)('ilka').entries[0]).toMatchObject({
    startAt: '2027-07-01T12:00:00.000Z',
    startZone: 'Asia/Qatar',
  });
});

test('roommates are those whose nights overlap, with just those nights', () => {
  const occupants = [guest('zoe', 1, 5), guest('lucja', 1, 3), guest('isil', 3, 6)];
  const partOf = personalPlans(weekendOf([], [room('a', occupants)]));
  expect(partOf('zoe').stays[0].roommates).toEqual([
    { userId: 'lucja', from: july(1), to: july(3) },
    { userId: 'isil', from: july(3), to: july(5) },
  ]);
  expect(JSON.stringify(partOf('lucja'))).not.toContain('isil');
});

test('a change of room reaches the mover and the old and new roommates, and nobody else', () => {
  const [ilka, imre, zoe, isil] = ['ilka', 'imre', 'zoe', 'isil'].map((id) => guest(id, 1, 5));
  const before = weekendOf([], [room('a', [ilka, imre]), room('b', [zoe]), room('c', [isil])]);
  const after = weekendOf([], [room('a', [imre]), room('b', [ilka, zoe]), room('c', [isil])]);
  const changes = changesByPerson(before, after);
  expect([...changes.keys()].sort()).toEqual(['ilka', 'imre', 'zoe']);
  expect(changes.get('ilka')).toMatchObject([{ before: { title: IN }, after: { title: IN } }]);
});

test('whatever the journeys, check-in is never before the desk opens, and check-out always follows it', () => {
  const time = (hour) => `${Math.floor(hour / 24)} ${String(hour % 24).padStart(2, '0')}:00`;
  const route = fc.constantFrom('BRU-LHR', 'LHR-BRU', 'EDI-LHR', 'LHR-EDI', 'JFK-LHR', 'LHR-DOH', 'Van');
  const leg = fc.tuple(route, fc.nat(120), fc.integer({ min: 1, max: 14 })).map(([name, starts, hours]) => {
    const times = [time(starts), time(starts + hours + 5)];
    return name === 'Van' ? van(...times) : flight(name, ...times);
  });
  fc.assert(
    fc.property(fc.array(leg, { maxLength: 6 }), fc.integer({ min: 2, max: 5 }), (items, checkOut) => {
      const stay = personalPlans(staying(1, checkOut, items))('ilka').entries.filter((entry) => entry.stay);
      expect(stay.map(({ title }) => title)).toEqual([IN, OUT]);
      expect(stay[0].startAt >= '2027-07-01T14:00').toBe(true);
    }),
    { seed: 5, numRuns: 300 },
  );
});
