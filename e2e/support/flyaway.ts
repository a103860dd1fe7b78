import type { NewItem } from '@crew-travel/contract/plan/itemInput';
import { HOTEL_DEFAULTS, ROOM_DEFAULTS } from '@crew-travel/contract/plan/planRecords';
import type { ItineraryItem } from '@crew-travel/contract/trip/trip';
import type { Weekend } from '@crew-travel/contract/plan/weekends';
import { randomUUID } from 'node:crypto';
import { editPlan, newItem, newWeekend, type Member } from '../../server/testing/testTeam';

/** Three hours before the flight out. A browser that shows this weekend has its clock set. */
export const AT_HEATHROW = '2027-03-29T17:00:00Z';

const ITEMS = {
  flightOut: {
    type: 'flight',
    title: 'Flight to Melbourne',
    flightIata: 'QF10',
    from: 'LHR',
    to: 'MEL',
    terminal: '3',
    startAt: '2027-03-29T21:00',
    endAt: '2027-03-31T06:05',
    note: 'Bag drop closes 19:30. Team kit goes to oversize.',
  },
  van: {
    type: 'transfer',
    title: 'Van to the hotel',
    startAt: '2027-03-31T07:15',
    endAt: '2027-03-31T08:00',
    location: 'Arrivals, door 4',
    vehicle: 'White minibus',
    driverName: 'Noor',
    driverPhone: '+61 491 570 156',
  },
  lobby: { type: 'callTime', title: 'Lobby call', startAt: '2027-04-02T06:40', location: 'Hotel lobby' },
  garage: {
    type: 'other',
    title: 'Garage open',
    startAt: '2027-04-02T07:30',
    endAt: '2027-04-02T18:00',
    location: 'Pit building, garage 7',
  },
  dinner: { type: 'other', title: 'Team dinner', startAt: '2027-04-02T20:00', location: 'Hotel terrace' },
  raceDay: { type: 'callTime', title: 'Race day call', startAt: '2027-04-04T07:00', location: 'Hotel lobby' },
  flightHome: {
    type: 'flight',
    title: 'Flight home',
    flightIata: 'QF9',
    from: 'MEL',
    to: 'LHR',
    startAt: '2027-04-05T15:15',
    endAt: '2027-04-06T05:05',
  },
} satisfies Record<string, NewItem>;

export interface Flyaway {
  weekend: Weekend;
  items: Record<keyof typeof ITEMS, ItineraryItem>;
}

/** Melbourne from London, over the night when the clocks there go back. The crew share everything. */
export async function planFlyaway(office: Member, crew: Member[]): Promise<Flyaway> {
  const weekend = await newWeekend(office, {
    name: 'Australian round',
    venue: 'Albert Park',
    timezone: 'Australia/Melbourne',
    startDate: '2027-04-02',
    endDate: '2027-04-04',
    dutyPhone: '+44 7700 900123',
  });
  const assigneeIds = crew.map(({ id }) => id);
  const tickets = assigneeIds.map((userId, row) => ({
    userId,
    seat: `${34 + row}C`,
    bookingRef: `K7Q2M${row}`,
  }));
  const items = [];
  for (const [name, item] of Object.entries(ITEMS)) {
    const details = { ...item, assigneeIds, tickets: item.type === 'flight' ? tickets : [] };
    items.push([name, await newItem(office, weekend.id, details)]);
  }

  const hotel = {
    ...HOTEL_DEFAULTS,
    id: randomUUID(),
    name: 'Lakeside Hotel',
    address: '12 Queens Road, Melbourne',
  };
  const nights = { checkIn: '2027-03-31', checkOut: '2027-04-05' };
  const occupants = assigneeIds.map((userId) => ({ userId, ...nights }));
  const room = {
    ...ROOM_DEFAULTS,
    ...nights,
    id: randomUUID(),
    hotelId: hotel.id,
    roomNumber: '0712',
    beds: 2,
    occupants,
  };
  await editPlan(office, weekend.id, (plan) => ({ ...plan, hotels: [hotel], rooms: [room] }));
  return { weekend, items: Object.fromEntries(items) };
}
