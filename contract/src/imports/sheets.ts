import { z } from 'zod';
import { idSchema, instantSchema } from '../common/schemas';
import { MAX_RECORDS_IN_PLAN } from '../plan/plan';
import { historyEntrySchema } from '../plan/planChanges';
import { MAX_BOOKING_FILES } from './bookingLimits';
import { MAX_SHEET_ROWS } from './sheetLimits';

export type ImportKind = 'itinerary' | 'rooms' | 'people' | 'season';

/** The optional multipart field `choices`, as JSON. The same file with the same choices reads the same way. */
export const importChoicesSchema = z
  .object({
    /** By column letter, the field that it holds; an empty string leaves the column out. */
    columns: z.record(z.string(), z.string()),
    /** By a question's `key`, the `value` of a choice or a person's id. */
    answers: z.record(z.string(), z.string()),
    /** By cell, such as "K4", the text to read in its place. */
    cells: z.record(z.string(), z.string().max(10_000)),
    skipRows: z.array(z.int()).max(MAX_SHEET_ROWS),
    /** The ids of the preview's `losses` that are ticked, which include its `gone` rows. */
    remove: z.array(z.string()).max(MAX_RECORDS_IN_PLAN + MAX_SHEET_ROWS),
    into: z.enum(['live', 'draft'], { error: 'Choose live or draft.' }),
    /** The sender's id for the change, so that sending it again does not repeat it. */
    id: idSchema,
    /** The `digest` of the preview with these choices. Applying is refused if it would now do something else. */
    digest: z.string(),
    /** For bookings: the keys of files that were read ahead, in place of the files. */
    read: z.array(z.string()).max(MAX_BOOKING_FILES),
  })
  .partial();
export type ImportChoices = z.infer<typeof importChoicesSchema>;

/** `POST /weekends/:id/import/bookings/read` */
export const readBookingsSchema = z.object({ keys: z.array(z.string()) });
export type ReadBookings = z.infer<typeof readBookingsSchema>;

/** The file and the words from which a booking was read, or its picture as a data URI. */
const importSourceSchema = z.object({ origin: z.string(), text: z.string(), image: z.string().optional() });
export type ImportSource = z.infer<typeof importSourceSchema>;

const importFieldSchema = z.object({
  name: z.string(),
  label: z.string(),
  kind: z.enum(['text', 'code', 'date', 'time']),
  value: z.string(),
});
export type ImportField = z.infer<typeof importFieldSchema>;

const importQuestionSchema = z.object({
  key: z.string(),
  /** Questions of one topic have the same choices, and can be answered together. */
  topic: z.string(),
  row: z.number().nullable(),
  cell: z.string().nullable(),
  /** What the cell holds. */
  value: z.string(),
  message: z.string(),
  choices: z.array(z.object({ value: z.string(), label: z.string() })),
  /** Besides the choices: any person's id, new text for the cell, a column for a field, or a form. */
  remedy: z.enum(['person', 'text', 'columns', 'fields']).nullable(),
  /** The form, with what was found. It is answered as a query string: `from=LHR&to=BUD`. */
  fields: z.array(importFieldSchema).optional(),
  source: importSourceSchema.optional(),
  /** For a `person`: the name as written, with which someone new can be added. */
  name: z.string().optional(),
  /** Null while it is open. Some questions start with a safe answer. */
  answer: z.string().nullable(),
  /** The answer is the one that the team gave in an earlier import. Another replaces it. */
  isRemembered: z.boolean(),
  /** How many rows raise it. */
  rowCount: z.number(),
});
export type ImportQuestion = z.infer<typeof importQuestionSchema>;

const outcomeSchema = z.enum(['new', 'changed', 'unchanged', 'gone', 'skipped']);
export type ImportOutcome = z.infer<typeof outcomeSchema>;

const importRowSchema = z.object({
  outcome: outcomeSchema,
  /** The row's number in the sheet; null for what is gone from it. */
  row: z.number().nullable(),
  /** For what is gone, what to list in `remove`. */
  id: z.string().nullable(),
  when: z.string(),
  title: z.string(),
  detail: z.string(),
  changes: z.array(z.object({ field: z.string(), from: z.string(), to: z.string() })),
  sources: z.array(importSourceSchema).optional(),
});
export type ImportRow = z.infer<typeof importRowSchema>;

const importLossSchema = z.object({
  /** It happens only if this is listed in `remove`. Null for a lesser one, which comes with the import. */
  id: z.string().nullable(),
  message: z.string(),
  detail: z.string(),
});
export type ImportLoss = z.infer<typeof importLossSchema>;

export const importPreviewSchema = z.object({
  applied: z.boolean(),
  /** The entry in the weekend's history, once a change is live. */
  change: historyEntrySchema.nullable(),
  digest: z.string(),
  counts: z.record(outcomeSchema, z.number()),
  /** What people would lose. */
  losses: z.array(importLossSchema),
  questions: z.array(importQuestionSchema),
  notices: z.array(z.string()),
  columns: z.array(
    z.object({
      letter: z.string(),
      heading: z.string(),
      field: z.string().nullable(),
      samples: z.array(z.string()),
    }),
  ),
  /** What a column can hold. */
  fields: z.array(z.object({ value: z.string(), label: z.string() })),
  rows: z.array(importRowSchema),
  /** For bookings: the other weekends for which legs or stays were left. */
  elsewhere: z.array(z.object({ weekendId: idSchema, name: z.string(), count: z.number() })).optional(),
  /** For bookings: false when they only file documents, which starts no draft. */
  changesPlan: z.boolean().optional(),
});
export type ImportPreview = z.infer<typeof importPreviewSchema>;

export const sheetFormatSchema = z.enum(['xlsx', 'csv'], { error: 'Choose xlsx or csv.' }).default('xlsx');

/** A row of `GET /weekends/:id/rooming-lists`: where things stand with one hotel. */
export const roomingListSchema = z.object({
  hotelId: idSchema,
  hotelName: z.string(),
  roomCount: z.number(),
  guestCount: z.number(),
  unnumberedCount: z.number(),
  sentAt: instantSchema.nullable(),
  changes: z.array(z.object({ change: z.string(), guest: z.string(), detail: z.string() })),
  /** Names the list as it stands. */
  digest: z.string(),
});
export type RoomingList = z.infer<typeof roomingListSchema>;

/** `POST /weekends/:id/rooming-lists/:hotelId/sent`. With a `digest`, it is refused if the list has changed. */
export const listSentSchema = z.object({ digest: z.string().optional() });
