import { describe, expect, test } from 'vitest';
import { roomFindings } from './roomFindings';
import { flight, guest, INN, item, july, LODGE, room, weekendOf } from '../rooms/rooming.fixtures';

const nameOf = (userId) => `Name of ${userId.toUpperCase()}`;
const messages = (plan) => roomFindings(plan, () => 'Ilka').map(({ message }) => message);
const staying = (nights, items) => weekendOf(items, [room('a', nights ? [guest('ilka', ...nights)] : [])]);
const call = (start) => item('callTime', 'Lobby call', start);
const flyIn = flight('BRU-LHR', '1 09:00', '1 08:55');
const flyOut = flight('LHR-BRU', '5 10:00', '5 12:00');

describe('a sound plan has no findings', () => {
  test.each([
    ['there and back', [1, 5], [flyIn, call('2 06:20'), flyOut]],
    ['a local', null, [call('2 06:20'), call('3 06:20'), call('4 06:20')]],
    [
      'there and back in a day',
      null,
      [flight('BRU-LHR', '3 07:00', '3 07:05'), flight('LHR-BRU', '3 20:00', '3 22:00')],
    ],
    [
      'a night in the air each way',
      [2, 4],
      [flight('JFK-LHR', '1 20:00', '2 08:00'), flight('LHR-SIN', '4 22:00', '5 18:00')],
    ],
    ['a landing after midnight', [1, 5], [flight('LIS-LHR', '1 22:00', '2 00:40'), flyOut]],
    ['a dawn landing, with a bed waiting', [1, 5], [flight('JFK-LHR', '1 17:30', '2 05:30'), flyOut]],
    ['a dawn landing, with none', [2, 5], [flight('JFK-LHR', '1 17:30', '2 05:30'), flyOut]],
    [
      'a flight at half past one, with the room kept',
      [1, 5],
      [flyIn, flight('LHR-DOH', '5 01:30', '5 10:00')],
    ],
    ['a flight at half past one, with it given up', [1, 4], [flyIn, flight('LHR-DOH', '5 01:30', '5 10:00')]],
    [
      'connections through the night',
      [1, 5],
      [
        flight('SIN-DOH', '0 20:00', '0 23:00'),
        flight('DOH-LHR', '1 07:00', '1 12:00'),
        flight('LHR-DOH', '5 14:00', '5 23:00'),
        flight('DOH-SIN', '6 08:00', '6 21:00'),
      ],
    ],
    ['no flight home yet', [1, 3], [flyIn]],
    ['by road, and then on by air', [1, 5], [call('2 06:20'), flight('LHR-SIN', '5 21:35', '6 17:40')]],
    [
      'home to another airport',
      [1, 4],
      [flight('EDI-LHR', '1 09:00', '1 10:20'), flight('LGW-BRU', '4 20:00', '4 22:00')],
    ],
    [
      'a late arrival who has a taxi at home in the night',
      [3, 5],
      [
        item('transfer', 'Taxi', '3 03:00', '3 04:00'),
        flight('EDI-LHR', '3 06:00', '3 07:20'),
        call('4 07:00'),
        flyOut,
      ],
    ],
    ['a night on the coach', [2, 5], [flyIn, item('transfer', 'Coach', '1 22:00', '2 07:00'), flyOut]],
    ['a hotel typed in as an item', null, [flyIn, item('hotel', 'Own flat', '1 15:00', '5 08:00'), flyOut]],
  ])('%s', (_, nights, items) => {
    expect(messages(staying(nights, items))).toEqual([]);
  });

  test('a night at home between two trips', () => {
    const items = [
      flyIn,
      flight('LHR-BRU', '2 20:00', '2 22:00'),
      flight('BRU-LHR', '4 07:00', '4 07:05'),
      flyOut,
    ];
    expect(messages(weekendOf(items, [room('a', [guest('ilka', 1, 2), guest('ilka', 4, 5)])]))).toEqual([]);
  });

  test('a hotel at the home airport', () => {
    const rooms = [room('a', [guest('ilka', 1, 5)]), room('b', [guest('ilka', 0, 1)], { hotelId: 'lodge' })];
    expect(messages(weekendOf([flyIn, flyOut], rooms, [INN, { ...LODGE, zone: 'Europe/Brussels' }]))).toEqual(
      [],
    );
  });

  test('a weekend whose rooms are not begun', () => {
    expect(messages(weekendOf([flyIn, flyOut], []))).toEqual([]);
  });

  test('one bed, handed over', () => {
    const rooms = [room('a', [guest('zoe', 1, 3), guest('isil', 3, 5)], { beds: 1 })];
    expect(messages(weekendOf([], rooms))).toEqual([]);
  });
});

