import { z } from 'zod';
import { idSchema } from '../common/schemas';
import { personEditSchema } from './people';

/** What has become of one person since a backup was made. Whatever is left out stands as the backup has it. */
const correctionSchema = personEditSchema.pick({ email: true, role: true, representedUserIds: true }).extend({
  userId: idSchema,
  standing: z.enum(['stays', 'left', 'erased']).optional(),
  deletionWithdrawn: z.boolean().optional(),
});
export type Correction = z.infer<typeof correctionSchema>;

/** `POST /people/review` opens a team again after a restore. */
export const peopleReviewSchema = z.object({ corrections: z.array(correctionSchema) });
