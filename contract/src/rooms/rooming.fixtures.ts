import { readMoment } from '../plan/moments';
import type { ItemType, Occupancy, Plan, PlanHotel, PlanItem, PlanRoom } from '../plan/plan';
import { HOTEL_DEFAULTS, ITEM_DEFAULTS, ROOM_DEFAULTS } from '../plan/planRecords';

// A weekend at Silverstone, Friday 2 to Sunday 4 July 2027. Days are days of that July: "1 09:00".

const VENUE_ZONE = 'Europe/London';
const AIRPORT_ZONES: Record<string, string> = {
  LHR: VENUE_ZONE,
  LGW: VENUE_ZONE,
  EDI: VENUE_ZONE,
  BRU: 'Europe/Brussels',
  LIS: 'Europe/Lisbon',
  DOH: 'Asia/Qatar',
  SIN: 'Asia/Singapore',
  JFK: 'America/New_York',
};

export function july(day: number): string {
  return new Date(Date.UTC(2027, 6, day)).toISOString().slice(0, 10);
}

function momentOn(time: string, zone = VENUE_ZONE): PlanItem['start'] {
  const [day, clock] = time.split(' ');
  return readMoment(`${july(Number(day))}T${clock}`, { zone, zoneSource: 'chosen' }, 'startAt');
}

export function item(
  type: ItemType,
  title: string,
  start: string,
  end?: string,
  assigneeIds = ['ilka'],
): PlanItem {
  const times = { start: momentOn(start), end: end ? momentOn(end) : null };
  return { ...ITEM_DEFAULTS, ...times, id: `${title} ${start} ${assigneeIds[0]}`, type, title, assigneeIds };
}

/** `route` is "BRU-LHR"; each time is on its own airport's clock. */
export function flight(route: string, start: string, end?: string, assigneeIds = ['ilka']): PlanItem {
  const [from = '', to = ''] = route.split('-');
  const times = {
    start: momentOn(start, AIRPORT_ZONES[from]),
    end: end ? momentOn(end, AIRPORT_ZONES[to]) : null,
  };
  return { ...item('flight', route, start, end, assigneeIds), ...times, from, to };
}

export function guest(userId: string, checkIn: number, checkOut: number): Occupancy {
  return { userId, checkIn: july(checkIn), checkOut: july(checkOut) };
}

export function room(id: string, occupants: Occupancy[] = [], fields: Partial<PlanRoom> = {}): PlanRoom {
  const nights = { checkIn: july(0), checkOut: july(6) };
  return { ...ROOM_DEFAULTS, ...nights, id, hotelId: 'inn', beds: 2, occupants, ...fields };
}

export const INN: PlanHotel = { ...HOTEL_DEFAULTS, id: 'inn', name: 'Inn' };
export const LODGE: PlanHotel = { ...HOTEL_DEFAULTS, id: 'lodge', name: 'Lodge' };

export function weekendOf(items: PlanItem[], rooms: PlanRoom[], hotels = [INN, LODGE]): Plan {
  const weekend = {
    id: 'weekend',
    teamId: 'team',
    name: 'British round',
    venue: 'Silverstone',
    timezone: VENUE_ZONE,
    startDate: july(2),
    endDate: july(4),
    dutyPhone: '',
    minRestHours: 8,
    airportLeadMinutes: 120,
    country: '',
    passportMonths: 0,
  };
  return { weekend, items, rooms, hotels, vehicles: [], members: [] };
}
