import { FieldError } from '@crew-travel/contract/common/fieldError';
import { hotelFieldsSchema, roomFieldsSchema } from '@crew-travel/contract/plan/plan';
import type { HotelFields, Plan, PlanRoom, RoomFields } from '@crew-travel/contract/plan/plan';
import { HOTEL_DEFAULTS, ROOM_DEFAULTS } from '@crew-travel/contract/plan/planRecords';
import { checkNights } from '@crew-travel/contract/plan/planRules';
import type { Waiting } from '@crew-travel/contract/rooms/roomingBoard';
import { nextPosition, withOccupants, type Nights } from '@crew-travel/contract/plan/roomNights';
import { addDays } from '@crew-travel/contract/time/time';

const MAX_ROOMS_IN_BLOCK = 1000;

export const ROOM_TYPES = [
  { roomType: 'Single', beds: '1' },
  { roomType: 'Double', beds: '1' },
  { roomType: 'Twin', beds: '2' },
  { roomType: 'Triple', beds: '3' },
];

export type HotelValues = Omit<HotelFields, 'zone'> & { zone: string };

export function hotelValues(hotel: Partial<HotelFields>, weekendZone: string): HotelValues {
  return { name: '', ...HOTEL_DEFAULTS, ...hotel, zone: hotel.zone ?? weekendZone };
}

export function readHotel(values: HotelValues, weekendZone: string): HotelFields {
  return hotelFieldsSchema.parse({ ...values, zone: values.zone === weekendZone ? null : values.zone });
}

export interface RoomKindValues extends Nights {
  roomType: string;
  beds: string;
}

export interface BlockValues extends RoomKindValues {
  count: string;
}

/** A block starts with the nights that most of those who wait need. */
export function blockValues({ weekend }: Plan, waiting: readonly Waiting[]): BlockValues {
  const commonest = (edge: keyof Nights): string | undefined => {
    const counts = new Map<string, number>();
    for (const want of waiting) if (!want.local) counts.set(want[edge], (counts.get(want[edge]) ?? 0) + 1);
    return [...counts].sort(([, a], [, b]) => b - a)[0]?.[0];
  };
  const checkIn = commonest('checkIn') ?? addDays(weekend.startDate, -1);
  const checkOut = commonest('checkOut') ?? addDays(weekend.endDate, 1);
  return { count: '', roomType: 'Twin', beds: '2', checkIn, checkOut };
}

export function readBlock({ count, beds, ...rest }: BlockValues, plan: Plan, hotelId: string): RoomFields[] {
  const rooms = Number(count);
  if (!Number.isInteger(rooms) || rooms < 1 || rooms > MAX_ROOMS_IN_BLOCK) {
    throw new FieldError('count', `Enter from 1 to ${MAX_ROOMS_IN_BLOCK} rooms.`);
  }
  const room = roomFieldsSchema.parse({ ...ROOM_DEFAULTS, ...rest, hotelId, beds: Number(beds) });
  checkNights(room);
  const first = nextPosition(plan, hotelId);
  return Array.from({ length: rooms }, (_, index) => ({ ...room, position: first + index }));
}

export interface RoomValues extends RoomKindValues, Pick<RoomFields, 'confirmation' | 'occupants'> {
  roomNumber: string;
}

export function roomValues(room: PlanRoom): RoomValues {
  const { roomType, confirmation, checkIn, checkOut, occupants } = room;
  const typed = { roomNumber: room.roomNumber ?? '', beds: String(room.beds) };
  return { ...typed, roomType, confirmation, checkIn, checkOut, occupants };
}

export function readRoom(values: RoomValues, old: PlanRoom): PlanRoom {
  const roomNumber = values.roomNumber.trim() || null;
  const numberFromGuest = old.numberFromGuest && roomNumber === old.roomNumber;
  const room = roomFieldsSchema.parse({
    ...old,
    ...values,
    roomNumber,
    numberFromGuest,
    beds: Number(values.beds),
  });
  checkNights(room);
  room.occupants.forEach((own, index) => {
    if (own.checkOut <= own.checkIn) {
      throw new FieldError(`occupants.${index}.checkOut`, 'Check-out must be after check-in.');
    }
    if (own.checkIn < room.checkIn && room.checkIn !== old.checkIn) {
      throw new FieldError('checkIn', 'A guest arrives before this.');
    }
    if (own.checkOut > room.checkOut && room.checkOut !== old.checkOut) {
      throw new FieldError('checkOut', 'A guest stays beyond this.');
    }
  });
  const next = withOccupants({ ...room, id: old.id }, room.occupants);
  checkNights(next);
  return next;
}
