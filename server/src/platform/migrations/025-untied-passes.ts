import { sql, type Kysely } from 'kysely';

interface Pass {
  id: string;
  weekendId: string;
  userId: string;
  uploadedAt: string;
}

type Item = Record<string, unknown> & { assigneeIds?: string[] };

interface Operation {
  kind: string;
  id: string;
  before: Item | null;
  after: Item | null;
}

/** Its owner's flights when it was uploaded, or else their first, found by taking every later change back. */
async function earliestFlights(
  db: Kysely<unknown>,
  { weekendId, userId, uploadedAt }: Pass,
): Promise<Item[]> {
  const records = await sql<{ id: string; fields: string }>`
    select "id", "fields" from "planRecords"
    where "weekendId" = ${weekendId} and "kind" = 'item' and "fields" is not null`.execute(db);
  const later = await sql<{ operations: string }>`
    select "operations" from "changeSets"
    where "weekendId" = ${weekendId} and "createdAt" > ${uploadedAt}
    order by "number" desc`.execute(db);
  const items = new Map(records.rows.map(({ id, fields }) => [id, JSON.parse(fields) as Item]));
  const isOn = (item?: Item | null): boolean => !!item?.assigneeIds?.includes(userId);
  const ownFlights = (): Item[] =>
    [...items]
      .filter(([, item]) => item.type === 'flight' && isOn(item))
      .map(([id, { flightIata, from, to, start }]) => ({ id, flightIata, from, to, start }));

  let earliest = ownFlights();
  for (const { operations } of later.rows) {
    for (const { kind, id, before, after } of JSON.parse(operations) as Operation[]) {
      if (kind !== 'item') continue;
      const wasOn = isOn(before) || (isOn(items.get(id)) && !isOn(after));
      items.set(id, { ...items.get(id), ...before, assigneeIds: before && wasOn ? [userId] : [] });
    }
    const flights = ownFlights();
    if (flights.length > 0) earliest = flights;
  }
  return earliest;
}

export async function up(db: Kysely<unknown>): Promise<void> {
  const passes = await sql<Pass>`
    select "id", "weekendId", "userId", "uploadedAt" from "documents"
    where "category" = 'boardingPass' and "itemId" is null`.execute(db);
  for (const pass of passes.rows) {
    const flights = await earliestFlights(db, pass);
    if (flights.length > 0)
      await sql`update "documents" set "flight" = ${JSON.stringify(flights)} where "id" = ${pass.id}`.execute(
        db,
      );
  }
}
