import type { NameOf } from '@crew-travel/contract/checks/finding';
import { paperFindings, type PaperOnFile, type TripDates } from '@crew-travel/contract/checks/paperFindings';
import type { Weekend } from '@crew-travel/contract/plan/weekends';
import { appendTo } from '@crew-travel/contract/trip/personalPlan';
import type { Db } from '../platform/database';
import { checkedFinding, type CheckedFinding } from './findings.task';

/** Papers change apart from plans and are quick to check, so their findings are never kept. */
export async function paperCheck(
  db: Db,
  teamId: string,
  nameOf: NameOf,
): Promise<(weekend: Weekend, trips: TripDates[]) => CheckedFinding[]> {
  const papers = await db
    .selectFrom('papers')
    .innerJoin('users', 'users.id', 'userId')
    .select(['userId', 'type', 'country', 'expiresOn'])
    .where('papers.teamId', '=', teamId)
    .where('type', 'in', ['passport', 'visa'])
    .where('status', '!=', 'rejected')
    .where('deactivatedAt', 'is', null)
    .execute();
  const papersOf = new Map<string, PaperOnFile[]>();
  for (const paper of papers) appendTo(papersOf, paper.userId, paper);
  return (weekend, trips) =>
    paperFindings(weekend, trips, papersOf, nameOf).map((finding) => checkedFinding(finding, weekend));
}
