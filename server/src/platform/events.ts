import type { Plan } from '@crew-travel/contract/plan/plan';
import type { Revision } from '@crew-travel/contract/trip/trip';
import type { Trx } from './database';

export interface ServerEvents {
  planChanged: {
    changeSetId: string;
    authorId: string;
    postToChat: boolean;
    before: Plan;
    after: Plan;
    /** By user id, for just the people whose own plan differs. */
    revisions: Map<string, Revision>;
  };
  /** Some or all of its steps may have been discarded. */
  draftReplaced: { weekendId: string };
  /** Throw a `Refusal` to keep the weekend. */
  weekendDeleting: { weekendId: string; teamId: string };
  personDeactivated: { userId: string; teamId: string };
  passwordReset: { userId: string };
  /** Announced before the sessions' rows go. */
  sessionsEnding: { sessionIds: string[] };
}

type Listener<Name extends keyof ServerEvents> = (trx: Trx, event: ServerEvents[Name]) => Promise<void>;

/** Lets a subject join another's transaction without being imported by it. */
export class TransactionEvents {
  private readonly listeners: { [Name in keyof ServerEvents]: Listener<Name>[] } = {
    planChanged: [],
    draftReplaced: [],
    weekendDeleting: [],
    personDeactivated: [],
    passwordReset: [],
    sessionsEnding: [],
  };

  on<Name extends keyof ServerEvents>(name: Name, listener: Listener<Name>): void {
    this.listeners[name].push(listener);
  }

  async announce<Name extends keyof ServerEvents>(
    trx: Trx,
    name: Name,
    event: ServerEvents[Name],
  ): Promise<void> {
    for (const listener of this.listeners[name]) await listener(trx, event);
  }
}
