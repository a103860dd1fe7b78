import { hotelKey } from '@crew-travel/contract/rooms/hotelNames';
import type { HotelFields, RoomFields } from '@crew-travel/contract/plan/plan';
import type { KnownHotel, Pairing } from '@crew-travel/contract/rooms/sharing';
import { pairsIn } from '@crew-travel/contract/rooms/sharingRules';
import type { Db } from '../platform/database';

// Hotels and pairings are read from the team's plans, so they need no upkeep and go when a plan does.

async function recordsLatestFirst<Fields>(db: Db, teamId: string, kind: 'hotel' | 'room') {
  const rows = await db
    .selectFrom('planRecords')
    .innerJoin('weekends', 'weekends.id', 'planRecords.weekendId')
    .select(['fields', 'name', 'timezone'])
    .where('teamId', '=', teamId)
    .where('deletedAt', 'is', null)
    .where('kind', '=', kind)
    .orderBy('startDate', 'desc')
    .orderBy('planRecords.id')
    .execute();
  return rows.flatMap(({ fields, ...weekend }) =>
    fields ? [{ record: JSON.parse(fields) as Fields, weekend }] : [],
  );
}

export async function knownHotels(db: Db, teamId: string): Promise<KnownHotel[]> {
  const hotels = new Map<string, KnownHotel>();
  for (const { record, weekend } of await recordsLatestFirst<HotelFields>(db, teamId, 'hotel')) {
    const key = hotelKey(record);
    if (!hotels.has(key))
      hotels.set(key, { ...record, zone: record.zone ?? weekend.timezone, weekendName: weekend.name });
  }
  return [...hotels.values()];
}

export async function pairings(db: Db, teamId: string): Promise<Pairing[]> {
  const pairs = new Map<string, Pairing>();
  for (const { record, weekend } of await recordsLatestFirst<RoomFields>(db, teamId, 'room')) {
    for (const userIds of pairsIn([record])) {
      const key = userIds.sort().join(' ');
      if (!pairs.has(key)) pairs.set(key, { userIds, weekendName: weekend.name });
    }
  }
  return [...pairs.values()];
}
