import { z } from 'zod';
import { idSchema, instantSchema } from '../common/schemas';
import { MAX_PEOPLE_ON_ITEM } from '../plan/plan';

/** A row of `GET /weekends/:id/receipts`. Those whose changed item starts soonest come first. */
export const planHolderSchema = z.object({
  userId: idSchema,
  displayName: z.string(),
  phone: z.string(),
  state: z.enum(['notSignedIn', 'notOnPhone', 'onPhone', 'acknowledged']),
  changeCount: z.number(),
  /** The unacknowledged change that matters first. */
  soonest: z.object({ at: instantSchema, words: z.string() }).nullable(),
});

/** `POST /weekends/:id/receipts/remind` */
export const remindSchema = z.object({
  userIds: z.array(idSchema).min(1, 'Choose someone.').max(MAX_PEOPLE_ON_ITEM),
});
