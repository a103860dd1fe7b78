import type { Hint } from '@crew-travel/contract/common/hints';
import type { Scope } from '@/store/scope';
import type { QueueEntry } from '@/store/slices/queueSlice';
import type { ApiClient } from '../api/client';
import type { UploadFile } from '../api/multipart';
import type { Reads } from '../query/reads';
import type { Realtime } from '../realtime/realtime';
import type { Vault } from '../vault/vault';

export type { QueueEntry };

/** What a sender works with, all fixed to the person for whom the entry was made. */
export interface SendContext {
  scope: Scope;
  api: ApiClient;
  ask: Realtime['ask'];
  reads: Reads;
  vault: Vault;
}

export interface QueueKind<Payload = unknown, Result = unknown> {
  /** Stored with each entry. Entries of one kind go in order. */
  name: string;
  /** The hint that each of its writes causes. What that outdates is fetched once a backlog has gone, not after each. */
  topic?: Hint['topic'];
  send(entry: QueueEntry<Payload>, context: SendContext): Promise<Result>;
  /**
   * Sends as many of a backlog as suit one request, from the first, and gives their answers in order. The server
   * must take all of them or none, and know a repeat. They are one person's, and have no photo and no `after`.
   */
  sendTogether?(backlog: QueueEntry<Payload>[], context: SendContext): Promise<Result[]>;
  /** Puts the answer where screens read it, before the entry stops showing as pending. */
  delivered?(result: Result, entry: QueueEntry<Payload>, context: SendContext): Promise<unknown> | void;
}

export interface AddOptions {
  photo?: UploadFile;
  /** The id of an entry that must be delivered first. */
  after?: string;
}
