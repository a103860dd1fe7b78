import { gravestFirst, nextToBite } from '@crew-travel/contract/trip/changeUrgency';
import { netChanges } from '@crew-travel/contract/trip/entryChanges';
import { currentReading } from './currentReading';
import { definePush } from './notify';
import {
  changesOfBurst,
  flightNewsPush,
  isPressing,
  lineOf,
  openNewsOf,
  unfetchedChanges,
  withRestCounted,
} from './planNews';
import type { Burst } from './tables';

const LINES_SHOWN = 4;

export const planPush = definePush<Burst>('plan', async (services, burst, reader) => {
  const { weekendId, sinceRevision } = burst;
  const nowMs = services.clock.nowMs();
  const news = await openNewsOf(services.db, weekendId, reader);
  const own = changesOfBurst(news, burst);
  const itemIds = new Set(own.map(({ itemId }) => itemId));
  const [first] = own;
  if (!first) return undefined;

  const earlier = unfetchedChanges({ ...news, pushedRevision: sinceRevision }, nowMs);
  const changes = [...earlier.filter(({ itemId }) => !itemIds.has(itemId)), ...own].sort(gravestFirst);
  // However much waits ahead of it, the edit that this push is for gets a line.
  const shown = changes.filter((change, place) => place < LINES_SHOWN || change === first);
  const more = netChanges(news.log).filter(({ itemId }) => !shown.some((told) => told.itemId === itemId));
  const reading = await currentReading(services, weekendId);
  const ofFlight = changes.length === 1 ? flightNewsPush(first, reading) : undefined;
  return {
    title: ofFlight?.title ?? reading.plan.weekend.name,
    body: withRestCounted(
      ofFlight ? [ofFlight.line] : shown.map((change) => lineOf(change, reading)),
      more.length,
    ),
    target: { opens: 'itinerary', weekendId, ...(changes.length === 1 && { itemId: first.itemId }) },
    // A second move of one item replaces the first on the lock screen, where it would be a wrong time.
    collapseKey: `${weekendId} ${[...itemIds].join(' ')}`,
    timeSensitive: isPressing(changes, nowMs),
    coversWeekend: true,
  };
});

/** Says again what is unacknowledged, with what is still ahead first: for Remind, and for chasing. */
export const planReminder = definePush<{ weekendId: string }>(
  'planReminder',
  async (services, { weekendId }, reader) => {
    const { clock } = services;
    const { log } = await openNewsOf(services.db, weekendId, reader);
    if (log.length === 0) return undefined;
    const changes = netChanges(log);
    const shown = changes.filter((change) => nextToBite(change, clock.instant())).slice(0, LINES_SHOWN);
    const reading = await currentReading(services, weekendId);
    const lines = shown.map((change) => lineOf(change, reading));
    const told =
      lines.length > 0 ? withRestCounted(lines, changes.length - lines.length) : 'Your plan has changed.';
    return {
      title: `Please confirm · ${reading.plan.weekend.name}`,
      body: `${told}\nOpen your plan, and tap "Got it" so that the office knows.`,
      target: { opens: 'itinerary', weekendId },
      collapseKey: weekendId,
      timeSensitive: isPressing(changes, clock.nowMs()),
      coversWeekend: true,
    };
  },
);
