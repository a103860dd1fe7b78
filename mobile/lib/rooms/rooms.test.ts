import { guest, INN, july, room, weekendOf } from '@crew-travel/contract/rooms/rooming.fixtures';
import { stayOf } from '@crew-travel/contract/trip/stayEntries';
import { readBlock, readRoom, roomValues, type RoomValues } from './roomForms';
import { staysFromTonight } from './stayOrder';

const stay = (name: string, checkIn: number, checkOut: number) => ({
  ...stayOf(guest('zoe', checkIn, checkOut), room('a'), { ...INN, name }, 'Asia/Tokyo'),
  roommates: [],
});

test.each([
  ['2027-06-30T12:00+09:00', ['Airport ahead', 'Circuit ahead']],
  ['2027-07-01T07:00+09:00', ['Airport tonight', 'Circuit ahead']],
  ['2027-07-02T00:40+09:00', ['Airport tonight', 'Circuit ahead']],
  ['2027-07-02T08:00+09:00', ['Circuit tonight', 'Airport leavingToday']],
  ['2027-07-05T08:00+09:00', ['Circuit leavingToday', 'Airport over']],
])("at %s, tonight's stay comes first", (now, order) => {
  const stays = staysFromTonight([stay('Airport', 1, 2), stay('Circuit', 2, 5)], Date.parse(now));
  expect(stays.map(({ stay, standing }) => `${stay.hotelName} ${standing}`)).toEqual(order);
});

describe('the forms', () => {
  const held = room('a', [guest('zoe', 1, 5)], {
    checkIn: july(1),
    checkOut: july(5),
    roomNumber: '7',
    numberFromGuest: true,
  });
  const edit = (values: Partial<RoomValues>) => readRoom({ ...roomValues(held), ...values }, held);
  const block = { count: '2', roomType: 'Twin', beds: '2', checkIn: july(1), checkOut: july(5) };

  test("a block follows the hotel's other rooms", () => {
    expect(readBlock(block, weekendOf([], [held]), 'inn').map(({ position }) => position)).toEqual([1, 2]);
  });

  test.each([
    [{ count: '2.5' }, 'from 1 to 1000 rooms'],
    [{ beds: '' }, 'from 1 to 20 beds'],
    [{ checkOut: july(1) }, 'Check-out must be after check-in'],
  ])('a block with %j is refused', (values, message) => {
    expect(() => readBlock({ ...block, ...values }, weekendOf([], []), 'inn')).toThrow(message);
  });

  test("a number stays text, and becomes the office's once they change it", () => {
    expect(edit({ confirmation: '12E345' })).toMatchObject({ confirmation: '12E345', numberFromGuest: true });
    expect(edit({ roomNumber: ' 0712' })).toMatchObject({ roomNumber: '0712', numberFromGuest: false });
    expect(edit({ roomNumber: '' }).roomNumber).toBeNull();
  });

  test('a longer stay lengthens the room, but a shorter room never cuts a stay', () => {
    expect(edit({ occupants: [guest('zoe', 1, 6)] }).checkOut).toBe(july(6));
    expect(() => edit({ checkOut: july(4) })).toThrow('A guest stays beyond this.');
  });
});
