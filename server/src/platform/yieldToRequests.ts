import { setImmediate as nextTurn } from 'node:timers/promises';

const MAX_BUSY_MS = 10;

let busySince: number | undefined;

/** The time counts from the first call in each turn of the event loop. */
function isOverdue(): boolean {
  if (busySince !== undefined) return performance.now() - busySince > MAX_BUSY_MS;
  busySince = performance.now();
  setImmediate(() => (busySince = undefined));
  return false;
}

/** Await it in long work. Once the thread has been held for a while, it lets waiting requests be served. */
export async function yieldToRequests(): Promise<void> {
  if (!isOverdue()) return;
  busySince = undefined;
  // The first may end before the event loop has looked at its sockets again.
  await nextTurn();
  await nextTurn();
  isOverdue();
}

/** `map` for a list that may be long. Waiting requests are served meanwhile. */
export async function mapYielding<Value, Result>(
  values: Iterable<Value>,
  work: (value: Value) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const value of values) {
    if (isOverdue()) await yieldToRequests();
    results.push(work(value));
  }
  return results;
}

/** Runs a long generator to its end. */
export function listYielding<Value>(values: Iterable<Value>): Promise<Value[]> {
  return mapYielding(values, (value) => value);
}

const GROUP_SIZE = 8;

let openGroup: { size: number; turn: Promise<void> } | undefined;

/**
 * For short work that a crowd asks for at once. A few go in each turn of the event loop, so other requests are served
 * between them. They go in step, which keeps each stage's code in the processor's cache.
 */
export function nextGroup(): Promise<void> {
  if (!openGroup || openGroup.size === GROUP_SIZE) {
    const turn: Promise<void> = Promise.resolve(openGroup?.turn)
      .then(() => nextTurn())
      .then(() => {
        if (openGroup?.turn === turn) openGroup = undefined;
      });
    openGroup = { size: 0, turn };
  }
  openGroup.size += 1;
  return openGroup.turn;
}
