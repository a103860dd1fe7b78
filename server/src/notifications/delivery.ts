import { createHash } from 'node:crypto';
import { channelFor, pathOfTap } from '@crew-travel/contract/notifications/push';
import type { Reader } from '../access/scope';
import { sendMail } from '../mail/sendMail';
import { inTransaction } from '../platform/database';
import type { Services } from '../platform/services';
import { hintOffice } from '../realtime/hints';
import { listeningDevices } from './devices';
import { driverPrefix } from './driverPrefix';
import { cutToBytes, MAX_BODY_BYTES, MAX_TITLE_BYTES, PUSH_LIFE_SECONDS, type OutgoingPush } from './gateway';
import { gatewayFor } from './gateways';
import { composePush, jobThrough, mailWithoutPush, type NotificationJob, type Push } from './notify';
import { pacingDelayMs } from './pacing';
import { reachOf, wantsNews } from './reach';
import type { StoredDevice } from './tables';
import { ledByUnfetchedNews } from './unfetchedNews';

/** Who may read it is decided again here, since a job can wait for hours. */
async function pushOf(services: Services, job: NotificationJob): Promise<Push | undefined> {
  const prefix = await driverPrefix(services.db, job);
  const push = prefix === undefined ? undefined : await composePush(services, job);
  return push && { ...push, title: `${prefix}${push.title}` };
}

/** Pushes that open the same place under the same key replace each other, whatever their kind. */
function replaceIdOf({ id, personId }: NotificationJob, { collapseKey, target }: Push): string {
  const replaces = collapseKey ? `${target.opens} ${collapseKey} ${personId}` : id;
  return createHash('sha256').update(replaces).digest('base64url').slice(0, 32);
}

function outgoing(
  { clock }: Services,
  { accountId, personId }: Reader,
  id: string,
  push: Push,
): OutgoingPush {
  const isOfPlan = channelFor(push.target) === 'plan';
  const secondsLeft = push.expiresAt
    ? (Date.parse(push.expiresAt) - clock.nowMs()) / 1000
    : PUSH_LIFE_SECONDS;
  return {
    id,
    title: cutToBytes(push.title, MAX_TITLE_BYTES),
    body: cutToBytes(push.body, MAX_BODY_BYTES),
    data: { personId, ...push.target, accountId },
    lifeSeconds: Math.max(0, Math.ceil(secondsLeft)),
    timeSensitive: push.timeSensitive ?? isOfPlan,
    refresh: isOfPlan ? { refresh: 'plan', accountId } : undefined,
  };
}

/** Records that the device was not reached, and falls back on mail where that was asked for. */
function recordMiss(
  services: Services,
  job: NotificationJob,
  device: StoredDevice,
  isGone: boolean,
): Promise<void> {
  return inTransaction(services.db, async (trx) => {
    const { token, failedAt } = device;
    const mark = trx
      .updateTable('devices')
      .set({ failedAt: services.clock.instant() })
      .where('token', '=', token);
    await (isGone ? trx.deleteFrom('devices').where('token', '=', token) : mark).execute();
    // If it was failing already, the office knows, and the mail was queued beside the push or after its first try.
    if (failedAt) return;
    if (job.orMail) await mailWithoutPush(services, trx, [job]);
    const owner = trx.selectFrom('users').select('teamId').where('id', '=', device.userId);
    hintOffice(services, trx, (await owner.executeTakeFirstOrThrow()).teamId, { topic: 'people' });
  });
}

async function deliverPush(services: Services, job: NotificationJob, signal: AbortSignal): Promise<void> {
  const { db, jobs, log } = services;
  const { kind, accountId } = job;
  const devices = await listeningDevices(services, db, [accountId]);
  const device = devices.find(({ sessionId }) => sessionId === job.sessionId);
  const gateway = device && gatewayFor(services, device.platform);
  const push = gateway && (await pushOf(services, job));
  if (!device || !gateway || !push) return;
  const delayMs = job.paced ? await pacingDelayMs(services, device) : 0;
  if (delayMs > 0)
    return inTransaction(db, (trx) => jobs.add(trx, jobThrough(device.platform, { ...job, delayMs })));

  const led = await ledByUnfetchedNews(services, job, push);
  const delivery = await gateway
    .send(device, outgoing(services, job, replaceIdOf(job, push), led), signal)
    .catch(async (error: unknown) => {
      // The job's own log line leaves messages out. A gateway's hold a status and a code, and nobody's data.
      log.warn({ kind, reason: error instanceof Error && error.message }, 'push failed');
      await recordMiss(services, job, device, false);
      throw error;
    });
  if (delivery.outcome === 'refused') log.warn({ kind, reason: delivery.reason }, 'push refused');
  if (delivery.outcome !== 'sent') await recordMiss(services, job, device, delivery.outcome === 'gone');
  else if (device.failedAt)
    await db.updateTable('devices').set({ failedAt: null }).where('token', '=', device.token).execute();
}

/** Mails what a push would say, under the same switch, with a link that opens what a tap would. */
export async function mailInPlaceOfPush(services: Services, reader: Reader, push: Push): Promise<void> {
  const { accountId, personId } = reader;
  if (!wantsNews((await reachOf(services, services.db, [accountId]))(accountId))) return;
  await sendMail(services, accountId, {
    subject: push.title,
    paragraphs: [
      push.body,
      `Open it in Crew Travel:\n${services.config.publicUrl}${pathOfTap({ personId, ...push.target, accountId })}`,
      'To stop these mails, switch Notifications off in Settings.',
    ],
  });
}

export function sendNotifications(services: Services): void {
  const { jobs } = services;
  for (const platform of ['ios', 'android', 'web'])
    jobs.handle<NotificationJob>(`push:${platform}`, (job, signal) => deliverPush(services, job, signal));
  jobs.handle<NotificationJob>('push:mail', async (job) => {
    const push = await pushOf(services, job);
    if (push) await mailInPlaceOfPush(services, job, push);
  });
}
