import { z } from 'zod';
import { displayNameSchema, roleSchema } from './accounts';
import { emailSchema, idSchema, instantSchema, phoneSchema, requiredText } from '../common/schemas';

/** A row of `GET /people`, which only the office reads. */
export const personSchema = z.object({
  id: idSchema,
  email: z.string(),
  displayName: z.string(),
  role: roleSchema,
  phone: z.string(),
  groups: z.array(z.string()),
  representedUserIds: z.array(idSchema),
  state: z.enum(['notInvited', 'invited', 'inviteExpired', 'active', 'deactivated']),
  inviteExpiresAt: instantSchema.nullable(),
  deletionRequestedAt: instantSchema.nullable(),
  /** When their mailbox refused the last mail for good. */
  mailRefusedAt: instantSchema.nullable(),
});
export type Person = z.infer<typeof personSchema>;

const personDetailsSchema = z.object({
  email: emailSchema,
  displayName: displayNameSchema,
  role: roleSchema,
  phone: phoneSchema,
  groups: z.array(requiredText(50, 'Name the group.')).max(30, 'Use at most 30 groups.'),
  representedUserIds: z.array(idSchema).max(100, 'A manager can represent at most 100 people.'),
});

/** `POST /people` adds someone; `POST /invites` adds and invites them. */
export const newPersonSchema = personDetailsSchema.partial({
  phone: true,
  groups: true,
  representedUserIds: true,
});
export type NewPerson = z.infer<typeof newPersonSchema>;

/** `PATCH /people/:id` */
export const personEditSchema = personDetailsSchema.partial();
export type PersonEdit = z.infer<typeof personEditSchema>;

/** An invite or password-reset link. The server keeps only its hash, so it is shown this once. */
export const issuedLinkSchema = z.object({
  userId: idSchema,
  token: z.string(),
  url: z.string(),
  expiresAt: instantSchema,
  mailed: z.boolean(),
  /** Why it will not open on their phone. */
  warning: z.string().nullable(),
});
export type IssuedLink = z.infer<typeof issuedLinkSchema>;

/** `GET /people/:id/holdings`: what someone still has in weekends that are not over. */
export const holdingSchema = z.object({
  weekendId: idSchema,
  weekendName: z.string(),
  lines: z.array(z.string()),
});
export type Holding = z.infer<typeof holdingSchema>;

/** `GET /services`: what the operator has switched on. */
export const outsideServicesSchema = z.object({
  push: z.boolean(),
  mail: z.boolean(),
  /** The server's address is loopback, which no phone can open. */
  localOnly: z.boolean(),
  flightSource: z.boolean(),
});
export type OutsideServices = z.infer<typeof outsideServicesSchema>;
