import { createHash, randomUUID } from 'node:crypto';
import type { Device } from '@crew-travel/contract/notifications/subscriptions';
import { appendTo } from '@crew-travel/contract/trip/personalPlan';
import type { PushTarget } from '@crew-travel/contract/notifications/push';
import { readersOf, type Reader } from '../access/scope';
import type { Trx } from '../platform/database';
import type { Services } from '../platform/services';
import type { Tables } from '../platform/tables';
import { listeningDevices } from './devices';
import { cutToBytes, MAX_BODY_BYTES, MAX_TITLE_BYTES, type Gateway } from './gateway';

export interface Push {
  title: string;
  body: string;
  target: PushTarget;
  /** A later push with the same key replaces this one on the phone. */
  collapseKey?: string;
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
  /** While a push of this kind and key waits for a phone, another is not added. */
  dedupeKey?: string;
}

/** One push for one phone, so that a retry repeats it to no other. It holds ids and no text. */
interface PushJob extends Reader {
  id: string;
  kind: string;
  subject: unknown;
  sessionId: string;
}

type Platform = Device['platform'];
export type Gateways = Map<Platform, Gateway>;

const composers = new Map<string, PushWording<never>>();
const gatewaysOf = new WeakMap<Services, Gateways>();

/** Call it at the top level of a module. `Subject` is stored as JSON: give it ids, never names or text. */
export function definePush<Subject>(name: string, compose: PushWording<Subject>): PushKind<Subject> {
  composers.set(name, compose);
  return { name, compose };
}

/** The phones for which the operator has given keys. */
export function pushPlatforms(services: Services): Platform[] {
  return [...(gatewaysOf.get(services)?.keys() ?? [])];
}

/** Queues pushes in the caller's transaction. With no keys it does nothing. */
export async function notify<Subject>(
  services: Services,
  trx: Trx,
  { name: kind }: PushKind<Subject>,
  audience: Audience,
  subject: Subject,
  { delayMs = 0, dedupeKey }: NotifyOptions = {},
): Promise<void> {
  const platforms = pushPlatforms(services);
  if (platforms.length === 0) return;
  const readers =
    'people' in audience
      ? await readersOf(trx, new Set(audience.people))
      : [...new Set(audience.accounts)].map((id) => ({ accountId: id, personId: id }));
  const peopleOf = new Map<string, string[]>();
  for (const { accountId, personId } of readers) appendTo(peopleOf, accountId, personId);

  const devices = await listeningDevices(services, trx, [...peopleOf.keys()]);
  const jobs = devices
    .filter(({ platform }) => platforms.includes(platform))
    .flatMap(({ userId: accountId, sessionId, platform }) =>
      (peopleOf.get(accountId) ?? []).map((personId) => ({
        kind: `push:${platform}`,
        payload: { id: randomUUID(), kind, subject, accountId, personId, sessionId } satisfies PushJob,
        delayMs,
        ...(dedupeKey && { dedupeKey: `push ${kind} ${dedupeKey} ${sessionId} ${personId}` }),
      })),
    );
  await services.jobs.add(trx, ...jobs);
}

/** What stands before the title: a driver's name for their manager, and undefined if they no longer are. */
async function titlePrefix({ db }: Services, { accountId, personId }: Reader): Promise<string | undefined> {
  if (accountId === personId) return '';
  const driver = await db
    .selectFrom('representations')
    .innerJoin('users', 'id', 'driverId')
    .select('displayName')
    .where('managerId', '=', accountId)
    .where('driverId', '=', personId)
    .executeTakeFirst();
  return driver && `${driver.displayName} · `;
}

async function deviceOf(services: Services, job: PushJob): Promise<Tables['devices'] | undefined> {
  const devices = await listeningDevices(services, services.db, [job.accountId]);
  return devices.find(({ sessionId }) => sessionId === job.sessionId);
}

/** Who may read it is decided again here, since a job can wait for hours. */
async function deliver(
  services: Services,
  gateway: Gateway,
  job: PushJob,
  signal: AbortSignal,
): Promise<void> {
  const { id, kind, subject, accountId, personId } = job;
  const device = await deviceOf(services, job);
  const prefix = device && (await titlePrefix(services, job));
  if (!device || prefix === undefined) return;
  const push = await composers.get(kind)?.(services, subject as never, { accountId, personId });
  if (!push) return;

  const replaces = push.collapseKey ? `${kind} ${push.collapseKey} ${personId}` : id;
  const outgoing = {
    title: cutToBytes(`${prefix}${push.title}`, MAX_TITLE_BYTES),
    body: cutToBytes(push.body, MAX_BODY_BYTES),
    data: { personId, ...push.target, accountId },
    replaceId: createHash('sha256').update(replaces).digest('base64url'),
  };
  const delivery = await gateway.send(device, outgoing, signal).catch((error: unknown) => {
    // The job's own log line leaves messages out. A gateway's hold a status and a code, and nobody's data.
    services.log.warn({ kind, reason: error instanceof Error && error.message }, 'push failed');
    throw error;
  });
  if (delivery.outcome === 'refused') services.log.warn({ kind, reason: delivery.reason }, 'push refused');
  if (delivery.outcome === 'gone')
    await services.db.deleteFrom('devices').where('token', '=', device.token).execute();
}

export function sendPushesThrough(services: Services, gateways: Gateways): void {
  gatewaysOf.set(services, gateways);
  for (const platform of ['ios', 'android'] as const) {
    const gateway = gateways.get(platform);
    // A kind of job for each service, so that one hanging does not hold up the other.
    services.jobs.handle<PushJob>(`push:${platform}`, async (job, signal) => {
      if (gateway) await deliver(services, gateway, job, signal);
    });
  }
}
