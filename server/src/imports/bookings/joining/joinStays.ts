import type { ImportRow } from '@crew-travel/contract/imports/sheets';
import { hotelFieldsSchema, type Plan, type PlanRoom } from '@crew-travel/contract/plan/plan';
import { MAX_SPAN_DAYS } from '@crew-travel/contract/plan/planRules';
import { overlaps, roomName, withOccupants, type Nights } from '@crew-travel/contract/plan/roomNights';
import { planWithNewRoom } from '@crew-travel/contract/rooms/roomInput';
import { listInWords } from '@crew-travel/contract/text/counts';
import { dateInWords, daysBetween, isRealDate } from '@crew-travel/contract/time/time';
import { bareWord } from '../../importer/columns';
import { previewRow } from '../../importer/preview';
import { distinct, type Stay } from '../reading/reading';
import { askToComplete, belongsHere, leaveOut, ownersOf, settledStatus, type Part } from './asking';
import { sourceOf, type Entry, type Joining } from './drop';

export interface SettledStay extends Part, Nights {
  read: Stay;
  isConfirmed: boolean;
  userIds: string[];
}

const nightsInWords = ({ checkIn, checkOut }: Nights): string =>
  `${dateInWords(checkIn)} to ${dateInWords(checkOut)}`;

function typedStay(values: URLSearchParams): ({ title: string } & Nights) | string {
  const [title = '', checkIn = '', checkOut = ''] = ['hotel', 'checkIn', 'checkOut'].map((name) =>
    values.get(name)?.trim(),
  );
  if (!title) return 'Enter the hotel’s name.';
  if (!isRealDate(checkIn) || !isRealDate(checkOut)) return 'Enter the dates of the stay.';
  const nights = daysBetween(checkIn, checkOut);
  if (nights < 1 || nights > MAX_SPAN_DAYS) return `A stay lasts from 1 to ${MAX_SPAN_DAYS} nights.`;
  return { title: title.slice(0, 160), checkIn, checkOut };
}

export function settleStay(joining: Joining, entry: Entry, read: Stay): SettledStay | null {
  const key = `${entry.number} stay ${entry.stays.indexOf(read)}`;
  const part = { entry, key, title: read.hotel ?? 'A hotel', date: read.checkIn, source: read.source };
  const fields = [
    { name: 'checkIn', label: 'Check-in', kind: 'date' as const, value: read.checkIn ?? '' },
    { name: 'checkOut', label: 'Check-out', kind: 'date' as const, value: read.checkOut ?? '' },
    { name: 'hotel', label: 'Hotel', kind: 'text' as const, value: read.hotel ?? '' },
  ];
  const found = typedStay(
    new URLSearchParams(fields.map(({ name, value }): [string, string] => [name, value])),
  );
  const stay = typeof found === 'string' ? askToComplete(joining, part, [found], fields, typedStay) : found;
  if (!stay || !belongsHere(joining, part, [stay.checkIn, stay.checkOut])) return null;
  const status = settledStatus(joining, part, read.status, read.doubts);
  const owners = (read.guests.length > 0 ? read.guests : [null]).map((name) =>
    ownersOf(joining, entry, name),
  );
  if (!status || owners.includes(null)) return null;
  const userIds = distinct(owners.flat());
  if (userIds.length === 0) return leaveOut(joining, part, 'Nobody in the team');
  return { ...part, ...stay, read, isConfirmed: status === 'confirmed', userIds };
}

