import type { ImportRow } from '@crew-travel/contract/imports/sheets';
import type { PlanRoom } from '@crew-travel/contract/plan/plan';
import { ROOM_DEFAULTS } from '@crew-travel/contract/plan/planRecords';
import { peakOf } from '@crew-travel/contract/plan/roomFields';
import {
  covers,
  nightsIn,
  nightsInWords,
  holdsNight,
  overlaps,
  roomName,
  withOccupants,
  type Nights,
} from '@crew-travel/contract/plan/roomNights';
import { listInWords } from '@crew-travel/contract/text/counts';
import { dateInWords } from '@crew-travel/contract/time/time';
import type { Learnt } from '../importer/memory';
import { printOf, printsOf, sheetWins, type Prints } from '../importer/merge';
import type { ImportContext, Merged } from '../importer/planImport';
import { previewRow } from '../importer/preview';
import { itemWording } from '../items/itemWords';
import { staysByGuest, type Stay } from '../rooming/rooming';
import { nightsWords } from '../rooming/roomingLists';
import { likelyBeds, roomValues, withValues } from '../rooming/roomValues';
import { PERSON_COLUMNS, type PlanColumn } from './layout';
import { ROOM_DETAILS, type Lodging } from './masterStays';
import { roomParties, type Guest, type RoomParty } from './roomParties';

const matesOf = ({ room, own }: Stay, nights: Nights = own): string[] =>
  room.occupants.flatMap((other) =>
    other.userId !== own.userId && overlaps(other, nights) ? other.userId : [],
  );

const idsOf = ({ guests, joining }: RoomParty): string[] =>
  [...guests, ...joining.map(({ own }) => own)].map(({ userId }) => userId).sort();

const detailOf = ({ guests }: RoomParty, field: (typeof ROOM_DETAILS)[number]): string =>
  guests.flatMap((guest) => guest[field] || []).sort()[0] ?? '';

