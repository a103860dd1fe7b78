import { z } from 'zod';
import { isBlank, MAX_BACKLOG, MAX_MESSAGE_LENGTH, MAX_PAGE, messageLength, SHOWN_KINDS } from './chatRules';
import {
  clientIdSchema,
  freeText,
  idSchema,
  instantSchema,
  requiredText,
  type RefusalBody,
} from '../common/schemas';
import { fileUrlSchema } from '../common/uploads';

const NUMBER_HINT = "Send a message's number, a whole number of 0 or more.";
const LARGEST_SEQ = 2 ** 31 - 1;
const MAX_ABOUT_LENGTH = 500;

const seqSchema = z.int({ error: NUMBER_HINT }).min(0, NUMBER_HINT).max(LARGEST_SEQ, NUMBER_HINT);
const seqInAddressSchema = z.coerce.number({ error: NUMBER_HINT }).pipe(seqSchema);

/** A stretch of the text, "@" included, that names people or a group. */
const mentionSchema = z.object({
  at: z.number(),
  length: z.number(),
  /** More than one where people share the name. Empty for a group. */
  userIds: z.array(idSchema),
  group: z.string().nullable(),
});
export type Mention = z.infer<typeof mentionSchema>;

const quoteSchema = z.object({
  seq: z.number(),
  senderName: z.string(),
  /** Empty once that message is deleted. */
  excerpt: z.string(),
});
export type Quote = z.infer<typeof quoteSchema>;

export const messageSchema = z.object({
  id: idSchema,
  weekendId: idSchema,
  seq: z.number(),
  /**
   * A `deletion` empties the message `targetSeq`, and `done` closes its conversation's open questions.
   * After an `erasure`, read the thread afresh.
   */
  kind: z.enum([...SHOWN_KINDS, 'deletion', 'done', 'erasure']),
  clientId: z.string(),
  senderId: idSchema,
  senderName: z.string(),
  /** The driver for whom a manager wrote. */
  forId: idSchema.nullable(),
  forName: z.string().nullable(),
  /** In a plan notice, the reader's own changes, one a line. */
  body: z.string(),
  sentAt: instantSchema,
  /** Set on a message that waited a minute or more to be sent. */
  writtenAt: instantSchema.nullable(),
  deleted: z.boolean(),
  targetSeq: z.number().nullable(),
  replyTo: quoteSchema.nullable(),
  mentions: z.array(mentionSchema),
  /** The item or hotel to whose people it is addressed. Null for everyone. */
  audienceName: z.string().nullable(),
  /** An announcement's card. Readers look it up in their own itinerary, so it is current and theirs alone. */
  itemId: idSchema.nullable(),
  /** The first message of the private conversation that it is part of. */
  conversationSeq: z.number().nullable(),
  /** Between one person and the office: a question, or the office's answer. */
  toOffice: z.boolean(),
  /** Where a question stands. Null on every other message. */
  question: z.enum(['open', 'answered', 'done']).nullable(),
  /** The item or room that a question quotes, as its sender saw it. */
  about: z.string().nullable(),
  photoUrl: z.string().nullable(),
});
export type Message = z.infer<typeof messageSchema>;

/** All that someone outside a message's audience gets of it. */
const placeholderSchema = z.object({
  weekendId: idSchema,
  seq: z.number(),
  kind: z.literal('hidden'),
  body: z.literal(''),
});

export const threadEntrySchema = z.discriminatedUnion('kind', [messageSchema, placeholderSchema]);
export type ThreadEntry = z.infer<typeof threadEntrySchema>;

/** `message:new`. `actingAs` names the driver whose view of the thread it belongs to. */
export type Arrival = ThreadEntry & { actingAs?: string };

const messageBodySchema = z
  .string({ error: 'Write a message.' })
  .trim()
  .refine(
    (text) => messageLength(text) <= MAX_MESSAGE_LENGTH,
    `Use at most ${MAX_MESSAGE_LENGTH} characters.`,
  )
  .pipe(freeText(2 * MAX_MESSAGE_LENGTH));

const announcementSchema = z.object({
  /** Left out, it goes to everyone. */
  to: z
    .object({ kind: z.enum(['item', 'hotel'], { error: 'Choose item or hotel.' }), id: idSchema })
    .optional(),
  itemId: idSchema.optional(),
});
export type Announcement = z.infer<typeof announcementSchema>;

const messageFieldsSchema = z.object(
  {
    weekendId: idSchema,
    clientId: clientIdSchema,
    body: messageBodySchema.default(''),
    replyToSeq: seqSchema.optional(),
    /** How long it waited on the phone. A duration, because the phone's clock may be wrong. */
    waitedMs: z.number({ error: 'Send a number of milliseconds.' }).optional(),
    announcement: announcementSchema.optional(),
    toOffice: z.boolean({ error: 'Send true or false.' }).optional(),
    about: freeText(MAX_ABOUT_LENGTH).optional(),
    photoUrl: fileUrlSchema.optional(),
  },
  { error: 'Send an object with clientId and body.' },
);

