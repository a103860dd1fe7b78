import { z } from 'zod';
import { instantSchema } from '../common/schemas';
import { LONGEST_LEAD_MINUTES } from './reminderLeads';

const TOKEN_HINT = 'Send the token that APNs or FCM gave the phone.';
const SUBSCRIPTION_HINT = 'Send the subscription as the browser gave it.';

const phonePlatformSchema = z.enum(['ios', 'android']);

const phoneDeviceSchema = z.object({
  token: z.string({ error: TOKEN_HINT }).regex(/^[\w:.-]{1,1024}$/, TOKEN_HINT),
  platform: phonePlatformSchema,
  /** A development build's iOS token is known only to Apple's sandbox. */
  environment: z
    .enum(['production', 'sandbox'], { error: 'Choose production or sandbox.' })
    .default('production'),
});
export type PhoneDevice = z.infer<typeof phoneDeviceSchema>;

const subscriptionText = z.string({ error: SUBSCRIPTION_HINT });
const keySchema = subscriptionText.regex(/^[\w+/-]{1,128}={0,2}$/, SUBSCRIPTION_HINT);
const LEAD_HINT = `Send minutes from 0 to ${LONGEST_LEAD_MINUTES}.`;
const leadSchema = z.int({ error: LEAD_HINT }).min(0, LEAD_HINT).max(LONGEST_LEAD_MINUTES, LEAD_HINT);

const browserDeviceSchema = z.object({
  platform: z.literal('web'),
  subscription: z.object(
    {
      endpoint: subscriptionText.regex(/^[!-~]{1,2000}$/, SUBSCRIPTION_HINT),
      keys: z.object({ p256dh: keySchema, auth: keySchema }, { error: SUBSCRIPTION_HINT }),
    },
    { error: SUBSCRIPTION_HINT },
  ),
  /** A closed browser can set no reminder itself, so the server sends them. */
  reminderLeads: z.object({ flight: leadSchema, transfer: leadSchema, callTime: leadSchema }).optional(),
});
export type BrowserDevice = z.infer<typeof browserDeviceSchema>;

/** `POST /me/devices` */
export const deviceSchema = z.discriminatedUnion('platform', [phoneDeviceSchema, browserDeviceSchema], {
  error: 'Choose ios, android or web.',
});
export type Device = z.infer<typeof deviceSchema>;

/** `PUT /me/notifications` */
export const pushChoiceSchema = z.object({ enabled: z.boolean({ error: 'Send true or false.' }) });

/** `GET /me/notifications` */
export const pushSettingsSchema = pushChoiceSchema.extend({
  /** The phones for which the operator has given the server keys. */
  platforms: z.array(phonePlatformSchema),
  /** The `applicationServerKey` with which a browser subscribes. */
  webPushKey: z.string(),
  /** Whether plan news is mailed when no push brings it. */
  mail: z.boolean(),
});
export type PushSettings = z.infer<typeof pushSettingsSchema>;

/** `POST /me/calendar`. Only a hash of the link is kept, so this is the one time that it is given. */
export const calendarLinkSchema = z.object({ url: z.string(), createdAt: instantSchema });
export type CalendarLink = z.infer<typeof calendarLinkSchema>;

/** `GET /me/calendar`: `createdAt` is null while there is no link. */
export const calendarStateSchema = z.object({ createdAt: instantSchema.nullable() });
export type CalendarState = z.infer<typeof calendarStateSchema>;
