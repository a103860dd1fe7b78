import type { Identity } from '@crew-travel/contract/people/accounts';
import { counted } from '@crew-travel/contract/text/counts';
import type { Scope } from '@/store/scope';
import { isOwnWork } from '../queueKinds';
import type { QueueEntry } from '../queue/types';

/** What a manager is told when drivers are taken off their account, and what was unsent goes with them. */
export function endedNotice(before: Identity | null, ended: Scope[], queue: QueueEntry[]): string | null {
  const isEnded = (id: string | null) => ended.some(({ actingAs }) => actingAs === id);
  const names = before?.represented.filter(({ id }) => isEnded(id)).map(({ displayName }) => displayName);
  if (!names?.length) return null;
  const unsent = queue.filter((entry) => isOwnWork(entry) && isEnded(entry.scope.actingAs)).length;
  const lost = ` ${counted(unsent, 'unsent item was', 'unsent items were')} removed.`;
  return `You no longer represent ${names.join(', ')}.${unsent > 0 ? lost : ''}`;
}
