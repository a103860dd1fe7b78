import { z } from 'zod';
import { idSchema, instantSchema } from '../common/schemas';

/** A day short of the 30 that are promised, so that a server that was down still keeps the promise. */
export const DELETION_AFTER_DAYS = 29;

/** A row of `GET /deletions`. `POST /deletions/:id` carries one out early. */
export const pendingDeletionSchema = z.object({
  userId: idSchema,
  displayName: z.string(),
  requestedAt: instantSchema,
  dueAt: instantSchema,
  /** Approved claims that have not been paid. */
  owed: z.array(z.object({ currency: z.string(), amount: z.string() })),
});
export type PendingDeletion = z.infer<typeof pendingDeletionSchema>;
