import { MessageChannel } from 'node:worker_threads';
import { FieldError } from '@crew-travel/contract/common/fieldError';
import { Piscina } from 'piscina';
import { Refusal } from '../refusal';
import type { Callback, TaskOutcome, TaskRequest } from './messages';
import { pack, unpack, type Parcel } from './parcel';

/** Threads of its own for one kind of work, so that it never waits behind another kind. */
export interface Lane {
  threads: number;
  /** How many tasks may wait for a thread. */
  waiting: number;
  seconds: number;
  /** For each thread. Buffers and native or WebAssembly libraries are outside it, so a task bounds those itself. */
  heapMb: number;
}

export const OFFICE_LANE: Lane = { threads: 2, waiting: 30, seconds: 60, heapMb: 1024 };
export const PHOTO_LANE: Lane = { threads: 1, waiting: 100, seconds: 30, heapMb: 128 };

/** A thread keeps this part of its heap while it is idle, and Node's default is four times as much. */
const YOUNG_HEAP_MB = 12;
const IDLE_THREAD_KEPT_MS = 60_000;
const FROM_SOURCE = new URL(import.meta.url).pathname.endsWith('.ts');
/** The build puts this module in `dist/`, and what threads load under `dist/tasks/`. */
const TASKS_ROOT = new URL(FROM_SOURCE ? '../../' : 'tasks/', import.meta.url);

const threadsByLane = new Map<Lane, Piscina<TaskRequest, TaskOutcome>>();

/** A lane starts with its first task, and never keeps the process alive. */
function threadsOf(lane: Lane): Piscina<TaskRequest, TaskOutcome> {
  const threads =
    threadsByLane.get(lane) ??
    new Piscina({
      filename: new URL(`platform/workers/${FROM_SOURCE ? 'threadFromSource' : 'thread'}.js`, TASKS_ROOT)
        .href,
      execArgv: [],
      // With none, Piscina would not replace a stopped thread, and the tasks behind it would wait for ever.
      minThreads: 1,
      maxThreads: lane.threads,
      stricterFIFO: true,
      // Lets an idle thread collect its garbage.
      atomics: 'disabled',
      idleTimeout: IDLE_THREAD_KEPT_MS,
      resourceLimits: { maxOldGenerationSizeMb: lane.heapMb, maxYoungGenerationSizeMb: YOUNG_HEAP_MB },
      // A thread that fails between tasks is replaced, and has nobody to tell.
    }).on('error', (error: Error) => process.emitWarning(error));
  threadsByLane.set(lane, threads);
  return threads;
}

function refusalAtCap({ name, code }: NodeJS.ErrnoException, lane: Lane): Refusal | undefined {
  if (name !== 'AbortError' && code !== 'ERR_WORKER_OUT_OF_MEMORY') return undefined;
  const need = name === 'AbortError' ? `more than ${lane.seconds} seconds` : 'too much memory';
  return new Refusal(
    413,
    'tooLarge',
    `This needs ${need}, so the server stopped it. Split it into smaller parts.`,
  );
}

async function run(moduleUrl: string, lane: Lane, args: unknown[]): Promise<TaskOutcome> {
  const callbacks = args.flatMap((arg, index) => (typeof arg === 'function' ? [index] : []));
  const data: Parcel[] = [];
  for (const arg of args) data.push(await pack(typeof arg === 'function' ? null : arg));
  const threads = threadsOf(lane);
  // Piscina's own limit does not count tasks that can be stopped.
  if (threads.queueSize >= lane.waiting) {
    throw new Refusal(503, 'busy', 'The server has too much long work waiting. Try again in a minute.');
  }
  const { port1: fromTask, port2: port } = new MessageChannel();
  const overtime = new AbortController();
  let timer: NodeJS.Timeout | undefined;
  let callbackError: unknown;
  fromTask.on('message', async (call: Callback | 'started') => {
    if (call === 'started') return void (timer = setTimeout(() => overtime.abort(), lane.seconds * 1000));
    try {
      call.reply.postMessage({
        value: await (args[call.index] as (...args: unknown[]) => unknown)(...call.args),
      });
    } catch (error) {
      callbackError = error;
      call.reply.postMessage(null);
    }
  });
  try {
    return await threads.run(
      { moduleUrl, data, callbacks, port },
      { signal: overtime.signal, transferList: [port] },
    );
  } catch (error) {
    throw callbackError ?? refusalAtCap(error as Error, lane) ?? error;
  } finally {
    fromTask.removeAllListeners().close();
    clearTimeout(timer);
  }
}

/**
 * Makes a function that runs the default export of `server/src/<path>.task.ts` in a worker thread. Import only the
 * task's type, so that its libraries stay off the main thread. It takes and returns data, and may throw refusals.
 * An argument that is an async function, such as a query, is called back on the main thread.
 */
export function workerTask<Task extends (...args: never[]) => unknown>(
  path: string,
  lane = OFFICE_LANE,
): (...args: Parameters<Task>) => Promise<Awaited<ReturnType<Task>>> {
  const moduleUrl = new URL(`${path}.task.${FROM_SOURCE ? 'ts' : 'js'}`, TASKS_ROOT).href;
  return async (...args): Promise<Awaited<ReturnType<Task>>> => {
    const outcome = await run(moduleUrl, lane, args);
    if ('refusal' in outcome) throw new Refusal(...outcome.refusal);
    if ('fieldError' in outcome) throw new FieldError(...outcome.fieldError);
    return (await unpack(outcome.result)) as Awaited<ReturnType<Task>>;
  };
}
