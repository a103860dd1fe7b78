import { randomUUID } from 'node:crypto';
import { itemAfterEdit, type NewItem } from '@crew-travel/contract/plan/itemInput';
import type { PlanItem } from '@crew-travel/contract/plan/plan';
import { withPeopleInOrder } from '@crew-travel/contract/plan/planRecords';
import { MINUTE_MS, toInstant } from '@crew-travel/contract/time/time';
import { findAirport } from '../../server/src/flightData/airports';
import { CITIES, type Leg, type Round } from './rounds';
import type { Group } from './team';

export interface Week {
  round: Round;
  groups: Record<Group, string[]>;
  /** A date, counted from its Monday. */
  day: (days: number) => string;
}

export const IN_HIRE_CARS = ['Hospitality', 'Media'] as const;

const withNoCar = ({ groups }: Week, people: string[]): string[] =>
  people.filter((id) => !IN_HIRE_CARS.some((group) => groups[group].includes(id)));

const MINUTES_TO_GET_OUT = 75;
const MINUTES_AT_AIRPORT = 150;

/** From Wednesday to Sunday. */
const SESSIONS = [
  [],
  [['Track walk', '15:00', '16:00']],
  [
    ['Practice 1', '10:15', '11:45'],
    ['Practice 2', '15:00', '16:30'],
  ],
  [
    ['Practice 3', '10:15', '11:15'],
    ['Qualifying', '14:20', '15:20'],
  ],
  [
    ['Pit stop practice', '09:45', '10:15'],
    ['Race', '13:30', '15:30'],
  ],
] as const;

function itemOf({ round }: Week, assigneeIds: string[], item: NewItem): PlanItem {
  const zones = { weekendZone: round.timezone, airportZone: (code: string) => findAirport(code)?.zone };
  return {
    ...withPeopleInOrder(itemAfterEdit(undefined, { ...item, assigneeIds }, zones)),
    id: randomUUID(),
  };
}

function flightOf(
  week: Week,
  people: string[],
  [flightIata, from, day, leaves, to, landsOn, lands]: Leg,
): PlanItem {
  return itemOf(week, people, {
    ...{ type: 'flight', title: `${CITIES[from]} to ${CITIES[to]}`, flightIata, from, to },
    startAt: `${week.day(day)}T${leaves}`,
    endAt: `${week.day(landsOn)}T${lands}`,
    terminal: { LHR: flightIata.startsWith('BA') ? '5' : '3', HND: '3' }[from],
    tickets: people.map((userId, place) => ({
      userId,
      seat: `${21 + Math.floor(place / 6)}${'ABCDEF'[place % 6]}`,
      bookingRef: `K7Q${20 + place}M`,
    })),
  });
}

/** The flights, and a ride that is linked to the one at the far end. */
function travel(week: Week, way: 'out' | 'home', people: string[], legs: Leg[]): PlanItem[] {
  const { minutesToAirport, hotel } = week.round;
  const flights = legs.map((leg) => flightOf(week, people, leg));
  const isOut = way === 'out';
  const flight = flights.at(isOut ? -1 : 0)!;
  const edge = isOut ? 'end' : 'start';
  const minutes = isOut ? MINUTES_TO_GET_OUT : -MINUTES_AT_AIRPORT - minutesToAirport;
  const startMs = Date.parse(flight[edge]!.at) + minutes * MINUTE_MS;
  const ride = itemOf(week, withNoCar(week, people), {
    type: 'transfer',
    title: isOut ? 'Airport to hotel' : 'Hotel to airport',
    location: isOut ? 'Arrivals hall' : hotel.name,
    startAt: toInstant(startMs),
    endAt: toInstant(startMs + minutesToAirport * MINUTE_MS),
    follows: { itemId: flight.id, edge, minutes },
    vehicle: people.length > 8 ? 'Team coach' : 'Black people carrier',
    driverPhone: '+44 7700 900150',
  });
  return [...flights, ride];
}

function trackDay(week: Week, day: number, sessions: (typeof SESSIONS)[number]): PlanItem[] {
  const { round, groups } = week;
  const { Drivers: drivers, Engineers: engineers, Media: media } = groups;
  const garage = [groups['Car 7 mechanics'], groups['Car 8 mechanics'], groups['Tyres and trucks']];
  const isEvent = sessions.length > 0;
  const vans = [...garage, engineers, ...(isEvent ? [drivers] : [])];
  const add = (
    people: string[],
    title: string,
    location: string,
    clocks: string[],
    more: Partial<NewItem> = {},
  ) => {
    const [startAt = '', endAt] = clocks.map((clock) => `${week.day(day)}T${clock}`);
    return itemOf(week, people, { type: 'other', title, location, startAt, endAt, ...more });
  };

  const rides = vans.flatMap((aboard, index) => {
    const van = { type: 'transfer', vehicle: `Van ${index + 1}` } as const;
    const there = garage.includes(aboard) ? ['06:50', '07:15'] : ['07:45', '08:10'];
    const back = aboard === drivers ? ['17:30', '17:55'] : ['20:00', '20:25'];
    return [
      add(aboard, 'Hotel to circuit', round.hotel.name, there, van),
      add(aboard, 'Circuit to hotel', 'Paddock', back, van),
    ];
  });
  const daily = [
    ...rides,
    add(garage.flat(), 'Lobby call', round.hotel.name, ['06:40'], { type: 'callTime' }),
    add([...garage.flat(), ...engineers], 'Lunch', 'Team hospitality', ['12:00', '12:40']),
  ];
  if (!isEvent)
    return [
      ...daily,
      add(garage.flat(), 'Garage build', 'Paddock', ['07:30', '12:00'], { address: round.paddock }),
    ];
  return [
    ...daily,
    add([...engineers, ...drivers], 'Briefing', 'Engineering office', ['08:45', '09:30'], {
      type: 'callTime',
    }),
    add([...drivers, ...media], day === 5 ? 'Autograph session' : 'Interviews', 'Paddock', [
      '16:45',
      '17:15',
    ]),
    ...sessions.map(([title, ...clocks]) =>
      add([...garage.flat(), ...engineers, ...drivers], title, 'Garage 14', clocks),
    ),
  ];
}

/** A round from leaving home to coming back, or from the coach that brings the team from the round before. */
export function itemsOf(week: Week): PlanItem[] {
  const { round, groups, day } = week;
  const everyone = Object.values(groups).flat();
  const crew = everyone.filter((id) => !groups.Drivers.includes(id));
  const flown = (['out', 'home'] as const).flatMap((way) => {
    const legs = round[way];
    if (!legs?.drivers) return legs ? travel(week, way, everyone, [legs.crew]) : [];
    return [...travel(week, way, crew, [legs.crew]), ...travel(week, way, groups.Drivers, legs.drivers)];
  });
  const coach = itemOf(week, withNoCar(week, everyone), {
    ...{
      type: 'transfer',
      title: `Coach to ${round.hotel.name}`,
      location: 'Hotel car park',
      vehicle: 'Team coach',
    },
    ...{ startAt: `${day(0)}T11:00`, endAt: `${day(0)}T16:00`, note: 'One stop for lunch.' },
  });
  return [
    ...flown,
    ...(round.out ? [] : [coach]),
    ...SESSIONS.flatMap((sessions, index) => trackDay(week, 2 + index, sessions)),
  ];
}