const saysSomething = ({ body, photoUrl }: { body: string; photoUrl?: string | undefined }): boolean =>
  photoUrl !== undefined || !isBlank(body);
const SAYS_NOTHING = { path: ['body'], error: 'Write a message.' };

export const newMessageSchema = messageFieldsSchema.refine(saysSomething, SAYS_NOTHING);
export type NewMessage = z.infer<typeof newMessageSchema>;

const BACKLOG_HINT = `Send 1 to ${MAX_BACKLOG} messages of one weekend.`;

export const backlogSchema = z.object({
  messages: z
    .array(newMessageSchema, { error: BACKLOG_HINT })
    .max(MAX_BACKLOG, BACKLOG_HINT)
    .refine((messages) => new Set(messages.map(({ weekendId }) => weekendId)).size === 1, BACKLOG_HINT),
});

export const socketSendSchema = messageFieldsSchema
  .extend({ weekendId: idSchema.optional(), actingAs: idSchema.nullish() })
  .refine(saysSomething, SAYS_NOTHING);

export const joinSchema = z.object(
  {
    weekendId: idSchema,
    actingAs: idSchema.nullish(),
    /** Listening without the thread on screen, so that pushes still come. */
    background: z.boolean({ error: 'Send true or false.' }).optional(),
  },
  { error: 'Send an object with weekendId.' },
);

export type Acknowledgement<Answer> = ({ ok: true } & Answer) | ({ ok: false; status: number } & RefusalBody);

const LIMIT_HINT = `Ask for 1 to ${MAX_PAGE} messages.`;

export const pageQuerySchema = z.object({
  after: seqInAddressSchema.optional(),
  /** Gives the last `limit` entries below this number. */
  before: seqInAddressSchema.optional(),
  limit: z.coerce
    .number({ error: LIMIT_HINT })
    .int(LIMIT_HINT)
    .min(1, LIMIT_HINT)
    .max(MAX_PAGE, LIMIT_HINT)
    .default(100),
});

export const searchQuerySchema = z.object({
  text: requiredText(200, 'Enter something to search for.'),
  before: seqInAddressSchema.optional(),
  limit: pageQuerySchema.shape.limit,
});

export const messageParamsSchema = z.object({ id: idSchema, seq: seqInAddressSchema });

/** What the caller already holds: everything up to `after`, read under `edition`. */
export const catchUpQuerySchema = z.object({
  after: seqInAddressSchema.optional(),
  edition: freeText(100).optional(),
});
export type CatchUpQuery = z.infer<typeof catchUpQuerySchema>;

export const catchUpSchema = z.object({
  /** Changes when a backup is restored or the reader's role changes, which voids what is held. */
  edition: z.string(),
  /** `entries` replace what is held, rather than follow it. */
  fresh: z.boolean(),
  entries: z.array(threadEntrySchema),
  lastSeq: z.number(),
  readSeq: z.number(),
  muted: z.boolean(),
  /** Announcements that wait for this reader's "Got it", oldest first. */
  pinned: z.array(messageSchema),
});
export type CatchUp = z.infer<typeof catchUpSchema>;

export const readMarkSchema = z.object({ seq: seqSchema });
export const muteSchema = z.object({ muted: z.boolean({ error: 'Send true or false.' }) });

/** `chat:read`, to each of the account's devices. */
export interface ReadElsewhere {
  weekendId: string;
  personId: string;
  readSeq: number;
}

export const unreadCountSchema = z.object({
  weekendId: idSchema,
  unread: z.number(),
  /** Announcements that became the reader's behind their read position, until they confirm them. */
  missed: z.number().optional(),
});
export type UnreadCount = z.infer<typeof unreadCountSchema>;

const namedSchema = z.object({ id: idSchema, displayName: z.string() });

/** Narrows the roster to those who would read such a message. */
export const rosterQuerySchema = z.object({
  replyToSeq: seqInAddressSchema.optional(),
  toOffice: z.stringbool({ error: 'Send true or false.' }).optional(),
});
export type Addressing = z.infer<typeof rosterQuerySchema>;

/** Whom one can mention. */
export const rosterSchema = z.object({
  people: z.array(namedSchema),
  groups: z.array(z.string()),
  ownGroups: z.array(z.string()),
});
export type Roster = z.infer<typeof rosterSchema>;

export const announcementReceiptsSchema = z.object({
  confirmed: z.array(namedSchema),
  waiting: z.array(namedSchema.extend({ phone: z.string() })),
});
export type AnnouncementReceipts = z.infer<typeof announcementReceiptsSchema>;
