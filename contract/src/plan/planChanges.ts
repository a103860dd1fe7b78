import { z } from 'zod';
import { idSchema, instantSchema, requiredText } from '../common/schemas';
import { RECORD_KINDS, type FieldsOf, type RecordKind } from './kinds';
import type { Part } from './parts';
import { MAX_RECORDS_IN_PLAN, SCHEMAS } from './plan';

export type { RecordKind };

export const MAX_DRAFT_STEPS = 1000;

type Side<Kind extends RecordKind> = Partial<FieldsOf<Kind>> | null;

/**
 * One record's change. With no `before` it is added, and with no `after` it is removed; the other side then
 * holds the whole record. Otherwise only what differs between the two sides changes, and in a list of people only
 * the people who differ. Make them with planOperations.ts.
 */
export type Operation = {
  [Kind in RecordKind]: { kind: Kind; id: string; before: Side<Kind>; after: Side<Kind> };
}[RecordKind];

function operationOn(kind: RecordKind): z.ZodObject {
  const someFields = (SCHEMAS[kind] as z.ZodObject).partial().nullable();
  return z.object({ kind: z.literal(kind), id: idSchema, before: someFields, after: someFields });
}

const operationSchema = z.discriminatedUnion(
  'kind',
  RECORD_KINDS.map(operationOn) as [z.ZodObject],
) as unknown as z.ZodType<Operation, Operation>;

/** Why an operation cannot be applied: the record is no longer as its author saw it. */
export interface Conflict {
  operation: Operation;
  /** The record's title, name or number. */
  label: string;
  reason: 'changed' | 'removed' | 'exists';
  /** The values that stand now, for the fields that clash. */
  current: Record<string, unknown>;
  /** The parts that need a choice; the rest of the operation stands either way. A stale `version` has none. */
  clashes?: Part[];
}

/** The body of a 409 with the code `planConflict`. */
export interface ConflictRefusal {
  code: 'planConflict';
  message: string;
  conflicts: (Conflict & { changedBy: string | null; changedAt: string | null })[];
}

/** `POST /weekends/:id/draft` adds one to the coordinator's draft. Its sender chooses `id`. */
export const changeSetSchema = z.object({
  id: idSchema,
  /** What was done, for the history. It names no people, so that a deletion can be whole. */
  summary: requiredText(300, 'Say what the change is.'),
  operations: z.array(operationSchema).max(2 * MAX_RECORDS_IN_PLAN),
});
export type ChangeSet = z.infer<typeof changeSetSchema>;

/** `POST /weekends/:id/draft/publish` and `POST /weekends/:id/changes/:changeId/undo` */
export const publicationSchema = z.object({ id: idSchema, postToChat: z.boolean().optional() });
export type Publication = z.infer<typeof publicationSchema>;

/** `POST /weekends/:id/changes`: live at once, and applied once however often it is sent. */
export const liveChangeSchema = changeSetSchema.extend({
  ...publicationSchema.shape,
  /** The same change's part in another weekend. Both parts are applied, and later undone, or neither is. */
  alongWith: z.object({ weekendId: idSchema, operations: changeSetSchema.shape.operations }).optional(),
});
export type LiveChange = z.infer<typeof liveChangeSchema>;

/** `PUT /weekends/:id/draft` replaces the draft, to drop a step or settle a conflict; `DELETE` discards it. */
export const draftSchema = z.object({ steps: z.array(changeSetSchema).max(MAX_DRAFT_STEPS) });

/** The answer to a publication, and a row of `GET /weekends/:id/changes?before=&limit=`, newest first. */
export const historyEntrySchema = z.object({
  id: idSchema,
  /** Rises by one with each change of the weekend; 0 for a change that changed nothing and was not kept. */
  number: z.number(),
  summary: z.string(),
  authorId: idSchema,
  createdAt: instantSchema,
  operationCount: z.number(),
  /** How many people it changed something for. */
  affectedCount: z.number(),
  undone: z.boolean(),
});
export type HistoryEntry = z.infer<typeof historyEntrySchema>;

/** `GET /weekends/:id/changes/:changeId` */
export const historyDetailSchema = historyEntrySchema.extend({ operations: z.array(operationSchema) });
export type HistoryDetail = z.infer<typeof historyDetailSchema>;
