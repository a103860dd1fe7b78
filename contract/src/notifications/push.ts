// The app reads this file at start-up, so it holds no schemas.

const PUSH_PLACES = [
  'itinerary',
  'room',
  'documents',
  'chat',
  'papers',
  'expenses',
  'officeDeletions',
] as const;

/** What a tap opens. The first four places are tabs of a weekend, and need `weekendId`. */
export interface PushTarget {
  opens: (typeof PUSH_PLACES)[number];
  weekendId?: string;
  itemId?: string;
  /** Whose data is meant: the reader's own, or that of a driver whom they represent. */
  personId?: string;
}

/** The data of a push or a reminder: strings only, as FCM demands. */
export interface PushData extends PushTarget {
  /** Whom it was sent to. A phone on which someone else is signed in by now ignores it. */
  accountId: string;
}

/** Android's channels, by which a person can silence chat and still hear of a moved flight. */
export const CHANNEL_NAMES = {
  plan: 'Plan and flight changes',
  chat: 'Team chat',
  office: 'Documents, papers and expenses',
  reminders: 'Reminders',
} as const;
export type Channel = keyof typeof CHANNEL_NAMES;

export function channelFor({ opens }: PushTarget): Channel {
  if (opens === 'chat') return 'chat';
  return opens === 'itinerary' || opens === 'room' ? 'plan' : 'office';
}

/** Picks our fields out of what a notification carries; undefined when it is not one of ours. */
export function readPushData(data: Record<string, unknown> | undefined): PushData | undefined {
  const opens = PUSH_PLACES.find((place) => place === data?.opens);
  if (!opens || typeof data?.accountId !== 'string') return undefined;
  const read: PushData = { opens, accountId: data.accountId };
  for (const field of ['weekendId', 'itemId', 'personId'] as const) {
    const value = data[field];
    if (typeof value === 'string') read[field] = value;
  }
  return read;
}
