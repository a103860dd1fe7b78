import { z } from 'zod';
import { instantSchema } from '../common/schemas';

/** `GET /weekends/:id/people/:userId/handout`: what the office can give someone who has no app. */
export const handoutSchema = z.object({
  /** Their published itinerary, references included. */
  text: z.string(),
  /** Null unless they have a link that still opens. */
  linkMadeAt: instantSchema.nullable(),
});
export type Handout = z.infer<typeof handoutSchema>;

/** `POST /weekends/:id/people/:userId/link`. The server keeps only its hash, so it is shown this once. */
export const personalLinkSchema = z.object({
  url: z.string(),
  madeAt: instantSchema,
  /** As the plan stands: it moves with their last item. */
  expiresAt: instantSchema,
  /** Why it will not open on their phone. */
  warning: z.string().nullable(),
});
export type PersonalLink = z.infer<typeof personalLinkSchema>;
