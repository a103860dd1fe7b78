// The app reads this file at start-up, so it holds no schemas.

const PUSH_PLACES = [
  'itinerary',
  'room',
  'documents',
  'chat',
  'papers',
  'expenses',
  'officeDeletions',
  'officeReceipts',
] as const;

/** What a tap opens. The first four places are tabs of a weekend; they and the last need `weekendId`. */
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

/** What a notification shows. As JSON, it is the whole of a push to a browser. */
export interface PushMessage {
  /** Another with the same id replaces it. */
  id: string;
  title: string;
  body: string;
  data: PushData;
}

/**
 * Asks a closed app to fetch its plans. On iOS these fields are among a push's data; on Android they are a
 * message of their own, since one that the system shows starts no code.
 */
export interface RefreshRequest {
  refresh: 'plan';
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

/** Where the web app starts for a tap on a notification, or for the link in a mail. */
export function pathOfTap(data: PushData): string {
  const fields = Object.entries(data).map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`);
  return `/?${fields.join('&')}`;
}