test.each([
  [[1, 4], [flyIn, flyOut], 'Ilka has no bed on the night of Sun 4 Jul.'],
  [null, [flyIn, flyOut], 'Ilka has no bed on the nights of Thu 1 Jul to Sun 4 Jul.'],
  [[2, 4], [flyIn, flyOut], 'Ilka has no bed on the nights of Thu 1 Jul and Sun 4 Jul.'],
  [[2, 5], [flight('LIS-LHR', '1 22:00', '2 00:40'), flyOut], 'Ilka has no bed on the night of Thu 1 Jul.'],
  [null, [flyIn], 'Ilka has no bed on the night of Thu 1 Jul.'],
  [[1, 3], [call('2 06:20'), call('4 06:20')], 'Ilka has no bed on the night of Sat 3 Jul.'],
  [
    [1, 5],
    [flight('SIN-DOH', '0 10:00', '0 13:00'), flight('DOH-LHR', '1 07:00', '1 12:00'), flyOut],
    'Ilka has no bed on the night of Wed 30 Jun.',
  ],
  [
    [0, 5],
    [flyIn, flyOut],
    'Ilka has a bed at Inn on the night of Wed 30 Jun, but lands on Thu 1 Jul 08:55 (UTC+1).',
  ],
  [
    [1, 6],
    [flyIn, flyOut],
    'Ilka has a bed at Inn on the night of Mon 5 Jul, but flies out on Mon 5 Jul 10:00 (UTC+1).',
  ],
])('nights %j against the flights', (nights, items, message) => {
  expect(messages(staying(nights, items))).toEqual([message]);
});

test('faults of the rooms themselves', () => {
  const rooms = [
    room('a', [guest('ilka', 1, 5), guest('imre', 1, 5), guest('zoe', 4, 5)], { roomNumber: '0712' }),
    room('b', [guest('ilka', 4, 7)], { roomType: 'Twin', position: 1 }),
    room('c', [], { roomNumber: '0712' }),
    room('d', [], { roomNumber: '712' }),
  ];
  expect(messages(weekendOf([], rooms))).toEqual([
    'Ilka is in two rooms on the night of Sun 4 Jul: Room 0712 at Inn and Twin #2 at Inn.',
    'Room 0712 at Inn has 3 people and 2 beds on the night of Sun 4 Jul.',
    'Twin #2 at Inn has a guest on the night of Tue 6 Jul, but is not held then.',
    'Room 0712 at Inn is in the list twice for the nights of Wed 30 Jun to Mon 5 Jul.',
  ]);
});

test('a key holds no name, lasts while the fault does, and changes when it grows', () => {
  const keyOf = (plan) => roomFindings(plan, nameOf)[0].key;
  const key = keyOf(staying([1, 4], [flyIn, flyOut]));
  expect(key).toBe(`noBed:ilka:${july(4)}:1`);
  expect(keyOf(staying([1, 4], [flyIn, call('2 06:20'), flyOut]))).toBe(key);
  expect(keyOf(staying([1, 3], [flyIn, flyOut]))).not.toBe(key);
});
