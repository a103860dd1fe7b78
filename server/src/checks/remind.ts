import type { ReachedHolder, Reminded } from '@crew-travel/contract/notifications/reach';
import type { Weekend } from '@crew-travel/contract/plan/weekends';
import { counted } from '@crew-travel/contract/text/counts';
import { notify } from '../notifications/notify';
import { planReminder } from '../notifications/planPushes';
import { remindedOf } from '../notifications/reach';
import { inTransaction } from '../platform/database';
import type { Services } from '../platform/services';
import { listPlanHolders } from './planHolders';

/** For the office to send from its own phone. It says the change itself, since the app may be out of reach. */
function textFor({ displayName, soonest, changeCount, reach }: ReachedHolder, { name }: Weekend): string {
  const more = changeCount - 1;
  const hasLink = reach.ways.includes('link');
  const where = hasLink ? 'on your page' : reach.obstacle === 'noApp' ? 'to follow' : 'in Crew Travel';
  return [
    `Hello ${displayName}, your plan for ${name} has changed.`,
    soonest && `${soonest.words}.`,
    more > 0 && `And ${counted(more, 'more change')} ${where}.`,
    hasLink
      ? 'Open the link that we sent you, and press Got it.'
      : 'Please reply, so that we know you have it.',
  ]
    .filter(Boolean)
    .join(' ');
}

/** Meant only for those of the people named who have something to acknowledge in this weekend. */
export async function remindOfPlan(
  services: Services,
  weekend: Weekend,
  userIds: string[],
): Promise<Reminded> {
  const wanted = new Set(userIds);
  const holders = await listPlanHolders(services, weekend);
  const behind = holders.filter(({ userId, state }) => wanted.has(userId) && state !== 'acknowledged');
  const audience = { accounts: behind.map(({ userId }) => userId) };
  const options = { dedupeKey: weekend.id, orMail: true };
  await inTransaction(services.db, (trx) =>
    notify(services, trx, planReminder, audience, { weekendId: weekend.id }, options),
  );
  return remindedOf(
    behind.map((holder) => {
      const { userId, displayName, phone, reach } = holder;
      return { userId, displayName, phone, obstacle: reach.obstacle, text: textFor(holder, weekend) };
    }),
  );
}
