import { z } from 'zod';
import { freeText, idSchema } from '../common/schemas';
import { hotelFieldsSchema, MAX_PEOPLE_ON_ITEM } from '../plan/plan';

const MAX_KEPT_APART = 200;

/** A row of `GET /people/sharing`, which only the office reads. Someone with no marks has no row. */
export const sharingMarksSchema = z.object({
  userId: idSchema,
  single: z.boolean({ error: 'Send true or false.' }),
  /** People with the same one may be put together. Blank for none. */
  sharingGroup: freeText(50),
  /** This and `neverWithIds` always hold both ways. */
  usualRoommateId: idSchema.nullable(),
  neverWithIds: z.array(idSchema).max(MAX_KEPT_APART, `Name at most ${MAX_KEPT_APART} people.`),
});
export type SharingMarks = z.infer<typeof sharingMarksSchema>;

/** `PATCH /people/sharing`. `usualRoommateId` and `neverWithIds` take one person at a time. */
export const sharingEditSchema = sharingMarksSchema
  .omit({ userId: true })
  .partial()
  .extend({
    userIds: z
      .array(idSchema, { error: 'List the people by id.' })
      .min(1, 'Choose at least one person.')
      .max(MAX_PEOPLE_ON_ITEM, `Choose at most ${MAX_PEOPLE_ON_ITEM} people.`),
  });
export type SharingEdit = z.infer<typeof sharingEditSchema>;

/** A row of `GET /people/pairings`: two who shared a room on one of the team's weekends, latest first. */
export const pairingSchema = z.object({ userIds: z.tuple([idSchema, idSchema]), weekendName: z.string() });
export type Pairing = z.infer<typeof pairingSchema>;

/** A row of `GET /hotels`: a hotel as the latest weekend that used it has it. */
export const knownHotelSchema = hotelFieldsSchema.extend({ zone: z.string(), weekendName: z.string() });
export type KnownHotel = z.infer<typeof knownHotelSchema>;
