import type { Hint } from '@crew-travel/contract/common/hints';
import { weekendIdIn } from '@/lib/api/endpoints';

const PATHS_BY_TOPIC: Record<Hint['topic'], RegExp> = {
  trip: /^\/weekends($|\/[^/]+\/(trip|room|itinerary)$)|^\/flights/,
  office: /^\/weekends(?!.*\/(trip|messages)$)|^\/(hotels|flights|office)/,
  receipts: /receipts|readiness/,
  people: /people|groups|invites|deletion|party/,
  account: /^\/me($|\/)/,
  documents: /documents/,
  papers: /paper|^\/office/,
  expenses: /expenses|^\/office/,
  chat: /chat|unread/,
};

/** Whether a hint means that the read at this path may be out of date. */
export function isHinted(path: string, { topic, weekendId }: Hint): boolean {
  const readWeekendId = weekendIdIn(path);
  if (weekendId && readWeekendId && readWeekendId !== weekendId) return false;
  // A newer server may know topics that this app does not.
  return PATHS_BY_TOPIC[topic]?.test(path) ?? false;
}
