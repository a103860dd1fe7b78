import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    insert into jobs (id, kind, payload, "runAt", attempts)
    select 'eraseAgain ' || id, 'eraseAgain', '"' || id || '"', "erasedAt", 0 from users where "erasedAt" is not null
  `.execute(db);
}
