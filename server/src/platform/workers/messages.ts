import type { MessagePort } from 'node:worker_threads';
import type { FieldError } from '@crew-travel/contract/common/fieldError';
import type { Refusal } from '../refusal';
import type { Parcel } from './parcel';

export interface TaskRequest {
  moduleUrl: string;
  /** The arguments, without the functions at the indexes in `callbacks`. */
  data: Parcel[];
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
  | { result: Parcel }
  | { refusal: ConstructorParameters<typeof Refusal> }
  | { fieldError: ConstructorParameters<typeof FieldError> };
