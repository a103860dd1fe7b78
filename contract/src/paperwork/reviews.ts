import { z } from 'zod';
import { freeText, requiredText, switchSchema } from '../common/schemas';

// What papers and expense claims share: both are submitted by a person and reviewed by the office.

const MAX_REASON = 500;
const REASON_HINT = 'Say why, so that they can put it right.';

export const rejectionSchema = z.object({ rejectReason: requiredText(MAX_REASON, REASON_HINT) });
export const optionalReasonSchema = freeText(MAX_REASON).nullish();

export function requireReasonToReject(
  { status, rejectReason }: { status: string; rejectReason?: string | null | undefined },
  context: z.RefinementCtx,
): void {
  if (status === 'rejected' && !rejectReason)
    context.addIssue({ code: 'custom', path: ['rejectReason'], message: REASON_HINT });
}

/** A coordinator's list holds the whole team's rows, or with `?mine=true` their own. */
export const ownRowsQuerySchema = z.object({ mine: switchSchema });
