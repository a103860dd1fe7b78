import type { ReachedHolder, Reminded } from '@crew-travel/contract/notifications/reach';
import type { Weekend } from '@crew-travel/contract/plan/weekends';
import { counted } from '@crew-travel/contract/text/counts';
import { gravestFirst, nextToBite } from '@crew-travel/contract/trip/changeUrgency';
import { changeInWords } from '@crew-travel/contract/trip/changeWords';
import type { EntryChange } from '@crew-travel/contract/trip/trip';
import { notify } from '../notifications/notify';
import { planReminder } from '../notifications/planPushes';
import { remindedOf } from '../notifications/reach';
import { namerOfTeam } from '../people/peopleList';
import { inTransaction } from '../platform/database';
import type { Services } from '../platform/services';
import { listPlanHolders } from './planHolders';
import { mapUnconfirmed } from './unconfirmedChanges';

const CHANGES_IN_BRIEF = 3;

/** For the office to send from its own phone. Someone with nowhere to look gets every change in it. */
function textFor({ displayName, reach }: ReachedHolder, { name }: Weekend, changes: string[]): string {
  const hasLink = reach.ways.includes('link');
  const hasApp = reach.obstacle !== 'noApp' && reach.obstacle !== 'notSignedIn';
  const told = hasLink || hasApp ? changes.slice(0, CHANGES_IN_BRIEF) : changes;
  const more = changes.length - told.length;
  return [
    `Hello ${displayName}, your plan for ${name} has changed.`,
    ...told,
    more > 0 && `And ${counted(more, 'more change')} ${hasLink ? 'on your page' : 'in Crew Travel'}.`,
    hasLink
      ? 'Open the link that we sent you, and press Got it.'
      : 'Please reply, so that we know you have it.',
  ]
    .filter(Boolean)
    .join('\n');
}

/** What is still to come leads, the gravest first. */
function mostPressingFirst(changes: EntryChange[], now: string): EntryChange[] {
  const past = (change: EntryChange): number => Number(!nextToBite(change, now));
  return changes.toSorted((a, b) => past(a) - past(b) || gravestFirst(a, b));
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
  const nameOf = await namerOfTeam(services.db, weekend.teamId);
  const unreachedIds = behind.flatMap(({ userId, reach }) => (reach.obstacle ? userId : []));
  const wordsFor = await mapUnconfirmed(services.db, weekend.id, unreachedIds, (changes) =>
    mostPressingFirst(changes, services.clock.instant()).map((change) => changeInWords(change, nameOf)),
  );
  const people = behind.map((holder) => {
    const { userId, displayName, phone, reach } = holder;
    const text = textFor(holder, weekend, wordsFor.get(userId) ?? []);
    return { userId, displayName, phone, obstacle: reach.obstacle, text };
  });
  return remindedOf(people);
}
