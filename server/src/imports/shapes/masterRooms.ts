import type { ImportRow } from '@crew-travel/contract/imports/sheets';
import { roomName } from '@crew-travel/contract/plan/roomNights';
import type { ImportContext, Merged } from '../importer/planImport';
import { previewRow } from '../importer/preview';
import { staysByGuest } from '../rooming/rooming';
import { nightsWords } from '../rooming/roomingLists';
import { isInPlace, mayBePlaced, roomChooser } from './chooseRooms';
import type { PlanColumn } from './layout';
import type { Lodging } from './masterStays';
import { mergeGuest, takeOut } from './mergeGuest';
import { startPlacing, stayWords, type Placing } from './placing';
import { roomParties, type RoomParty } from './roomParties';

/** The stays that an earlier sheet gave and this one does not. Those that are ticked are taken out. */
function goneStays(lodgers: Set<string>, listed: Set<string>, placing: Placing): ImportRow[] {
  const { plan, remove, hotels, learnt, nameOf, baseOf } = placing;
  const rows: ImportRow[] = [];
  const fromSheets = [...staysByGuest(plan.rooms).values()]
    .flat()
    .filter(({ room, own }) => baseOf(own.userId)?.$hotelId === room.hotelId);
  const isWhole = 2 * fromSheets.filter(({ own }) => listed.has(own.userId)).length >= fromSheets.length;
  for (const stay of fromSheets) {
    const { room, own } = stay;
    if (lodgers.has(own.userId) || !(isWhole || listed.has(own.userId))) continue;
    const id = `${room.id} ${own.userId} ${own.checkIn}`;
    const detail = `${hotels.get(room.hotelId)?.name} · ${roomName(room)}`;
    rows.push(
      previewRow('gone', { id, when: nightsWords(own), title: `${nameOf(own.userId)}’s stay`, detail }),
    );
    if (!remove.has(id)) continue;
    takeOut(stay, placing);
    learnt.set(`guest ${own.userId}`, null);
  }
  return rows;
}

/** Gives each person the room that their row says. `listed` is everyone who has a row. */
export function mergeLodgings(
  lodgings: Lodging[],
  listed: Set<string>,
  context: ImportContext<PlanColumn>,
): Merged {
  const placing = startPlacing(context);
  const { table, plan, questions, hotels, rooms, learnt, nameOf, baseOf } = placing;
  const parties = roomParties(lodgings, context, nameOf);
  const isAllRead = table.has('hotel') && questions.openCount === 0 && table.skipped.length === 0;
  const lodgers = new Set(lodgings.map(({ userId }) => userId));
  const settled = new Set(parties.filter((party) => isInPlace(party, lodgers)));
  const moving = new Set(parties.filter((party) => !settled.has(party) && mayBePlaced(party, placing)));
  const roomFor = roomChooser(moving, placing);

  function mergeParty(party: RoomParty): ImportRow[] {
    if (settled.has(party) || moving.has(party)) {
      const roomId = (settled.has(party) && party.guests[0].held?.room.id) || roomFor(party);
      return party.guests.map((guest) => mergeGuest(guest, party, roomId, moving.has(party), placing));
    }
    return party.guests.map((guest) => {
      const { userId, held, row } = guest;
      // Until the sharing is ticked, a newcomer still needs a bed.
      const alone: RoomParty = { guests: [{ ...guest, roomNumber: '', confirmation: '' }], joining: [] };
      if (!held && !baseOf(userId)) return mergeGuest(alone.guests[0], alone, roomFor(alone), true, placing);
      const detail = held ? `Left as it is: ${stayWords(held, guest, placing)}` : 'Taken out in the app';
      return previewRow('unchanged', {
        row: row.number,
        when: held ? nightsWords(held.own) : '',
        title: nameOf(userId),
        detail,
      });
    });
  }

  const rows = [...parties.flatMap(mergeParty), ...(isAllRead ? goneStays(lodgers, listed, placing) : [])];
  rows.sort((a, b) => (a.row ?? 0) - (b.row ?? 0));
  return { plan: { ...plan, hotels: [...hotels.values()], rooms: [...rooms.values()] }, rows, learnt };
}