/** The plan with this stay, and whether its guests now have it. Nobody's bed changes without a tick. */
export function joinStay(joining: Joining, plan: Plan, stay: SettledStay): { plan: Plan; stands: boolean } {
  const { losses, nameOf, newId, rows } = joining;
  const { title, checkIn, checkOut, read, userIds } = stay;
  const confirmation = (read.reference ?? '').slice(0, 60);
  const rooms = new Map(plan.rooms.map((room) => [room.id, room]));
  const changes: ImportRow['changes'] = [];
  const hotelOf = ({ hotelId }: PlanRoom): string => plan.hotels.find(({ id }) => id === hotelId)?.name ?? '';
  const isThisHotel = (room: PlanRoom): boolean => {
    const [planned, booked] = [bareWord(hotelOf(room)), bareWord(title)];
    return planned.includes(booked) || booked.includes(planned);
  };
  const [housed, homeless]: [string[], string[]] = [[], []];

  for (const userId of userIds) {
    const isTheirs = (own: PlanRoom['occupants'][number]): boolean =>
      own.userId === userId && overlaps(own, stay);
    const theirRooms = (): PlanRoom[] =>
      [...rooms.values()].filter(({ occupants }) => occupants.some(isTheirs));
    for (const room of theirRooms()) {
      const [bed = room, others] = [
        room.occupants.find(isTheirs),
        room.occupants.filter((own) => !isTheirs(own)),
      ];
      const where = `${roomName(room)} at ${hotelOf(room)}`;
      if (isThisHotel(room) !== stay.isConfirmed) {
        const detail = stay.isConfirmed
          ? `Now booked at ${title}`
          : `Not confirmed, says ${stay.entry.origin}`;
        if (
          losses.offer(`out ${room.id} ${userId} ${stay.key}`, {
            message: `Take ${nameOf(userId)} out of ${where}`,
            detail,
          })
        )
          rooms.set(room.id, withOccupants(room, others));
      } else if (stay.isConfirmed) {
        housed.push(userId);
        const [from, to] = [nightsInWords(bed), nightsInWords(stay)];
        const offer = (what: string, message: string, was: string): boolean =>
          losses.offer(`${what} ${room.id} ${userId} ${stay.key}`, {
            message,
            detail: `${where}: was ${was}`,
          });
        let edited = room;
        if (from !== to && offer('nights', `Change ${nameOf(userId)}’s stay to ${to}`, from)) {
          edited = withOccupants(room, [...others, { userId, checkIn, checkOut }]);
          changes.push({ field: nameOf(userId), from, to });
        }
        const isNew = confirmation && confirmation !== room.confirmation;
        if (
          isNew &&
          (!room.confirmation ||
            offer('confirmation', `Change the confirmation to ${confirmation}`, room.confirmation))
        ) {
          edited = { ...edited, confirmation };
          changes.push({
            field: `Confirmation of ${roomName(room)}`,
            from: room.confirmation,
            to: confirmation,
          });
        }
        rooms.set(room.id, edited);
      }
    }
    if (stay.isConfirmed && theirRooms().length === 0) homeless.push(userId);
  }

  let joined = { ...plan, rooms: [...rooms.values()] };
  if (housed.length + homeless.length === 0) {
    leaveOut(joining, stay, stay.isConfirmed ? 'They have a bed in another hotel' : 'Not confirmed');
    return { plan: joined, stands: false };
  }
  if (homeless.length > 0) {
    const known = plan.hotels.find(({ name }) => bareWord(name) === bareWord(title));
    const hotel = {
      hotelName: known?.name ?? title,
      hotelAddress: known?.address || (read.address ?? '').slice(0, 400),
    };
    const room = { ...hotel, checkIn, checkOut, confirmation, occupantIds: homeless, beds: homeless.length };
    const saved = planWithNewRoom(joined, room, () => newId('stay', bareWord(title), checkIn, homeless));
    const phone = saved.hotel.phone || (hotelFieldsSchema.shape.phone.safeParse(read.phone).data ?? '');
    joined = {
      ...saved.plan,
      hotels: saved.plan.hotels.map((own) => (own === saved.hotel ? { ...own, phone } : own)),
    };
    changes.push(
      ...homeless.map((userId) => ({ field: nameOf(userId), from: '', to: confirmation || 'added' })),
    );
  }
  rows.push(
    previewRow(homeless.length > 0 ? 'new' : changes.length > 0 ? 'changed' : 'unchanged', {
      title,
      when: nightsInWords(stay),
      detail: listInWords(userIds.map(nameOf)),
      changes,
      sources: [sourceOf(stay.entry, stay.source)],
    }),
  );
  return { plan: joined, stands: true };
}
