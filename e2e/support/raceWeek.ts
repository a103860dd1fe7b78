import type { NewItem } from '@crew-travel/contract/plan/itemInput';
import { HOTEL_DEFAULTS, ROOM_DEFAULTS } from '@crew-travel/contract/plan/planRecords';
import { randomUUID } from 'node:crypto';
import { editPlan, newItem, newWeekend, type Member } from '../../server/testing/testTeam';

const at = (time: string): string => `2027-04-${time.replace(' ', 'T')}`;

function flight(title: string, leg: string, start: string, end: string, terminal: string): NewItem {
  const [flightIata, from, to] = leg.split(' ');
  return { type: 'flight', title, flightIata, from, to, terminal, startAt: at(start), endAt: at(end) };
}

function ground(type: NewItem['type'], title: string, start: string, location: string, more = {}): NewItem {
  return { type, title, location, startAt: at(start), ...more };
}

const ITEMS = [
  flight('Flight to Tokyo', 'JL42 LHR HND', '07 09:20', '08 07:15', '3'),
  flight('Flight to Nagoya', 'JL201 HND NGO', '08 08:20', '08 09:20', '1'),
  ground('transfer', 'Van to the hotel', '08 10:00', 'Arrivals, door 4', {
    endAt: at('08 11:30'),
    vehicle: 'White minibus',
    driverPhone: '+81 59 378 0000',
  }),
  ground('callTime', 'Garage build', '09 08:00', 'Garage 14'),
  ground('other', 'Qualifying', '10 15:00', 'Garage 14', { endAt: at('10 16:00') }),
  ground('other', 'Team dinner', '10 20:00', 'Hotel terrace', { endAt: at('10 21:30') }),
  ground('callTime', 'Lobby call', '11 06:40', 'Hotel lobby', { note: 'Bring your bags.' }),
  ground('transfer', 'Van to the circuit', '11 06:50', 'Hotel forecourt'),
  ground('callTime', 'Garage open', '11 07:30', 'Garage 14'),
  ground('other', 'Pit stop practice', '11 08:30', 'Pit lane', {
    note: 'Full kit, helmets and radios for all four corners.',
  }),
  ground('other', 'Sponsor visit', '11 09:45', 'Garage 14'),
  ground('other', 'Strategy briefing', '11 10:30', 'Engineering office'),
  ground('other', 'Lunch', '11 11:30', 'Hospitality'),
  ground('callTime', 'Grid', '11 13:10', 'Slot 9', { note: 'Tabards on.' }),
  ground('other', 'Tyres to the grid', '11 13:10', 'Tyre store'),
  ground('other', 'Race', '11 14:00', 'Pit wall', { endAt: at('11 16:00') }),
  ground('other', 'Pack down', '11 16:30', 'Garage 14', { endAt: at('11 21:30') }),
  ground('transfer', 'Van back', '11 22:00', 'Paddock gate'),
  flight('Flight home', 'AY80 NGO HEL', '12 22:50', '13 05:55', '1'),
];

export interface RaceWeek {
  weekendId: string;
  path: string;
  idOf(title: string): string;
}

/** Suzuka from London in April 2027, with a connection and a race day of twelve items. */
export async function planRaceWeek(office: Member, { id: userId }: Member): Promise<RaceWeek> {
  const { id: weekendId } = await newWeekend(office, {
    name: 'Japanese round',
    venue: 'Suzuka',
    timezone: 'Asia/Tokyo',
    startDate: '2027-04-09',
    endDate: '2027-04-11',
    dutyPhone: '+44 7700 900123',
    airportLeadMinutes: 150,
  });
  const ids = new Map<string, string>();
  for (const item of ITEMS) {
    const tickets = item.type === 'flight' ? [{ userId, seat: '34C', bookingRef: 'K7Q2M0' }] : [];
    ids.set(item.title, (await newItem(office, weekendId, { ...item, tickets, assigneeIds: [userId] })).id);
  }

  const hotel = {
    ...HOTEL_DEFAULTS,
    id: randomUUID(),
    name: 'Harbour Hotel',
    breakfast: 'From 05:30, second floor',
  };
  const nights = { checkIn: '2027-04-08', checkOut: '2027-04-12' };
  const bed = { id: randomUUID(), hotelId: hotel.id, roomNumber: '0712', occupants: [{ userId, ...nights }] };
  const rooms = [{ ...ROOM_DEFAULTS, ...nights, ...bed }];
  await editPlan(office, weekendId, (plan) => ({ ...plan, hotels: [hotel], rooms }));
  return { weekendId, path: `/weekends/${weekendId}/itinerary`, idOf: (title) => ids.get(title) ?? '' };
}
