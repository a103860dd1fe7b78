import { byDisplayName } from '@crew-travel/contract/people/names';
import type { Person } from '@crew-travel/contract/people/people';
import type { Plan, PlanItem } from '@crew-travel/contract/plan/plan';
import { byStart, compareText, partyOf } from '@crew-travel/contract/plan/planRecords';
import { nightCount, overlaps } from '@crew-travel/contract/plan/roomNights';
import { addDays, offsetLabel } from '@crew-travel/contract/time/time';
import { peopleWriter } from '../cells/peopleCell';
import type { OutgoingSheet } from '../files/writeSheet';
import { valuesOf } from '../items/itemValues';
import { clockWords } from '../items/itemWords';
import { staysByGuest } from '../rooming/rooming';
import { carCellOf } from './carCell';

const OF_A_FLIGHT = ['date', 'flight', 'route', 'dep', 'arr', 'seat', 'reference'];
const OF_A_STAY = ['Hotel', 'Room type', 'Room number', 'Sharing with', 'Check-in', 'Check-out'];

function flightCells(item: PlanItem, userId: string, weekendZone: string): string[] {
  const { start, end, flightIata, from, to, startZone, endZone } = valuesOf(item, weekendZone);
  const day = start.slice(0, 10);
  const later = [1, 2, 3].find((days) => end.startsWith(addDays(day, days)));
  const inOwnZone = (time: string, zone: string, at = ''): string =>
    zone ? `${time.slice(11, 16)} ${offsetLabel(at, zone)}` : clockWords(time);
  const { seat = '', bookingRef = '' } = item.tickets.find((ticket) => ticket.userId === userId) ?? {};
  const landing = inOwnZone(end, endZone, item.end?.at) + (later ? ` +${later}` : '');
  return [
    day,
    flightIata,
    from && to ? `${from}-${to}` : '',
    inOwnZone(start, startZone, item.start.at),
    landing,
    seat,
    bookingRef,
  ];
}

/** The travel party with a row for each: their numbered flights out and back, their longest stay and their car. */
export function masterSheet(plan: Plan, team: Person[]): OutgoingSheet {
  const { weekend } = plan;
  const [party, nameOf, stays] = [partyOf(plan), peopleWriter(team), staysByGuest(plan.rooms)];
  const people = team.filter(({ id, state }) => party.has(id) && state !== 'deactivated').sort(byDisplayName);
  const flights = plan.items.filter(({ flightIata }) => flightIata).sort(byStart);

  const ways = ['Out', 'Return'].map((way) => {
    const thatWay = flights.filter(
      ({ start }) => start.wall.slice(0, 10) < weekend.endDate === (way === 'Out'),
    );
    const byPerson = new Map(
      people.map(({ id }) => [id, thatWay.filter(({ assigneeIds }) => assigneeIds.includes(id))]),
    );
    const length = Math.max(1, ...[...byPerson.values()].map((own) => own.length));
    return { byPerson, legs: Array.from({ length }, (_, at) => (at > 0 ? `${way} ${at + 1}` : way)) };
  });

  function stayCells(userId: string): string[] {
    const [stay] = (stays.get(userId) ?? []).toSorted((a, b) => nightCount(b.own) - nightCount(a.own));
    if (!stay) return OF_A_STAY.map(() => '');
    const { room, own } = stay;
    const mates = people.filter(
      ({ id }) =>
        id !== userId && room.occupants.some((other) => other.userId === id && overlaps(other, own)),
    );
    const hotel = plan.hotels.find(({ id }) => id === room.hotelId);
    return [
      hotel?.name ?? '',
      room.roomType,
      room.roomNumber ?? '',
      mates.map(({ id }) => nameOf(id)).join('; '),
      own.checkIn,
      own.checkOut,
    ];
  }

  const rows = people.map(({ id, groups }) => [
    nameOf(id),
    groups.toSorted(compareText).join(', '),
    ...ways.flatMap(({ byPerson, legs }) =>
      legs.flatMap((_, at) => {
        const item = byPerson.get(id)?.[at];
        return item ? flightCells(item, id, weekend.timezone) : OF_A_FLIGHT.map(() => '');
      }),
    ),
    ...stayCells(id),
    carCellOf(id, plan.vehicles),
  ]);
  const flightHeadings = ways.flatMap(({ legs }) =>
    legs.flatMap((leg) => OF_A_FLIGHT.map((part) => `${leg} ${part}`)),
  );
  return {
    name: `${weekend.name} travel`,
    tab: 'Travel',
    rows: [['Name', 'Dept', ...flightHeadings, ...OF_A_STAY, 'Car'], ...rows],
  };
}
