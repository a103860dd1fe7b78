import type { NewItem } from '@crew-travel/contract/plan/itemInput';
import { addDays } from '@crew-travel/contract/time/time';
import type { ItineraryItem } from '@crew-travel/contract/trip/trip';
import { editPlan, newItem, newWeekend, type Member } from '../../server/testing/testTeam';
import type { Round } from './rounds';
import { idsOf, type Team } from './team';

export interface PlannedRound {
  id: string;
  /** A date, counted from the day on which the team lands. */
  day(days: number): string;
  flightOut: ItineraryItem;
  firstCall: ItineraryItem;
}

const TRACK_DAYS = ['Set-up', 'Practice', 'Qualifying', 'Race'];

async function bookRooms(team: Team, { hotel }: Round, { id, day }: PlannedRound): Promise<void> {
  const { office, ilka, zoe, tom, kenji, soren, lucja, priya, isil, nico, freya } = team;
  const rooms = [[ilka, zoe], [tom, kenji], [lucja, priya], [soren], [isil], [office], [nico], [freya]];
  for (const [index, guests] of rooms.entries()) {
    await office.post(`/weekends/${id}/rooms`, {
      ...{ hotelName: hotel.name, hotelAddress: hotel.address, checkIn: day(0), checkOut: day(5) },
      ...{
        occupantIds: idsOf(...guests),
        beds: guests.length,
        roomType: guests.length > 1 ? 'Twin' : 'Single',
      },
      confirmation: `HX${48210 + index}`,
      roomNumber: guests.includes(isil) ? undefined : `0${712 + index}`,
    });
  }
  const comforts = { breakfast: 'From 05:30, ground floor', wifi: 'Network "Guest", no password' };
  await editPlan(office, id, (plan) => ({
    ...plan,
    hotels: plan.hotels.map((booked) => ({ ...booked, ...hotel, ...comforts })),
  }));
}

/** One round, from the flight out to the flight home. */
export async function planRound(team: Team, round: Round, today: string): Promise<PlannedRound> {
  const { office, ilka, zoe, tom, kenji, soren, lucja, priya, isil, nico, freya } = team;
  const { name, venue, timezone, airport, city, out, home, hotel } = round;
  const day = (days: number): string => addDays(today, round.leavesInDays + out[2] + days);
  const dates = { startDate: day(1), endDate: day(4) };
  const { id } = await newWeekend(office, { name, venue, timezone, ...dates, dutyPhone: '+44 7700 900100' });

  const [garage, engineers, drivers] = [
    [ilka, zoe, tom, kenji],
    [soren, lucja, priya],
    [nico, freya],
  ];
  const everyone = [...garage, ...engineers, ...drivers, isil, office];
  const add = (people: Member[], item: Partial<NewItem>) =>
    newItem(office, id, { ...item, assigneeIds: idsOf(...people) });
  const fly = ([flightIata, leaves, days, lands]: Round['out'], onDay: number, item: Partial<NewItem>) =>
    add(everyone, {
      ...{
        type: 'flight',
        flightIata,
        startAt: `${day(onDay)}T${leaves}`,
        endAt: `${day(onDay + days)}T${lands}`,
      },
      tickets: everyone.map(({ id: userId }, place) => ({
        userId,
        seat: `${31 + Math.floor(place / 3)}${'ABC'[place % 3]}`,
        bookingRef: `K7Q${20 + place}M`,
      })),
      ...item,
    });
  const coach = {
    type: 'transfer',
    vehicle: 'White 16-seat minibus',
    driverPhone: '+44 7700 900150',
  } as const;

  const flightOut = await fly(out, -out[2], {
    ...{ title: `London to ${city}`, from: 'LHR', to: airport, terminal: '5' },
    note: 'Travel kit. One hold bag each.',
  });
  await add(everyone, {
    ...coach,
    title: 'Airport to hotel',
    startAt: `${day(0)}T13:15`,
    location: 'Arrivals hall',
  });
  const calls: ItineraryItem[] = [];
  for (const [index, session] of TRACK_DAYS.entries()) {
    const at = (clock: string): string => `${day(index + 1)}T${clock}`;
    calls.push(
      await add(garage, { title: `${session} day: lobby call`, startAt: at('06:40'), location: hotel.name }),
    );
    await add([...engineers, ...drivers], {
      title: `${session} briefing`,
      startAt: at('09:00'),
      location: 'Engineering truck',
    });
    await add(everyone, {
      ...coach,
      title: 'Circuit to hotel',
      startAt: at('20:00'),
      location: 'Paddock gate 2',
    });
  }
  await add(drivers, {
    type: 'other',
    title: 'Autograph session',
    startAt: `${day(3)}T11:30`,
    location: 'Fan zone',
  });
  await add(everyone, {
    ...coach,
    title: 'Hotel to airport',
    startAt: `${day(5)}T08:00`,
    location: hotel.name,
  });
  await fly(home, 5, { title: `${city} to London`, from: airport, to: 'LHR' });

  const planned = { id, day, flightOut, firstCall: calls[0]! };
  await bookRooms(team, round, planned);
  return planned;
}
