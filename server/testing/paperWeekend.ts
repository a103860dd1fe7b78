import type { NewItem } from '@crew-travel/contract/plan/itemInput';
import type { ApiClient, Json } from './apiClient';
import { newItem, newWeekend } from './testTeam';

/** A page's words, without its styles and tags. */
export const wordsOn = (page: string): string =>
  page.replace(/<style>[^]*?<\/style>|<[^>]*>/g, ' ').replace(/\s+/g, ' ');

/** Gus, a guest with no email, and Ada, a mechanic, fly to Milan and share a room and a car. */
export async function paperWeekend(office: ApiClient): Promise<Json> {
  const gus = await office.post('/people', { displayName: 'Gus Guest', role: 'crew', groups: ['Guests'] });
  const ada = await office.post('/people', {
    displayName: 'Ada Brandt',
    role: 'crew',
    groups: ['Mechanics'],
  });
  const place = { name: 'Italian round', venue: 'Monza', timezone: 'Europe/Rome' };
  const weekend = await newWeekend(office, { ...place, dutyPhone: '+44 7700 900123' });
  const base = `/weekends/${weekend.id}`;
  const both = [gus.id, ada.id];
  const add = (details: Partial<NewItem>) => newItem(office, weekend.id, { assigneeIds: both, ...details });
  const flight = await add({
    ...{
      type: 'flight',
      title: 'London to Milan',
      flightIata: 'BA562',
      from: 'LHR',
      to: 'LIN',
      terminal: '5',
    },
    ...{ startAt: '2027-07-01T08:00', endAt: '2027-07-01T11:00' },
    tickets: [
      { userId: gus.id, seat: '31K', bookingRef: 'QX7K2P' },
      { userId: ada.id, seat: '22B', bookingRef: 'ZM4R8T' },
    ],
  });
  const coach = await add({
    ...{
      type: 'transfer',
      title: 'Coach to the hotel',
      location: 'Linate arrivals',
      startAt: '2027-07-01T11:45',
    },
    ...{ vehicle: 'Blue Iveco', driverName: 'Paolo Neri', driverPhone: '+39 333 0000000' },
  });
  const call = await add({ location: 'Garage 14', note: 'Door code ZZ99' });
  const room = await office.post(`${base}/rooms`, {
    ...{ hotelName: 'Hotel del Parco', hotelAddress: 'Viale Brianza 3, Monza', roomNumber: '815' },
    ...{ checkIn: '2027-07-01', checkOut: '2027-07-05', occupantIds: both },
  });
  const car = await office.post(`${base}/vehicles`, {
    ...{
      name: 'Car 1',
      seats: 5,
      plate: 'GK 402 TP',
      reference: 'HZ559017',
      driverIds: [gus.id],
      riderIds: [ada.id],
    },
    pickUp: { at: '2027-07-01T16:00', location: 'Monza station' },
  });
  return { weekend, base, gus, ada, flight, coach, call, room, car, add };
}
