import type { MessagePort } from 'node:worker_threads';
import type { FieldError } from '@crew-travel/contract/common/fieldError';
import type { Refusal } from '../refusal';

// Values cross as `v8.serialize` writes them, since a plain message would turn each Buffer into a Uint8Array.

export interface TaskRequest {
  moduleUrl: string;
  args: Uint8Array;
  /** Told when the task leaves the queue, which is when its time starts to count. */
  started: MessagePort;
}

export type TaskOutcome =
  | { result: Uint8Array }
  | { refusal: ConstructorParameters<typeof Refusal> }
  | { fieldError: ConstructorParameters<typeof FieldError> };
