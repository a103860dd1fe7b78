import type { FlightState, FlightStatus } from '@crew-travel/contract/flights/flightStatus';
import { journeyOf } from '@crew-travel/contract/journey/journey';
import { knockOnInWords } from '@crew-travel/contract/journey/troubleWords';
import type { PlanItem } from '@crew-travel/contract/plan/plan';
import { DAY_MS, instantInWords, MINUTE_MS } from '@crew-travel/contract/time/time';
import { currentReading } from '../notifications/currentReading';
import { definePush } from '../notifications/notify';
import { legOf } from '../flightData/legs';
import { scheduledStatus } from '../flightData/statusStore';

/** A source's estimate wobbles by a minute or two; only crossing a step of this size is news. */
const DELAY_STEP_MS = 10 * MINUTE_MS;

interface FlightNews {
  weekendId: string;
  itemId: string;
  legKey: string;
  was: Pick<FlightStatus, 'status' | 'departureGate'>;
}

const isDisrupted = (status: FlightState): boolean => status === 'delayed' || status === 'cancelled';

/** A delay, a cancellation, the end of either, or a new gate. */
export function isNews(item: PlanItem, was: FlightStatus, now: FlightStatus): boolean {
  if (was.status !== now.status && (isDisrupted(was.status) || isDisrupted(now.status))) return true;
  if (now.status === 'cancelled') return false;
  if (now.departureGate && now.departureGate !== was.departureGate) return true;
  const stepMs = now.setByOffice ? MINUTE_MS : DELAY_STEP_MS;
  const steps = ({ departureEstimated }: FlightStatus): number =>
    Math.trunc((Date.parse(departureEstimated ?? item.start.at) - Date.parse(item.start.at)) / stepMs);
  return steps(was) !== steps(now);
}

function headline(was: FlightNews['was'], now: FlightStatus): string {
  if (now.status === 'cancelled') return 'is cancelled';
  if (was.status === now.status && now.departureGate && now.departureGate !== was.departureGate)
    return `leaves from gate ${now.departureGate}`;
  if (now.status === 'delayed') return 'is delayed';
  if (isDisrupted(was.status)) return `is no longer shown as ${was.status}`;
  return now.departureGate ? `leaves from gate ${now.departureGate}` : 'has a new departure time';
}

function details({ title, start }: PlanItem, was: FlightNews['was'], now: FlightStatus): string[] {
  const scheduled = instantInWords(start.at, start.zone);
  if (now.status === 'cancelled')
    return [`${title}, ${scheduled}.`, 'Ask the travel office what happens next.'];
  const { departureEstimated: estimate, departureGate: gate } = now;
  const oldGate = was.departureGate && was.departureGate !== gate ? `, was ${was.departureGate}` : '';
  return [
    estimate && estimate !== start.at ? `Now expected ${instantInWords(estimate, start.zone)}.` : '',
    `Scheduled ${scheduled}.`,
    gate ? `Gate ${gate}${oldGate}.` : '',
    now.status === 'delayed' ? 'Bag drop may still close at the usual time.' : '',
  ];
}

export const flightPush = definePush<FlightNews>('flight', async (services, news, { personId }) => {
  const { weekendId, itemId, legKey, was } = news;
  const { plan, partOf, itemById, statusByItem } = await currentReading(services, weekendId);
  const item = itemById.get(itemId);
  if (!item?.assigneeIds.includes(personId) || legOf(item).legKey !== legKey) return undefined;
  const now = statusByItem.get(itemId) ?? scheduledStatus(item);
  if (services.clock.nowMs() - Date.parse(now.departureEstimated ?? item.start.at) > DAY_MS) return undefined;
  const { entries, stays } = partOf(personId);
  const items = entries.map((entry) => ({ ...entry, flightStatus: statusByItem.get(entry.id) ?? null }));
  const knockOn = knockOnInWords(journeyOf([{ weekend: plan.weekend, items, stays }]).steps, itemId);
  return {
    title: `${item.flightIata ?? item.title} ${headline(was, now)}`,
    body: [...details(item, was, now), knockOn].filter(Boolean).join(' '),
    target: { opens: 'itinerary', weekendId, itemId },
    // As the push of a revision has it, so that the latest news of a flight replaces the rest.
    collapseKey: `${weekendId} ${itemId}`,
  };
});
