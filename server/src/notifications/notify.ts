import { randomUUID } from 'node:crypto';
import type { PushTarget } from '@crew-travel/contract/notifications/push';
import { appendTo } from '@crew-travel/contract/trip/personalPlan';
import { readersOf, type Reader } from '../access/scope';
import type { Trx } from '../platform/database';
import type { NewJob } from '../platform/jobs';
import type { Services } from '../platform/services';
import { hasPush, pushableDevices, reachOf, wantsNews } from './reach';

export interface Push {
  title: string;
  body: string;
  target: PushTarget;
  /** A later push with the same key replaces this one on the phone. */
  collapseKey?: string;
  /** Whether it shows through Sleep Focus. Unless said, one that opens the itinerary does. */
  timeSensitive?: boolean;
  /** After this instant it is no use, and a phone that was away until then does not get it. */
  expiresAt?: string;
  /** It tells of all that is unfetched in its own weekend, which need not lead it a second time. */
  coversWeekend?: boolean;
}

/** Makes the text when it is sent, for one reader. Giving undefined drops the push. */
type PushWording<Subject> = (
  services: Services,
  subject: Subject,
  reader: Reader,
) => Promise<Push | undefined>;

export interface PushKind<Subject> {
  name: string;
  compose: PushWording<Subject>;
}

/** `people` reaches each of them and their managers, whose push names the driver. `accounts` reaches no others. */
export type Audience = { people: Iterable<string> } | { accounts: Iterable<string> };

export interface NotifyOptions {
  delayMs?: number;
  /** While a push of this kind and key waits for a device, another is not added. */
  dedupeKey?: string;
  /** Held back when a device has had many such lately. Give it a `dedupeKey`, so that those held become one. */
  paced?: boolean;
  /** Mailed to those who have no working push. */
  orMail?: boolean;
  /** For this session's device alone. */
  sessionId?: string;
}

/** One mail, or one push for one device, so that a retry repeats it to no other. It holds ids and no text. */
export interface NotificationJob extends Reader, NotifyOptions {
  id: string;
  kind: string;
  subject: unknown;
}

const composers = new Map<string, PushWording<never>>();

/** Call it at the top level of a module. `Subject` is stored as JSON: give it ids, never names or text. */
export function definePush<Subject>(name: string, compose: PushWording<Subject>): PushKind<Subject> {
  composers.set(name, compose);
  return { name, compose };
}

export async function composePush(services: Services, job: NotificationJob): Promise<Push | undefined> {
  const { kind, subject, accountId, personId } = job;
  return composers.get(kind)?.(services, subject as never, { accountId, personId });
}

/** A kind of job for each service, so that one hanging holds up no other. */
export function jobThrough(service: string, job: NotificationJob): NewJob {
  const { kind, dedupeKey, delayMs = 0, accountId, personId, sessionId = accountId } = job;
  return {
    kind: `push:${service}`,
    payload: job,
    delayMs,
    ...(dedupeKey && { dedupeKey: `push ${kind} ${dedupeKey} ${sessionId} ${personId}` }),
  };
}

/** Queues the mails of those readers who have no working push. */
export async function mailWithoutPush(services: Services, trx: Trx, jobs: NotificationJob[]): Promise<void> {
  if (!services.config.mail) return;
  const reach = await reachOf(services, trx, [...new Set(jobs.map(({ accountId }) => accountId))]);
  const mails = jobs.filter(({ accountId }) => wantsNews(reach(accountId)) && !hasPush(reach(accountId)));
  await services.jobs.add(trx, ...mails.map(({ sessionId: _device, ...job }) => jobThrough('mail', job)));
}

/** The one way to tell anyone anything. It queues in the caller's transaction, and gives those who have a device. */
export async function notify<Subject>(
  services: Services,
  trx: Trx,
  { name: kind }: PushKind<Subject>,
  audience: Audience,
  subject: Subject,
  options: NotifyOptions = {},
): Promise<Reader[]> {
  const readers =
    'people' in audience
      ? await readersOf(trx, new Set(audience.people))
      : [...new Set(audience.accounts)].map((id) => ({ accountId: id, personId: id }));
  const accountIds = [...new Set(readers.map(({ accountId }) => accountId))];
  const devices = (await pushableDevices(services, trx, accountIds)).filter(
    ({ sessionId }) => sessionId === (options.sessionId ?? sessionId),
  );
  const pushed = new Set(devices.map(({ userId }) => userId));

  const jobsOf = new Map<string, NotificationJob[]>();
  for (const reader of readers)
    if (options.orMail || pushed.has(reader.accountId))
      appendTo(jobsOf, reader.accountId, { id: randomUUID(), kind, subject, ...options, ...reader });
  const pushes = devices.flatMap(({ userId, sessionId, platform }) =>
    (jobsOf.get(userId) ?? []).map((job) => jobThrough(platform, { ...job, sessionId })),
  );
  await services.jobs.add(trx, ...pushes);
  if (options.orMail) await mailWithoutPush(services, trx, [...jobsOf.values()].flat());
  return readers.filter(({ accountId }) => pushed.has(accountId));
}
