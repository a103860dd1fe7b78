import { inTransaction, type Trx } from '../platform/database';
import type { Services } from '../platform/services';
import type { JsonText } from '../platform/tables';
import { lockTeam } from '../platform/teamLock';

declare module '../platform/tables' {
  interface Tables {
    firstAnswers: { userId: string; action: string; clientId: string; answer: JsonText };
  }
}

/** Under the team's lock a review, an edit, a repeat and a deletion each see the whole of the one before. */
export function withTeamLock<Result>(
  { db }: Services,
  teamId: string,
  work: (trx: Trx) => Promise<Result>,
): Promise<Result> {
  return inTransaction(db, async (trx) => {
    await lockTeam(trx, teamId);
    return work(trx);
  });
}

interface Write {
  teamId: string;
  /** Whose record it is. */
  userId: string;
  action: string;
  clientId: string | undefined;
}

/** Sent again with its client id, a write gets its first answer, whatever has become of the record since. */
export function writeOnce<Answer>(
  services: Services,
  { teamId, userId, action, clientId }: Write,
  work: (trx: Trx) => Promise<Answer>,
): Promise<Answer> {
  return withTeamLock(services, teamId, async (trx) => {
    if (!clientId) return work(trx);
    const first = await trx
      .selectFrom('firstAnswers')
      .innerJoin('users', 'users.id', 'userId')
      .select('answer')
      .where((row) => row.and({ teamId, userId, action, clientId }))
      .executeTakeFirst();
    if (first) return JSON.parse(first.answer) as Answer;
    const answer = await work(trx);
    await trx
      .insertInto('firstAnswers')
      .values({ userId, action, clientId, answer: JSON.stringify(answer) })
      .execute();
    return answer;
  });
}

export async function eraseFirstAnswers(trx: Trx, userId: string): Promise<void> {
  await trx.deleteFrom('firstAnswers').where('userId', '=', userId).execute();
}
