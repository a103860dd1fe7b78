import { setImmediate as afterWaitingEvents } from 'node:timers/promises';

const MAX_BUSY_MS = 10;

let busySince: number | undefined;

/** Await it in long work. Once the thread has been held for a while, it lets waiting requests be served. */
export async function yieldToRequests(): Promise<void> {
  if (busySince !== undefined && performance.now() - busySince > MAX_BUSY_MS) await afterWaitingEvents();
  if (busySince !== undefined) return;
  busySince = performance.now();
  setImmediate(() => (busySince = undefined));
}

/** `map` for a list that may be long. Waiting requests are served meanwhile. */
export async function mapYielding<Value, Result>(
  values: Iterable<Value>,
  work: (value: Value) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const value of values) {
    await yieldToRequests();
    results.push(work(value));
  }
  return results;
}

/** Runs a long generator to its end. */
export function listYielding<Value>(values: Iterable<Value>): Promise<Value[]> {
  return mapYielding(values, (value) => value);
}
