import { expect, test } from 'vitest';
import * as season from '../journey/journey.fixtures';
import { nightsAway } from '../journey/nightsAway';
import { planJourneys } from '../journey/planJourneys';
import { flight, guest, item, july, room, weekendOf } from './rooming.fixtures';
import { bedLines, roomingBoard } from './roomingBoard';
import { concernsAbout, planWithGuestIn, planWithGuestsSwapped } from './roomMoves';
import { noMarks, sharingRules } from './sharingRules';

const HELD = { checkIn: july(1), checkOut: july(5) };
const guestsOf = ({ rooms }) => rooms.map(({ occupants }) => occupants);

test('rooms, room-nights and guests are counted per hotel and night', () => {
  const rooms = [
    room('a', [guest('zoe', 1, 5), guest('lucja', 1, 3)], HELD),
    room('b', [], { ...HELD, checkOut: july(3) }),
    room('c', [guest('isil', 1, 4)], { ...HELD, hotelId: 'lodge' }),
  ];
  const [inn, lodge] = roomingBoard(weekendOf([], rooms), String).hotels;
  expect([inn.roomNights, lodge.roomNights]).toEqual([6, 4]);
  expect(inn.byNight.get(july(2))).toEqual({ held: 2, inUse: 1, guests: 2 });
  expect(inn.byNight.get(july(3))).toEqual({ held: 1, inUse: 1, guests: 1 });
  expect(lodge.byNight.get(july(4))).toEqual({ held: 1, inUse: 0, guests: 0 });
});

test('a forgotten night waits beside its room, and someone with no flight is told apart', () => {
  const items = [
    flight('BRU-LHR', '1 09:00', '1 08:55'),
    flight('LHR-BRU', '6 10:00', '6 12:00'),
    item('callTime', 'Call', '2 10:00', undefined, ['imre']),
  ];
  const { waiting, nights } = roomingBoard(
    weekendOf(items, [room('a', [guest('ilka', 1, 5)], HELD)]),
    String,
  );
  expect(waiting).toEqual([
    { ...guest('ilka', 5, 6), local: false, besideRoomId: 'a' },
    { ...guest('imre', 2, 4), local: true, besideRoomId: null },
  ]);
  expect(nights).toEqual([1, 2, 3, 4, 5].map(july));
});

test('a flight typed into the wrong year does not flood the board', () => {
  const items = [flight('BRU-LHR', '-364 09:00', '-364 08:55'), flight('LHR-BRU', '5 10:00', '5 12:00')];
  expect(roomingBoard(weekendOf(items, [room('a', [], HELD)]), String).nights).toHaveLength(4);
});

test('a bed that is handed over is one line, and a guest too many gets a line of their own', () => {
  const [zoe, isil, imre] = [guest('zoe', 1, 3), guest('isil', 3, 5), guest('imre', 2, 4)];
  expect(bedLines(room('a', [isil, imre, zoe], { beds: 1 }))).toEqual([[zoe, isil], [imre]]);
});

test('guests keep their own nights when swapped, and a night beside a stay joins it', () => {
  const [zoe, isil] = [guest('zoe', 1, 3), guest('isil', 1, 5)];
  const plan = weekendOf([], [room('a', [zoe]), room('b', [isil])]);
  expect(guestsOf(planWithGuestsSwapped(plan, { ...zoe, roomId: 'a' }, { ...isil, roomId: 'b' }))).toEqual([
    [isil],
    [zoe],
  ]);
  expect(guestsOf(planWithGuestIn(plan, { ...guest('zoe', 3, 5), roomId: null }, 'a'))[0]).toEqual([
    guest('zoe', 1, 5),
  ]);
});

test('a move by hand asks about what it would break, and not about what was already so', () => {
  const rules = sharingRules([{ ...noMarks('zoe'), single: true, neverWithIds: ['imre'] }]);
  const plan = weekendOf([], [room('a', [guest('zoe', 1, 5)], { ...HELD, beds: 1, roomNumber: '12' })]);
  const crowded = planWithGuestIn(plan, { ...guest('imre', 1, 6), roomId: null }, 'a');
  expect(concernsAbout(plan, crowded, rules, String)).toEqual([
    'Room 12 would have 2 people and 1 bed.',
    'imre and zoe are marked never to share.',
    'zoe is marked for a single room.',
    'Room 12 would be held for the night of Mon 5 Jul too. Ask the hotel.',
  ]);
  const renumbered = { ...crowded, rooms: [{ ...crowded.rooms[0], roomNumber: '14' }] };
  expect(concernsAbout(crowded, renumbered, rules, String)).toEqual([]);
});

test('someone whom the last weekend flies straight here waits for a bed from that night', () => {
  const last = season.planAt(season.IMOLA, [
    season.flight('LHR-BLQ', '13 09:00', '13 12:15'),
    season.flight('BLQ-BCN', '17 10:00', '17 11:45'),
  ]);
  const plan = season.planAt(season.BARCELONA, [season.flight('BCN-LHR', '24 10:00', '24 11:20')]);
  const { waiting } = roomingBoard(plan, String, nightsAway(plan, planJourneys({ plan }, [{ plan: last }])));
  expect(waiting).toMatchObject([{ checkIn: season.may(17), checkOut: season.may(24), local: false }]);
});

test('a move across sharing groups asks first, unless the two usually share', () => {
  const plan = weekendOf([], [room('a', [guest('zoe', 1, 5)])]);
  const moved = planWithGuestIn(plan, { ...guest('imre', 1, 5), roomId: null }, 'a');
  const asked = (imre) =>
    concernsAbout(
      plan,
      moved,
      sharingRules([
        { ...noMarks('zoe'), sharingGroup: 'Women' },
        { ...noMarks('imre'), ...imre },
      ]),
      String,
    );
  expect(asked({ sharingGroup: 'Men' })).toEqual([
    'imre (Men) and zoe (Women) are in different sharing groups.',
  ]);
  expect(asked({ sharingGroup: 'women' })).toEqual([]);
  expect(asked({ sharingGroup: 'Men', usualRoommateId: 'zoe' })).toEqual([]);
});

test('someone who has left the team is marked in their room', () => {
  const plan = weekendOf([], [room('a', [guest('zoe', 1, 5), guest('imre', 1, 5)], { roomNumber: '12' })]);
  expect(roomingBoard(plan, String, undefined, new Set(['imre'])).findingsByRoom.get('a')).toMatchObject([
    { message: 'imre has left the team, but still has a bed in Room 12 at Inn.' },
  ]);
});
