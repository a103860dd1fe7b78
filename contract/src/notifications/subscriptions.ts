import { z } from 'zod';
import { instantSchema } from '../common/schemas';

const TOKEN_HINT = 'Send the token that APNs or FCM gave the phone.';

/** `POST /me/devices` */
export const deviceSchema = z.object({
  token: z.string({ error: TOKEN_HINT }).regex(/^[\w:.-]{1,1024}$/, TOKEN_HINT),
  platform: z.enum(['ios', 'android'], { error: 'Choose ios or android.' }),
  /** A development build's iOS token is known only to Apple's sandbox. */
  environment: z
    .enum(['production', 'sandbox'], { error: 'Choose production or sandbox.' })
    .default('production'),
});
export type Device = z.infer<typeof deviceSchema>;

/** `PUT /me/notifications` */
export const pushChoiceSchema = z.object({ enabled: z.boolean({ error: 'Send true or false.' }) });

/** `GET /me/notifications` */
export const pushSettingsSchema = pushChoiceSchema.extend({
  /** The phones for which the operator has given the server keys. */
  platforms: z.array(deviceSchema.shape.platform),
});
export type PushSettings = z.infer<typeof pushSettingsSchema>;

/** `POST /me/calendar`. Only a hash of the link is kept, so this is the one time that it is given. */
export const calendarLinkSchema = z.object({ url: z.string(), createdAt: instantSchema });
export type CalendarLink = z.infer<typeof calendarLinkSchema>;

/** `GET /me/calendar`: `createdAt` is null while there is no link. */
export const calendarStateSchema = z.object({ createdAt: instantSchema.nullable() });
export type CalendarState = z.infer<typeof calendarStateSchema>;
