import type { Message } from '@crew-travel/contract/chat/chat';
import type { Generated } from 'kysely';
import type { Flag, JsonText } from '../platform/tables';

export interface MessageRow {
  weekendId: string;
  seq: number;
  id: string;
  kind: Message['kind'];
  senderId: string;
  forId: string | null;
  clientId: string;
  body: string;
  /** The body in lower case without accents. */
  searchText: string;
  mentions: JsonText;
  sentAt: string;
  writtenAt: string | null;
  deleted: Flag;
  /** What a reply answers, or a deletion empties. */
  targetSeq: number | null;
  /** The message whose rows in `messageAudiences` say who may read this one. Null for everyone. */
  audienceSeq: number | null;
  audienceName: string | null;
  /** The item or hotel whose people an announcement follows. */
  audienceId: string | null;
  conversationSeq: number | null;
  /** Its side in a conversation with the office. Marking one done counts as an answer. */
  officePart: 'question' | 'answer' | null;
  about: string | null;
  photoUrl: string | null;
  itemId: string | null;
  /** A plan notice stores no words: each reader's lines come from their revision. */
  changeSetId: string | null;
}

// `userId` is whose view of the thread it is, and `readerId` the account: that person, or a manager of theirs.
declare module '../platform/tables' {
  interface Tables {
    threads: { weekendId: string; lastSeq: number };
    messages: MessageRow;
    messageAudiences: {
      weekendId: string;
      seq: number;
      userId: string;
      addedLater: Generated<Flag>;
      /** They keep the announcement, but get no new replies and are not asked to confirm it. */
      takenOff: Generated<Flag>;
    };
    messageReceipts: { weekendId: string; seq: number; userId: string; readerId: string };
    readPositions: { weekendId: string; userId: string; readerId: string; readSeq: number };
    threadMutes: { weekendId: string; readerId: string };
  }
}
