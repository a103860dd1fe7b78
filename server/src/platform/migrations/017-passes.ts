import { sql, type Kysely } from 'kysely';

interface Pass {
  id: string;
  weekendId: string;
  itemId: string;
  uploadedAt: string;
  fields: string | null;
}

/** The pass's item with every later change taken back, since it may have been rebooked already. */
async function flightAtUpload(db: Kysely<unknown>, pass: Pass): Promise<string | null> {
  const later = await sql<{ operations: string }>`
    select "operations" from "changeSets"
    where "weekendId" = ${pass.weekendId} and "createdAt" > ${pass.uploadedAt}
      and "operations" like ${`%${pass.itemId}%`}
    order by "number" desc`.execute(db);
  const earlier = later.rows
    .flatMap(({ operations }) => JSON.parse(operations) as { id: string; before: object | null }[])
    .flatMap(({ id, before }) => (id === pass.itemId && before) || []);
  const { flightIata, from, to, start } = Object.assign(JSON.parse(pass.fields ?? '{}'), ...earlier);
  return start ? JSON.stringify({ flightIata, from, to, start }) : null;
}

export async function up(db: Kysely<unknown>): Promise<void> {
  for (const column of ['flight', 'barcode', 'issuedOn', 'importId', 'fingerprint'])
    await db.schema.alterTable('documents').addColumn(column, 'text').execute();
  const passes = await sql<Pass>`
    select d."id", d."weekendId", d."itemId", d."uploadedAt", r."fields"
    from "documents" d join "planRecords" r
      on r."weekendId" = d."weekendId" and r."kind" = 'item' and r."id" = d."itemId"
    where d."category" = 'boardingPass'`.execute(db);
  for (const pass of passes.rows) {
    const flight = await flightAtUpload(db, pass);
    await sql`update "documents" set "flight" = ${flight} where "id" = ${pass.id}`.execute(db);
  }
}
