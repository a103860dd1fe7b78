import { z } from 'zod';
import { idSchema, phoneSchema } from '../common/schemas';

/** A row of `GET /weekends/:id/party`. `phone` is empty unless its owner has chosen to share it. */
export const partyMemberSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  groups: z.array(z.string()),
  phone: z.string(),
});
export type PartyMember = z.infer<typeof partyMemberSchema>;

/** `PUT /me/shared-phone`: the number that fellow travellers get. Empty withdraws it. */
export const sharedPhoneSchema = z.object({ sharedPhone: phoneSchema });

/** `GET /me/shared-phone`, with the number that the office holds, as a suggestion. */
export const phoneSharingSchema = z.object({ sharedPhone: z.string(), officePhone: z.string() });
export type PhoneSharing = z.infer<typeof phoneSharingSchema>;
