import { createHash } from 'node:crypto';
import type { ICalEventData } from 'ical-generator';
import type { Services } from '../platform/services';

/** An event, with the revision that last changed its own item. */
export interface FeedEvent {
  content: ICalEventData & { id: string };
  revision: number;
  changedAt: string;
}

type Versions = Record<string, { fingerprint: string; sequence: number; changedAt: string }>;

/** Raises the SEQUENCE of each event that differs from when it was last served: a late landing moves a van with no revision. */
export async function withVersions(
  { db, clock }: Services,
  userId: string,
  events: FeedEvent[],
): Promise<ICalEventData[]> {
  const feed = await db
    .selectFrom('calendarFeeds')
    .select('versions')
    .where('userId', '=', userId)
    .executeTakeFirst();
  const versions = JSON.parse(feed?.versions ?? '{}') as Versions;
  const versioned = events.map(({ content, revision, changedAt }) => {
    const fingerprint = createHash('sha256').update(JSON.stringify(content)).digest('base64url').slice(0, 16);
    const served = versions[content.id] ?? { fingerprint, sequence: revision, changedAt };
    const version =
      served.fingerprint === fingerprint
        ? served
        : { fingerprint, sequence: Math.max(revision, served.sequence + 1), changedAt: clock.instant() };
    versions[content.id] = version;
    const stamp = new Date(version.changedAt);
    return { ...content, sequence: version.sequence, stamp, lastModified: stamp };
  });
  const text = JSON.stringify(versions);
  // The feed must still be served when the disk is full.
  if (text !== feed?.versions)
    await db
      .updateTable('calendarFeeds')
      .set({ versions: text })
      .where('userId', '=', userId)
      .execute()
      .catch(() => undefined);
  return versioned;
}