/** Gives each person the room that their row says. `listed` is everyone who has a row. */
export function mergeLodgings(
  lodgings: Lodging[],
  listed: Set<string>,
  context: ImportContext<PlanColumn>,
): Merged {
  const { table, plan, team, memory, questions, losses, remove, newId } = context;
  const { nameOf } = itemWording(team);
  const namesOf = (ids: string[]): string => listInWords(ids.map(nameOf).sort());
  const parties = roomParties(lodgings, context, nameOf);
  const isAllRead = table.has('hotel') && questions.openCount === 0 && table.skipped.length === 0;
  const lodgers = new Set(lodgings.map(({ userId }) => userId));
  const hotels = new Map(plan.hotels.map((hotel) => [hotel.id, hotel]));
  const rooms = new Map(plan.rooms.map((room) => [room.id, room]));
  const learnt: Learnt = new Map();
  const baseOf = (userId: string): Prints | undefined => memory.get(`guest ${userId}`);
  const learn = (userId: string, prints: Prints): void =>
    void learnt.set(`guest ${userId}`, { ...baseOf(userId), ...learnt.get(`guest ${userId}`), ...prints });
  const placingOf = (party: RoomParty): string => printOf([party.guests[0].hotel.id, ...idsOf(party)].join());
  /** It names the hotel only if that is not the one in the sheet. */
  function stayWords(stay: Stay, { hotel }: Guest): string {
    const mates = namesOf(matesOf(stay));
    const where = stay.room.hotelId === hotel.id ? '' : ` at ${hotels.get(stay.room.hotelId)?.name}`;
    return `${nameOf(stay.own.userId)} is ${mates ? `with ${mates}` : 'alone'}${where}`;
  }

  function isInPlace(party: RoomParty): boolean {
    const [ids, { hotel, held }] = [idsOf(party), party.guests[0]];
    const isThere = (stay?: Stay): boolean =>
      !!stay && stay.room === held?.room && matesOf(stay).every((id) => ids.includes(id) || !lodgers.has(id));
    return (
      held?.room.hotelId === hotel.id &&
      [...party.guests.map((guest) => guest.held), ...party.joining].every(isThere)
    );
  }

  function fitsItsType(party: RoomParty): boolean {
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

  function mayBePlaced(party: RoomParty): boolean {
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
    if (stays.length === 0) return fitsItsType(party);
    return losses.offer(`room ${placingOf(party)}`, {
      message:
        ids.length > 1
          ? `Put ${namesOf(ids)} in one room at ${hotel.name}`
          : `Put ${namesOf(ids)} alone at ${hotel.name}`,
      detail: `Now ${stays.map((stay) => stayWords(stay, guests[0])).join('; ')}`,
    });
  }

  const settled = new Set(parties.filter(isInPlace));
  const moving = new Set(parties.filter((party) => !settled.has(party) && mayBePlaced(party)));
  const leaving = new Set([...moving].flatMap(({ guests }) => guests.map(({ held }) => held?.own)));
  const taken = new Set<PlanRoom>();
  let position = plan.rooms.reduce((next, room) => Math.max(next, room.position + 1), 0);

  /** A room that they leave anyway, else one that is held and empty, else a new one. */
  function roomFor(party: RoomParty): string {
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
  }

  function edit(roomId: string, change: (room: PlanRoom) => PlanRoom): void {
    const room = rooms.get(roomId);
    if (room) rooms.set(roomId, change(room));
  }
  const takeOut = ({ room: { id }, own }: Stay): void =>
    edit(id, (room) => ({
      ...room,
      occupants: room.occupants.filter(
        (other) => other.userId !== own.userId || other.checkIn !== own.checkIn,
      ),
    }));

  function settle(
    { userId, row }: Guest,
    field: keyof Nights | (typeof ROOM_DETAILS)[number],
    app: string,
    sheet: string,
    changes: ImportRow['changes'],
  ): string {
    const { label } = PERSON_COLUMNS[field];
    const [inApp = '', inSheet = ''] =
      field === 'checkIn' || field === 'checkOut'
        ? [app, sheet].map((date) => dateInWords(date))
        : [app, sheet];
    const difference = {
      key: `differs ${userId} ${field}`,
      place: row.place(field),
      subject: `${nameOf(userId)}: ${label}`,
      inApp,
      inSheet,
    };
    if (!sheet) return app;
    learn(userId, printsOf({ [field]: sheet }));
    if (!sheetWins({ base: baseOf(userId)?.[field], app, sheet }, questions, () => difference)) return app;
    changes.push({ field: label, from: inApp, to: inSheet });
    return sheet;
  }

  function nightsOf(guest: Guest, roomId: string, changes: ImportRow['changes']): Nights {
    const { held, own, userId, row } = guest;
    const said = (edge: keyof Nights): string => guest.nights[edge] ?? '';
    const redated: ImportRow['changes'] = [];
    if (!held) {
      learn(userId, printsOf({ ...own }));
      return own;
    }
    const dateOf = (edge: keyof Nights): string =>
      said(edge) ? settle(guest, edge, held.own[edge], said(edge), redated) : own[edge];
    const nights = { checkIn: dateOf('checkIn'), checkOut: dateOf('checkOut') };
    if (nights.checkOut <= nights.checkIn) {
      return (
        questions.askToMend(
          row.place('hotel'),
          'With the date kept from the app, check-out would not be after check-in.',
        ) ?? held.own
      );
    }
    const strangers =
      roomId === held.room.id ? matesOf(held, nights).filter((id) => !matesOf(held).includes(id)) : [];
    const overlap = {
      message: `Have ${nameOf(userId)} share with ${namesOf(strangers)}`,
      detail: `Their stays in ${roomName(held.room)} would overlap`,
    };
    if (strangers.length > 0 && !losses.offer(`overlap ${userId} ${strangers.join()}`, overlap)) {
      learn(userId, printsOf({ checkIn: held.own.checkIn, checkOut: held.own.checkOut }));
      return held.own;
    }
    if (!covers(nights, held.own)) {
      const lost = nightsIn(held.own).filter((night) => !holdsNight(nights, night));
      losses.tell({ message: `${nameOf(userId)} loses ${nightsInWords(lost)}`, detail: guest.hotel.name });
    }
    changes.push(...redated);
    return nights;
  }

  function mergeGuest(guest: Guest, party: RoomParty, roomId: string): ImportRow {
    const { userId, held, hotel, row } = guest;
    const changes: ImportRow['changes'] = [];
    const { checkIn, checkOut } = nightsOf(guest, roomId, changes);
    const mates = idsOf(party).filter((id) => id !== userId);
    if (held?.room.id !== roomId || changes.length > 0) {
      if (held) takeOut(held);
      edit(roomId, (room) => withOccupants(room, [...room.occupants, { userId, checkIn, checkOut }]));
    }
    for (const field of ROOM_DETAILS) {
      edit(roomId, (room) => {
        const [app, said] = [roomValues(room)[field], detailOf(party, field)];
        const isArriving = held?.room.id !== roomId;
        const isToSettle = !isArriving && guest === party.guests[0];
        const value = isToSettle ? settle(guest, field, app, said, changes) : app || (isArriving ? said : '');
        if (said) learn(userId, printsOf({ [field]: said }));
        return value === app ? room : withValues(room, { [field]: value });
      });
    }
    if (held && !settled.has(party)) {
      const moves = [
        { field: 'Hotel', from: hotels.get(held.room.hotelId)?.name ?? '', to: hotel.name },
        { field: 'Sharing with', from: namesOf(matesOf(held)) || 'nobody', to: namesOf(mates) || 'nobody' },
      ];
      changes.push(...moves.filter(({ from, to }) => from !== to));
    }
    learn(userId, { $placing: placingOf(party), $hotelId: hotel.id });
    const detail = [hotel.name, detailOf(party, 'roomType'), mates.length > 0 && `with ${namesOf(mates)}`];
    return previewRow(held ? (changes.length > 0 ? 'changed' : 'unchanged') : 'new', {
      row: row.number,
      when: nightsWords({ checkIn, checkOut }),
      title: nameOf(userId),
      detail: detail.filter(Boolean).join(' · '),
      changes: held ? changes : [],
    });
  }

  function mergeParty(party: RoomParty): ImportRow[] {
    if (settled.has(party) || moving.has(party)) {
      const roomId = (settled.has(party) && party.guests[0].held?.room.id) || roomFor(party);
      return party.guests.map((guest) => mergeGuest(guest, party, roomId));
    }
    return party.guests.map((guest) => {
      const { userId, held, row } = guest;
      // Until the sharing is ticked, a newcomer still needs a bed.
      const alone: RoomParty = { guests: [{ ...guest, roomNumber: '', confirmation: '' }], joining: [] };
      if (!held && !baseOf(userId)) return mergeGuest(alone.guests[0], alone, roomFor(alone));
      const detail = held ? `Left as it is: ${stayWords(held, guest)}` : 'Taken out in the app';
      return previewRow('unchanged', {
        row: row.number,
        when: held ? nightsWords(held.own) : '',
        title: nameOf(userId),
        detail,
      });
    });
  }
  const rows = parties.flatMap(mergeParty);

  const fromSheets = [...staysByGuest(plan.rooms).values()]
    .flat()
    .filter(({ room, own }) => baseOf(own.userId)?.$hotelId === room.hotelId);
  const isWhole = 2 * fromSheets.filter(({ own }) => listed.has(own.userId)).length >= fromSheets.length;
  for (const stay of isAllRead ? fromSheets : []) {
    const { room, own } = stay;
    if (lodgers.has(own.userId) || !(isWhole || listed.has(own.userId))) continue;
    const id = `${room.id} ${own.userId} ${own.checkIn}`;
    const detail = `${hotels.get(room.hotelId)?.name} · ${roomName(room)}`;
    rows.push(
      previewRow('gone', { id, when: nightsWords(own), title: `${nameOf(own.userId)}’s stay`, detail }),
    );
    if (!remove.has(id)) continue;
    takeOut(stay);
    learnt.set(`guest ${own.userId}`, null);
  }
  rows.sort((a, b) => (a.row ?? 0) - (b.row ?? 0));
  return { plan: { ...plan, hotels: [...hotels.values()], rooms: [...rooms.values()] }, rows, learnt };
}
