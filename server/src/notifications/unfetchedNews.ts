import { MAX_SPAN_DAYS } from '@crew-travel/contract/plan/planRules';
import { channelFor } from '@crew-travel/contract/notifications/push';
import { addDays } from '@crew-travel/contract/time/time';
import { gravestFirst } from '@crew-travel/contract/trip/changeUrgency';
import type { EntryChange } from '@crew-travel/contract/trip/trip';
import type { Reader } from '../access/scope';
import type { Services } from '../platform/services';
import { currentReading } from './currentReading';
import { driverPrefix } from './driverPrefix';
import type { Push } from './notify';
import { isPressing, lineOf, openNewsOf, unfetchedChanges, withRestCounted } from './planNews';

const LINES_SHOWN = 2;

interface Unfetched {
  weekendId: string;
  personId: string;
  prefix: string;
  change: EntryChange;
}

/** Of the account's own plans and its drivers'. */
async function unfetchedBy({ db, clock }: Services, accountId: string): Promise<Unfetched[]> {
  const behind = await db
    .selectFrom('planNews as news')
    .innerJoin('weekends', 'weekends.id', 'news.weekendId')
    .leftJoin('planReceipts as receipt', (join) =>
      join
        .onRef('receipt.weekendId', '=', 'news.weekendId')
        .onRef('receipt.userId', '=', 'news.userId')
        .onRef('receipt.readerId', '=', 'news.readerId'),
    )
    .select(['news.weekendId', 'news.userId as personId'])
    .where('news.readerId', '=', accountId)
    .where('endDate', '>=', addDays(clock.instant().slice(0, 10), -MAX_SPAN_DAYS))
    .where((row) => row('pushedRevision', '>', row.fn.coalesce('heldRevision', row.lit(0))))
    .orderBy('startDate')
    .execute();
  const unfetched: Unfetched[] = [];
  for (const { weekendId, personId } of behind) {
    const reader = { accountId, personId };
    const prefix = await driverPrefix(db, reader);
    if (prefix === undefined) continue;
    for (const change of unfetchedChanges(await openNewsOf(db, weekendId, reader), clock.nowMs()))
      unfetched.push({ weekendId, personId, prefix, change });
  }
  return unfetched.sort((a, b) => gravestFirst(a.change, b.change));
}

/** A phone that is offline keeps only its newest push, so a line of chat would erase "Cancelled". */
export async function ledByUnfetchedNews(services: Services, reader: Reader, push: Push): Promise<Push> {
  const isCovered = ({ weekendId, personId }: Unfetched): boolean =>
    push.coversWeekend === true && weekendId === push.target.weekendId && personId === reader.personId;
  const unfetched = (await unfetchedBy(services, reader.accountId)).filter((news) => !isCovered(news));
  const [first] = unfetched;
  if (!first) return push;

  const lines: string[] = [];
  for (const { weekendId, prefix, change } of unfetched.slice(0, LINES_SHOWN))
    lines.push(`${prefix}${lineOf(change, await currentReading(services, weekendId))}`);
  const { weekendId, personId } = first;
  const changes = unfetched.map(({ change }) => change);
  const news = withRestCounted(lines, unfetched.length - lines.length);
  const isOfPlan = channelFor(push.target) === 'plan';
  const timeSensitive = (push.timeSensitive ?? isOfPlan) || isPressing(changes, services.clock.nowMs());
  // A title such as "BA389 is cancelled" is news itself, and stays.
  if (isOfPlan) return { ...push, timeSensitive, body: `${news}\n\n${push.body}` };
  const { name } = (await currentReading(services, weekendId)).plan.weekend;
  return {
    ...push,
    timeSensitive,
    title: `Plan changed · ${name}`,
    body: `${news}\n\n${push.title === name ? '' : `${push.title}\n`}${push.body}`,
    target: { opens: 'itinerary', weekendId, personId },
  };
}
