import { z } from 'zod';
import { idSchema, instantSchema } from '../common/schemas';
import { LISTED_KINDS } from '../plan/kinds';

const editOfItem = z.object({ words: z.string(), itemId: idSchema });
const userIds = z.array(idSchema);

/** One part of a fix, with the `words` that say what it does. `planAfterFix` carries it out. */
const fixEditSchema = z.discriminatedUnion('action', [
  editOfItem.extend({ action: z.literal('takeOff'), userIds }),
  editOfItem.extend({ action: z.literal('putOn'), userIds }),
  editOfItem.extend({ action: z.literal('move'), userIds, startAt: instantSchema }),
  editOfItem.extend({ action: z.literal('split'), userIds, startAt: instantSchema }),
  editOfItem.extend({ action: z.literal('wait'), delayMinutes: z.int() }),
  editOfItem.extend({ action: z.literal('rezone'), zone: z.string() }),
  editOfItem.extend({ action: z.literal('land'), endAt: instantSchema }),
  z.object({ action: z.literal('release'), words: z.string(), kind: z.enum(LISTED_KINDS), userId: idSchema }),
  z.object({
    action: z.literal('stay'),
    words: z.string(),
    stays: z.array(
      z.object({ roomId: idSchema, userId: idSchema, checkIn: z.string(), checkOut: z.string() }),
    ),
  }),
]);
export type FixEdit = z.infer<typeof fixEditSchema>;
export type Fix = FixEdit[];

/** A row of `GET /weekends/:id/findings`: the plan check, with the coordinator's draft applied. */
export const listedFindingSchema = z.object({
  id: idSchema,
  kind: z.string(),
  message: z.string(),
  userIds: z.array(idSchema),
  itemIds: z.array(idSchema),
  roomIds: z.array(idSchema),
  vehicleIds: z.array(idSchema).optional(),
  fixes: z.array(z.array(fixEditSchema)),
  fixInWeekendId: idSchema.optional(),
  dismissed: z.boolean(),
});
export type ListedFinding = z.infer<typeof listedFindingSchema>;

/** `PUT /weekends/:id/findings/:findingId`. A dismissal lapses when the times or the people change. */
export const dismissalSchema = z.object({ dismissed: z.boolean({ error: 'Send true or false.' }) });
