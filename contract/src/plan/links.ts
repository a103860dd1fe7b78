import { FieldError } from '../common/fieldError';
import { sameValue } from '../common/sameValue';
import { MINUTE_MS, toInstant } from '../time/time';
import { MAX_LINK_MINUTES, type Link } from './linkWords';
import { momentAt } from './moments';
import type { ItemFields, Moment, Plan, PlanItem } from './plan';

// In every stored plan, a follower starts at its anchor's edge, plus the link's minutes, plus its `delayMinutes`.

export type ItemsById = ReadonlyMap<string, PlanItem>;
/** How many minutes late a link's edge is now expected. */
export type DelayOf = (link: Link, anchor: PlanItem) => number;

export const UNLINKED = { follows: null, delayMinutes: 0 } as const;

export const itemsById = (items: readonly PlanItem[]): Map<string, PlanItem> =>
  new Map(items.map((item) => [item.id, item]));

export function minutesBetween(from: Moment, to: Moment): number {
  return Math.round((Date.parse(to.at) - Date.parse(from.at)) / MINUTE_MS);
}

/** The item at another time, as long as before. */
export function startingAt<Item extends Pick<ItemFields, 'start' | 'end'>>(
  item: Item,
  startMs: number,
): Item {
  const byMs = startMs - Date.parse(item.start.at);
  const moved = (moment: Moment): Moment => momentAt(toInstant(Date.parse(moment.at) + byMs), moment);
  return byMs === 0 ? item : { ...item, start: moved(item.start), end: item.end && moved(item.end) };
}

/** What an item follows, then what that follows, and so on. In a circle the last is the item itself. */
export function anchorsOf(item: PlanItem, items: ItemsById): PlanItem[] {
  const anchors = new Set<PlanItem>();
  let next = items.get(item.follows?.itemId ?? '');
  for (; next && !anchors.has(next); next = items.get(next.follows?.itemId ?? '')) anchors.add(next);
  return [...anchors];
}

/** The followers, each after its anchor, and one item of each circle. */
function inLinkOrder(items: ItemsById): { followers: PlanItem[]; circling: PlanItem[] } {
  const [followers, circling] = [new Set<PlanItem>(), [] as PlanItem[]];
  for (const item of items.values()) {
    const chain = new Set<PlanItem>();
    let next: PlanItem | undefined = item;
    for (; next?.follows && !followers.has(next) && !chain.has(next); next = items.get(next.follows.itemId))
      chain.add(next);
    if (next && chain.has(next)) circling.push(next);
    for (const follower of [...chain].reverse()) followers.add(follower);
  }
  return { followers: [...followers], circling };
}

/** A retimed flight has taken its delay into the plan, so waiting for that too would move a follower twice. */
function delayLeft(delayMinutes: number, was: PlanItem | undefined, now: PlanItem): number {
  if (was?.start.at !== now.start.at) return 0;
  const landsLaterBy = was.end && now.end ? minutesBetween(was.end, now.end) : 0;
  return delayMinutes - Math.max(0, Math.min(delayMinutes, landsLaterBy));
}

function keptLinked(item: PlanItem, items: ItemsById, before: ItemsById, delayOf?: DelayOf): PlanItem {
  const { follows } = item;
  const anchor = follows && items.get(follows.itemId);
  const edge = follows && anchor?.[follows.edge];
  if (!follows || !anchor || !edge) return { ...item, ...UNLINKED };
  const gap = minutesBetween(edge, item.start);
  if (gap === follows.minutes + item.delayMinutes) return item;

  const old = before.get(item.id);
  const oldAnchor =
    old?.follows?.edge === follows.edge && old.follows.itemId === anchor.id
      ? before.get(anchor.id)
      : undefined;
  const waited = delayLeft(item.delayMinutes, oldAnchor, anchor);
  const isMovedByHand = old && old.start.at !== item.start.at && sameValue(old.follows, follows);
  if (!isMovedByHand)
    return startingAt(
      { ...item, delayMinutes: waited },
      Date.parse(edge.at) + (follows.minutes + waited) * MINUTE_MS,
    );

  // Whoever moves a van to meet a late flight, or back again, has not changed their mind about the gap.
  const offBy = (delay: number): number => Math.abs(gap - delay - follows.minutes);
  const expected = oldAnchor?.[follows.edge]?.at === edge.at ? (delayOf?.(follows, anchor) ?? waited) : 0;
  const delayMinutes = offBy(expected) < offBy(waited) ? expected : waited;
  const minutes = gap - delayMinutes;
  return {
    ...item,
    ...(Math.abs(minutes) > MAX_LINK_MINUTES ? UNLINKED : { follows: { ...follows, minutes }, delayMinutes }),
  };
}

/**
 * Completes an edit of the items `before`. A follower moves with its anchor, and goes where a new link puts it.
 * Moved by hand, it keeps its link, with the new gap. With its anchor gone, it stays where it is, unlinked.
 */
export function withLinksKept(before: readonly PlanItem[], edited: Plan, delayOf?: DelayOf): Plan {
  if (!edited.items.some(({ follows, delayMinutes }) => follows ?? delayMinutes)) return edited;
  const [old, items] = [itemsById(before), itemsById(edited.items)];
  for (const item of edited.items)
    if (!item.follows && item.delayMinutes) items.set(item.id, { ...item, ...UNLINKED });
  for (const item of inLinkOrder(items).followers) items.set(item.id, keptLinked(item, items, old, delayOf));
  return { ...edited, items: [...items.values()] };
}

/** Puts each follower where its link says, after an edit that moved items without regard to links. */
export function withFollowersPlaced(plan: Plan): Plan {
  return withLinksKept(plan.items, plan);
}

export interface Move {
  was: PlanItem;
  now: PlanItem;
}

/** The items that start at another time in the second list, soonest first. */
export function movesBetween(before: readonly PlanItem[], after: readonly PlanItem[]): Move[] {
  const old = itemsById(before);
  return after
    .flatMap((now) => {
      const was = old.get(now.id);
      return was && was.start.at !== now.start.at ? [{ was, now }] : [];
    })
    .sort((a, b) => minutesBetween(b.now.start, a.now.start));
}

export function refuseCircles(plan: Plan): void {
  if (!plan.items.some(({ follows }) => follows)) return;
  const items = itemsById(plan.items);
  const [item] = inLinkOrder(items).circling;
  if (!item) return;
  const [anchor] = anchorsOf(item, items);
  const how = anchor === item ? 'itself' : `${anchor?.title}, which in turn follows it`;
  throw new FieldError('follows', `Times cannot be linked in a circle: ${item.title} would follow ${how}.`);
}

/** A link that is made now needs something to follow. */
export function requireAnchors(before: readonly PlanItem[], edited: Plan): void {
  const followers = edited.items.filter(({ follows }) => follows);
  if (followers.length === 0) return;
  const [old, items] = [itemsById(before), itemsById(edited.items)];
  for (const { id, follows } of followers) {
    if (!follows || sameValue(follows, old.get(id)?.follows)) continue;
    const anchor = items.get(follows.itemId);
    if (!anchor) throw new FieldError('follows', 'The item to follow is not in this weekend’s plan.');
    if (!anchor[follows.edge]) throw new FieldError('follows', `${anchor.title} has no end time to follow.`);
  }
}
