import { DAY_MS } from '../time/time';
import type { CrewJourney } from './journey';
import { isFlight, isLost, LINGER_MS, overAt, type JourneyItem, type Step } from './steps';

export interface NextUp<Line> {
  /** What is under way. */
  now: Line | null;
  /** The next start, which whatever is under way never hides. */
  next: Line | null;
  /** The one of the two that needs the person's attention, or the news that a flight is lost. */
  lead: Line;
  /** All else that is due, with what they cannot make last. */
  beneath: Line[];
}

/** Whether the person can be there. A ride waits for its flight, and a long duty can be joined late. */
export function canAttend(step: Step, nowMs: number): boolean {
  const { trouble, meets } = step;
  if (trouble?.kind === 'beforeArrival') return meets !== null || trouble.arrivesMs <= nowMs;
  return !isLost(step) && trouble?.kind !== 'stranded' && trouble?.kind !== 'afterDeparture';
}

/** A flight outranks what was planned for after its landing, and a hotel's hours are only a window. */
const RANKS = { flight: 0, callTime: 1, transfer: 2, other: 3, hotel: 4 };
const byRank = (a: Step, b: Step): number => RANKS[a.item.type] - RANKS[b.item.type];

/** Of the steps between those two, the latest start is what is happening. */
function byPresence(a: Step, b: Step): number {
  const isOrdinary = ({ item }: Step): boolean => item.type !== 'flight' && item.type !== 'hotel';
  return (isOrdinary(a) && isOrdinary(b) ? 0 : byRank(a, b)) || b.startMs - a.startMs || byRank(a, b);
}

/**
 * What a person must know now. A cancelled or missed flight leads, when its turn comes, only as news: it gives way
 * once it is replaced, or `isAcknowledged`.
 */
export function nextUp<Item extends JourneyItem>(
  { steps }: Pick<CrewJourney<Item>, 'steps'>,
  nowMs: number,
  isAcknowledged: (lost: Step<Item>) => boolean = () => false,
): NextUp<Step<Item>> | null {
  // A delayed flight keeps its planned turn until that has passed, since bag drop may not move.
  const turnOf = (step: Step): number =>
    isFlight(step) && nowMs < step.readyMs + LINGER_MS ? step.readyMs : step.startMs;
  const standing = steps
    .filter((step) => nowMs < overAt(step) && !step.replacedBy)
    .sort((a, b) => turnOf(a) - turnOf(b) || byRank(a, b));
  const open = standing.filter((step) => canAttend(step, nowMs));
  const now = open.filter(({ startMs }) => startMs <= nowMs).sort(byPresence)[0] ?? null;
  const next = open.find(({ startMs }) => startMs > nowMs) ?? null;

  const isSettled = !now || (nowMs >= now.startMs + LINGER_MS && !now.awaitsNews);
  const givesWayTo = (step: Step): boolean => isSettled && (!now || turnOf(step) - overAt(now) < DAY_MS);
  const news = standing.find((step) => isLost(step) && !isAcknowledged(step));
  const coming = news && (!next || turnOf(news) <= turnOf(next)) ? news : next;
  const lead = coming && givesWayTo(coming) ? coming : now;
  if (!lead) return null;

  const isDue = (step: Step<Item>): boolean => {
    if (step === lead) return false;
    const cause = step.trouble?.cause;
    const dueMs = step.item.type === 'hotel' ? step.startMs : step.readyMs;
    return dueMs <= (next?.startMs ?? Infinity) || cause === lead || cause === now;
  };
  const missed = standing.filter((step) => !canAttend(step, nowMs));
  return { now, next, lead, beneath: [...open, ...missed].filter(isDue) };
}
