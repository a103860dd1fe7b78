import { z } from 'zod';
import { planHolderSchema } from './planHolders';
import { doneSchema, idSchema } from '../common/schemas';

const obstacleSchema = z.enum([
  'noApp',
  'notSignedIn',
  'switchedOff',
  'mailRefused',
  'pushFailing',
  'noPush',
]);
export type Obstacle = z.infer<typeof obstacleSchema>;

/** How news gets to someone. `obstacle` says why none does by itself: a personal `link` waits to be opened. */
export const reachSchema = z.object({
  ways: z.array(z.enum(['phoneApp', 'webApp', 'mail', 'link'])),
  obstacle: obstacleSchema.nullable(),
});
export type Reach = z.infer<typeof reachSchema>;

/** A row of `GET /weekends/:id/receipts` */
export const reachedHolderSchema = planHolderSchema.extend({ reach: reachSchema });
export type ReachedHolder = z.infer<typeof reachedHolderSchema>;

const unreachedSchema = z.object({
  userId: idSchema,
  displayName: z.string(),
  phone: z.string(),
  obstacle: obstacleSchema,
  /** What the office can send them from its own phone. */
  text: z.string(),
});
export type Unreached = z.infer<typeof unreachedSchema>;

/** The answer to Remind: how many were sent one, and who was not. */
export const remindedSchema = doneSchema.extend({
  reminded: z.number(),
  unreached: z.array(unreachedSchema),
});
export type Reminded = z.infer<typeof remindedSchema>;
