import { z } from 'zod';
import {
  clientIdSchema,
  freeText,
  idSchema,
  instantSchema,
  plainDateSchema,
  requiredText,
} from '../common/schemas';
import { optionalReasonSchema, requireReasonToReject } from './reviews';
import { fileUrlSchema } from '../common/uploads';

const paperTypeSchema = z.enum(['passport', 'visa', 'licence', 'other'], {
  error: 'Choose passport, visa, licence or other.',
});
export type PaperType = z.infer<typeof paperTypeSchema>;

export const paperSchema = z.object({
  id: idSchema,
  userId: idSchema,
  clientId: z.string(),
  type: paperTypeSchema,
  numberLast4: z.string(),
  country: z.string(),
  expiresOn: z.string().nullable(),
  fileUrl: z.string(),
  mime: z.string(),
  status: z.enum(['submitted', 'accepted', 'rejected']),
  rejectReason: z.string().nullable(),
  submittedAt: instantSchema,
});
export type Paper = z.infer<typeof paperSchema>;

export const paperFieldsSchema = z.object({
  type: paperTypeSchema,
  numberLast4: freeText(100).regex(/^[\p{L}\d]{4}$/u, 'Enter only the last 4 letters or digits.'),
  country: requiredText(60, 'Enter the country that issued it.'),
  expiresOn: plainDateSchema.nullish(),
  requestId: idSchema.nullish(),
});
export type PaperFields = z.infer<typeof paperFieldsSchema>;

/** `POST /papers` */
export const newPaperSchema = paperFieldsSchema.extend({ clientId: clientIdSchema, fileUrl: fileUrlSchema });
export type NewPaper = z.infer<typeof newPaperSchema>;

/** `POST /papers/:id/review` */
export const paperReviewSchema = z
  .object({
    status: z.enum(['accepted', 'rejected'], { error: 'Choose accepted or rejected.' }),
    rejectReason: optionalReasonSchema,
  })
  .superRefine(requireReasonToReject);
export type PaperReview = z.infer<typeof paperReviewSchema>;

export const paperRequestSchema = z.object({
  id: idSchema,
  userId: idSchema,
  type: paperTypeSchema,
  description: z.string(),
  dueDate: z.string().nullable(),
  state: z.enum(['open', 'fulfilled', 'cancelled']),
  paperId: idSchema.nullable(),
  /** Why the last paper sent for it was rejected, while it is open again. */
  rejectReason: z.string().nullable(),
  createdAt: instantSchema,
});
export type PaperRequest = z.infer<typeof paperRequestSchema>;

export const paperRequestFieldsSchema = z.object({
  type: paperTypeSchema,
  description: freeText(500),
  dueDate: plainDateSchema.nullish(),
});

/** `POST /paper-requests` */
export const newPaperRequestSchema = paperRequestFieldsSchema.extend({
  userId: idSchema,
  clientId: clientIdSchema.optional(),
});
export type NewPaperRequest = z.infer<typeof newPaperRequestSchema>;

/** `POST /paper-requests/:id/fulfil` */
export const fulfilmentSchema = z.object({ paperId: idSchema });
