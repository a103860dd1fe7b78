import { durationInWords } from '../time/durations';
import { MINUTE_MS } from '../time/time';

/** An item starts `minutes` after that edge of another, its anchor; before it, if they are negative. */
export interface Link {
  itemId: string;
  edge: 'start' | 'end';
  minutes: number;
}

export interface NamedItem {
  type: string;
  title: string;
  flightIata: string | null;
}

export const MAX_LINK_MINUTES = 90 * 24 * 60;

/** "BA540 lands", "Qualifying starts" */
function edgeInWords(edge: Link['edge'], anchor: NamedItem | undefined): string {
  if (anchor?.type === 'flight')
    return `${anchor.flightIata ?? anchor.title} ${edge === 'end' ? 'lands' : 'leaves'}`;
  return `${anchor?.title ?? 'another item'} ${edge}s`;
}

/** "1 h after BA540 lands" */
export function linkInWords({ edge, minutes }: Link, anchor: NamedItem | undefined): string {
  const gap = `${durationInWords(Math.abs(minutes) * MINUTE_MS)} ${minutes < 0 ? 'before' : 'after'}`;
  return `${minutes === 0 ? 'as' : gap} ${edgeInWords(edge, anchor)}`;
}
