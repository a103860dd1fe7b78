import { z } from 'zod';
import { idSchema, instantSchema } from '../common/schemas';

/** A day short of the 30 that are promised, so that a server that was down still keeps the promise. */
export const DELETION_AFTER_DAYS = 29;

const totalsSchema = z.array(z.object({ currency: z.string(), amount: z.string() }));

/** A row of `GET /deletions`. `POST /deletions/:id` carries one out. */
export const pendingDeletionSchema = z.object({
  userId: idSchema,
  displayName: z.string(),
  /** Both are null for someone who has left without asking, whom only `?leavers=true` lists. */
  requestedAt: instantSchema.nullable(),
  dueAt: instantSchema.nullable(),
  /** Approved claims that have not been paid. */
  owed: totalsSchema,
  /** Claims that nobody has reviewed, which the deletion destroys. */
  submitted: totalsSchema,
});
export type PendingDeletion = z.infer<typeof pendingDeletionSchema>;

export const deletionsQuerySchema = z.object({
  leavers: z.enum(['true', 'false'], { error: 'Send true or false.' }).optional(),
});
