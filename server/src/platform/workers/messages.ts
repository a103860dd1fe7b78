import type { MessagePort } from 'node:worker_threads';
import type { FieldError } from '@crew-travel/contract/common/fieldError';
import type { Refusal } from '../refusal';

// Values cross as `v8.serialize` writes them, since a plain message would turn each Buffer into a Uint8Array.

export interface TaskRequest {
  moduleUrl: string;
  /** The arguments, without the functions at the indexes in `callbacks`. */
  data: Uint8Array[];
  callbacks: number[];
  /** Takes 'started' as the task leaves the queue, which is when its time begins to count, and each `Callback`. */
  port: MessagePort;
}

export interface Callback {
  index: number;
  args: unknown[];
  /** Takes `{ value }`, or null if the function threw. */
  reply: MessagePort;
}

export type TaskOutcome =
  | { result: Uint8Array }
  | { refusal: ConstructorParameters<typeof Refusal> }
  | { fieldError: ConstructorParameters<typeof FieldError> };
