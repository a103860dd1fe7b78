import { deserialize, serialize } from 'node:v8';
import { FieldError } from '@crew-travel/contract/common/fieldError';
import { Refusal } from '../refusal';
import type { TaskOutcome, TaskRequest } from './messages';

/** What each worker thread runs. A thrown error would lose its class on the way back, so refusals are returned. */
export default async function runTask({ moduleUrl, args, started }: TaskRequest): Promise<TaskOutcome> {
  const { default: task } = (await import(moduleUrl)) as { default: (...args: unknown[]) => unknown };
  started.postMessage(null);
  try {
    return { result: serialize(await task(...(deserialize(args) as unknown[]))) };
  } catch (error) {
    if (error instanceof Refusal)
      return { refusal: [error.status, error.code, error.message, error.details] };
    if (error instanceof FieldError) return { fieldError: [error.field, error.message, error.code] };
    throw error;
  }
}
