import { sameValue } from '@crew-travel/contract/common/sameValue';
import { randomUUID } from 'expo-crypto';

let unanswered: { request: unknown; id: string } | undefined;

/** Sends with a fresh id, but with the last one if that same request was never answered: it then applies once. */
export async function sendOnce<Answer>(
  request: unknown,
  send: (id: string) => Promise<Answer>,
): Promise<Answer> {
  if (!unanswered || !sameValue(unanswered.request, request)) unanswered = { request, id: randomUUID() };
  const answer = await send(unanswered.id);
  unanswered = undefined;
  return answer;
}
