import type { Role } from '@crew-travel/contract/people/accounts';
import type { RecordKind } from '@crew-travel/contract/plan/planChanges';
import type { WeekendFields } from '@crew-travel/contract/plan/weekends';

// Columns hold only text and numbers, which both databases treat alike: instants are ISO text, a yes or no
// is 1 or 0, and a list is JSON text. Never rely on how NULL sorts or on the case rules of LIKE.

export type Flag = 0 | 1;
export type JsonText = string;

/** Other subjects add their tables with `declare module '../platform/tables'`. */
export interface Tables {
  meta: { name: string; value: string };
  jobs: {
    id: string;
    kind: string;
    payload: JsonText;
    runAt: string;
    attempts: number;
    dedupeKey: string | null;
  };
  rateLimitCounts: { name: string; spent: number; renewsAt: string };
  teams: { id: string; name: string; homeCurrency: string; stamp: number };
  users: {
    id: string;
    teamId: string;
    email: string;
    displayName: string;
    role: Role;
    phone: string;
    /** What the person has chosen to give fellow travellers. `phone` is the office's. */
    sharedPhone: string;
    groups: JsonText;
    passwordHash: string | null;
    createdAt: string;
    deactivatedAt: string | null;
    deletionRequestedAt: string | null;
    erasedAt: string | null;
    /** Set while the last mail to this address was refused for good. */
    mailRefusedAt: string | null;
    /** Rises with each "Got it" of this account, which voids the trips cached for it. */
    receiptStamp: number;
  };
  representations: { managerId: string; driverId: string };
  /** `id` is the token's hash. A deactivation keeps the row, marked, so that the phone is told to wipe itself. */
  sessions: { id: string; userId: string; expiresAt: string; endedByDeactivation: Flag };
  links: { tokenHash: string; kind: string; userId: string | null; expiresAt: string; usedAt: string | null };
  /** `planStamp` is the team's stamp at the last write that changed what this weekend's readers get. */
  weekends: WeekendFields & { id: string; teamId: string; deletedAt: string | null; planStamp: number };
  /** A removed record keeps its row with no `fields`, so that its version still rises if it comes back. */
  planRecords: {
    weekendId: string;
    kind: Exclude<RecordKind, 'weekend'>;
    id: string;
    fields: JsonText | null;
    version: number;
    updatedAt: string;
    updatedBy: string;
    /** The weekend's, when the record was last written. */
    planStamp: number;
  };
  /** Everyone who is or was in a weekend's party. */
  travellers: { weekendId: string; userId: string; inParty: Flag; revision: number };
  revisions: {
    weekendId: string;
    userId: string;
    revision: number;
    changeSetId: string;
    changes: JsonText;
    createdAt: string;
  };
  /** What one reader (the person, or a manager of theirs) holds and has acknowledged of a person's plan. */
  planReceipts: {
    weekendId: string;
    userId: string;
    readerId: string;
    heldRevision: number;
    acknowledgedRevision: number;
  };
  changeSets: {
    weekendId: string;
    id: string;
    number: number;
    authorId: string;
    summary: string;
    operations: JsonText;
    operationCount: number;
    affectedCount: number;
    undone: Flag;
    /** For an undo: the change that it took back. */
    undoes: string | null;
    createdAt: string;
  };
  draftSteps: {
    weekendId: string;
    authorId: string;
    id: string;
    position: number;
    summary: string;
    operations: JsonText;
  };
  dismissedFindings: { weekendId: string; findingKey: string };
}
