import type { Finding } from '../checks/finding';
import { nightsAway } from '../journey/nightsAway';
import { appendTo } from '../trip/personalPlan';
import type { Occupancy, Plan, PlanHotel, PlanRoom } from '../plan/plan';
import { compareText } from '../plan/planRecords';
import { roomFindings } from '../checks/roomFindings';
import { holdsNight, nightCount, nightsOfRoom, overlaps, runsOf } from '../plan/roomNights';

export interface NightCount {
  held: number;
  inUse: number;
  guests: number;
}

export interface HotelBlock {
  hotel: PlanHotel;
  rooms: PlanRoom[];
  roomNights: number;
  byNight: Map<string, NightCount>;
}

/** A run of nights for which someone has no bed. */
export interface Waiting extends Occupancy {
  /** They have no flight and no bed, so they may sleep at home. */
  local: boolean;
  /** The room that they have on the night before or after. */
  besideRoomId: string | null;
}

export interface RoomingBoard {
  /** Every night on which a room is held or a bed is wanted, in order. */
  nights: string[];
  hotels: HotelBlock[];
  waiting: Waiting[];
  findingsByRoom: Map<string, Finding[]>;
}

function blockOf(hotel: PlanHotel, rooms: PlanRoom[]): HotelBlock {
  const byNight = new Map<string, NightCount>();
  for (const room of rooms) {
    for (const night of nightsOfRoom(room)) {
      const { held, inUse, guests } = byNight.get(night) ?? { held: 0, inUse: 0, guests: 0 };
      const present = room.occupants.filter((own) => holdsNight(own, night)).length;
      byNight.set(night, {
        held: held + Number(holdsNight(room, night)),
        inUse: inUse + Number(present > 0),
        guests: guests + present,
      });
    }
  }
  const roomNights = rooms.reduce((sum, room) => sum + nightCount(room), 0);
  return { hotel, rooms: rooms.sort((a, b) => a.position - b.position), roomNights, byNight };
}

/** All that the rooming board shows, worked out in one pass over the plan. */
export function roomingBoard(
  plan: Plan,
  nameOf: (userId: string) => string,
  away = nightsAway(plan),
  departed?: ReadonlySet<string>,
): RoomingBoard {
  const roomsAt = new Map<string, PlanRoom[]>();
  const roomByEdge = new Map<string, string>();
  for (const room of plan.rooms) {
    appendTo(roomsAt, room.hotelId, room);
    for (const { userId, checkIn, checkOut } of room.occupants)
      roomByEdge.set(`${userId} ${checkIn}`, room.id).set(`${userId} ${checkOut}`, room.id);
  }
  const hotels = [...plan.hotels]
    .sort((a, b) => compareText(a.name, b.name))
    .map((hotel) => blockOf(hotel, roomsAt.get(hotel.id) ?? []));

  const nights = new Set(hotels.flatMap(({ byNight }) => [...byNight.keys()]));
  const waiting = [...away].flatMap(([userId, { travels, bedless, toBook }]) => {
    const wanted = [...new Set([...bedless, ...toBook])].sort();
    for (const night of wanted) nights.add(night);
    return runsOf(wanted).map((run): Waiting => {
      const beside =
        roomByEdge.get(`${userId} ${run.checkIn}`) ?? roomByEdge.get(`${userId} ${run.checkOut}`);
      return { userId, ...run, local: !travels, besideRoomId: beside ?? null };
    });
  });

  const findingsByRoom = new Map<string, Finding[]>();
  for (const finding of roomFindings(plan, nameOf, away, departed))
    for (const roomId of finding.roomIds) appendTo(findingsByRoom, roomId, finding);
  return { nights: [...nights].sort(), hotels, waiting, findingsByRoom };
}

/** A room's guests laid out one line to a bed, with more lines than beds when it is overfull. */
export function bedLines({ beds, occupants }: PlanRoom): Occupancy[][] {
  const lines = Array.from({ length: beds }, (): Occupancy[] => []);
  for (const own of [...occupants].sort((a, b) => compareText(a.checkIn, b.checkIn))) {
    const free = lines.find((line) => !line.some((other) => overlaps(other, own)));
    if (free) free.push(own);
    else lines.push([own]);
  }
  return lines;
}
