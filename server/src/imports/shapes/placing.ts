import type { PlanHotel, PlanRoom } from '@crew-travel/contract/plan/plan';
import { overlaps, type Nights } from '@crew-travel/contract/plan/roomNights';
import { listInWords } from '@crew-travel/contract/text/counts';
import type { Learnt } from '../importer/memory';
import { printOf, type Prints } from '../importer/merge';
import type { ImportContext } from '../importer/planImport';
import { itemWording } from '../items/itemWords';
import type { Stay } from '../rooming/rooming';
import type { PlanColumn } from './layout';
import { ROOM_DETAILS } from './masterStays';
import type { Guest, RoomParty } from './roomParties';

export const matesOf = ({ room, own }: Stay, nights: Nights = own): string[] =>
  room.occupants.flatMap((other) =>
    other.userId !== own.userId && overlaps(other, nights) ? other.userId : [],
  );

export const idsOf = ({ guests, joining }: RoomParty): string[] =>
  [...guests, ...joining.map(({ own }) => own)].map(({ userId }) => userId).sort();

export const detailOf = ({ guests }: RoomParty, field: (typeof ROOM_DETAILS)[number]): string =>
  guests.flatMap((guest) => guest[field] || []).sort()[0] ?? '';

export const placingOf = (party: RoomParty): string =>
  printOf([party.guests[0].hotel.id, ...idsOf(party)].join());

/** The rooms of a sheet with a row for each person, as far as its merge has got. */
export interface Placing extends ImportContext<PlanColumn> {
  hotels: Map<string, PlanHotel>;
  rooms: Map<string, PlanRoom>;
  learnt: Learnt;
  nameOf: (userId: string) => string;
  namesOf: (userIds: string[]) => string;
  /** What a sheet last said of a guest. */
  baseOf: (userId: string) => Prints | undefined;
  learn: (userId: string, prints: Prints) => void;
}

export function startPlacing(context: ImportContext<PlanColumn>): Placing {
  const { plan, team, memory } = context;
  const { nameOf } = itemWording(team);
  const learnt: Learnt = new Map();
  const baseOf: Placing['baseOf'] = (userId) => memory.get(`guest ${userId}`);
  return {
    ...context,
    hotels: new Map(plan.hotels.map((hotel) => [hotel.id, hotel])),
    rooms: new Map(plan.rooms.map((room) => [room.id, room])),
    learnt,
    nameOf,
    namesOf: (userIds) => listInWords(userIds.map(nameOf).sort()),
    baseOf,
    learn: (userId, prints) =>
      void learnt.set(`guest ${userId}`, { ...baseOf(userId), ...learnt.get(`guest ${userId}`), ...prints }),
  };
}

/** It names the hotel only if that is not the one in the sheet. */
export function stayWords(stay: Stay, { hotel }: Guest, { hotels, nameOf, namesOf }: Placing): string {
  const mates = namesOf(matesOf(stay));
  const where = stay.room.hotelId === hotel.id ? '' : ` at ${hotels.get(stay.room.hotelId)?.name}`;
  return `${nameOf(stay.own.userId)} is ${mates ? `with ${mates}` : 'alone'}${where}`;
}
