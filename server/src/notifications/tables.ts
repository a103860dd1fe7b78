import type { Device, PhoneDevice } from '@crew-travel/contract/notifications/subscriptions';
import type { JsonText } from '../platform/tables';

/** A token has one owner, and lasts only as long as the session that registered it. */
export interface StoredDevice {
  /** A browser's is its endpoint. */
  token: string;
  platform: Device['platform'];
  environment: PhoneDevice['environment'];
  userId: string;
  sessionId: string;
  /** A browser's only, as are its leads. */
  keys: JsonText | null;
  reminderLeads: JsonText | null;
  /** The reminders due up to here have been sent. */
  remindedUntil: string | null;
  /** When it will have its whole allowance of paced pushes again. */
  pacedUntil: string | null;
  /** Set while the last push to it failed. */
  failedAt: string | null;
}

/** The revisions above `sinceRevision`, up to and including `untilRevision`. */
export interface Burst {
  weekendId: string;
  sinceRevision: number;
  untilRevision: number;
}

export type PersonsBurst = Burst & { userId: string };

/** Where the chasing of one person's unacknowledged changes stands. */
export interface Chase {
  /** When they were last sent news. */
  toldAt: string;
  /** The changes up to this revision that bite by `chasedUntil` have been sent a second time. */
  chasedRevision: number;
  chasedUntil: string | null;
  /** When the coordinators are to be told. */
  officeAt: string | null;
}

declare module '../platform/tables' {
  interface Tables {
    devices: StoredDevice;
    mutedAccounts: { userId: string };
    planBursts: PersonsBurst & { firstAt: string; lastAt: string };
    /** How far one reader (the person, or a manager of theirs) has been sent a person's plan. */
    planNews: {
      weekendId: string;
      userId: string;
      readerId: string;
      pushedRevision: number;
      mailedRevision: number;
    };
    planChases: Chase & { weekendId: string; userId: string; dueAt: string | null };
  }
}
