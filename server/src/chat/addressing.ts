import type { Addressing } from '@crew-travel/contract/chat/chat';
import { FieldError } from '@crew-travel/contract/common/fieldError';
import type { Viewer } from '../access/viewer';
import type { Db } from '../platform/database';
import { requireMessage } from './messageQueries';
import { audienceOf, readerOf } from './readers';
import type { MessageRow } from './tables';
import type { NewEntry } from './threadLog';

/** Those who read a private message and are still in its conversation, and in any case whoever wrote it. */
async function stillReading(db: Db, target: MessageRow): Promise<string[]> {
  const { weekendId, conversationSeq, forId, senderId } = target;
  const readers = (await audienceOf(db, target)) ?? [];
  const staying = await audienceOf(db, { weekendId, audienceSeq: conversationSeq }, { still: true });
  return [...readers].filter((id) => staying?.has(id) || id === (forId ?? senderId));
}

/** Who reads a new message. A reply never reaches anyone who cannot read what it quotes. */
export async function addressFields(
  db: Db,
  viewer: Viewer,
  weekendId: string,
  { replyToSeq, toOffice }: Addressing,
): Promise<Partial<NewEntry>> {
  const { personId, isOffice } = viewer;
  const newQuestion: Partial<NewEntry> = { officePart: 'question', onlyFor: [personId] };
  if (replyToSeq === undefined) return toOffice ? newQuestion : {};

  const target = await requireMessage(db, readerOf(viewer), weekendId, replyToSeq);
  if (target.kind === 'planNotice') throw new FieldError('replyToSeq', 'A plan notice cannot be answered.');
  const { seq: targetSeq, conversationSeq, audienceName, officePart } = target;
  if (toOffice && !officePart) return { ...newQuestion, targetSeq };
  if (target.audienceSeq === null) return { targetSeq };

  const readers = await stillReading(db, target);
  return {
    targetSeq,
    conversationSeq,
    audienceName,
    officePart: officePart && (readers.includes(personId) ? 'question' : 'answer'),
    // A coordinator reads by their role, and so no longer than they have it.
    onlyFor: isOffice ? readers : [...readers, personId],
  };
}
