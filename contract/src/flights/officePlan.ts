import { z } from 'zod';
import { planSchema } from '../plan/plan';
import { changeSetSchema } from '../plan/planChanges';
import { flightStatusSchema } from './flightStatus';

/** `GET /weekends/:id/plan`: the live plan and this coordinator's draft, not yet applied to it. */
export const officePlanSchema = z.object({
  plan: planSchema,
  draft: z.array(changeSetSchema),
  flightStatusByItem: z.record(z.string(), flightStatusSchema),
});
export type OfficePlan = z.infer<typeof officePlanSchema>;
