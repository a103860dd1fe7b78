import { z } from 'zod';
import { clientIdSchema, freeText, idSchema, instantSchema, requiredText } from '../common/schemas';
import { fileUrlSchema } from '../common/uploads';

const documentCategorySchema = z.enum(['boardingPass', 'booking', 'confirmation'], {
  error: 'Choose boardingPass, booking or confirmation.',
});
export type DocumentCategory = z.infer<typeof documentCategorySchema>;

export const travelDocumentSchema = z.object({
  id: idSchema,
  weekendId: idSchema,
  userId: idSchema,
  category: documentCategorySchema,
  title: z.string(),
  bookingRef: z.string().nullable(),
  /** The itinerary item that it goes with, so that a flight opens its boarding pass. */
  itemId: idSchema.nullable(),
  fileUrl: z.string(),
  mime: z.string(),
  uploadedAt: instantSchema,
  /** A pass's barcode, drawn afresh, as a data URI. Without `hasPage`, its file is only that barcode. */
  barcode: z.object({ image: z.string(), symbology: z.string(), hasPage: z.boolean() }).optional(),
  /** For a pass with no `itemId`: the flights that it could be for when it came, less those rebooked since. */
  mayBeFor: z.array(idSchema).optional(),
  /** A pass whose flight was rebooked, or whose owner is off it. Only the office's list has these. */
  isWithdrawn: z.boolean().optional(),
});
export type TravelDocument = z.infer<typeof travelDocumentSchema>;

export const documentFieldsSchema = z.object({
  category: documentCategorySchema,
  title: requiredText(200, 'Enter a title.'),
  bookingRef: freeText(40).nullish(),
  itemId: idSchema.nullish(),
});

/** `POST /weekends/:id/documents` */
export const newDocumentSchema = documentFieldsSchema.extend({
  userId: idSchema,
  fileUrl: fileUrlSchema,
  clientId: clientIdSchema.optional(),
});
export type NewDocument = z.infer<typeof newDocumentSchema>;
