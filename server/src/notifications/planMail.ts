import { MINUTE_MS } from '@crew-travel/contract/time/time';
import { changeInWords } from '@crew-travel/contract/trip/changeWords';
import { readersOf, type Reader } from '../access/scope';
import { inTransaction, type Trx } from '../platform/database';
import type { NewJob } from '../platform/jobs';
import type { Services } from '../platform/services';
import { currentReading } from './currentReading';
import { mailInPlaceOfPush } from './delivery';
import { driverPrefix } from './driverPrefix';
import { changesOfBurst, openNewsOf, recordSent } from './planNews';
import { hasPush, reachOf, wantsNews } from './reach';
import type { Burst, PersonsBurst } from './tables';

const MAIL_JOB = 'mailPlanNews';
const TIME_TO_FETCH_MS = 15 * MINUTE_MS;

interface PlanMail extends Reader, Burst {
  /** They were sent a push, so the mail is needed only if their phone did not act on it. */
  unlessFetched: boolean;
}

function jobFor(mail: PlanMail, delayMs: number): NewJob {
  const dedupeKey = [MAIL_JOB, mail.weekendId, mail.personId, mail.accountId, mail.unlessFetched].join(' ');
  return { kind: MAIL_JOB, payload: mail, delayMs, dedupeKey };
}

export async function queuePlanMails(services: Services, trx: Trx, ended: PersonsBurst[]): Promise<void> {
  if (!services.config.mail) return;
  const burstOf = new Map(ended.map(({ userId, ...burst }) => [userId, burst]));
  const readers = await readersOf(trx, burstOf.keys());
  const reach = await reachOf(services, trx, [...new Set(readers.map(({ accountId }) => accountId))]);
  const mails = readers
    .filter(({ accountId }) => wantsNews(reach(accountId)))
    .map((reader) => {
      const unlessFetched = hasPush(reach(reader.accountId));
      const mail = { ...reader, ...burstOf.get(reader.personId)!, unlessFetched };
      return jobFor(mail, unlessFetched ? TIME_TO_FETCH_MS : 0);
    });
  await services.jobs.add(trx, ...mails);
}

/** It tells of every later burst too, so that a morning's edits do not each bring a mail. */
async function mailBurst(services: Services, mail: PlanMail): Promise<void> {
  const { db, clock } = services;
  const { weekendId, personId, unlessFetched } = mail;
  const prefix = await driverPrefix(db, mail);
  const news = await openNewsOf(db, weekendId, mail);
  const sinceRevision = Math.max(
    mail.sinceRevision,
    news.mailedRevision,
    unlessFetched ? news.heldRevision : 0,
  );
  const untilRevision = news.log.at(-1)?.revision ?? 0;
  const changes = changesOfBurst(news, { weekendId, sinceRevision, untilRevision });
  if (prefix === undefined || changes.length === 0) return;

  if (unlessFetched) {
    const { createdAt } = await db
      .selectFrom('revisions')
      .select('createdAt')
      .where((row) => row.and({ weekendId, userId: personId, revision: sinceRevision + 1 }))
      .executeTakeFirstOrThrow();
    // The phone fetched this burst, and still has time to fetch a later one.
    const waitMs = Date.parse(createdAt) + TIME_TO_FETCH_MS - clock.nowMs();
    if (waitMs > 0 && createdAt <= clock.latestStored()) {
      const job = jobFor(mail, waitMs);
      // A key of its own: a burst that ended just now may hold the usual one, and would leave this news out.
      const dedupeKey = `${job.dedupeKey} ${sinceRevision}`;
      return inTransaction(db, (trx) => services.jobs.add(trx, { ...job, dedupeKey }));
    }
  }
  const { plan, nameOf } = await currentReading(services, weekendId);
  const lines = changes.map((change) => changeInWords(change, nameOf));
  await mailInPlaceOfPush(services, mail, {
    title: `${prefix}Plan changed · ${plan.weekend.name}`,
    body: `${lines.join('\n')}\n\nTap "Got it" in the app, so that the office knows.`,
    target: { opens: 'itinerary', weekendId },
  });
  await recordSent(db, weekendId, 'mailedRevision', [{ ...mail, revision: untilRevision }]);
}

export function mailPlanNews(services: Services): void {
  services.jobs.handle<PlanMail>(MAIL_JOB, (mail) => mailBurst(services, mail));
}
