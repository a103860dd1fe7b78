import type { PlanRoom } from '@crew-travel/contract/plan/plan';
import { peakOf } from '@crew-travel/contract/plan/roomFields';
import { bareWord } from '../importer/columns';
import type { Values } from '../importer/merge';
import { ROOM_FIELDS, type RoomField, type RoomLine } from './readLines';

// A room as flat text, so that it can be compared with a sheet field by field.

const BEDS_OF_TYPE = Object.entries({ twin: 2, triple: 3, quad: 4 });

const bedsOfType = (roomType: string): number | undefined =>
  BEDS_OF_TYPE.find(([type]) => bareWord(roomType).includes(type))?.[1];

export function roomValues({
  roomNumber,
  confirmation,
  roomType,
  beds,
}: PlanRoom): Record<RoomField, string> {
  return { roomNumber: roomNumber ?? '', confirmation, roomType, beds: String(beds) };
}

/** What a sheet says of a room, over all of its rows. Each guest may have a confirmation of their own. */
export function valuesSaidBy(lines: RoomLine[]): Values<RoomField> {
  return Object.fromEntries(
    ROOM_FIELDS.flatMap((field) => {
      const values = [...new Set(lines.flatMap((line) => line[field] || []))].sort();
      const joined = values.join(' / ');
      return values.length > 0
        ? [[field, field === 'confirmation' && joined.length <= 60 ? joined : values[0]]]
        : [];
    }),
  );
}

export function withValues(room: PlanRoom, values: Values<RoomField>): PlanRoom {
  const { beds, ...texts } = values;
  return {
    ...room,
    ...texts,
    ...(beds && { beds: Number(beds) }),
    ...(texts.roomNumber && { numberFromGuest: false }),
  };
}

export function bedsSaidBy(lines: RoomLine[]): number | undefined {
  const { beds, roomType = '' } = valuesSaidBy(lines);
  return beds ? Number(beds) : bedsOfType(roomType);
}

/** For a new room whose beds the sheet does not give. */
export function likelyBeds({ roomType, occupants }: Pick<PlanRoom, 'roomType' | 'occupants'>): number {
  return Math.min(20, Math.max(bedsOfType(roomType) ?? 1, peakOf(occupants)));
}
