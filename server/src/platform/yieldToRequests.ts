import { setImmediate as nextTurn } from 'node:timers/promises';

const LONGEST_TURN_MS = 10;

let turnBegan: number | undefined;

/** Await it in long work. Once the thread has been held for a while, it lets waiting requests be served. */
export async function yieldToRequests(): Promise<void> {
  if (turnBegan !== undefined && performance.now() - turnBegan > LONGEST_TURN_MS) await nextTurn();
  if (turnBegan !== undefined) return;
  turnBegan = performance.now();
  setImmediate(() => (turnBegan = undefined));
}
