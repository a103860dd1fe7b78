import type { ImportRow } from '@crew-travel/contract/imports/sheets';
import type { PlanRoom } from '@crew-travel/contract/plan/plan';
import {
  covers,
  nightsIn,
  nightsInWords,
  holdsNight,
  roomName,
  withOccupants,
  type Nights,
} from '@crew-travel/contract/plan/roomNights';
import { dateInWords } from '@crew-travel/contract/time/time';
import { dotted } from '@crew-travel/contract/text/dotted';
import { printsOf, sheetWins } from '../importer/merge';
import { previewRow } from '../importer/preview';
import type { Stay } from '../rooming/rooming';
import { nightsWords } from '../rooming/roomingLists';
import { roomValues, withValues } from '../rooming/roomValues';
import { PERSON_COLUMNS } from './layout';
import { ROOM_DETAILS } from './masterStays';
import { detailOf, idsOf, matesOf, placingOf, type Placing } from './placing';
import type { Guest, RoomParty } from './roomParties';

function edit({ rooms }: Placing, roomId: string, change: (room: PlanRoom) => PlanRoom): void {
  const room = rooms.get(roomId);
  if (room) rooms.set(roomId, change(room));
}

export function takeOut({ room: { id }, own }: Stay, placing: Placing): void {
  edit(placing, id, (room) => ({
    ...room,
    occupants: room.occupants.filter((other) => other.userId !== own.userId || other.checkIn !== own.checkIn),
  }));
}

function settle(
  { userId, row }: Guest,
  field: keyof Nights | (typeof ROOM_DETAILS)[number],
  app: string,
  sheet: string,
  changes: ImportRow['changes'],
  { questions, nameOf, baseOf, learn }: Placing,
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

function nightsOf(guest: Guest, roomId: string, changes: ImportRow['changes'], placing: Placing): Nights {
  const { questions, losses, nameOf, namesOf, learn } = placing;
  const { held, own, userId, row } = guest;
  const said = (edge: keyof Nights): string => guest.nights[edge] ?? '';
  const redated: ImportRow['changes'] = [];
  if (!held) {
    learn(userId, printsOf({ ...own }));
    return own;
  }
  const dateOf = (edge: keyof Nights): string =>
    said(edge) ? settle(guest, edge, held.own[edge], said(edge), redated, placing) : own[edge];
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

export function mergeGuest(
  guest: Guest,
  party: RoomParty,
  roomId: string,
  isMoving: boolean,
  placing: Placing,
): ImportRow {
  const { hotels, nameOf, namesOf, learn } = placing;
  const { userId, held, hotel, row } = guest;
  const changes: ImportRow['changes'] = [];
  const { checkIn, checkOut } = nightsOf(guest, roomId, changes, placing);
  const mates = idsOf(party).filter((id) => id !== userId);
  if (held?.room.id !== roomId || changes.length > 0) {
    if (held) takeOut(held, placing);
    edit(placing, roomId, (room) => withOccupants(room, [...room.occupants, { userId, checkIn, checkOut }]));
  }
  for (const field of ROOM_DETAILS) {
    edit(placing, roomId, (room) => {
      const [app, said] = [roomValues(room)[field], detailOf(party, field)];
      const isArriving = held?.room.id !== roomId;
      const isToSettle = !isArriving && guest === party.guests[0];
      const value = isToSettle
        ? settle(guest, field, app, said, changes, placing)
        : app || (isArriving ? said : '');
      if (said) learn(userId, printsOf({ [field]: said }));
      return value === app ? room : withValues(room, { [field]: value });
    });
  }
  if (held && isMoving) {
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
    detail: dotted(...detail),
    changes: held ? changes : [],
  });
}
