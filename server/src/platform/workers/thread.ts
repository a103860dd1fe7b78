import { once } from 'node:events';
import { MessageChannel, type MessagePort } from 'node:worker_threads';
import { FieldError } from '@crew-travel/contract/common/fieldError';
import { Refusal } from '../refusal';
import type { Callback, TaskOutcome, TaskRequest } from './messages';
import { pack, unpack } from './parcel';

async function callBack(port: MessagePort, index: number, args: unknown[]): Promise<unknown> {
  const { port1: answers, port2: reply } = new MessageChannel();
  port.postMessage({ index, args, reply } satisfies Callback, [reply]);
  const [answer] = (await once(answers, 'message')) as [{ value: unknown } | null];
  answers.close();
  if (!answer) throw new Error('A callback failed on the main thread.');
  return answer.value;
}

/** What each worker thread runs. A thrown error would lose its class on the way back, so refusals are returned. */
export default async function runTask({
  moduleUrl,
  data,
  callbacks,
  port,
}: TaskRequest): Promise<TaskOutcome> {
  const { default: task } = (await import(moduleUrl)) as { default: (...args: unknown[]) => unknown };
  port.postMessage('started');
  const args = await Promise.all(data.map(unpack));
  for (const index of callbacks) args[index] = (...given: unknown[]) => callBack(port, index, given);
  try {
    return { result: await pack(await task(...args)) };
  } catch (error) {
    if (error instanceof Refusal)
      return { refusal: [error.status, error.code, error.message, error.details] };
    if (error instanceof FieldError) return { fieldError: [error.field, error.message, error.code] };
    throw error;
  }
}
