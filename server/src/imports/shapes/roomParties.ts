import { groupedBy } from '@crew-travel/contract/checks/finding';
import type { PlanHotel } from '@crew-travel/contract/plan/plan';
import { compareText } from '@crew-travel/contract/plan/planRecords';
import { overlaps, type Nights } from '@crew-travel/contract/plan/roomNights';
import { appendTo } from '@crew-travel/contract/trip/personalPlan';
import { bareWord } from '../importer/columns';
import type { ImportContext } from '../importer/planImport';
import { hotelCalled } from '../rooming/matchHotels';
import { staysByGuest, type Stay } from '../rooming/rooming';
import type { PlanColumn } from './layout';
import type { Lodging } from './masterStays';

export interface Guest extends Lodging {
  hotel: PlanHotel;
  /** The stay of theirs that the row speaks of. */
  held: Stay | undefined;
  /** The row's nights, with any date that it lacks from that stay. */
  own: Nights;
}

/** Those whom a sheet puts in one room. */
export interface RoomParty {
  guests: [Guest, ...Guest[]];
  /** The stays of roommates who are named, but have no row. */
  joining: Stay[];
}

export function roomParties(
  lodgings: Lodging[],
  context: ImportContext<PlanColumn>,
  nameOf: (userId: string) => string,
): RoomParty[] {
  const { table, plan, questions } = context;
  const stays = staysByGuest(plan.rooms);

  function guestOf(lodging: Lodging, hotel: PlanHotel): Guest[] {
    const { checkIn = '0', checkOut = '9' } = lodging.nights;
    const fit = ({ room, own }: Stay): number =>
      2 * Number(overlaps(own, { checkIn, checkOut })) + Number(room.hotelId === hotel.id);
    const [held] = (stays.get(lodging.userId) ?? []).filter(fit).sort((a, b) => fit(b) - fit(a));
    const own = {
      checkIn: lodging.nights.checkIn ?? held?.own.checkIn ?? '',
      checkOut: lodging.nights.checkOut ?? held?.own.checkOut ?? '',
    };
    if (own.checkIn && own.checkIn < own.checkOut) return [{ ...lodging, hotel, held, own }];
    return (
      questions.askToMend(
        lodging.row.place('hotel'),
        `With the stay that ${nameOf(lodging.userId)} has in the app, check-out would not be after check-in.`,
      ) ?? []
    );
  }
  const guests = groupedBy(lodgings, ({ hotelName }) => bareWord(hotelName))
    .flatMap((there) => {
      const [{ row, hotelName }] = there;
      const theirStays = there.flatMap(({ userId }) => stays.get(userId) ?? []);
      const hotel = hotelCalled({ name: hotelName, address: '' }, row.place('hotel'), theirStays, context);
      return hotel ? there.flatMap((lodging) => guestOf(lodging, hotel)) : [];
    })
    .sort((a, b) => compareText(nameOf(a.userId) + a.userId, nameOf(b.userId) + b.userId));

  const byId = new Map<string, Guest>();
  for (const guest of guests) {
    const first = byId.get(guest.userId);
    if (first)
      questions.askToMend(
        guest.row.place('hotel'),
        `Row ${first.row.number} gives ${nameOf(guest.userId)} a hotel too. Empty one, and import a second stay with the rooms.`,
      );
    else byId.set(guest.userId, guest);
  }
  const isAllRead = questions.openCount === 0;

  const links = new Map<Guest, Guest[]>();
  const link = (a: Guest, b: Guest): void => {
    appendTo(links, a, b);
    appendTo(links, b, a);
  };
  const joining = new Map<Guest, Stay[]>();
  for (const guest of byId.values()) {
    const { row, userId, hotel } = guest;
    for (const mateId of guest.sharingWith) {
      const mate = byId.get(mateId);
      const stay = stays.get(mateId)?.find(({ room }) => room.hotelId === hotel.id);
      const doubt = (fault: string) =>
        questions.askToMend(
          row.place('sharing'),
          `${nameOf(userId)} shares with ${nameOf(mateId)}, who ${fault}.`,
        );
      if (!mate && stay) appendTo(joining, guest, stay);
      else if (!mate && isAllRead) doubt(`has no room at ${hotel.name}`);
      else if (!mate) continue;
      else if (mate.hotel.id !== hotel.id) doubt(`is at ${mate.hotel.name} in row ${mate.row.number}`);
      else if (mate.sharingWith.length > 0 && !mate.sharingWith.includes(userId))
        doubt(`shares with someone else in row ${mate.row.number}`);
      else link(guest, mate);
    }
  }
  // A sheet that does not say who shares leaves them as they are.
  const roomOf = ({ hotel, roomNumber, held, userId }: Guest): string =>
    `${hotel.id} ${roomNumber || (!table.has('sharing') && held?.room.id) || userId}`;
  for (const [first, ...others] of groupedBy([...byId.values()], roomOf))
    for (const other of others) link(first, other);

  const unplaced = new Set(byId.values());
  return [...byId.values()].flatMap((first) => {
    if (!unplaced.delete(first)) return [];
    const together: RoomParty['guests'] = [first];
    for (const guest of together)
      together.push(...(links.get(guest) ?? []).filter((other) => unplaced.delete(other)));
    return { guests: together, joining: [...new Set(together.flatMap((guest) => joining.get(guest) ?? []))] };
  });
}
