import type { PlanRoom } from '@crew-travel/contract/plan/plan';
import { ROOM_DEFAULTS } from '@crew-travel/contract/plan/planRecords';
import { peakOf } from '@crew-travel/contract/plan/roomFields';
import { overlaps } from '@crew-travel/contract/plan/roomNights';
import type { Stay } from '../rooming/rooming';
import { likelyBeds } from '../rooming/roomValues';
import { detailOf, idsOf, matesOf, placingOf, stayWords, type Placing } from './placing';
import type { RoomParty } from './roomParties';

export function isInPlace(party: RoomParty, lodgers: Set<string>): boolean {
  const [ids, { hotel, held }] = [idsOf(party), party.guests[0]];
  const isThere = (stay?: Stay): boolean =>
    !!stay && stay.room === held?.room && matesOf(stay).every((id) => ids.includes(id) || !lodgers.has(id));
  return (
    held?.room.hotelId === hotel.id &&
    [...party.guests.map((guest) => guest.held), ...party.joining].every(isThere)
  );
}

function fitsItsType(party: RoomParty, { questions, namesOf }: Placing): boolean {
  const roomType = detailOf(party, 'roomType');
  const beds = /single|twin|triple/i.test(roomType) && likelyBeds({ roomType, occupants: [] });
  return (
    !beds ||
    peakOf(party.guests.map(({ own }) => own)) <= beds ||
    !!questions.ask({
      key: `crowded ${placingOf(party)}`,
      place: party.guests[0].row.place('roomType'),
      message: `The sheet has ${namesOf(idsOf(party))} in one ${roomType.toLowerCase()}.`,
      choices: [['yes', 'They do share it']],
      remedy: 'text',
    })
  );
}

export function mayBePlaced(party: RoomParty, placing: Placing): boolean {
  const { questions, losses, baseOf, namesOf } = placing;
  const { guests, joining } = party;
  const [ids, [{ hotel, row }]] = [idsOf(party), guests];
  const stays = [...guests.flatMap(({ held }) => held ?? []), ...joining];
  if (guests.every(({ userId }) => baseOf(userId)?.$placing === placingOf(party))) {
    const answer = questions.ask({
      key: `moved ${placingOf(party)}`,
      topic: 'kept',
      place: row.place('hotel'),
      message: `The room of ${namesOf(ids)} was changed in the app, and the sheet has not caught up.`,
      choices: [
        ['app', 'Keep the app’s'],
        ['sheet', 'Place them as the sheet says'],
      ],
      safely: 'app',
    });
    return answer === 'sheet';
  }
  if (stays.length === 0) return fitsItsType(party, placing);
  return losses.offer(`room ${placingOf(party)}`, {
    message:
      ids.length > 1
        ? `Put ${namesOf(ids)} in one room at ${hotel.name}`
        : `Put ${namesOf(ids)} alone at ${hotel.name}`,
    detail: `Now ${stays.map((stay) => stayWords(stay, guests[0], placing)).join('; ')}`,
  });
}

/** Gives a party a room that is left anyway by those `moving`, else one that is held and empty, else a new one. */
export function roomChooser(
  moving: Set<RoomParty>,
  { plan, hotels, rooms, newId }: Placing,
): (party: RoomParty) => string {
  const leaving = new Set([...moving].flatMap(({ guests }) => guests.map(({ held }) => held?.own)));
  const taken = new Set<PlanRoom>();
  let position = plan.rooms.reduce((next, room) => Math.max(next, room.position + 1), 0);

  return (party) => {
    const { guests, joining } = party;
    const [{ hotel, own }] = guests;
    if (joining[0]) return joining[0].room.id;
    const [roomNumber, roomType] = [detailOf(party, 'roomNumber'), detailOf(party, 'roomType')];
    const isFree = (room: PlanRoom): boolean =>
      room.hotelId === hotel.id && !taken.has(room) && room.occupants.every((other) => leaving.has(other));
    const suits = (room: PlanRoom): boolean =>
      roomNumber && room.roomNumber
        ? room.roomNumber === roomNumber
        : room.beds >= guests.length && ['', room.roomType.toLowerCase()].includes(roomType.toLowerCase());
    const spare = plan.rooms.filter((room) => overlaps(room, own));
    const free = [...guests.flatMap(({ held }) => held?.room ?? []), ...spare].find(
      (room) => isFree(room) && suits(room),
    );
    if (free) return taken.add(free) && free.id;
    const id = newId('room', hotel.id, idsOf(party));
    if (!hotels.has(hotel.id)) hotels.set(hotel.id, hotel);
    const beds = likelyBeds({
      roomType,
      occupants: guests.map((guest) => ({ userId: guest.userId, ...guest.own })),
    });
    rooms.set(id, { ...ROOM_DEFAULTS, id, hotelId: hotel.id, ...own, beds, position: position++ });
    return id;
  };
}
